import { logError, runDetached } from "../core/logging";
import { TaskQueue } from "../core/taskQueue";
import type {
  FixListener,
  LocationFix,
  LocationProvider,
  TrackingMode,
} from "../ports/LocationProvider";
import type { PermissionService } from "./permissions";

const MAX_RECENT_FIX_AGE_MS = 60_000;

interface Subscription {
  mode: TrackingMode;
  listener: FixListener;
}

/** Shares one system subscription, in the most demanding mode that any subscriber needs. */
export class LocationService {
  private readonly subscriptions = new Set<Subscription>();
  private latestFix: LocationFix | undefined;
  private isStarted = false;
  /** Null when unknown: at launch, since a task outlives the process, and after a failure. */
  private appliedMode: TrackingMode | null = null;
  private readonly updateQueue = new TaskQueue();

  constructor(
    private readonly provider: LocationProvider,
    private readonly permissions: PermissionService,
  ) {
    provider.setFixListener((fixes) => this.deliverFixes(fixes));
    permissions.store.subscribe(() => this.scheduleModeUpdate());
  }

  /**
   * Delivers batches of fixes in timestamp order while location is permitted. With mode "off",
   * `listener` receives only the fixes that other subscribers cause.
   */
  subscribe(mode: TrackingMode, listener: FixListener): () => void {
    const subscription = { mode, listener };
    this.subscriptions.add(subscription);
    this.scheduleModeUpdate();
    return () => {
      this.subscriptions.delete(subscription);
      this.scheduleModeUpdate();
    };
  }

  /**
   * Applies the required mode anew. Nothing is applied before the first call, so that a task
   * which survived the process is not stopped before an interrupted recording has subscribed.
   */
  start(): void {
    this.isStarted = true;
    this.appliedMode = null;
    this.scheduleModeUpdate();
  }

  /** The latest fix, unless it is outdated or the permission has been revoked since. */
  getRecentFix(): LocationFix | null {
    const fix = this.latestFix;
    if (fix === undefined || !this.permissions.isGranted("location")) return null;
    return Date.now() - fix.ts < MAX_RECENT_FIX_AGE_MS ? fix : null;
  }

  private deliverFixes(fixes: readonly LocationFix[]): void {
    const orderedFixes = [...fixes].sort((a, b) => a.ts - b.ts);
    this.latestFix = orderedFixes.at(-1) ?? this.latestFix;
    for (const { listener } of this.subscriptions) {
      // A failure in the ride must not cost the recorder its points.
      try {
        listener(orderedFixes);
      } catch (error) {
        logError("fix listener", error);
      }
    }
  }

  private getRequiredMode(): TrackingMode {
    if (!this.permissions.isGranted("location")) return "off";
    const modes = Array.from(this.subscriptions, (subscription) => subscription.mode);
    if (modes.includes("background")) return "background";
    return modes.includes("foreground") ? "foreground" : "off";
  }

  private scheduleModeUpdate(): void {
    const update = this.updateQueue.enqueueTask(() => this.applyRequiredMode());
    runDetached("setTrackingMode", update);
  }

  private async applyRequiredMode(): Promise<void> {
    const mode = this.getRequiredMode();
    if (!this.isStarted || mode === this.appliedMode) return;
    this.appliedMode = null;
    await this.provider.setTrackingMode(mode);
    this.appliedMode = mode;
  }
}
