import type { StampSpotResponse } from "../../../api/generated";
import { calculateDistanceMeters } from "../../../core/geometry";
import type { LocationFix } from "../../../ports/LocationProvider";
import type { CheckInItem } from "../../outbox/core/items";

export const MAX_ACCURACY_M = 50;
const MAX_FIX_AGE_MS = 60_000;

type CheckInEligibility =
  | { status: "eligible"; fix: CheckInItem["fix"] }
  | { status: "noFix" | "outOfRange" | "inaccurate" };

/** Applies the server's rules, so that a check-in made offline is accepted later. */
export function getCheckInEligibility(
  spot: StampSpotResponse,
  fix: LocationFix | null,
  now: number,
): CheckInEligibility {
  if (fix === null || now - fix.ts > MAX_FIX_AGE_MS) return { status: "noFix" };
  const { lat, lon, accuracyM } = fix;
  const distanceM = calculateDistanceMeters(fix, spot);
  if (accuracyM === null) return { status: "inaccurate" };
  if (accuracyM > MAX_ACCURACY_M) {
    // With approximate location, a rider who stands at the spot appears to be far from it.
    return { status: distanceM - accuracyM > spot.radiusM ? "outOfRange" : "inaccurate" };
  }
  if (distanceM > spot.radiusM) return { status: "outOfRange" };
  return { status: "eligible", fix: { lat, lon, accuracyM } };
}
