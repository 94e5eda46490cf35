import type { AxiosAdapter } from "axios";
import { randomUUID } from "node:crypto";
import { View } from "react-native";

import type { Adapters } from "../ports/Adapters";
import { FakeLocation, FakeNetwork, FakePermissions, FakeStorage } from "./fakeDevice";
import { FakePhotoPicker } from "./fakePhotoPicker";
import { FakePushNotifications } from "./fakePushNotifications";
import { FakeSocketTransport } from "./fakeSocketTransport";
import { createFakeTrackStorageFactory } from "./fakeTrackStorage";
import { FakeAudioSession, FakeWebRtc } from "./fakeVoice";

/** Exposes its props to queries, and its callbacks to `fireEvent`. */
function createFakeComponent(testID: string) {
  return function FakeComponent(props: object) {
    return <View testID={testID} {...props} />;
  };
}

export function createFakeAdapters(httpAdapter: AxiosAdapter) {
  return {
    apiUrl: "http://127.0.0.1",
    httpAdapter,
    network: new FakeNetwork(),
    deviceStorage: new FakeStorage(),
    secretStorage: new FakeStorage(),
    permissions: new FakePermissions(),
    location: new FakeLocation(),
    haptics: { playTap: jest.fn(), playSuccess: jest.fn(), playWarning: jest.fn() },
    deviceUnitSystem: "metric",
    createUuid: randomUUID,
    socketTransport: new FakeSocketTransport(),
    photoPicker: new FakePhotoPicker(),
    navigationApps: { openDirections: jest.fn(async () => {}) },
    textSharer: { shareText: jest.fn(async () => {}) },
    speech: { speakText: jest.fn(), stopSpeaking: jest.fn() },
    wakeLock: { acquireLock: jest.fn(() => jest.fn()) },
    webRtc: new FakeWebRtc(),
    audioSession: new FakeAudioSession(),
    createTrackStorage: createFakeTrackStorageFactory(),
    fileSharer: { shareFile: jest.fn(), deleteSharedFiles: jest.fn() },
    documentPicker: { pickDocument: jest.fn(), deletePickedFiles: jest.fn() },
    pushNotifications: new FakePushNotifications(),
    map: {
      Surface: createFakeComponent("map-surface"),
      Polyline: createFakeComponent("map-polyline"),
      Marker: createFakeComponent("map-marker"),
    },
    DateTimePicker: createFakeComponent("date-time-picker"),
  } satisfies Adapters;
}
