import { createStore } from "zustand";

import { calculateGuidance, type Guidance } from "../guidance/core/guidance";
import type { GuidanceRoute } from "../guidance/core/guidanceRoute";
import { matchToRoute } from "../guidance/core/routeMatching";
import type { RiderPosition, RidersById, TrackedRider } from "./core/riders";

interface TrackerState {
  /** Includes this phone's rider. An entry keeps its identity until that rider moves. */
  riders: RidersById;
  /** Null without a fix. */
  guidance: Guidance | null;
  /** In the store, so that a selector can derive an age and re-render only when its text changes. */
  now: number;
}

interface MemberPosition extends RiderPosition {
  userId: string;
}

/** Keeps track of where everyone is along the route. */
export class RideTracker {
  readonly store = createStore<TrackerState>(() => ({
    riders: new Map(),
    guidance: null,
    now: Date.now(),
  }));

  constructor(
    readonly route: GuidanceRoute,
    private readonly ownUserId: string,
    /** Epoch milliseconds at which the group is scheduled to have ridden half of the route. */
    private readonly halfwayTime: number,
  ) {}

  get ownPosition(): RiderPosition | undefined {
    return this.store.getState().riders.get(this.ownUserId)?.position;
  }

  advanceClock(): void {
    this.store.setState({ now: Date.now() });
  }

  setOwnPosition(position: RiderPosition): void {
    const rider = this.matchRider(this.ownUserId, position);
    this.store.setState(({ riders }) => ({
      riders: new Map(riders).set(rider.userId, rider),
      guidance: calculateGuidance(this.route, position, rider.match),
    }));
  }

  clearOwnPosition(): void {
    this.removeRiders((userId) => userId === this.ownUserId);
    this.store.setState({ guidance: null });
  }

  /** The server echoes this rider's own position, which is older than the phone's latest fix. */
  setMemberPositions(positions: readonly MemberPosition[]): void {
    const riders = new Map(this.store.getState().riders);
    for (const { userId, ...position } of positions) {
      if (userId !== this.ownUserId) riders.set(userId, this.matchRider(userId, position));
    }
    this.store.setState({ riders });
  }

  removeMembers(shouldRemove: (userId: string) => boolean): void {
    this.removeRiders((userId) => userId !== this.ownUserId && shouldRemove(userId));
  }

  private removeRiders(shouldRemove: (userId: string) => boolean): void {
    this.store.setState(({ riders }) => ({
      riders: new Map([...riders].filter(([userId]) => !shouldRemove(userId))),
    }));
  }

  private matchRider(userId: string, position: RiderPosition): TrackedRider {
    const previousMatch = this.store.getState().riders.get(userId)?.match;
    const match = matchToRoute(this.route, position, previousMatch);
    // Earlier than this, a rider on the second half may be on the way to the meeting point.
    const hasJoinedLate =
      position.ts > this.halfwayTime && (match.progressM ?? 0) > this.route.lengthM / 2;
    const hasDeparted = match.hasDeparted || hasJoinedLate;
    return { userId, position, match: { ...match, hasDeparted } };
  }
}
