import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";

/** A `Date`, an ISO string or epoch milliseconds. */
type DateInput = Date | string | number;

/** "09:00". */
export function formatTimeOfDay(date: DateInput): string {
  return format(date, "HH:mm");
}

/** "Sat 16 Jan", with the year when it differs from that of `now`. */
export function formatDay(date: DateInput, now: DateInput = Date.now()): string {
  return format(date, isSameYear(date, now) ? "EEE d MMM" : "EEE d MMM yyyy");
}

/** "Sat 16 Jan · 09:00". */
export function formatDayAndTime(date: DateInput, now: DateInput = Date.now()): string {
  return `${formatDay(date, now)} · ${formatTimeOfDay(date)}`;
}

const DAY_NAME_BY_OFFSET: Record<number, string> = { [-1]: "Yesterday", 0: "Today", 1: "Tomorrow" };

/** "Today", "Yesterday", "Tomorrow" or "Sat 16 Jan". */
export function formatRelativeDay(date: DateInput, now: DateInput): string {
  return DAY_NAME_BY_OFFSET[differenceInCalendarDays(date, now)] ?? formatDay(date, now);
}

/** "Just now", "5 min ago", "3 h ago", then the day. */
export function formatAge(date: DateInput, now: DateInput): string {
  const minutes = differenceInMinutes(now, date);
  if (minutes < 1) return "Just now";
  if (minutes < 60) return `${minutes} min ago`;
  if (minutes < 24 * 60) return `${Math.floor(minutes / 60)} h ago`;
  return formatRelativeDay(date, now);
}
