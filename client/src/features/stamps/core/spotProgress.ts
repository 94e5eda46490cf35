import type { StampSpotResponse, StampTourResponse } from "../../../api/generated";
import { calculateDistanceMeters, type Coordinate } from "../../../core/geometry";
import type { CheckInItem } from "../../outbox/core/items";

export interface SpotProgress extends StampSpotResponse {
  /** Null until the rider checks in. A check-in that is still queued counts. */
  stampedAt: string | null;
  isQueued: boolean;
  rejectionReason?: string;
}

export function buildSpotProgress(
  stampTour: StampTourResponse,
  outboxItems: readonly CheckInItem[],
): SpotProgress[] {
  return stampTour.spots.map((spot) => {
    const checkIn = stampTour.checkIns.find(({ spotId }) => spotId === spot.id);
    if (checkIn !== undefined) return { ...spot, stampedAt: checkIn.createdAt, isQueued: false };
    const item = outboxItems.find((candidate) => candidate.spot.id === spot.id);
    if (item !== undefined && item.rejectionReason === undefined) {
      return { ...spot, stampedAt: item.createdAt, isQueued: true };
    }
    return { ...spot, stampedAt: null, isQueued: false, rejectionReason: item?.rejectionReason };
  });
}

export function isStamped(spot: SpotProgress): boolean {
  return spot.stampedAt !== null;
}

/** The nearest spot without a stamp, or the first such spot while `position` is unknown. */
export function findNextSpot(
  spots: readonly SpotProgress[],
  position: Coordinate | null,
): SpotProgress | undefined {
  const candidates = spots.filter((spot) => !isStamped(spot));
  if (position !== null) {
    candidates.sort(
      (a, b) => calculateDistanceMeters(position, a) - calculateDistanceMeters(position, b),
    );
  }
  return candidates[0];
}
