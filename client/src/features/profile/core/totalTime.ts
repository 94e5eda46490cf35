import { formatRideTime, type Quantity } from "../../../core/quantities";

const WHOLE_HOURS_THRESHOLD = 10;

/** "45 min", "1:09 h", "214 h". */
export function formatTotalTime(durationS: number): Quantity {
  const hours = durationS / 3600;
  if (hours < WHOLE_HOURS_THRESHOLD) return formatRideTime(durationS);
  return { value: String(Math.round(hours)), unit: "h" };
}
