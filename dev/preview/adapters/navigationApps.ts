import { showToast } from "../../../client/src/components/overlays/toasts";
import type { NavigationAppLauncher } from "../../../client/src/ports/NavigationAppLauncher";

export const navigationApps: NavigationAppLauncher = {
  openDirections({ lat, lon }) {
    showToast("info", `A phone opens its navigation app for ${lat.toFixed(4)}, ${lon.toFixed(4)}.`);
    return Promise.resolve();
  },
};
