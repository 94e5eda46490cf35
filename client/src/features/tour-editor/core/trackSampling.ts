import simplify from "simplify-js";

import { type Coordinate, METERS_PER_DEGREE, RADIANS_PER_DEGREE } from "../../../core/geometry";
import { MAX_WAYPOINT_COUNT } from "./waypoints";

// A smaller deviation is a bend of the same road, which the router follows without a waypoint.
const MIN_TOLERANCE_M = 200;
const TOLERANCE_GROWTH_FACTOR = 1.05;

/**
 * Returns the ends of `track` and up to 10 of its corners. Douglas-Peucker keeps the points that
 * are farthest from a shortcut, which includes the far side of a loop and a turning point.
 */
export function sampleWaypoints(track: readonly Coordinate[]): Coordinate[] {
  const metersPerDegreeLon =
    METERS_PER_DEGREE * Math.cos((track[0]?.lat ?? 0) * RADIANS_PER_DEGREE);
  const points = track.map(({ lat, lon }) => ({
    x: lon * metersPerDegreeLon,
    y: lat * METERS_PER_DEGREE,
  }));
  let toleranceM = MIN_TOLERANCE_M;
  let corners = simplify(points, toleranceM, true);
  while (corners.length > MAX_WAYPOINT_COUNT) {
    toleranceM *= TOLERANCE_GROWTH_FACTOR;
    corners = simplify(corners, toleranceM, true);
  }
  return corners.map(({ x, y }) => ({ lat: y / METERS_PER_DEGREE, lon: x / metersPerDegreeLon }));
}
