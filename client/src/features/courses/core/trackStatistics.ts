// The server computes the same figures. Both pass test-vectors/track-statistics.json.
import { calculateDistanceMeters } from "../../../core/geometry";
import type { TrackPoint } from "../../../ports/TrackStorage";

const MIN_MOVING_SPEED_MPS = 1;
// Smaller changes of altitude are GPS noise.
const ELEVATION_THRESHOLD_M = 10;
const ELEVATION_SAMPLE_COUNT = 101;

export interface TrackTotals {
  distanceM: number;
  durationS: number;
  movingTimeS: number;
  pointCount: number;
  lastPoint: TrackPoint | null;
}

interface TrackStatistics {
  distanceM: number;
  durationS: number;
  movingTimeS: number;
  elevationGainM: number | null;
}

interface AltitudeSample {
  alt: number;
  offsetM: number;
  segmentIndex: number;
}

export const EMPTY_TOTALS: TrackTotals = {
  distanceM: 0,
  durationS: 0,
  movingTimeS: 0,
  pointCount: 0,
  lastPoint: null,
};

export function addPointToTotals(totals: TrackTotals, point: TrackPoint): TrackTotals {
  const { lastPoint } = totals;
  const stepStart = lastPoint?.segmentIndex === point.segmentIndex ? lastPoint : point;
  const stepM = calculateDistanceMeters(stepStart, point);
  const stepS = Math.max(0, (point.ts - stepStart.ts) / 1000);
  return {
    distanceM: totals.distanceM + stepM,
    durationS: totals.durationS + stepS,
    movingTimeS: totals.movingTimeS + (stepM >= stepS * MIN_MOVING_SPEED_MPS ? stepS : 0),
    pointCount: totals.pointCount + 1,
    lastPoint: point,
  };
}

export function calculateAverageSpeedMps(distanceM: number, movingTimeS: number): number {
  return movingTimeS === 0 ? 0 : distanceM / movingTimeS;
}

function listAltitudeSamples(points: readonly TrackPoint[]): AltitudeSample[] {
  const samples: AltitudeSample[] = [];
  let totals = EMPTY_TOTALS;
  for (const point of points) {
    totals = addPointToTotals(totals, point);
    const { alt, segmentIndex } = point;
    if (alt !== null) samples.push({ alt, segmentIndex, offsetM: totals.distanceM });
  }
  return samples;
}

function calculateElevationGainM(points: readonly TrackPoint[]): number | null {
  const samples = points.flatMap(({ alt, segmentIndex }) =>
    alt === null ? [] : { alt, segmentIndex },
  );
  let reference = samples[0];
  if (reference === undefined || samples.length < 2) return null;
  let gainM = 0;
  for (const sample of samples) {
    if (sample.segmentIndex !== reference.segmentIndex) {
      reference = sample;
    } else if (Math.abs(sample.alt - reference.alt) >= ELEVATION_THRESHOLD_M) {
      gainM += Math.max(0, sample.alt - reference.alt);
      reference = sample;
    }
  }
  return Math.round(gainM);
}

export function calculateTrackStatistics(points: readonly TrackPoint[]): TrackStatistics {
  const totals = points.reduce(addPointToTotals, EMPTY_TOTALS);
  return {
    distanceM: Math.round(totals.distanceM),
    durationS: Math.round(totals.durationS),
    movingTimeS: Math.round(totals.movingTimeS),
    elevationGainM: calculateElevationGainM(points),
  };
}

/** Samples the altitude at equal distances from the start to the end. */
export function calculateElevationProfileM(points: readonly TrackPoint[]): number[] {
  const samples = listAltitudeSamples(points);
  const lastSample = samples.at(-1);
  if (lastSample === undefined || samples.length < 2) return [];
  const { distanceM } = points.reduce(addPointToTotals, EMPTY_TOTALS);

  return Array.from({ length: ELEVATION_SAMPLE_COUNT }, (_, index) => {
    const offsetM = (distanceM * index) / (ELEVATION_SAMPLE_COUNT - 1);
    const nextIndex = samples.findIndex((sample) => sample.offsetM > offsetM);
    const next = samples[nextIndex] ?? lastSample;
    const previous = samples[nextIndex - 1];
    if (previous === undefined) return Math.round(next.alt);
    const ratio = (offsetM - previous.offsetM) / (next.offsetM - previous.offsetM);
    return Math.round(previous.alt + (next.alt - previous.alt) * ratio);
  });
}
