import type { Coordinate } from "../../../core/geometry";
import type { GuidanceRoute } from "../../guidance/core/guidanceRoute";
import { findCoordinateAtProgress } from "../../guidance/core/projection";
import type { TrackedRider } from "./riders";

/** A moving rider reports every 3 s. After a missed report, the last known position counts. */
const MAX_POSITION_AGE_MS = 5000;

interface EstimateContext {
  route: GuidanceRoute;
  /** The time of this phone's latest fix, which its own marker shows. */
  ownFixTime: number | undefined;
  now: number;
}

/**
 * Advances a moving rider along the route to `ownFixTime`, or to `now` without one. Reports differ
 * in age by up to 3 s, so riders drawn where they reported would seem to overtake each other.
 */
export function estimateCoordinate(
  { position, match }: TrackedRider,
  { route, ownFixTime, now }: EstimateContext,
): Coordinate {
  const { lat, lon, heading, speedMps, ts } = position;
  const elapsedS = ((ownFixTime ?? now) - ts) / 1000;
  if (elapsedS <= 0 || now - ts >= MAX_POSITION_AGE_MS) return { lat, lon };

  const isFollowingRoute = heading !== null && match.isOnRoute && !match.isWrongWay;
  if (!isFollowingRoute || match.progressM === null || speedMps === null) return { lat, lon };

  const from = match.nearestCoordinate;
  const to = findCoordinateAtProgress(route, match.progressM + speedMps * elapsedS);
  // The rider keeps their offset from the route, as on a parallel road.
  return { lat: lat + to.lat - from.lat, lon: lon + to.lon - from.lon };
}
