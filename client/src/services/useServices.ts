import { createContext, use } from "react";
import { useStore } from "zustand";

import type { UnitSystem } from "../core/quantities";
import type { Adapters } from "../ports/Adapters";
import type { PermissionName, PermissionStatus } from "../ports/PermissionProvider";
import type { AppServices } from "./appServices";

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (services === null) throw new Error("useServices was called outside ServicesContext");
  return services;
}

export function useAdapters(): Adapters {
  return useServices().adapters;
}

export function useIsOnline(): boolean {
  return useStore(useServices().connectivity.store, (state) => state.isOnline);
}

export function usePermissionStatus(name: PermissionName): PermissionStatus {
  return useStore(useServices().permissions.store, (statuses) => statuses[name]);
}

export function useIsLocationGranted(): boolean {
  return usePermissionStatus("location") === "granted";
}

export function useUnitSystem(): UnitSystem {
  const { preferences, adapters } = useServices();
  return useStore(preferences, (state) => state.unitSystem) ?? adapters.deviceUnitSystem;
}
