import simplify from "simplify-js";

import { calculateBounds, type Coordinate } from "../../../core/geometry";
import type { TrackPoint } from "../../../ports/TrackStorage";

/** The deviation that is invisible, as a ratio of the track's extent. */
const TOLERANCE_RATIO_BY_RESOLUTION = { thumbnail: 1 / 200, map: 1 / 10_000 };

export function simplifyLine(line: readonly Coordinate[], toleranceDegrees: number): Coordinate[] {
  const points = line.map(({ lat, lon }) => ({ x: lon, y: lat }));
  return simplify(points, toleranceDegrees).map(({ x, y }) => ({ lat: y, lon: x }));
}

/** One simplified line per segment, so that no line crosses a pause. */
export function buildTrackLines(
  points: readonly TrackPoint[],
  resolution: keyof typeof TOLERANCE_RATIO_BY_RESOLUTION,
): Coordinate[][] {
  const bounds = calculateBounds(points);
  if (bounds === null) return [];
  const extentDegrees = Math.max(bounds.north - bounds.south, bounds.east - bounds.west);
  const toleranceDegrees = extentDegrees * TOLERANCE_RATIO_BY_RESOLUTION[resolution];

  const segments: TrackPoint[][] = [];
  for (const point of points) (segments[point.segmentIndex] ??= []).push(point);
  return segments
    .filter((segment) => segment.length > 1)
    .map((segment) => simplifyLine(segment, toleranceDegrees));
}
