import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { format } from "date-fns/format";

import type { TourSummary } from "../../../api/generated";
import { formatDay } from "../../../core/dates";
import { formatCount } from "../../../core/quantities";

/** `upcomingTours` is ordered soonest first. A ride in progress comes before any planned one. */
export function findNextRide(upcomingTours: readonly TourSummary[]): TourSummary | undefined {
  const joinedTours = upcomingTours.filter((tour) => tour.viewerStatus === "joined");
  return joinedTours.find((tour) => tour.status === "live") ?? joinedTours[0];
}

function formatTimeUntil(startAt: string, now: number): string {
  const minutes = differenceInMinutes(startAt, now, { roundingMethod: "ceil" });
  if (minutes <= 0) return "ready to start";
  if (minutes < 60) return `in ${minutes} min`;
  const days = differenceInCalendarDays(startAt, now);
  if (days === 0) return `in ${Math.round(minutes / 60)} h`;
  return days === 1 ? "tomorrow" : `in ${days} days`;
}

export function describeNextRide(
  tour: TourSummary,
  now: number,
): { heading: string; detail: string } {
  if (tour.status === "live") {
    return { heading: "Your ride is live", detail: formatCount(tour.memberCount, "rider") };
  }
  const isWithinWeek = differenceInCalendarDays(tour.startAt, now) < 7;
  return {
    heading: `Your next ride · ${formatTimeUntil(tour.startAt, now)}`,
    detail: isWithinWeek ? format(tour.startAt, "EEE HH:mm") : formatDay(tour.startAt, now),
  };
}
