import { useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { type Bounds, calculateBounds, type Coordinate } from "../../../core/geometry";
import type { MapCamera } from "../../../ports/Map";
import type { MapFocus } from "../core/mapFocus";
import type { RideTracker } from "../rideTracker";

/** Separates the markers of riders who are 60 m apart. */
const FOLLOWING_ZOOM = 16;
/** Bounds grow to the next of these grid lines, so the overview does not move with every position. */
const GRID_LINES_PER_DEGREE = 500;
/** Extends the bounds southward by this share of their height, for the map's buttons. */
const CONTROLS_MARGIN_RATIO = 0.25;

function calculateOverviewBounds(coordinates: readonly Coordinate[]): Bounds | null {
  const bounds = calculateBounds(coordinates);
  if (bounds === null) return null;
  const south = bounds.south - (bounds.north - bounds.south) * CONTROLS_MARGIN_RATIO;
  return {
    south: Math.floor(south * GRID_LINES_PER_DEGREE - 0.5) / GRID_LINES_PER_DEGREE,
    west: Math.floor(bounds.west * GRID_LINES_PER_DEGREE - 0.5) / GRID_LINES_PER_DEGREE,
    north: Math.ceil(bounds.north * GRID_LINES_PER_DEGREE + 0.5) / GRID_LINES_PER_DEGREE,
    east: Math.ceil(bounds.east * GRID_LINES_PER_DEGREE + 0.5) / GRID_LINES_PER_DEGREE,
  };
}

/** Shows the whole route while `focus` has no position. */
export function useRideCamera({ store, route }: RideTracker, focus: MapFocus): MapCamera | null {
  const riderPosition = useStore(store, ({ riders }) =>
    focus.kind === "rider" ? riders.get(focus.userId)?.position : undefined,
  );
  const groupBounds = useStore(
    store,
    useShallow(({ riders }) =>
      focus.kind === "group"
        ? calculateOverviewBounds(Array.from(riders.values(), ({ position }) => position))
        : null,
    ),
  );

  return useMemo(() => {
    if (focus.kind === "free") return null;
    if (focus.kind === "signal") return { center: focus.coordinate, zoom: FOLLOWING_ZOOM };
    if (riderPosition) return { center: riderPosition, zoom: FOLLOWING_ZOOM };
    const bounds = groupBounds ?? calculateOverviewBounds(route.path);
    return bounds && { bounds };
  }, [focus, riderPosition, groupBounds, route]);
}
