import { PermissionStatus } from "expo";
import * as Location from "expo-location";
import { Platform } from "react-native";

import { permissions } from "./permissions";

jest.mock("expo-audio", () => ({}));
jest.mock("expo-notifications", () => ({}));
jest.mock("expo-location", () => ({
  enableNetworkProviderAsync: jest.fn(async () => {}),
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: true, canAskAgain: true })),
  hasServicesEnabledAsync: jest.fn(async () => false),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true, canAskAgain: true })),
}));

const { GRANTED, DENIED } = PermissionStatus;

it.each([
  [{ granted: true, canAskAgain: true }, "granted"],
  [{ granted: false, canAskAgain: true }, "undetermined"],
  [{ granted: false, canAskAgain: false }, "denied"],
])("reports %j as %s", async (response, expectedStatus) => {
  jest.replaceProperty(Platform, "OS", "ios");
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValueOnce({
    ...response,
    status: response.granted ? GRANTED : DENIED,
    expires: "never",
  });

  expect(await permissions.getStatus("location")).toBe(expectedStatus);
});

describe("on an Android phone whose location is switched off", () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, "OS", "android");
  });

  it("reports a granted permission as undetermined, so that screens offer the dialog", async () => {
    expect(await permissions.getStatus("location")).toBe("undetermined");
  });

  it("grants the request when the rider switches location on", async () => {
    expect(await permissions.requestPermission("location")).toBe("granted");
    expect(Location.enableNetworkProviderAsync).toHaveBeenCalled();
  });

  it("can ask again when the rider leaves location off", async () => {
    jest.mocked(Location.enableNetworkProviderAsync).mockRejectedValueOnce(new Error());

    expect(await permissions.requestPermission("location")).toBe("undetermined");
  });
});
