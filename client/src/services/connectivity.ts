import { createStore } from "zustand";

import { isConnectionError } from "../api/errors";
import { getHealth } from "../api/generated";
import { DeadlineTimer } from "../core/deadlineTimer";

const PROBE_TIMEOUT_MS = 4000;
const PROBE_INTERVAL_MS = 5000;

interface ConnectivityState {
  /** The phone has a network, and the server answered the latest probe, if there was one. */
  isOnline: boolean;
}

export class Connectivity {
  readonly store = createStore<ConnectivityState>(() => ({ isOnline: true }));
  private isNetworkAvailable = true;
  private runningProbe: Promise<void> | null = null;
  private readonly probeTimer = new DeadlineTimer();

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
    this.probeTimer.cancelAction();
    this.store.setState({ isOnline: isNetworkAvailable });
  }

  /** Tells one slow request apart from a server that cannot be reached. */
  async probeServer(): Promise<void> {
    if (!this.isNetworkAvailable) return;
    this.runningProbe ??= this.runProbe();
    await this.runningProbe;
  }

  runOverdueTimer(): void {
    this.probeTimer.runIfOverdue();
  }

  private async runProbe(): Promise<void> {
    this.probeTimer.cancelAction();
    const isReachable = await getHealth({ timeout: PROBE_TIMEOUT_MS }).then(
      () => true,
      (error: unknown) => !isConnectionError(error),
    );
    this.runningProbe = null;
    this.store.setState({ isOnline: isReachable && this.isNetworkAvailable });
    if (isReachable) return;
    this.probeTimer.scheduleAction(PROBE_INTERVAL_MS, () => void this.probeServer());
  }
}
