import { createStore } from "zustand";
import { persist } from "zustand/middleware";

import type { FixListener, LocationFix } from "../../../client/src/ports/LocationProvider";
import type {
  PermissionName,
  PermissionStatus,
} from "../../../client/src/ports/PermissionProvider";

export type SimulatedFix = Pick<LocationFix, "lat" | "lon"> & Partial<LocationFix>;

export interface SimulatedDevice {
  isOffline: boolean;
  /** A permission without an entry is granted. */
  permissions: Partial<Record<PermissionName, PermissionStatus>>;
  /** Where the phone is parked. It reports this position once a second. */
  position: SimulatedFix | null;
  headingDegrees: number;
}

const GAVA = { lat: 41.3051, lon: 2.0063 };

// Persisted, so that a reload stands in for restarting the app on the same phone.
const store = createStore(
  persist<SimulatedDevice>(
    () => ({ isOffline: false, permissions: {}, position: GAVA, headingDegrees: 0 }),
    { name: "preview.device" },
  ),
);

let fixListener: FixListener | null = null;

/** The state of the simulated phone. The controls and end-to-end tests set it; adapters read it. */
export const simulator = {
  store,

  setPermission(name: PermissionName, status: PermissionStatus): void {
    store.setState(({ permissions }) => ({ permissions: { ...permissions, [name]: status } }));
  },

  setFixListener(listener: FixListener | null): void {
    fixListener = listener;
  },

  /** Delivers one batch if the app is tracking, and returns whether it is. */
  emitFixes(fixes: readonly SimulatedFix[]): boolean {
    const defaults = {
      ts: Date.now(),
      accuracyM: 5,
      altitudeM: null,
      speedMps: null,
      courseDegrees: null,
    };
    fixListener?.(fixes.map((fix) => ({ ...defaults, ...fix })));
    return fixListener !== null;
  },
};
