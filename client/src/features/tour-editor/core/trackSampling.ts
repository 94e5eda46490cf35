import simplify from "simplify-js";

import {
  calculateBounds,
  calculateDiagonalMeters,
  calculateDistanceMeters,
  type Coordinate,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
} from "../../../core/geometry";
import { MAX_WAYPOINT_COUNT } from "./waypoints";

// A smaller deviation is a bend of the same road, which the router follows without a waypoint.
const MIN_TOLERANCE_M = 200;
const TOLERANCE_GROWTH_FACTOR = 1.05;
// Leaves one waypoint for the rider to add.
const MAX_SAMPLE_COUNT = MAX_WAYPOINT_COUNT - 1;
// Relative to the track's diagonal, this is about the width of a pin on a map of the whole track.
const MIN_SPACING_RATIO = 0.08;
// On a long track, the ratio alone would drop real detours.
const MAX_DROPPED_DETOUR_M = 1000;

/**
 * Returns the ends of `track` and up to 9 of its corners. Douglas-Peucker keeps the points that
 * are farthest from a shortcut, which includes the far side of a loop and a turning point.
 */
function findCorners(track: readonly Coordinate[]): Coordinate[] {
  const metersPerDegreeLon =
    METERS_PER_DEGREE * Math.cos((track[0]?.lat ?? 0) * RADIANS_PER_DEGREE);
  const points = track.map(({ lat, lon }) => ({
    x: lon * metersPerDegreeLon,
    y: lat * METERS_PER_DEGREE,
  }));
  let toleranceM = MIN_TOLERANCE_M;
  let corners = simplify(points, toleranceM, true);
  while (corners.length > MAX_SAMPLE_COUNT) {
    toleranceM *= TOLERANCE_GROWTH_FACTOR;
    corners = simplify(corners, toleranceM, true);
  }
  return corners.map(({ x, y }) => ({ lat: y / METERS_PER_DEGREE, lon: x / metersPerDegreeLon }));
}

/** Returns the ends of `track`, and its corners, except those right next to another waypoint. */
export function sampleWaypoints(track: readonly Coordinate[]): Coordinate[] {
  const bounds = calculateBounds(track);
  const [start, ...corners] = findCorners(track);
  const end = corners.pop();
  if (!bounds || !start || !end) return [...track];

  const minSpacingM = Math.min(
    calculateDiagonalMeters(bounds) * MIN_SPACING_RATIO,
    MAX_DROPPED_DETOUR_M,
  );
  const viaPoints: Coordinate[] = [];
  for (const corner of corners) {
    const spacingM = Math.min(
      calculateDistanceMeters(corner, viaPoints.at(-1) ?? start),
      corner === corners.at(-1) ? calculateDistanceMeters(corner, end) : Infinity,
    );
    if (spacingM >= minSpacingM) viaPoints.push(corner);
  }
  return [start, ...viaPoints, end];
}
