import { createStore } from "zustand";

import type { ChatMessageResponse, UserSummary } from "../../api/generated";
import type { Coordinate } from "../../core/geometry";
import type { Haptics } from "../../ports/Haptics";
import { describeSignal, type SignalKind } from "../chat/core/signals";
import type { RideSpeaker } from "./rideSpeaker";

const NOTICE_DURATION_MS = 30_000;

export interface RideNotice {
  kind: SignalKind | "gap";
  userId: string;
  text: string;
  /** Where a signal was sent from. */
  coordinate: Coordinate | null;
  expiryTime: number;
}

/** The signals and gaps that are shown as banners and spoken. */
export class RideNotices {
  /** Oldest first. */
  readonly store = createStore<{ notices: RideNotice[] }>(() => ({ notices: [] }));
  private readonly handledMessageIds = new Set<string>();

  constructor(
    private readonly speaker: RideSpeaker,
    private readonly haptics: Haptics,
  ) {}

  /** Ignores text messages, and signals that were already added. */
  addSignal({ id, kind, sender, position }: ChatMessageResponse): void {
    if (kind === "text" || this.handledMessageIds.has(id)) return;
    this.handledMessageIds.add(id);
    const text = describeSignal(kind, sender.nickname);
    this.addNotice({ kind, userId: sender.id, text, coordinate: position });
  }

  addGap(rider: UserSummary, isOwnRider: boolean): void {
    const text = isOwnRider ? "You have fallen behind" : `${rider.nickname} has fallen behind`;
    this.addNotice({ kind: "gap", userId: rider.id, text, coordinate: null });
  }

  dismissNotice(notice: RideNotice): void {
    this.removeNotices((candidate) => candidate === notice);
  }

  removeExpiredNotices(): void {
    this.removeNotices(({ expiryTime }) => expiryTime <= Date.now());
  }

  private addNotice(fields: Omit<RideNotice, "expiryTime">): void {
    // A call for help stays until the rider has dismissed it.
    const expiryTime = fields.kind === "need_help" ? Infinity : Date.now() + NOTICE_DURATION_MS;
    this.removeNotices(({ kind, userId }) => kind === fields.kind && userId === fields.userId);
    this.store.setState(({ notices }) => ({ notices: [...notices, { ...fields, expiryTime }] }));
    this.haptics.playWarning();
    this.speaker.speakText(fields.text);
  }

  private removeNotices(shouldRemove: (notice: RideNotice) => boolean): void {
    const { notices } = this.store.getState();
    if (!notices.some(shouldRemove)) return;
    this.store.setState({ notices: notices.filter((notice) => !shouldRemove(notice)) });
  }
}
