import { addSeconds } from "date-fns/addSeconds";
import { subHours } from "date-fns/subHours";

import type { RouteLegResponse, TourResponse } from "../../../api/generated";

const START_WINDOW_HOURS = 2;

export function getEarliestStartTime({ startAt }: Pick<TourResponse, "startAt">): Date {
  return subHours(startAt, START_WINDOW_HOURS);
}

export function hasEnded({ status }: Pick<TourResponse, "status">): boolean {
  return status === "finished" || status === "cancelled";
}

/** Counts riding time only, without stops. */
export function calculateArrivalTime(
  startAt: string,
  legs: readonly Pick<RouteLegResponse, "durationS">[],
  waypointIndex: number,
): Date {
  const elapsedS = legs.slice(0, waypointIndex).reduce((sum, leg) => sum + leg.durationS, 0);
  return addSeconds(startAt, elapsedS);
}
