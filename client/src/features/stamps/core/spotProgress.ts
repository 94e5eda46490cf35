import type { ErrorCode } from "../../../api/errors";
import type { StampSpotResponse, StampTourResponse } from "../../../api/generated";
import { calculateDistanceMeters, type Coordinate } from "../../../core/geometry";
import type { CheckInItem } from "../../outbox/core/items";

const FINAL_REJECTION_CODES: ErrorCode[] = [
  "check_in_out_of_range",
  "check_in_inaccurate",
  "not_found",
];

export interface SpotProgress extends StampSpotResponse {
  /** Null until the rider checks in. A check-in that is still queued counts. */
  stampedAt: string | null;
  isQueued: boolean;
  rejectionReason?: string;
  /** Sending the same check-in again cannot succeed. */
  isRejectionFinal?: boolean;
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
    return {
      ...spot,
      stampedAt: null,
      isQueued: false,
      rejectionReason: item?.rejectionReason,
      isRejectionFinal: FINAL_REJECTION_CODES.some((code) => code === item?.rejectionCode),
    };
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
