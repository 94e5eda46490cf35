import type { ReactNode } from "react";
import { View } from "react-native";

// With more spots, wide gaps would take more room than the segments.
const MAX_WIDE_GAP_SPOT_COUNT = 15;

interface StampProgressBarProps {
  stampCount: number;
  spotCount: number;
}

/** Decorative: the same figures are always shown as text beside it. */
export function StampProgressBar({ stampCount, spotCount }: StampProgressBarProps): ReactNode {
  return (
    <View
      aria-hidden
      className={`flex-row ${spotCount > MAX_WIDE_GAP_SPOT_COUNT ? "gap-px" : "gap-1"}`}
    >
      {Array.from({ length: spotCount }, (_, index) => (
        <View
          key={index}
          className={`h-1.5 flex-1 rounded-full ${index < stampCount ? "bg-accent" : "bg-raised"}`}
        />
      ))}
    </View>
  );
}
