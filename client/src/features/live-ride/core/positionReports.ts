import type { PositionReportFrame } from "../../../api/generated";
import { calculateDistanceMeters } from "../../../core/geometry";
import type { LocationFix } from "../../../ports/LocationProvider";
import { MIN_MOVING_SPEED_MPS, type RiderPosition } from "./riders";

const MOVING_REPORT_INTERVAL_MS = 3000;
const STATIONARY_REPORT_INTERVAL_MS = 15_000;
/** Fixes come about once a second. One that is slightly early must not delay the report. */
const INTERVAL_TOLERANCE_MS = 250;
/** Detects movement where fixes carry no speed, and is above the noise of a parked phone. */
const MIN_MOVING_DISTANCE_M = 15;
/** Below it the course is noise, or that of a rider who is walking around at a stop. */
const MIN_HEADING_SPEED_MPS = 3;
const MAX_ACCURACY_M = 80;
/** Short enough that a rider who grants only approximate location is not greyed out. */
const COARSE_FIX_INTERVAL_MS = 45_000;

/** A coarse fix, such as a cell tower's in a tunnel, is used only when there is nothing recent. */
export function isFixReportable(
  fix: LocationFix,
  latestPosition: RiderPosition | undefined,
): boolean {
  // Some receivers report (0, 0) while they have no solution.
  if (fix.lat === 0 && fix.lon === 0) return false;
  if ((fix.accuracyM ?? 0) <= MAX_ACCURACY_M || latestPosition === undefined) return true;
  return fix.ts - latestPosition.ts >= COARSE_FIX_INTERVAL_MS;
}

export function convertFixToPosition(fix: LocationFix): RiderPosition {
  const { lat, lon, ts, speedMps, courseDegrees } = fix;
  const heading = (speedMps ?? 0) >= MIN_HEADING_SPEED_MPS ? courseDegrees : null;
  return { lat, lon, ts, speedMps, heading };
}

export function isReportDue(position: RiderPosition, lastReported: RiderPosition | null): boolean {
  if (lastReported === null) return true;
  const isMoving =
    Math.max(position.speedMps ?? 0, lastReported.speedMps ?? 0) >= MIN_MOVING_SPEED_MPS ||
    calculateDistanceMeters(lastReported, position) >= MIN_MOVING_DISTANCE_M;
  const intervalMs = isMoving ? MOVING_REPORT_INTERVAL_MS : STATIONARY_REPORT_INTERVAL_MS;
  // The difference is negative after the clock was set back, which must not stop the reports.
  return Math.abs(position.ts - lastReported.ts) >= intervalMs - INTERVAL_TOLERANCE_MS;
}

function roundToDigits(value: number, digitCount: number): number {
  return Number(value.toFixed(digitCount));
}

/** Every member downloads each report, so digits beyond the accuracy of GPS are dropped. */
export function buildReportFrame(position: RiderPosition, serverTime: number): PositionReportFrame {
  const { lat, lon, heading, speedMps } = position;
  return {
    type: "position",
    lat: roundToDigits(lat, 6),
    lon: roundToDigits(lon, 6),
    heading: heading === null ? null : Math.round(heading),
    speedMps: speedMps === null ? null : roundToDigits(speedMps, 1),
    ts: serverTime,
  };
}
