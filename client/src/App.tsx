import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";

import { runDetached } from "./core/logging";
import { startAccountServices } from "./features/startAccountServices";
import type { Adapters } from "./ports/Adapters";
import { type AppServices, createAppServices } from "./services/appServices";
import { ServicesContext } from "./services/useServices";

/** The services start before React, because a background launch renders nothing. */
export function startApp(adapters: Adapters): AppServices {
  runDetached("preventAutoHideAsync", preventAutoHideAsync());
  const services = createAppServices(adapters, startAccountServices);

  function App(): ReactNode {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={require.context("../app")} />
      </ServicesContext>
    );
  }

  registerRootComponent(App);
  return services;
}
