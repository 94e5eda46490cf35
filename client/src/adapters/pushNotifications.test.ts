import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { pushNotifications } from "./pushNotifications";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: async () => ({ type: "android", data: "fcm-token" }),
  getLastNotificationResponse: () => ({
    notification: { request: { content: { data: { type: "chat", targetId: "garraf" } } } },
  }),
  scheduleNotificationAsync: jest.fn(async () => "identifier"),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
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
  pushNotifications.subscribeToTaps(jest.fn());

  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

describe("while the app is open", () => {
  const content = { title: "Garraf bends", body: "Jordi: Hello", data: { type: "chat" } };

  function receiveNotification(platform: "android" | "ios", trigger: object) {
    jest.replaceProperty(Platform, "OS", platform);
    pushNotifications.subscribeToForegroundPushes(() => true);
    const [listener] = jest.mocked(Notifications.addNotificationReceivedListener).mock.calls[0];
    const notification: unknown = { request: { identifier: "tag", content, trigger } };
    listener(notification as Notifications.Notification);
  }

  it("reposts an Android push as a local notification", () => {
    receiveNotification("android", { type: "push" });

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: "tag",
      content,
      trigger: { channelId: "activity" },
    });
  });

  it.each([
    ["the local copy", "android", { channelId: "activity" }],
    ["an iOS push", "ios", { type: "push" }],
  ] as const)("does not repost %s", (_description, platform, trigger) => {
    receiveNotification(platform, trigger);

    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });
});
