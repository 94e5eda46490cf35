import { useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import type { MapCamera } from "../../../ports/Map";
import type { MapFocus } from "../core/mapFocus";
import { calculateFollowingZoom, calculateOverviewBounds, FOCUS_ZOOM } from "../core/rideCamera";
import type { RideTracker } from "../rideTracker";

/** Shows the whole route while `focus` has no position. */
export function useRideCamera({ store, route }: RideTracker, focus: MapFocus): MapCamera | null {
  const rider = useStore(store, ({ riders }) =>
    focus.kind === "rider" ? riders.get(focus.userId) : undefined,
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
    if (focus.kind === "signal") return { center: focus.coordinate, zoom: FOCUS_ZOOM };
    if (rider) return { center: rider.position, zoom: calculateFollowingZoom(rider) };
    const bounds = groupBounds ?? calculateOverviewBounds(route.path);
    return bounds && { bounds };
  }, [focus, rider, groupBounds, route]);
}
