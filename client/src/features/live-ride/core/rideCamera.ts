import {
  type Bounds,
  calculateBounds,
  calculateDistanceMeters,
  type Coordinate,
} from "../../../core/geometry";
import type { TrackedRider } from "./riders";

/** Separates the markers of riders who are 60 m apart. */
export const FOCUS_ZOOM = 16;
/** What a small phone shows around the center at `FOCUS_ZOOM`. */
const FOCUS_RADIUS_M = 180;
/** Below it, the map no longer shows the street that the rider is on. */
const MIN_FOLLOWING_ZOOM = 13;
/** Bounds grow to the next of these grid lines, so the overview does not move with every position. */
const GRID_LINES_PER_DEGREE = 2000;
/** About 300 m, so that the overview of a parked group does not zoom in fully. */
const MIN_OVERVIEW_WIDTH_DEGREES = 0.004;
/** Extends the bounds southward by this share of their height, for the map's buttons. */
const CONTROLS_MARGIN_RATIO = 0.6;

/** Zooms out as the rider moves away from the route, to keep the way back in view. */
export function calculateFollowingZoom({ position, match }: TrackedRider): number {
  const offsetM = calculateDistanceMeters(position, match.nearestCoordinate);
  const scale = Math.max(offsetM / FOCUS_RADIUS_M, 1);
  return Math.max(FOCUS_ZOOM - Math.log2(scale), MIN_FOLLOWING_ZOOM);
}

export function calculateOverviewBounds(coordinates: readonly Coordinate[]): Bounds | null {
  const bounds = calculateBounds(coordinates);
  if (bounds === null) return null;
  const south = bounds.south - (bounds.north - bounds.south) * CONTROLS_MARGIN_RATIO;
  const sideMargin = Math.max(MIN_OVERVIEW_WIDTH_DEGREES - (bounds.east - bounds.west), 0) / 2;
  const west = bounds.west - sideMargin;
  const east = bounds.east + sideMargin;
  return {
    south: Math.floor(south * GRID_LINES_PER_DEGREE - 0.5) / GRID_LINES_PER_DEGREE,
    west: Math.floor(west * GRID_LINES_PER_DEGREE - 0.5) / GRID_LINES_PER_DEGREE,
    north: Math.ceil(bounds.north * GRID_LINES_PER_DEGREE + 0.5) / GRID_LINES_PER_DEGREE,
    east: Math.ceil(east * GRID_LINES_PER_DEGREE + 0.5) / GRID_LINES_PER_DEGREE,
  };
}
