import AsyncStorage from "@react-native-async-storage/async-storage";

import { speech } from "../../../client/src/adapters/speech";
import type { Adapters } from "../../../client/src/ports/Adapters";
import { BrowserDateTimePicker } from "./BrowserDateTimePicker";
import { documentPicker, fileSharer } from "./files";
import { createSimulatedLocation } from "./location";
import { LeafletMapMarker } from "./map/LeafletMapMarker";
import { LeafletMapPolyline } from "./map/LeafletMapPolyline";
import { LeafletMapSurface } from "./map/LeafletMapSurface";
import { navigationApps } from "./navigationApps";
import { httpAdapter, network } from "./network";
import { permissions } from "./permissions";
import { photoPicker } from "./photoPicker";
import { pushNotifications } from "./pushNotifications";
import { socketTransport } from "./socketTransport";
import { textSharer } from "./textSharer";
import { createTrackStorage } from "./trackStorage";
import { audioSession, webRtc } from "./voice";

export function createBrowserAdapters(apiUrl: string): Adapters {
  return {
    apiUrl,
    httpAdapter,
    network,
    // In a browser, AsyncStorage is localStorage.
    deviceStorage: AsyncStorage,
    secretStorage: AsyncStorage,
    permissions,
    location: createSimulatedLocation(),
    haptics: { playTap() {}, playSuccess() {}, playWarning() {} },
    deviceUnitSystem: "metric",
    createUuid: () => crypto.randomUUID(),
    socketTransport,
    photoPicker,
    navigationApps,
    textSharer,
    speech,
    wakeLock: { acquireLock: () => () => {} },
    webRtc,
    audioSession,
    createTrackStorage,
    fileSharer,
    documentPicker,
    pushNotifications,
    map: { Surface: LeafletMapSurface, Polyline: LeafletMapPolyline, Marker: LeafletMapMarker },
    DateTimePicker: BrowserDateTimePicker,
  };
}
