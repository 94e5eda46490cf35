import { createStore, type StoreApi } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import type { UnitSystem } from "../core/quantities";
import type { KeyValueStorage } from "../ports/KeyValueStorage";

export interface Preferences {
  /** Null follows the device. */
  unitSystem: UnitSystem | null;
  isSpeechEnabled: boolean;
}

export function createPreferenceStore(storage: KeyValueStorage): StoreApi<Preferences> {
  return createStore(
    persist<Preferences>(() => ({ unitSystem: null, isSpeechEnabled: true }), {
      name: "preferences",
      version: 1,
      storage: createJSONStorage(() => storage),
    }),
  );
}
