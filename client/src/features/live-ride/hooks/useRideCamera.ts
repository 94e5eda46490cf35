import { useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import type { MapCamera } from "../../../ports/Map";
import { useAccount } from "../../../services/useAccount";
import { estimateCoordinate } from "../core/deadReckoning";
import type { MapFocus } from "../core/mapFocus";
import { calculateFollowingZoom, calculateOverviewBounds, FOCUS_ZOOM } from "../core/rideCamera";
import type { RideTracker } from "../rideTracker";

/** Shows the whole route while `focus` has no position. */
export function useRideCamera({ store, route }: RideTracker, focus: MapFocus): MapCamera | null {
  const { userId: ownUserId } = useAccount();
  const riderTarget = useStore(
    store,
    useShallow(({ riders, now }) => {
      const rider = focus.kind === "rider" ? riders.get(focus.userId) : undefined;
      if (rider === undefined) return null;
      const ownFixTime = riders.get(ownUserId)?.position.ts;
      const { lat, lon } = estimateCoordinate(rider, { route, ownFixTime, now });
      return { lat, lon, zoom: calculateFollowingZoom(rider) };
    }),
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
    if (focus.kind === "signal") return { center: focus.signal.coordinate, zoom: FOCUS_ZOOM };
    if (riderTarget) {
      const { zoom, ...center } = riderTarget;
      return { center, zoom };
    }
    const bounds = groupBounds ?? calculateOverviewBounds(route.path);
    return bounds && { bounds };
  }, [focus, riderTarget, groupBounds, route]);
}
