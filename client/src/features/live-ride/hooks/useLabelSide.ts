import { useState } from "react";
import { useStore } from "zustand";

import type { Coordinate } from "../../../core/geometry";
import { useAccount } from "../../../services/useAccount";
import { isLabelCovered, type LabelSide } from "../core/markerSelection";
import type { RideTracker } from "../rideTracker";

/**
 * Keeps a label clear of the signal's pin, or else of this phone's marker. It changes sides only
 * when it is covered, so that it does not jump with every position.
 */
export function useLabelSide(
  tracker: RideTracker,
  userId: string,
  signalCoordinate: Coordinate | null,
): LabelSide {
  const { userId: ownUserId } = useAccount();
  const [side, setSide] = useState<LabelSide>("below");
  const isCovered = useStore(tracker.store, ({ riders }) => {
    const position = riders.get(userId)?.position;
    const obstacle = signalCoordinate ?? riders.get(ownUserId)?.position;
    return (
      position !== undefined && obstacle !== undefined && isLabelCovered(position, side, obstacle)
    );
  });
  if (isCovered) setSide(side === "below" ? "above" : "below");
  return side;
}
