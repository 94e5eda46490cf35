import type { AxiosAdapter } from "axios";
import type { ComponentType } from "react";

import type { UnitSystem } from "../core/quantities";
import type { AudioSession } from "./AudioSession";
import type { DateTimePickerProps } from "./DateTimePicker";
import type { DocumentPicker } from "./DocumentPicker";
import type { FileSharer } from "./FileSharer";
import type { Haptics } from "./Haptics";
import type { DeviceStorage, KeyValueStorage } from "./KeyValueStorage";
import type { LocationProvider } from "./LocationProvider";
import type { MapComponents } from "./Map";
import type { NavigationAppLauncher } from "./NavigationAppLauncher";
import type { NetworkMonitor } from "./NetworkMonitor";
import type { PermissionProvider } from "./PermissionProvider";
import type { PhotoPicker } from "./PhotoPicker";
import type { PushNotifications } from "./PushNotifications";
import type { SocketTransport } from "./SocketTransport";
import type { SpeechSynthesizer } from "./SpeechSynthesizer";
import type { TextSharer } from "./TextSharer";
import type { TrackStorage } from "./TrackStorage";
import type { WakeLock } from "./WakeLock";
import type { WebRtc } from "./WebRtc";

/** Everything that differs off the phone. Each entry point supplies its own set. */
export interface Adapters {
  apiUrl: string;
  httpAdapter: AxiosAdapter;
  network: NetworkMonitor;
  deviceStorage: DeviceStorage;
  secretStorage: KeyValueStorage;
  permissions: PermissionProvider;
  location: LocationProvider;
  haptics: Haptics;
  deviceUnitSystem: UnitSystem;
  createUuid: () => string;
  socketTransport: SocketTransport;
  photoPicker: PhotoPicker;
  navigationApps: NavigationAppLauncher;
  textSharer: TextSharer;
  speech: SpeechSynthesizer;
  wakeLock: WakeLock;
  webRtc: WebRtc;
  audioSession: AudioSession;
  createTrackStorage: (userId: string) => TrackStorage;
  fileSharer: FileSharer;
  documentPicker: DocumentPicker;
  pushNotifications: PushNotifications;
  map: MapComponents;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
