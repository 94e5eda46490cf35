import { normalizeDegrees } from "../../../core/geometry";
import type { LocationFix } from "../../../ports/LocationProvider";

const MIN_COURSE_SPEED_MPS = 3;

const DIRECTION_NAMES = [
  "north",
  "north-east",
  "east",
  "south-east",
  "south",
  "south-west",
  "west",
  "north-west",
] as const;

/** Prefers the GPS course while riding, because tilt corrupts the compass on Android. */
export function selectHeadingDegrees(
  { speedMps, courseDegrees }: Pick<LocationFix, "speedMps" | "courseDegrees">,
  compassDegrees: number | null,
): number | null {
  const isRiding = speedMps !== null && speedMps > MIN_COURSE_SPEED_MPS;
  return isRiding ? (courseDegrees ?? compassDegrees) : compassDegrees;
}

export function getDirectionName(spotBearingDegrees: number): string {
  return DIRECTION_NAMES[Math.round(normalizeDegrees(spotBearingDegrees) / 45)] ?? "north";
}

/** 12 is straight ahead, and 3 is to the right. */
export function getClockPosition(relativeDegrees: number): number {
  return Math.round(normalizeDegrees(relativeDegrees) / 30) || 12;
}
