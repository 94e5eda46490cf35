import {
  calculateBearingDegrees,
  calculateDistanceMeters,
  calculateRotationDegrees,
  type Coordinate,
} from "../../../core/geometry";
import type { LocationFix } from "../../../ports/LocationProvider";
import type { TrackPoint } from "../../../ports/TrackStorage";

const POINT_DISTANCE_M = 5;
const POINT_INTERVAL_MS = 5000;

const MAX_FIX_ACCURACY_M = 50;
const MAX_ALTITUDE_M = 20_000;
const MAX_RIDING_SPEED_MPS = 90;
// The longest road tunnel takes 20 minutes. After a longer gap, the way in between is unknown.
const MAX_SIGNAL_GAP_MS = 30 * 60_000;
// The system's first fix can be an old one from its cache.
const MAX_CONFIRMATION_GAP_MS = 60_000;

// What a parked phone can report through noise alone.
const MIN_NOISE_RADIUS_M = 25;
const MAX_NOISE_SPEED_MPS = 2;

interface TimedCoordinate extends Coordinate {
  ts: number;
}

export function isFixRecordable({ lat, lon, accuracyM }: LocationFix): boolean {
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  // A receiver without a position reports (0, 0).
  return isInRange && (lat !== 0 || lon !== 0) && (accuracyM ?? 0) <= MAX_FIX_ACCURACY_M;
}

function isReachable(from: TimedCoordinate, to: TimedCoordinate, maxGapMs: number): boolean {
  const gapMs = to.ts - from.ts;
  const maxDistanceM = (gapMs / 1000) * MAX_RIDING_SPEED_MPS;
  return gapMs > 0 && gapMs <= maxGapMs && calculateDistanceMeters(from, to) <= maxDistanceM;
}

/** Rounds to a centimetre, which keeps the longest recording below the upload limit. */
function createPoint({ lat, lon, ts, altitudeM }: LocationFix, segmentIndex: number): TrackPoint {
  const hasAltitude = altitudeM !== null && Math.abs(altitudeM) <= MAX_ALTITUDE_M;
  return {
    lat: Number(lat.toFixed(7)),
    lon: Number(lon.toFixed(7)),
    ts,
    alt: hasAltitude ? Number(altitudeM.toFixed(1)) : null,
    segmentIndex,
  };
}

/** Turns fixes into points: one every 5 m or 5 s, without outliers and without parked jitter. */
export class PointSampler {
  /** The latest fix that was accepted. Null between segments. */
  private acceptedFix: TimedCoordinate | null;
  /** A fix that continues no segment. It starts one if the next fix agrees with it. */
  private unconfirmedFix: LocationFix | null = null;
  /** The direction of the latest step. Null while stationary. */
  private travelDirectionDegrees: number | null = null;

  /** `lastPoint` is the end of an interrupted recording, whose segment then continues. */
  constructor(private lastPoint: TrackPoint | null = null) {
    this.acceptedFix = lastPoint;
  }

  /** Returns the points that `fix` adds to the track. */
  sampleFix(fix: LocationFix): TrackPoint[] {
    const { acceptedFix, unconfirmedFix, lastPoint } = this;
    const latestTs = (acceptedFix ?? lastPoint)?.ts ?? -1;
    if (!isFixRecordable(fix) || fix.ts <= latestTs) return [];

    if (acceptedFix && lastPoint && isReachable(acceptedFix, fix, MAX_SIGNAL_GAP_MS)) {
      return this.continueSegment(lastPoint, fix);
    }
    if (unconfirmedFix && isReachable(unconfirmedFix, fix, MAX_CONFIRMATION_GAP_MS)) {
      const firstPoint = createPoint(unconfirmedFix, lastPoint ? lastPoint.segmentIndex + 1 : 0);
      return [this.emitPoint(firstPoint, null), ...this.continueSegment(firstPoint, fix)];
    }
    this.unconfirmedFix = fix;
    return [];
  }

  /** Returns the point, if any, that extends the segment to the time of its last fix. */
  endSegment(): TrackPoint[] {
    const { acceptedFix, lastPoint } = this;
    this.acceptedFix = null;
    this.unconfirmedFix = null;
    if (!acceptedFix || !lastPoint || acceptedFix.ts === lastPoint.ts) return [];
    return [this.emitPoint({ ...lastPoint, ts: acceptedFix.ts }, null)];
  }

  private continueSegment(lastPoint: TrackPoint, fix: LocationFix): TrackPoint[] {
    this.acceptedFix = fix;
    this.unconfirmedFix = null;
    if (this.hasMoved(lastPoint, fix)) {
      const point = createPoint(fix, lastPoint.segmentIndex);
      return [this.emitPoint(point, calculateBearingDegrees(lastPoint, fix))];
    }
    if (fix.ts - lastPoint.ts < POINT_INTERVAL_MS) return [];
    return [this.emitPoint({ ...lastPoint, ts: fix.ts }, null)];
  }

  /** Within the noise radius, a step needs a reported speed or has to continue the previous one. */
  private hasMoved(lastPoint: TrackPoint, fix: LocationFix): boolean {
    const distanceM = calculateDistanceMeters(lastPoint, fix);
    if (distanceM < POINT_DISTANCE_M) return false;
    if (distanceM > Math.max(MIN_NOISE_RADIUS_M, 2 * (fix.accuracyM ?? 0))) return true;
    if ((fix.speedMps ?? 0) > MAX_NOISE_SPEED_MPS) return true;
    if (this.travelDirectionDegrees === null) return false;
    const directionDegrees = calculateBearingDegrees(lastPoint, fix);
    return Math.abs(calculateRotationDegrees(this.travelDirectionDegrees, directionDegrees)) < 90;
  }

  private emitPoint(point: TrackPoint, travelDirectionDegrees: number | null): TrackPoint {
    this.lastPoint = point;
    this.travelDirectionDegrees = travelDirectionDegrees;
    return point;
  }
}
