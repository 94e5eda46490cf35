import {
  calculateBearingDegrees,
  calculateDistanceMeters,
  type Coordinate,
} from "../../../core/geometry";
import type { GuidanceRoute, RouteTurn } from "./guidanceRoute";
import type { RouteMatch } from "./routeMatching";

const ARRIVAL_DISTANCE_M = 30;

/** Away from the route, `distanceM` and `directionDegrees` are those of a straight line to it. */
export type Guidance =
  | { phase: "onRoute"; turn: RouteTurn; distanceM: number }
  | {
      phase: "beforeStart" | "offRoute";
      distanceM: number;
      directionDegrees: number;
    }
  | { phase: "arrived" };

export function calculateGuidance(
  route: GuidanceRoute,
  position: Coordinate,
  { isOnRoute, progressM, nearestCoordinate }: RouteMatch,
): Guidance {
  function pointAt(phase: "beforeStart" | "offRoute", target: Coordinate): Guidance {
    const distanceM = calculateDistanceMeters(position, target);
    return {
      phase,
      distanceM,
      directionDegrees: calculateBearingDegrees(position, target),
    };
  }

  if (progressM === null) return pointAt("beforeStart", route.start);
  const turn = route.turns.find((each) => each.progressM > progressM);
  if (turn === undefined || route.lengthM - progressM <= ARRIVAL_DISTANCE_M) {
    return { phase: "arrived" };
  }
  if (!isOnRoute) return pointAt("offRoute", nearestCoordinate);
  return { phase: "onRoute", turn, distanceM: turn.progressM - progressM };
}

/** Uses the planned pace of each leg, since a pass is slower than a coast road. */
export function calculateRemainingDurationS(route: GuidanceRoute, progressM: number): number {
  let legEndM = 0;
  let remainingDurationS = 0;
  for (const { distanceM, durationS } of route.legs) {
    legEndM += distanceM;
    const remainingM = Math.min(legEndM - progressM, distanceM);
    if (remainingM > 0) remainingDurationS += (durationS * remainingM) / distanceM;
  }
  return remainingDurationS;
}
