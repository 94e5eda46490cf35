import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

import { configureHttpClient } from "../api/http";
import { logError, runDetached } from "../core/logging";
import type { Adapters } from "../ports/Adapters";
import { createDeviceServices, type DeviceServices } from "./deviceServices";
import { type AccountInitializer, SessionService } from "./session";

export interface AppServices extends DeviceServices {
  session: SessionService;
}

async function handleLaunch({ permissions, session }: AppServices): Promise<void> {
  await permissions.refreshStatuses().catch((error: unknown) => logError("refreshStatuses", error));
  await session.restoreSession();
}

/** The rider may have changed permissions, or unlocked the phone for the first time. */
async function handleForeground({ permissions, session, location }: AppServices): Promise<void> {
  await permissions.refreshStatuses();
  const { status } = session.store.getState();
  if (status === "unreadable") await session.restoreSession();
  if (status === "signedIn") location.start();
}

/** Creates the services that live as long as the process, and connects them to each other. */
export function createAppServices(
  adapters: Adapters,
  initializeAccount: AccountInitializer,
): AppServices {
  const device = createDeviceServices(adapters);
  const { connectivity, location } = device;
  const session = new SessionService(device, initializeAccount);
  const services = { ...device, session };

  configureHttpClient(adapters, {
    getToken: () => session.getToken(),
    onUnauthenticated: () => runDetached("endSession", session.endSession("expired")),
    onConnectionError: () => void connectivity.probeServer(),
  });
  onlineManager.setOnline(connectivity.isOnline);
  connectivity.store.subscribe(({ isOnline }) => onlineManager.setOnline(isOnline));
  adapters.network.subscribe((isAvailable) => connectivity.setNetworkAvailable(isAvailable));
  location.subscribe("off", () => connectivity.runOverdueTimer());
  AppState.addEventListener("change", (appState) => {
    focusManager.setFocused(appState === "active");
    if (appState === "active") runDetached("handleForeground", handleForeground(services));
  });

  runDetached("handleLaunch", handleLaunch(services));
  return services;
}
