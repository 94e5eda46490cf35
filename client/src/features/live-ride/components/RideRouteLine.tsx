import { type ReactNode, useMemo } from "react";
import { useStore } from "zustand";

import { RouteLine } from "../../../components/map/RouteLine";
import { useAccount } from "../../../services/useAccount";
import { buildRemainingPath } from "../../guidance/core/guidanceRoute";
import { isBeforeStart } from "../core/riders";
import type { RideTracker } from "../rideTracker";

/** Each step sends the whole remaining path to the native map. */
const PROGRESS_STEP_M = 150;

/** Draws the remaining route over a dimmed whole, so a road that is ridden twice stays bright. */
export function RideRouteLine({ tracker: { store, route } }: { tracker: RideTracker }): ReactNode {
  const { userId } = useAccount();
  const riddenM = useStore(store, ({ riders, guidance }) => {
    const rider = riders.get(userId);
    if (rider === undefined || isBeforeStart(rider)) return 0;
    if (guidance?.phase === "arrived") return route.lengthM;
    return Math.floor((rider.match.progressM ?? 0) / PROGRESS_STEP_M) * PROGRESS_STEP_M;
  });
  const remainingPath = useMemo(() => buildRemainingPath(route, riddenM), [route, riddenM]);
  return (
    <>
      <RouteLine path={route.path} variant="dimmed" />
      <RouteLine path={remainingPath} />
    </>
  );
}
