import type { CoveredRegionResponse } from "../../../api/generated";
import type { Coordinate } from "../../../core/geometry";
import type { MapCamera } from "../../../ports/Map";

/** Shows the next few towns, about 20 km across. */
export const PLANNING_ZOOM = 11;

function isInRegion({ lat, lon }: Coordinate, region: CoveredRegionResponse): boolean {
  return (
    lat >= region.minLat && lat <= region.maxLat && lon >= region.minLon && lon <= region.maxLon
  );
}

/** An empty editor shows the rider's surroundings, unless Byway has no roads there. */
export function createOpeningCamera(
  position: Coordinate | null,
  region: CoveredRegionResponse | undefined,
): MapCamera | null {
  if (position && (!region || isInRegion(position, region))) {
    return { center: position, zoom: PLANNING_ZOOM };
  }
  if (!region) return null;
  const { minLat, minLon, maxLat, maxLon } = region;
  return { bounds: { south: minLat, west: minLon, north: maxLat, east: maxLon } };
}
