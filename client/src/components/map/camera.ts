import { calculateBounds, calculateDistanceMeters, type Coordinate } from "../../core/geometry";
import type { MapCamera } from "../../ports/Map";

const MIN_FITTED_DIAGONAL_M = 300;
const SINGLE_POINT_ZOOM = 14;

/** A camera that shows all `coordinates`, without zooming in fully on a single point. */
export function createFittingCamera(coordinates: readonly Coordinate[]): MapCamera | null {
  const bounds = calculateBounds(coordinates);
  if (bounds === null) return null;
  const { south, west, north, east } = bounds;
  const diagonalM = calculateDistanceMeters({ lat: south, lon: west }, { lat: north, lon: east });
  if (diagonalM >= MIN_FITTED_DIAGONAL_M) return { bounds };
  return { center: { lat: (south + north) / 2, lon: (west + east) / 2 }, zoom: SINGLE_POINT_ZOOM };
}
