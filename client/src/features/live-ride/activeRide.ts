import { QueryObserver } from "@tanstack/react-query";

import {
  type ChatMessageResponse,
  listMessages,
  type PositionFrame,
  type ServerFrame,
  type TourResponse,
} from "../../api/generated";
import { runDetached } from "../../core/logging";
import type { LocationFix } from "../../ports/LocationProvider";
import type { Account } from "../../services/account";
import { buildGuidanceRoute } from "../guidance/core/guidanceRoute";
import type { TourSocket } from "../realtime/tourSocket";
import { buildMembersQueryOptions } from "../tours/queries";
import { GapDetector } from "./core/gapDetector";
import { convertFixToPosition, isFixReportable } from "./core/positionReports";
import { PositionReporter } from "./positionReporter";
import { RideNotices } from "./rideNotices";
import { RideSpeaker } from "./rideSpeaker";
import { RideTracker } from "./rideTracker";

const CLOCK_INTERVAL_MS = 1000;

/** Feeds fixes and frames to the parts of one ride, whether or not its screen is open. */
export class ActiveRide {
  readonly tracker: RideTracker;
  readonly notices: RideNotices;
  readonly speaker: RideSpeaker;
  private readonly reporter: PositionReporter;
  private readonly gapDetector = new GapDetector();
  private readonly joinTime = Date.now();
  private readonly unsubscribers: (() => void)[];
  private mayHaveMissedSignals = false;

  constructor(
    private readonly account: Account,
    readonly tour: TourResponse,
    readonly socket: TourSocket,
  ) {
    const { device, queryClient, userId } = account;
    const halfwayTime = Date.parse(tour.startAt) + (tour.durationS * 1000) / 2;
    this.tracker = new RideTracker(buildGuidanceRoute(tour), userId, halfwayTime);
    this.speaker = new RideSpeaker(device);
    this.notices = new RideNotices(this.speaker, device.adapters.haptics);
    this.reporter = new PositionReporter(socket);

    const clockTimer = setInterval(() => this.handleClockTick(), CLOCK_INTERVAL_MS);
    this.unsubscribers = [
      () => clearInterval(clockTimer),
      socket.subscribe((frame) => this.handleFrame(frame)),
      device.location.subscribe("background", (fixes) => this.handleFixes(fixes)),
      device.permissions.store.subscribe(({ location }) => {
        if (location !== "granted") this.tracker.clearOwnPosition();
      }),
      // An observer keeps the members current, so that a notice can name a rider who joined late.
      new QueryObserver(queryClient, buildMembersQueryOptions(tour.id)).subscribe(() => {}),
    ];
  }

  stop(): void {
    for (const unsubscribe of this.unsubscribers) unsubscribe();
    this.account.device.adapters.speech.stopSpeaking();
  }

  private handleFixes(fixes: readonly LocationFix[]): void {
    const positions = fixes
      .filter((fix) => isFixReportable(fix, this.tracker.ownPosition))
      .map(convertFixToPosition);
    for (const position of positions) this.tracker.setOwnPosition(position);

    const latestPosition = positions.at(-1);
    const { guidance } = this.tracker.store.getState();
    if (latestPosition && guidance) {
      this.reporter.reportIfDue(latestPosition);
      this.speaker.speakGuidance(guidance);
    }
    this.handleClockTick();
  }

  private handleClockTick(): void {
    this.tracker.advanceClock();
    this.notices.removeExpiredNotices();
    // Without a connection the others seem to stand still, which is not a gap.
    if (this.socket.status === "open") this.addGapNotices();
  }

  private addGapNotices(): void {
    const { riders, now } = this.tracker.store.getState();
    const { queryClient, userId: ownUserId } = this.account;
    for (const userId of this.gapDetector.detectNewGaps(riders, now)) {
      const members = queryClient.getQueryData(buildMembersQueryOptions(this.tour.id).queryKey);
      const member = members?.find(({ user }) => user.id === userId);
      if (member) this.notices.addGap(member.user, userId === ownUserId);
    }
  }

  private handleFrame(frame: ServerFrame): void {
    if (frame.type === "ready") this.handleConnection();
    if (frame.type === "pong") this.requestMissedSignals();
    if (frame.type === "position") this.handlePositions(frame);
    if (frame.type === "position_removed") this.tracker.removeMembers((id) => id === frame.userId);
    if (frame.type === "chat") this.handleMessage(frame.message);
  }

  private handleConnection(): void {
    const { ownPosition } = this.tracker;
    if (ownPosition) this.reporter.reportPosition(ownPosition);
    this.mayHaveMissedSignals = true;
    this.requestMissedSignals();
  }

  private handlePositions({ positions, isSnapshot }: PositionFrame): void {
    if (isSnapshot) {
      const userIds = new Set(positions.map(({ userId }) => userId));
      this.tracker.removeMembers((userId) => !userIds.has(userId));
    }
    this.tracker.setMemberPositions(
      positions.map((position) => ({
        ...position,
        ts: this.socket.convertToDeviceTime(position.ts),
      })),
    );
  }

  private handleMessage(message: ChatMessageResponse): void {
    const sendTime = this.socket.convertToDeviceTime(Date.parse(message.createdAt));
    const isFromOtherRider = message.senderId !== this.account.userId;
    if (isFromOtherRider && sendTime >= this.joinTime) this.notices.addSignal(message);
  }

  /** A request often fails just as coverage returns, so each heartbeat tries again. */
  private requestMissedSignals(): void {
    if (this.mayHaveMissedSignals) runDetached("fetchMissedSignals", this.fetchMissedSignals());
  }

  private async fetchMissedSignals(): Promise<void> {
    const { data: page } = await listMessages({ path: { tour_id: this.tour.id } });
    this.mayHaveMissedSignals = false;
    for (const message of [...page.items].reverse()) this.handleMessage(message);
  }
}
