import { useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { createFittingCamera } from "../../../components/map/camera";
import { type Bounds, calculateBounds } from "../../../core/geometry";
import type { MapCamera } from "../../../ports/Map";
import type { MapFocus } from "../core/mapFocus";
import type { RidersById } from "../core/riders";
import type { RideTracker } from "../rideTracker";

const FOLLOWING_ZOOM = 15;
/** Bounds grow to the next of these grid lines, so the overview does not move with every position. */
const GRID_LINES_PER_DEGREE = 250;

function calculateGroupBounds(riders: RidersById): Bounds | null {
  const bounds = calculateBounds(Array.from(riders.values(), (rider) => rider.position));
  if (bounds === null) return null;
  return {
    south: Math.floor(bounds.south * GRID_LINES_PER_DEGREE - 0.5) / GRID_LINES_PER_DEGREE,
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
  const bounds = useStore(
    store,
    useShallow(({ riders }) => (focus.kind === "group" ? calculateGroupBounds(riders) : null)),
  );

  return useMemo(() => {
    if (focus.kind === "free") return null;
    if (focus.kind === "signal") return { center: focus.coordinate, zoom: FOLLOWING_ZOOM };
    if (riderPosition) return { center: riderPosition, zoom: FOLLOWING_ZOOM };
    return bounds ? { bounds } : createFittingCamera(route.path);
  }, [focus, riderPosition, bounds, route]);
}
