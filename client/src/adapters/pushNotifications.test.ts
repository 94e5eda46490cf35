import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { pushNotifications } from "./pushNotifications";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: async () => ({ type: "android", data: "fcm-token" }),
  getLastNotificationResponse: () => ({
    notification: { request: { content: { data: { type: "chat", targetId: "garraf" } } } },
  }),
  setNotificationChannelAsync: jest.fn(),
}));

it("returns the provider’s own token", async () => {
  expect(await pushNotifications.getToken()).toEqual({ token: "fcm-token", platform: "android" });
});

it("creates the Android channel that the server names", async () => {
  jest.replaceProperty(Platform, "OS", "android");

  await pushNotifications.getToken();

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
    "activity",
    expect.objectContaining({ importance: 6 }),
  );
});

it("delivers the tap that launched the app", () => {
  const listener = jest.fn();

  pushNotifications.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith({ type: "chat", targetId: "garraf" });
});

it("clears a delivered tap, so that the next account does not receive it", () => {
  jest.mocked(Notifications.clearLastNotificationResponse).mockClear();

  pushNotifications.subscribeToTaps(jest.fn());

  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});
