import { createStore } from "zustand";

import { isConnectionError } from "../api/errors";
import { getHealth } from "../api/generated";

const PROBE_TIMEOUT_MS = 4000;
const PROBE_INTERVAL_MS = 5000;

export interface ConnectivityState {
  /** The phone has a network, and the server answered the latest probe, if there was one. */
  isOnline: boolean;
}

export class Connectivity {
  readonly store = createStore<ConnectivityState>(() => ({ isOnline: true }));
  private isNetworkAvailable = true;
  private runningProbe: Promise<void> | null = null;
  private nextProbeTime = 0;
  private probeTimer: ReturnType<typeof setTimeout> | undefined;

  get isOnline(): boolean {
    return this.store.getState().isOnline;
  }

  /** Calls `listener` each time the connection returns. Returns the function that unsubscribes. */
  onReconnect(listener: () => void): () => void {
    return this.store.subscribe((state, previousState) => {
      if (state.isOnline && !previousState.isOnline) listener();
    });
  }

  setNetworkAvailable(isNetworkAvailable: boolean): void {
    if (isNetworkAvailable === this.isNetworkAvailable) {
      // Another network may reach the server, but only a probe can show that.
      if (!this.isOnline) void this.probeServer();
      return;
    }
    this.isNetworkAvailable = isNetworkAvailable;
    clearTimeout(this.probeTimer);
    this.store.setState({ isOnline: isNetworkAvailable });
  }

  /** Tells one slow request apart from a server that cannot be reached. */
  async probeServer(): Promise<void> {
    if (!this.isNetworkAvailable) return;
    this.runningProbe ??= this.runProbe();
    await this.runningProbe;
  }

  private async runProbe(): Promise<void> {
    clearTimeout(this.probeTimer);
    const isReachable = await getHealth({ timeout: PROBE_TIMEOUT_MS }).then(
      () => true,
      (error: unknown) => !isConnectionError(error),
    );
    this.runningProbe = null;
    this.store.setState({ isOnline: isReachable && this.isNetworkAvailable });
    if (isReachable) return;
    this.nextProbeTime = Date.now() + PROBE_INTERVAL_MS;
    this.probeTimer = setTimeout(() => void this.probeServer(), PROBE_INTERVAL_MS);
  }

  /** Android pauses timers in the background, so location fixes drive the probe as well. */
  runOverdueProbe(): void {
    if (!this.isOnline && Date.now() >= this.nextProbeTime) void this.probeServer();
  }
}
