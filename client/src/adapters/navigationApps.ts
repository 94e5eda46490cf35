import { showLocation } from "react-native-map-link";

import type { NavigationAppLauncher } from "../ports/NavigationAppLauncher";

export const navigationApps: NavigationAppLauncher = {
  async openDirections({ lat, lon }) {
    await showLocation({
      latitude: lat,
      longitude: lon,
      directionsMode: "car",
      alwaysIncludeGoogle: true,
      // The library's full list includes taxi and public transport apps.
      appsWhiteList: ["apple-maps", "google-maps", "waze", "tomtomgo", "sygic", "osmand"],
      dialogTitle: "Directions to the meeting point",
      dialogMessage: "That app plans its own way there, which may use highways.",
    });
  },
};
