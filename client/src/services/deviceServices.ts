import type { StoreApi } from "zustand";

import type { Adapters } from "../ports/Adapters";
import { Connectivity } from "./connectivity";
import { LocationService } from "./location";
import { PermissionService } from "./permissions";
import { createPreferenceStore, type Preferences } from "./preferences";

/** The services that do not depend on who is signed in. */
export interface DeviceServices {
  adapters: Adapters;
  connectivity: Connectivity;
  permissions: PermissionService;
  location: LocationService;
  preferences: StoreApi<Preferences>;
}

export function createDeviceServices(adapters: Adapters): DeviceServices {
  const permissions = new PermissionService(adapters.permissions);
  return {
    adapters,
    connectivity: new Connectivity(),
    permissions,
    location: new LocationService(adapters.location, permissions),
    preferences: createPreferenceStore(adapters.deviceStorage),
  };
}
