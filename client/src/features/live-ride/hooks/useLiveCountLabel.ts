import { useStore } from "zustand";

import type { TourMemberResponse } from "../../../api/generated";
import { formatCount } from "../../../core/quantities";
import type { ActiveRide } from "../activeRide";
import { listLiveRiders } from "../core/riders";
import { useIsRideOffline } from "./useRide";

/** "11 of 12 live", or "12 riders" while this phone is offline and cannot tell who is live. */
export function useLiveCountLabel(
  ride: ActiveRide,
  members: readonly TourMemberResponse[],
): string {
  const isOffline = useIsRideOffline(ride);
  const liveCount = useStore(
    ride.tracker.store,
    ({ riders, now }) => listLiveRiders(riders, now).length,
  );
  // A position can arrive before the list that has its rider.
  const riderCount = Math.max(members.length, liveCount);
  return isOffline ? formatCount(riderCount, "rider") : `${liveCount} of ${riderCount} live`;
}
