import { createStore } from "zustand";

import type { ServerFrame, VoiceParticipant } from "../../api/generated";
import { runDetached } from "../../core/logging";
import type { Microphone } from "../../ports/WebRtc";
import { type Account, defineAccountService } from "../../services/account";
import type { DeviceServices } from "../../services/deviceServices";
import type { TourSocket } from "../realtime/tourSocket";
import {
  type InactiveVoiceStatus,
  INITIAL_VOICE_STATE,
  isVoiceActive,
  type VoiceState,
  type VoiceStatus,
} from "./core/voiceState";
import { VoiceConnection } from "./voiceConnection";

/** The rider's voice chat for the length of a ride. Screens only observe `store`. */
export class VoiceChat {
  readonly store = createStore<VoiceState>(() => INITIAL_VOICE_STATE);
  private readonly device: DeviceServices;
  private ride: { socket: TourSocket; unsubscribe: () => void } | null = null;
  private connection: VoiceConnection | null = null;
  private microphone: Microphone | null = null;

  constructor(private readonly account: Account) {
    this.device = account.device;
    account.onClose(
      this.device.location.subscribe("off", () => this.connection?.runOverdueTimer()),
    );
    account.onClose(() => this.leaveRide());
  }

  /** Call it from the tap that joins the ride, so that no dialog appears on the road. */
  async requestPermissions(): Promise<void> {
    await this.device.permissions.requestPermission("microphone");
    await this.device.adapters.audioSession.requestHeadsetAccess();
  }

  /** Joins muted. */
  joinRide(socket: TourSocket): void {
    this.leaveRide();
    this.ride = { socket, unsubscribe: socket.subscribe((frame) => this.handleFrame(frame)) };
    this.turnOn();
  }

  leaveRide(): void {
    this.ride?.unsubscribe();
    this.ride = null;
    this.turnOff();
  }

  turnOn(): void {
    if (this.ride === null || this.connection !== null) return;
    runDetached("audioSession.start", this.device.adapters.audioSession.start());
    this.connection = new VoiceConnection(this.ride.socket, this.device.adapters, (status) =>
      this.handleStatusChange(status),
    );
    this.connection.connect();
  }

  turnOff(status: InactiveVoiceStatus = "off"): void {
    if (this.connection !== null) {
      this.connection.close();
      this.connection = null;
      this.muteMicrophone();
      const keepsScreenOn = this.ride !== null;
      runDetached("audioSession.stop", this.device.adapters.audioSession.stop({ keepsScreenOn }));
    }
    this.store.setState({ ...INITIAL_VOICE_STATE, status });
  }

  /** Does nothing without the permission. Rejects if the microphone cannot be opened. */
  async unmuteMicrophone(): Promise<void> {
    const { adapters, permissions } = this.device;
    const { connection } = this;
    const isGranted = await permissions.requestPermission("microphone");
    if (!isGranted || !this.canUnmute(connection)) return;
    await adapters.audioSession.enableMicrophone();
    const microphone = await adapters.webRtc.openMicrophone();
    if (this.canUnmute(connection)) this.setMicrophone(microphone);
    else microphone.release();
  }

  muteMicrophone(): void {
    if (this.microphone !== null) this.setMicrophone(null);
  }

  /** Returns false if the socket is not open. */
  setHostMute(userId: string, isMuted: boolean): boolean {
    return this.ride?.socket.send({ type: "voice_host_mute", userId, isMuted }) ?? false;
  }

  /** Voice can be turned off, or the host can mute the rider, while the microphone is opening. */
  private canUnmute(connectionAtTap: VoiceConnection | null): boolean {
    const { isMuted, isMutedByHost } = this.store.getState();
    const isSameConnection = this.connection !== null && this.connection === connectionAtTap;
    return isSameConnection && isMuted && !isMutedByHost;
  }

  private setMicrophone(microphone: Microphone | null): void {
    this.connection?.setTrack(microphone?.track ?? null);
    this.microphone?.release();
    this.microphone = microphone;
    this.store.setState({ isMuted: microphone === null });
  }

  private handleStatusChange(status: VoiceStatus): void {
    if (status === "connected") {
      this.store.setState({ status });
    } else if (isVoiceActive(status)) {
      this.store.setState({ status, participantByUserId: new Map(), speakerIds: [] });
    } else {
      this.turnOff(status);
    }
  }

  private handleFrame(frame: ServerFrame): void {
    if (this.connection === null) return;
    if (frame.type === "speaking") this.store.setState({ speakerIds: frame.userIds });
    if (frame.type === "voice_participants") this.setParticipants(frame.participants);
  }

  private setParticipants(participants: readonly VoiceParticipant[]): void {
    const participantByUserId = new Map(
      participants.map((participant) => [participant.userId, participant]),
    );
    // A rider who is reconnecting is not listed, but the host's mute still applies.
    const { isMutedByHost } = participantByUserId.get(this.account.userId) ?? this.store.getState();
    this.store.setState({ participantByUserId, isMutedByHost });
    if (isMutedByHost && this.microphone !== null) {
      // The rider stays muted afterwards, so the host cannot turn a microphone on.
      this.muteMicrophone();
      this.device.adapters.haptics.playWarning();
    }
  }
}

export const getVoiceChat = defineAccountService((account) => new VoiceChat(account));
