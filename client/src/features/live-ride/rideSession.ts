import { createStore } from "zustand";

import type { TourResponse } from "../../api/generated";
import { showToast, type ToastTopic } from "../../components/overlays/toasts";
import { type Account, defineAccountService } from "../../services/account";
import { getTourSocketPool, type TourSocketHandle } from "../realtime/tourSocketPool";
import { getVoiceChat } from "../voice/voiceChat";
import { ActiveRide } from "./activeRide";

/** Without a connection it holds the socket until the frame is sent, so no marker is left behind. */
function sendLeaveAndRelease({ socket, release }: TourSocketHandle): void {
  function sendIfSettled(): void {
    if (socket.status === "connecting" || socket.status === "reconnecting") return;
    unsubscribe();
    socket.send({ type: "leave_ride" });
    release();
  }
  const unsubscribe = socket.store.subscribe(sendIfSettled);
  sendIfSettled();
}

/** Starts and ends the sharing of location and voice. A rider is on at most one ride. */
export class RideSession {
  readonly store = createStore<{ ride: ActiveRide | null }>(() => ({ ride: null }));
  private readonly socketPool;
  private readonly voiceChat;
  private stopRide: (() => void) | null = null;

  constructor(private readonly account: Account) {
    this.socketPool = getTourSocketPool(account);
    this.voiceChat = getVoiceChat(account);
    account.onClose(() => this.leaveRide());
  }

  /** Call it only from the rider's tap. A denied permission limits the ride without preventing it. */
  async joinRide(tour: TourResponse): Promise<void> {
    await this.account.device.permissions.requestPermission("location");
    await this.voiceChat.requestPermissions();
    if (this.store.getState().ride?.tour.id === tour.id) return;
    this.leaveRide();
    this.startRide(tour);
  }

  leaveRide(): void {
    this.stopRide?.();
    this.stopRide = null;
    this.store.setState({ ride: null });
  }

  /** For a departure that the rider has not confirmed. It speaks and shows `reason`. */
  leaveRideWithNotice(reason: string, topic?: ToastTopic): void {
    const { ride } = this.store.getState();
    if (ride === null) return;
    this.leaveRide();
    ride.speaker.speakText(reason);
    showToast("info", `${reason} The group can’t see or hear you.`, topic);
  }

  private startRide(tour: TourResponse): void {
    const handle = this.socketPool.acquireSocket(tour.id);
    const { socket } = handle;
    // Another screen may have opened the socket, and only a new connection gets a snapshot.
    socket.reconnect();
    const ride = new ActiveRide(this.account, tour, socket);
    this.voiceChat.joinRide(socket);

    const unsubscribeFromFrames = socket.subscribe((frame) => {
      const hasStatus = frame.type === "ready" || frame.type === "tour_status";
      if (hasStatus && frame.status !== "live") {
        this.leaveRideWithNotice("The ride has ended.", "rideEnd");
      }
    });
    const unsubscribeFromStatus = socket.store.subscribe(({ status }) => {
      if (status === "refused") this.leaveRideWithNotice("You’re no longer on this ride.");
    });
    this.stopRide = () => {
      unsubscribeFromFrames();
      unsubscribeFromStatus();
      ride.stop();
      this.voiceChat.leaveRide();
      sendLeaveAndRelease(handle);
    };
    this.store.setState({ ride });
  }
}

export const getRideSession = defineAccountService((account) => new RideSession(account));
