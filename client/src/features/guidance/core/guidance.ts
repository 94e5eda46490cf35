import {
  calculateBearingDegrees,
  calculateDistanceMeters,
  type Coordinate,
} from "../../../core/geometry";
import type { GuidanceRoute, RouteTurn } from "./guidanceRoute";
import type { RouteMatch } from "./routeMatching";

const ARRIVAL_DISTANCE_M = 30;
const ROUNDABOUT_LENGTH_M = 80;

/** Away from the route, `distanceM` and `directionDegrees` are those of a straight line to it. */
export type Guidance =
  | { phase: "onRoute"; turn: RouteTurn; distanceM: number }
  | {
      phase: "beforeStart" | "offRoute";
      distanceM: number;
      directionDegrees: number;
    }
  | { phase: "wrongWay" }
  | { phase: "arrived" };

/** A roundabout's turn lies at its entry, but the rider needs the exit number until the exit. */
function findCurrentTurn(turns: RouteTurn[], progressM: number): RouteTurn | undefined {
  const nextTurn = turns.find((turn) => turn.progressM > progressM);
  const previousTurn = turns.findLast((turn) => turn.progressM <= progressM);
  if (nextTurn === undefined || previousTurn?.kind !== "roundabout") return nextTurn;
  const distanceFromEntryM = progressM - previousTurn.progressM;
  const isInRoundabout =
    distanceFromEntryM < Math.min(ROUNDABOUT_LENGTH_M, nextTurn.progressM - progressM);
  return isInRoundabout ? previousTurn : nextTurn;
}

export function calculateGuidance(
  route: GuidanceRoute,
  position: Coordinate,
  { isOnRoute, isWrongWay, progressM, nearestCoordinate }: RouteMatch,
): Guidance {
  function buildBearingGuidance(phase: "beforeStart" | "offRoute", target: Coordinate): Guidance {
    const distanceM = calculateDistanceMeters(position, target);
    return {
      phase,
      distanceM,
      directionDegrees: calculateBearingDegrees(position, target),
    };
  }

  if (progressM === null) return buildBearingGuidance("beforeStart", route.start);
  const turn = findCurrentTurn(route.turns, progressM);
  if (turn === undefined || route.lengthM - progressM <= ARRIVAL_DISTANCE_M) {
    return { phase: "arrived" };
  }
  if (!isOnRoute) return buildBearingGuidance("offRoute", nearestCoordinate);
  if (isWrongWay) return { phase: "wrongWay" };
  return { phase: "onRoute", turn, distanceM: Math.max(turn.progressM - progressM, 0) };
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
