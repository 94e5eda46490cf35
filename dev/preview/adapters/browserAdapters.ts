import AsyncStorage from "@react-native-async-storage/async-storage";

import type { Adapters } from "../../../client/src/ports/Adapters";
import { BrowserDateTimePicker } from "./BrowserDateTimePicker";
import { createSimulatedLocation } from "./location";
import { LeafletMapMarker } from "./map/LeafletMapMarker";
import { LeafletMapPolyline } from "./map/LeafletMapPolyline";
import { LeafletMapSurface } from "./map/LeafletMapSurface";
import { httpAdapter, network } from "./network";
import { permissions } from "./permissions";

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
    map: { Surface: LeafletMapSurface, Polyline: LeafletMapPolyline, Marker: LeafletMapMarker },
    DateTimePicker: BrowserDateTimePicker,
  };
}
