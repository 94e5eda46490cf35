import type { ServerFrame, VoiceCloseReason } from "../../api/generated";
import { calculateBackoffDelayMs } from "../../core/backoff";
import { DeadlineTimer } from "../../core/deadlineTimer";
import { logError } from "../../core/logging";
import type { Adapters } from "../../ports/Adapters";
import type { AudioTrack, PeerConnectionState } from "../../ports/WebRtc";
import type { TourSocket } from "../realtime/tourSocket";
import type { VoiceStatus } from "./core/voiceState";
import { VoicePeer } from "./voicePeer";

const ANSWER_TIMEOUT_MS = 5000;
const CONNECT_TIMEOUT_MS = 15_000;
/** "disconnected" often recovers by itself after a brief loss of signal. */
const RECOVERY_TIMEOUT_MS = 3000;

/** Keeps one peer connection to the SFU open, replacing it whenever it fails, until `close`. */
export class VoiceConnection {
  /** Holds the current step's timeout or the next retry, which never overlap. */
  private readonly timer = new DeadlineTimer();
  private readonly unsubscribe: () => void;
  private peer: VoicePeer | null = null;
  /**
   * Stays open until another peer connects, even after it has failed. Closing it would stop audio
   * playback, without which iOS may suspend the app of a locked phone in the middle of a tunnel.
   */
  private lastConnectedPeer: VoicePeer | null = null;
  private track: AudioTrack | null = null;
  private retryCount = 0;

  constructor(
    private readonly socket: TourSocket,
    private readonly adapters: Pick<Adapters, "webRtc" | "createUuid">,
    private readonly onStatusChange: (status: VoiceStatus) => void,
  ) {
    this.unsubscribe = socket.subscribe((frame) => this.handleFrame(frame));
  }

  /** While the socket is not open this does nothing, and its next `ready` frame connects. */
  connect(): void {
    this.abandonPeer();
    this.reportAttempt();
    if (this.socket.status !== "open") return;

    const { createUuid, webRtc } = this.adapters;
    this.retryAfterTimeout(ANSWER_TIMEOUT_MS);
    try {
      this.peer = new VoicePeer(createUuid(), webRtc, (state) => this.handlePeerState(state));
      this.retryOnFailure(this.peer, this.sendOffer(this.peer));
    } catch (error) {
      // A native failure must not end the ride. The timeout above retries.
      logError("createPeerConnection", error);
    }
  }

  /** Null mutes. The track carries over to each new peer connection. */
  setTrack(track: AudioTrack | null): void {
    this.track = track;
    if (this.peer === null) return;
    this.retryOnFailure(this.peer, this.peer.setTrack(track));
    const isSent = this.socket.send({ type: "voice_mute", isMuted: track === null });
    // The SFU drops the audio of a rider whom it lists as muted, until the next offer corrects that.
    if (!isSent && track !== null) this.reportAttempt();
  }

  runOverdueTimer(): void {
    this.timer.runIfOverdue();
  }

  close(): void {
    this.unsubscribe();
    this.abandonPeer();
    this.lastConnectedPeer?.close();
    this.socket.send({ type: "voice_leave" });
  }

  private async sendOffer(peer: VoicePeer): Promise<void> {
    await peer.setTrack(this.track);
    const sdp = await peer.createOffer();
    if (peer !== this.peer) return;
    this.socket.send({ type: "voice_offer", peerId: peer.id, sdp, isMuted: this.track === null });
  }

  private handleFrame(frame: ServerFrame): void {
    if (frame.type === "ready") {
      // The server ties a peer connection to the socket connection that offered it.
      this.retryCount = 0;
      this.connect();
    } else if (frame.type === "voice_answer" && frame.peerId === this.peer?.id) {
      this.retryAfterTimeout(CONNECT_TIMEOUT_MS);
      this.retryOnFailure(this.peer, this.peer.acceptAnswer(frame.sdp));
    } else if (frame.type === "voice_closed" && frame.peerId === this.peer?.id) {
      this.handleClosure(frame.reason);
    }
  }

  private handleClosure(reason: VoiceCloseReason): void {
    if (reason === "replaced") this.onStatusChange("replaced");
    else if (reason === "invalid_offer") this.onStatusChange("unsupported");
    else this.scheduleRetry();
  }

  private handlePeerState(state: PeerConnectionState): void {
    if (state === "connected") {
      this.timer.cancelAction();
      this.retryCount = 0;
      if (this.lastConnectedPeer !== this.peer) this.lastConnectedPeer?.close();
      this.lastConnectedPeer = this.peer;
      this.onStatusChange("connected");
    } else if (state === "disconnected") {
      this.retryAfterTimeout(RECOVERY_TIMEOUT_MS);
    } else if (state === "failed" || state === "closed") {
      this.scheduleRetry();
    }
  }

  private retryAfterTimeout(timeoutMs: number): void {
    this.timer.scheduleAction(timeoutMs, () => this.scheduleRetry());
  }

  private retryOnFailure(peer: VoicePeer, operation: Promise<void>): void {
    operation.catch((error: unknown) => {
      // Closing a peer connection rejects its pending operations.
      if (peer !== this.peer) return;
      logError("voice peer connection", error);
      this.scheduleRetry();
    });
  }

  private scheduleRetry(): void {
    this.abandonPeer();
    this.reportAttempt();
    this.timer.scheduleAction(calculateBackoffDelayMs(this.retryCount), () => this.connect());
    this.retryCount += 1;
  }

  private reportAttempt(): void {
    this.onStatusChange(this.lastConnectedPeer === null ? "connecting" : "reconnecting");
  }

  private abandonPeer(): void {
    this.timer.cancelAction();
    if (this.peer === this.lastConnectedPeer) this.peer?.retire();
    else this.peer?.close();
    this.peer = null;
  }
}
