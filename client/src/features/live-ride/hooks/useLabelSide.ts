import { useState } from "react";
import { useStore } from "zustand";

import type { Coordinate } from "../../../core/geometry";
import { useAccount } from "../../../services/useAccount";
import { type LabelSide, selectLabelSide } from "../core/markerSelection";
import type { RideTracker } from "../rideTracker";

/** A larger group shows only the labels that have room. */
const MAX_OBSTACLE_RIDER_COUNT = 5;

/** Keeps a label clear of the signal's pin, this phone's marker and a small group's markers. */
export function useLabelSide(
  tracker: RideTracker,
  userId: string,
  signalCoordinate: Coordinate | null,
): LabelSide {
  const { userId: ownUserId } = useAccount();
  const [previousSide, setPreviousSide] = useState<LabelSide>("below");
  const side = useStore(tracker.store, ({ riders }) => {
    const position = riders.get(userId)?.position;
    if (position === undefined) return previousSide;
    const riderIds = riders.size <= MAX_OBSTACLE_RIDER_COUNT ? [...riders.keys()] : [ownUserId];
    const obstacles: Coordinate[] = riderIds.flatMap((id) => riders.get(id)?.position ?? []);
    if (signalCoordinate !== null) obstacles.push(signalCoordinate);
    return selectLabelSide(position, previousSide, obstacles);
  });
  if (side !== previousSide) setPreviousSide(side);
  return side;
}
