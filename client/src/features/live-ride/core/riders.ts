import { formatDistance, joinQuantity, type UnitSystem } from "../../../core/quantities";
import type { DirectedCoordinate, RouteMatch } from "../../guidance/core/routeMatching";

export const MIN_MOVING_SPEED_MPS = 1;
const STALE_POSITION_THRESHOLD_MS = 60_000;
/** The phone redraws a marker whenever its label changes, so the age advances in steps. */
const AGE_STEP_S = 5;
/** Positions are up to 3 s old, so a smaller gap says nothing about who is in front. */
const MIN_GAP_M = 100;

export interface RiderPosition extends DirectedCoordinate {
  speedMps: number | null;
  /** Epoch milliseconds on this phone's clock. */
  ts: number;
}

export interface TrackedRider {
  userId: string;
  position: RiderPosition;
  match: RouteMatch;
}

export type RidersById = ReadonlyMap<string, TrackedRider>;

type RiderActivity = "riding" | "stopped" | "offRoute" | "noSignal";

export function isPositionStale(position: RiderPosition, now: number): boolean {
  return now - position.ts > STALE_POSITION_THRESHOLD_MS;
}

/** "2 min". */
export function formatAgeInMinutes(position: RiderPosition, now: number): string {
  return `${Math.floor((now - position.ts) / 60_000)} min`;
}

/** "now", "15 s" or "last seen 2 min ago". */
export function formatPositionAge(position: RiderPosition, now: number): string {
  if (isPositionStale(position, now)) return `last seen ${formatAgeInMinutes(position, now)} ago`;
  const ageS = (now - position.ts) / 1000;
  return ageS < AGE_STEP_S ? "now" : `${Math.floor(ageS / AGE_STEP_S) * AGE_STEP_S} s`;
}

export function getRiderActivity({ position, match }: TrackedRider, now: number): RiderActivity {
  if (isPositionStale(position, now)) return "noSignal";
  if (!match.isOnRoute) return "offRoute";
  return (position.speedMps ?? 0) < MIN_MOVING_SPEED_MPS ? "stopped" : "riding";
}

/** True away from the route until the rider has set off, even if they have touched it before. */
export function isBeforeStart({ match }: TrackedRider): boolean {
  return !match.isOnRoute && !match.hasDeparted;
}

export function listLiveRiders(riders: RidersById, now: number): TrackedRider[] {
  return [...riders.values()].filter(({ position }) => !isPositionStale(position, now));
}

/** The front of the group first, then those who have not reached the route, then those unseen. */
export function sortInRouteOrder<Item extends { userId: string }>(
  items: Iterable<Item>,
  riders: RidersById,
): Item[] {
  function getRank({ userId }: Item): number {
    const rider = riders.get(userId);
    return rider === undefined ? -2 : (rider.match.progressM ?? -1);
  }
  return [...items].sort((a, b) => getRank(b) - getRank(a));
}

/** The distance along the route from `ownRider` to `rider`, if both have been on it. */
export function formatGap(
  rider: Pick<TrackedRider, "match"> | undefined,
  ownRider: Pick<TrackedRider, "match"> | undefined,
  unitSystem: UnitSystem,
): string | null {
  const progressM = rider?.match.progressM ?? null;
  const ownProgressM = ownRider?.match.progressM ?? null;
  if (progressM === null || ownProgressM === null) return null;
  const gapM = Math.abs(progressM - ownProgressM);
  if (gapM < MIN_GAP_M) return "With you";
  const side = progressM > ownProgressM ? "ahead" : "behind";
  return `${joinQuantity(formatDistance(gapM, unitSystem))} ${side}`;
}
