import type { LocationFix } from "../../../ports/LocationProvider";
import { isUsableFix } from "./pointSampler";

const SIGNAL_TIMEOUT_MS = 15_000;
const MAX_GOOD_ACCURACY_M = 20;
// Both systems report kilometres when the rider has granted only approximate location.
const MIN_APPROXIMATE_ACCURACY_M = 1000;

/** "weak" means that fixes arrive but are too inaccurate to record. */
export type SignalQuality = "good" | "fair" | "weak" | "searching";

export function getSignalQuality(fix: LocationFix | null, currentTime: number): SignalQuality {
  if (fix === null || currentTime - fix.ts > SIGNAL_TIMEOUT_MS) return "searching";
  if (!isUsableFix(fix)) return "weak";
  return (fix.accuracyM ?? Infinity) <= MAX_GOOD_ACCURACY_M ? "good" : "fair";
}

export function isApproximateFix({ accuracyM }: LocationFix): boolean {
  return accuracyM !== null && accuracyM >= MIN_APPROXIMATE_ACCURACY_M;
}
