import AsyncStorage from "@react-native-async-storage/async-storage";
import { getAdapter } from "axios";
import { randomUUID } from "expo-crypto";
import { getLocales } from "expo-localization";

import type { UnitSystem } from "../core/quantities";
import type { Adapters } from "../ports/Adapters";
import { createAudioSession } from "./audioSession";
import { documentPicker } from "./documentPicker";
import { fileSharer } from "./fileSharer";
import { haptics } from "./haptics";
import { location } from "./location";
import { NativeMapMarker } from "./map/NativeMapMarker";
import { NativeMapPolyline } from "./map/NativeMapPolyline";
import { NativeMapSurface } from "./map/NativeMapSurface";
import { NativeDateTimePicker } from "./NativeDateTimePicker";
import { navigationApps } from "./navigationApps";
import { network } from "./network";
import { permissions } from "./permissions";
import { photoPicker } from "./photoPicker";
import { pushNotifications } from "./pushNotifications";
import { secretStorage } from "./secretStorage";
import { socketTransport } from "./socketTransport";
import { speech } from "./speech";
import { textSharer } from "./textSharer";
import { createTrackStorage } from "./trackStorage";
import { createWakeLock } from "./wakeLock";
import { webRtc } from "./webRtc";

function getDeviceUnitSystem(): UnitSystem {
  const { measurementSystem } = getLocales()[0];
  return measurementSystem === "us" || measurementSystem === "uk" ? "imperial" : "metric";
}

export function createNativeAdapters(apiUrl: string): Adapters {
  return {
    apiUrl,
    httpAdapter: getAdapter("xhr"),
    network,
    deviceStorage: AsyncStorage,
    secretStorage,
    permissions,
    location,
    haptics,
    deviceUnitSystem: getDeviceUnitSystem(),
    createUuid: randomUUID,
    socketTransport,
    photoPicker,
    navigationApps,
    textSharer,
    speech,
    wakeLock: createWakeLock(),
    webRtc,
    audioSession: createAudioSession(),
    createTrackStorage,
    fileSharer,
    documentPicker,
    pushNotifications,
    map: { Surface: NativeMapSurface, Polyline: NativeMapPolyline, Marker: NativeMapMarker },
    DateTimePicker: NativeDateTimePicker,
  };
}
