import { useMemo, useState } from "react";

import {
  createFittingCamera,
  createOpeningCamera,
  PLANNING_ZOOM,
} from "../../../components/map/camera";
import type { Coordinate } from "../../../core/geometry";
import { useCoveredBounds } from "../../../hooks/useCoveredBounds";
import type { MapCamera } from "../../../ports/Map";

/** A camera that shows all that has been planned so far. */
export function useEditorCamera(
  waypoints: readonly Coordinate[],
  routePath: readonly Coordinate[],
  position: Coordinate | null,
): MapCamera | null {
  const coveredBounds = useCoveredBounds();
  // Later fixes would keep moving the map while the rider looks for a place on it.
  const [firstPosition, setFirstPosition] = useState(position);
  if (firstPosition === null && position !== null) setFirstPosition(position);

  return useMemo(() => {
    const [start] = waypoints;
    if (!start) return createOpeningCamera(firstPosition, coveredBounds);
    if (waypoints.length === 1) return { center: start, zoom: PLANNING_ZOOM };
    return createFittingCamera([...waypoints, ...routePath]);
  }, [waypoints, routePath, firstPosition, coveredBounds]);
}
