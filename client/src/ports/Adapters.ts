import type { AxiosAdapter } from "axios";
import type { ComponentType } from "react";

import type { UnitSystem } from "../core/quantities";
import type { DateTimePickerProps } from "./DateTimePicker";
import type { Haptics } from "./Haptics";
import type { DeviceStorage, KeyValueStorage } from "./KeyValueStorage";
import type { LocationProvider } from "./LocationProvider";
import type { MapComponents } from "./Map";
import type { NetworkMonitor } from "./NetworkMonitor";
import type { PermissionProvider } from "./PermissionProvider";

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
  map: MapComponents;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
