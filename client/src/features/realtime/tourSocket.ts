import { createStore } from "zustand";

import type { ClientFrame, ServerFrame } from "../../api/generated";
import { calculateBackoffDelayMs } from "../../core/backoff";
import { DeadlineTimer } from "../../core/deadlineTimer";
import type { SocketConnection, SocketTransport } from "../../ports/SocketTransport";

const REPLY_TIMEOUT_MS = 10_000;
const HEARTBEAT_INTERVAL_MS = 15_000;
const MIN_ATTEMPT_DURATION_MS = 100;
const CLOSE_CODE_UNAUTHENTICATED = 4401;
const CLOSE_CODE_NOT_A_MEMBER = 4404;

/**
 * "open" means that the server has authorized the rider. "reconnecting" lasts from a failure
 * until then. After "refused", the socket does not retry.
 */
type TourSocketStatus = "closed" | "connecting" | "open" | "reconnecting" | "refused";

export type FrameListener = (frame: ServerFrame) => void;

/** The connection to one tour, which it keeps alive until `close` is called. */
export class TourSocket {
  readonly store = createStore<{ status: TourSocketStatus }>(() => ({ status: "closed" }));
  private readonly frameListeners = new Set<FrameListener>();
  /** Holds the next heartbeat, the timeout of a reply or the next retry, which never overlap. */
  private readonly timer = new DeadlineTimer();
  private connection: SocketConnection | null = null;
  private attemptStartTime = 0;
  private retryCount = 0;
  private serverClockOffsetMs = 0;

  constructor(
    private readonly transport: SocketTransport,
    private readonly url: string,
    private readonly token: string,
  ) {}

  get status(): TourSocketStatus {
    return this.store.getState().status;
  }

  open(): void {
    if (this.status === "closed" || this.status === "refused") this.reconnect();
  }

  reconnect(): void {
    this.store.setState({ status: "connecting" });
    this.startConnection();
  }

  close(): void {
    this.stopConnection();
    this.store.setState({ status: "closed" });
  }

  /** Returns false, and drops the frame, unless the socket is open. */
  send(frame: ClientFrame): boolean {
    if (this.status !== "open") return false;
    this.writeFrame(frame);
    return true;
  }

  /** Every connection begins with a `ready` frame. Returns the function that unsubscribes. */
  subscribe(listener: FrameListener): () => void {
    this.frameListeners.add(listener);
    return () => this.frameListeners.delete(listener);
  }

  convertToServerTime(deviceTime: number): number {
    return deviceTime + this.serverClockOffsetMs;
  }

  convertToDeviceTime(serverTime: number): number {
    return serverTime - this.serverClockOffsetMs;
  }

  handleNetworkAvailable(): void {
    this.retryCount = 0;
    // A connection does not survive a change of network, but only a ping reveals that.
    if (this.status === "open") this.sendHeartbeat();
    // NetworkMonitor and Connectivity report the same change, which must not restart the attempt.
    const hasNewAttempt =
      this.connection !== null && Date.now() - this.attemptStartTime < MIN_ATTEMPT_DURATION_MS;
    if (this.status === "reconnecting" && !hasNewAttempt) this.startConnection();
  }

  handleNetworkLost(): void {
    if (this.connection !== null) this.scheduleRetry();
  }

  runOverdueTimer(): void {
    this.timer.runIfOverdue();
  }

  private startConnection(): void {
    this.stopConnection();
    this.timer.scheduleAction(REPLY_TIMEOUT_MS, () => this.scheduleRetry());
    this.attemptStartTime = Date.now();
    this.connection = this.transport.connect(this.url, {
      onOpen: () => this.writeFrame({ type: "auth", token: this.token }),
      // The server's frames are trusted to match the types generated from its schema.
      onMessage: (text) => this.handleFrame(JSON.parse(text) as ServerFrame),
      onClose: (closeCode) => this.handleClose(closeCode),
    });
  }

  private stopConnection(): void {
    this.timer.cancelAction();
    this.connection?.close();
    this.connection = null;
  }

  private writeFrame(frame: ClientFrame): void {
    this.connection?.send(JSON.stringify(frame));
  }

  private handleFrame(frame: ServerFrame): void {
    if (frame.type === "ready" || frame.type === "pong") {
      this.serverClockOffsetMs = frame.serverTime - Date.now();
      this.timer.scheduleAction(HEARTBEAT_INTERVAL_MS, () => this.sendHeartbeat());
    }
    if (frame.type === "ready") {
      this.retryCount = 0;
      this.store.setState({ status: "open" });
    }
    for (const listener of this.frameListeners) listener(frame);
  }

  private handleClose(closeCode: number): void {
    if (closeCode === CLOSE_CODE_UNAUTHENTICATED || closeCode === CLOSE_CODE_NOT_A_MEMBER) {
      this.stopConnection();
      this.store.setState({ status: "refused" });
    } else {
      this.scheduleRetry();
    }
  }

  private sendHeartbeat(): void {
    this.timer.scheduleAction(REPLY_TIMEOUT_MS, () => this.scheduleRetry());
    this.writeFrame({ type: "ping" });
  }

  private scheduleRetry(): void {
    this.stopConnection();
    const delayMs = calculateBackoffDelayMs(this.retryCount);
    this.retryCount += 1;
    this.timer.scheduleAction(delayMs, () => this.startConnection());
    if (this.status !== "reconnecting") this.store.setState({ status: "reconnecting" });
  }
}
