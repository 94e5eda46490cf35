import { PermissionsAndroid, Platform } from "react-native";
import BackgroundService from "react-native-background-actions";
import InCallManager from "react-native-incall-manager";
import { RTCAudioSession } from "react-native-webrtc";

import { createAudioSession } from "./audioSession";

jest.mock("react-native-background-actions", () => ({
  start: jest.fn(async (task: () => Promise<void>) => void task()),
  stop: jest.fn(async () => {}),
}));
jest.mock("react-native-incall-manager", () => ({
  start: jest.fn(),
  stop: jest.fn(),
  setKeepScreenOn: jest.fn(),
}));
jest.mock("react-native-webrtc", () => ({
  RTCAudioSession: { audioSessionDidActivate: jest.fn(), audioSessionDidDeactivate: jest.fn() },
}));

const service = jest.mocked(BackgroundService);
const requestPermission = jest.spyOn(PermissionsAndroid, "request").mockResolvedValue("granted");

function createSessionOn(os: "android" | "ios", version = 35) {
  jest.replaceProperty(Platform, "OS", os);
  jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
  return createAudioSession();
}

function getStartedServiceTypes() {
  return service.start.mock.calls.map(([, options]) => options.foregroundServiceType);
}

it("falls back to the loudspeaker, not the earpiece, without a headset", async () => {
  await createSessionOn("ios").start();

  expect(InCallManager.start).toHaveBeenCalledWith({ media: "video" });
});

it.each([
  [true, [[true]]],
  [false, []],
])("stops with keepsScreenOn=%s", async (keepsScreenOn, expectedCalls) => {
  await createSessionOn("ios").stop({ keepsScreenOn });

  expect(jest.mocked(InCallManager).setKeepScreenOn.mock.calls).toEqual(expectedCalls);
});

describe("on iOS", () => {
  it("holds the session active across peer connections", async () => {
    await createSessionOn("ios").start();

    expect(RTCAudioSession.audioSessionDidActivate).toHaveBeenCalledTimes(1);
  });

  it("starts no background task", async () => {
    await createSessionOn("ios").start();

    expect(service.start).not.toHaveBeenCalled();
  });
});

describe("on Android", () => {
  it.each([
    [30, []],
    [31, [["android.permission.BLUETOOTH_CONNECT"]]],
  ])("asks for Bluetooth access as API level %i requires", async (apiLevel, expectedCalls) => {
    await createSessionOn("android", apiLevel).requestHeadsetAccess();

    expect(requestPermission.mock.calls).toEqual(expectedCalls);
  });

  it("starts a service that needs no microphone permission", async () => {
    await createSessionOn("android").start();

    expect(getStartedServiceTypes()).toEqual([["mediaPlayback"]]);
  });

  it("adds the microphone type at the first unmute only", async () => {
    const session = createSessionOn("android");
    await session.start();

    await session.enableMicrophone();
    await session.enableMicrophone();

    expect(getStartedServiceTypes()).toEqual([["mediaPlayback"], ["mediaPlayback", "microphone"]]);
  });

  it("stops the service only after it has reached the foreground", async () => {
    const session = createSessionOn("android");
    service.start.mockImplementationOnce(async (task) => void setTimeout(() => void task(), 100));
    void session.start();
    await jest.advanceTimersByTimeAsync(0);
    service.stop.mockClear();

    void session.stop({ keepsScreenOn: false });

    await jest.advanceTimersByTimeAsync(99);
    expect(service.stop).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(service.stop).toHaveBeenCalledTimes(1);
  });

  it("starts the service at the next unmute after Android refused it", async () => {
    const session = createSessionOn("android");
    service.start.mockRejectedValueOnce(new Error("ForegroundServiceStartNotAllowedException"));
    await expect(session.start()).rejects.toThrow("NotAllowed");

    await session.enableMicrophone();

    expect(getStartedServiceTypes().at(-1)).toEqual(["mediaPlayback", "microphone"]);
  });
});
