import {
  type Bounds,
  calculateBounds,
  calculateDiagonalMeters,
  type Coordinate,
  isWithinBounds,
} from "../../core/geometry";
import type { MapCamera } from "../../ports/Map";

const MIN_FITTED_DIAGONAL_M = 300;
const SINGLE_POINT_ZOOM = 14;
/** Shows the next few towns, about 20 km across. */
export const PLANNING_ZOOM = 11;

/** A camera that shows all `coordinates`, without zooming in fully on a single point. */
export function createFittingCamera(coordinates: readonly Coordinate[]): MapCamera | null {
  const bounds = calculateBounds(coordinates);
  if (bounds === null) return null;
  if (calculateDiagonalMeters(bounds) >= MIN_FITTED_DIAGONAL_M) return { bounds };
  const { south, west, north, east } = bounds;
  return { center: { lat: (south + north) / 2, lon: (west + east) / 2 }, zoom: SINGLE_POINT_ZOOM };
}

/** A map without a route shows the rider's surroundings, unless Byway has no roads there. */
export function createOpeningCamera(
  position: Coordinate | null,
  coveredBounds: Bounds | undefined,
): MapCamera | null {
  if (position && (!coveredBounds || isWithinBounds(position, coveredBounds))) {
    return { center: position, zoom: PLANNING_ZOOM };
  }
  return coveredBounds ? { bounds: coveredBounds } : null;
}
