import {
  calculateDistanceMeters,
  calculateRotationDegrees,
  type Coordinate,
  RADIANS_PER_DEGREE,
} from "../../../core/geometry";
import type { GuidanceRoute } from "./guidanceRoute";
import { findNearestCoordinate, type Projection, projectOntoNearbySegments } from "./projection";

// The two differ, so that GPS noise at one threshold does not toggle "off route".
const JOIN_ROUTE_OFFSET_M = 50;
const LEAVE_ROUTE_OFFSET_M = 80;
const MAX_FIRST_DEVIATION_DEGREES = 60;
const MIN_WRONG_WAY_DEVIATION_DEGREES = 135;
/** Farther than a rider goes to park or refuel before the start. */
const DEPARTURE_DISTANCE_M = 500;

// Costs are in meters of offset. Riding the other way outweighs a jump of any realistic length,
// so that a rider who turns back early on an out-and-back road moves to the return leg.
const OPPOSITE_DIRECTION_COST_M = 100;
const JUMP_COST_M = 10;
const JUMP_SCALE_M = 50;
const BACKWARD_JUMP_FACTOR = 4;

export interface DirectedCoordinate extends Coordinate {
  /** Null while the rider is stationary. */
  heading: number | null;
}

export interface RouteMatch {
  isOnRoute: boolean;
  isWrongWay: boolean;
  /** Off the route it keeps its last value. Null until the rider first reaches the route. */
  progressM: number | null;
  nearestCoordinate: Coordinate;
  /** Becomes true once the rider is seen on the first half of the route, away from its start. */
  hasDeparted: boolean;
}

function calculateDeviationDegrees(projection: Projection, heading: number | null): number {
  return heading === null
    ? 0
    : Math.abs(calculateRotationDegrees(projection.directionDegrees, heading));
}

function calculateCost(projection: Projection, heading: number | null, progressM: number): number {
  const deviationRadians = calculateDeviationDegrees(projection, heading) * RADIANS_PER_DEGREE;
  const opposition = (1 - Math.cos(deviationRadians)) / 2;
  const advanceM = projection.progressM - progressM;
  const jumpM = advanceM >= 0 ? advanceM : -advanceM * BACKWARD_JUMP_FACTOR;
  return (
    projection.offsetM +
    OPPOSITE_DIRECTION_COST_M * opposition +
    JUMP_COST_M * Math.log1p(jumpM / JUMP_SCALE_M)
  );
}

function findMinCostProjection(
  projections: Projection[],
  getCost: (projection: Projection) => number,
): Projection | null {
  if (projections.length === 0) return null;
  return projections.reduce((best, projection) =>
    getCost(projection) < getCost(best) ? projection : best,
  );
}

/**
 * Places a rider along the route. Where the route passes a spot more than once, the nearest
 * segment can be the wrong one, so the heading and the previous match count as well.
 */
export function matchToRoute(
  route: GuidanceRoute,
  position: DirectedCoordinate,
  previousMatch?: RouteMatch,
): RouteMatch {
  const { isOnRoute = false, progressM = null, hasDeparted = false } = previousMatch ?? {};
  const maxOffsetM = isOnRoute ? LEAVE_ROUTE_OFFSET_M : JOIN_ROUTE_OFFSET_M;
  const projections = projectOntoNearbySegments(route, position, maxOffsetM);

  // A round trip ends where it starts, and reaching the meeting point is not finishing it.
  const halfwayM = route.lengthM / 2;
  const isAtStart = calculateDistanceMeters(position, route.start) <= maxOffsetM;
  const maxProgressM = isAtStart && !hasDeparted ? halfwayM : Infinity;
  // On the way to the meeting point, a rider may cross the route or ride it backwards.
  const maxDeviationDegrees = progressM === null && !isAtStart ? MAX_FIRST_DEVIATION_DEGREES : 180;
  const candidates = projections.filter(
    (projection) =>
      projection.offsetM <= maxOffsetM &&
      projection.progressM <= maxProgressM &&
      calculateDeviationDegrees(projection, position.heading) <= maxDeviationDegrees,
  );

  const best = findMinCostProjection(candidates, (projection) =>
    calculateCost(projection, position.heading, progressM ?? 0),
  );
  if (best === null) {
    const nearestCoordinate = findNearestCoordinate(route, position);
    return { isOnRoute: false, isWrongWay: false, progressM, nearestCoordinate, hasDeparted };
  }
  const departureM = Math.min(DEPARTURE_DISTANCE_M, halfwayM / 2);
  return {
    isOnRoute: true,
    isWrongWay:
      calculateDeviationDegrees(best, position.heading) >= MIN_WRONG_WAY_DEVIATION_DEGREES,
    progressM: best.progressM,
    nearestCoordinate: best.coordinate,
    hasDeparted: hasDeparted || (best.progressM > departureM && best.progressM < halfwayM),
  };
}
