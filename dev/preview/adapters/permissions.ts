import { showToast } from "../../../client/src/components/overlays/toasts";
import type { PermissionProvider } from "../../../client/src/ports/PermissionProvider";
import { simulator } from "../simulation/simulator";

export const permissions: PermissionProvider = {
  getStatus: (name) => Promise.resolve(simulator.store.getState().permissions[name] ?? "granted"),
  requestPermission(name) {
    simulator.setPermission(name, "granted");
    return Promise.resolve("granted");
  },
  openSystemSettings() {
    showToast("info", "A phone opens its settings here. Use the preview’s controls instead.");
    return Promise.resolve();
  },
};
