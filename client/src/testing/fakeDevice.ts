import type { DeviceStorage } from "../ports/KeyValueStorage";
import type {
  FixListener,
  LocationFix,
  LocationProvider,
  TrackingMode,
} from "../ports/LocationProvider";
import type { NetworkMonitor } from "../ports/NetworkMonitor";
import type {
  PermissionName,
  PermissionProvider,
  PermissionStatus,
} from "../ports/PermissionProvider";

export class FakeStorage implements DeviceStorage {
  readonly items = new Map<string, string>();
  getItem = async (key: string) => this.items.get(key) ?? null;
  setItem = async (key: string, value: string) => void this.items.set(key, value);
  removeItem = async (key: string) => void this.items.delete(key);
  getAllKeys = async () => [...this.items.keys()];
}

export class FakeNetwork implements NetworkMonitor {
  isAvailable = true;
  private readonly listeners = new Set<(isAvailable: boolean) => void>();

  subscribe(listener: (isAvailable: boolean) => void) {
    this.listeners.add(listener);
    listener(this.isAvailable);
    return () => void this.listeners.delete(listener);
  }

  setAvailable(isAvailable: boolean) {
    this.isAvailable = isAvailable;
    for (const listener of this.listeners) listener(isAvailable);
  }
}

export class FakePermissions implements PermissionProvider {
  /** A permission without an entry is granted. */
  statuses: Partial<Record<PermissionName, PermissionStatus>> = {};
  dialogAnswer: PermissionStatus = "granted";
  getStatus = async (name: PermissionName) => this.statuses[name] ?? "granted";
  requestPermission = jest.fn(async (name: PermissionName) => {
    this.statuses[name] = this.dialogAnswer;
    return this.dialogAnswer;
  });
  openSystemSettings = jest.fn(async () => {});
}

export class FakeLocation implements LocationProvider {
  mode: TrackingMode = "off";
  private fixListener?: FixListener;
  private headingListener?: (headingDegrees: number) => void;

  setFixListener(listener: FixListener) {
    this.fixListener = listener;
  }

  async setTrackingMode(mode: TrackingMode) {
    this.mode = mode;
  }

  async watchHeading(listener: (headingDegrees: number) => void) {
    this.headingListener = listener;
    return () => {
      this.headingListener = undefined;
    };
  }

  emitFixes(fixes: readonly LocationFix[]) {
    if (this.mode !== "off") this.fixListener?.(fixes);
  }

  emitHeading(headingDegrees: number) {
    this.headingListener?.(headingDegrees);
  }
}
