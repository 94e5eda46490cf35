import { createStore } from "zustand";

import {
  PERMISSION_NAMES,
  type PermissionName,
  type PermissionProvider,
  type PermissionStatus,
} from "../ports/PermissionProvider";

export class PermissionService {
  readonly store = createStore<Record<PermissionName, PermissionStatus>>(() => ({
    location: "undetermined",
    microphone: "undetermined",
    photos: "undetermined",
    camera: "undetermined",
    notifications: "undetermined",
  }));

  constructor(private readonly provider: PermissionProvider) {}

  isGranted(name: PermissionName): boolean {
    return this.store.getState()[name] === "granted";
  }

  async refreshStatuses(): Promise<void> {
    await Promise.all(
      PERMISSION_NAMES.map(async (name) =>
        this.store.setState({ [name]: await this.provider.getStatus(name) }),
      ),
    );
  }

  /**
   * Shows the system dialog if it can still appear, and resolves to whether `name` is granted.
   * Call it only from a tap: on Android, a request on mount loops.
   */
  async requestPermission(name: PermissionName): Promise<boolean> {
    if (this.store.getState()[name] === "undetermined") {
      this.store.setState({ [name]: await this.provider.requestPermission(name) });
    }
    return this.isGranted(name);
  }

  /** The dialog comes first, because iOS lists a permission in its settings only after a request. */
  async requestOrOpenSettings(name: PermissionName): Promise<void> {
    if (this.store.getState()[name] === "undetermined") await this.requestPermission(name);
    else await this.provider.openSystemSettings();
  }
}
