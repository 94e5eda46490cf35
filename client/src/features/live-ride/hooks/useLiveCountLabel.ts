import { useStore } from "zustand";

import type { TourMemberResponse } from "../../../api/generated";
import type { ActiveRide } from "../activeRide";
import { listLiveRiders } from "../core/riders";

/** "11 of 12 live". */
export function useLiveCountLabel(
  ride: ActiveRide,
  members: readonly TourMemberResponse[],
): string {
  const liveCount = useStore(
    ride.tracker.store,
    ({ riders, now }) => listLiveRiders(riders, now).length,
  );
  // A position can arrive before the list that has its rider.
  return `${liveCount} of ${Math.max(members.length, liveCount)} live`;
}
