import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";
import { isSameYear } from "date-fns/isSameYear";

import { formatCount } from "../../../core/quantities";

/** "2 of 5 stamps". */
export function formatProgress(stampCount: number, spotCount: number): string {
  return `${stampCount} of ${formatCount(spotCount, "stamp")}`;
}

/** "3 Jan", with the year when it differs from that of `now`. */
export function formatStampDate(stampedAt: string, now: number = Date.now()): string {
  return format(stampedAt, isSameYear(stampedAt, now) ? "d MMM" : "d MMM yyyy");
}

/** "Stamped today" or "Stamped 3 Jan". */
export function describeStamp(stampedAt: string, now: number = Date.now()): string {
  return `Stamped ${isSameDay(stampedAt, now) ? "today" : formatStampDate(stampedAt, now)}`;
}
