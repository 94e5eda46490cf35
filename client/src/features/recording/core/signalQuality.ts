import type { LocationFix } from "../../../ports/LocationProvider";
import { isFixRecordable } from "./pointSampler";

const SIGNAL_TIMEOUT_MS = 15_000;
const MAX_GOOD_ACCURACY_M = 20;
// Both systems report kilometres when the rider has granted only approximate location.
const MIN_APPROXIMATE_ACCURACY_M = 1000;

/** "weak" means that fixes arrive but are too inaccurate to record. */
export type SignalQuality = "good" | "fair" | "weak" | "searching";

export function getSignalQuality(fix: LocationFix | null, now: number): SignalQuality {
  if (fix === null || now - fix.ts > SIGNAL_TIMEOUT_MS) return "searching";
  if (!isFixRecordable(fix)) return "weak";
  return (fix.accuracyM ?? Infinity) <= MAX_GOOD_ACCURACY_M ? "good" : "fair";
}

export function isApproximateFix({ accuracyM }: LocationFix): boolean {
  return accuracyM !== null && accuracyM >= MIN_APPROXIMATE_ACCURACY_M;
}
