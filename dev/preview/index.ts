import "@expo/metro-runtime";
import "../../client/global.css";
import "./preview.css";

import { startApp } from "../../client/src/App";
import { createBrowserAdapters } from "./adapters/browserAdapters";
import { mountControlPanel, renderPhoneFrame } from "./controls/phoneFrame";
import { simulator } from "./simulation/simulator";

const MIN_WIDE_WINDOW_WIDTH = 800;

if (window.innerWidth >= MIN_WIDE_WINDOW_WIDTH) {
  // The frame loads this entry again, at phone size.
  renderPhoneFrame();
} else {
  // End-to-end tests choose their own server through localStorage, and drive `simulator`.
  const apiUrl = localStorage.getItem("preview.apiUrl") ?? String(process.env.EXPO_PUBLIC_API_URL);
  Object.assign(window, { simulator });
  const services = startApp(createBrowserAdapters(apiUrl));
  // On a phone, returning from system settings has this effect.
  simulator.store.subscribe((state, previousState) => {
    if (state.permissions !== previousState.permissions)
      void services.permissions.refreshStatuses();
  });
  mountControlPanel(services);
}
