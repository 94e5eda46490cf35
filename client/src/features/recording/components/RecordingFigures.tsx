import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { Figure } from "../../../components/Figure";
import { Text } from "../../../components/Text";
import { formatDistance, formatSpeed, formatStopwatchTime } from "../../../core/quantities";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import type { LocationFix } from "../../../ports/LocationProvider";
import { useIsLocationGranted, useUnitSystem } from "../../../services/useServices";
import { calculateAverageSpeedMps, EMPTY_TOTALS } from "../../courses/core/trackStatistics";
import { calculateElapsedTimeS, type Recording } from "../core/recording";
import { getSignalQuality, type SignalQuality } from "../core/signalQuality";

const MIN_WINDOW_HEIGHT_FOR_HERO = 700;

const LABEL_BY_SIGNAL_QUALITY: Record<SignalQuality, string> = {
  good: "GPS good",
  fair: "GPS fair",
  weak: "GPS too weak",
  searching: "Searching for GPS",
};

function getStatusAppearance(recording: Recording | null): { label: string; dotClassName: string } {
  if (recording === null) return { label: "Not recording", dotClassName: "bg-muted" };
  if (recording.header.isPaused) return { label: "Paused", dotClassName: "bg-warning" };
  return { label: "Recording", dotClassName: "bg-danger" };
}

interface RecordingFiguresProps {
  recording: Recording | null;
  fix: LocationFix | null;
}

export function RecordingFigures({ recording, fix }: RecordingFiguresProps): ReactNode {
  const unitSystem = useUnitSystem();
  const now = useCurrentTime(1000);
  const isLocationGranted = useIsLocationGranted();
  const isTall = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_HERO;
  const status = getStatusAppearance(recording);
  const signalQuality = getSignalQuality(fix, now);
  const signalLabel = isLocationGranted ? LABEL_BY_SIGNAL_QUALITY[signalQuality] : "Location off";
  const isSignalUsable =
    isLocationGranted && (signalQuality === "good" || signalQuality === "fair");
  const { distanceM, movingTimeS } = recording?.totals ?? EMPTY_TOTALS;
  const elapsedTimeS = recording ? calculateElapsedTimeS(recording, now) : 0;

  return (
    <View className="items-center">
      <View className="flex-row flex-wrap items-center justify-center gap-x-2">
        <View className={`h-2.5 w-2.5 rounded-full ${status.dotClassName}`} />
        <Text weight="bold" aria-live="polite">
          {status.label}
        </Text>
        <Text
          color={isSignalUsable ? "muted" : "warning-text"}
          weight={isSignalUsable ? "regular" : "bold"}
        >
          · {signalLabel}
        </Text>
      </View>
      <Figure
        {...formatDistance(distanceM, unitSystem)}
        label="Distance"
        size={isTall ? "hero" : "display"}
        className="items-center"
      />
      <View className={`flex-row self-stretch ${isTall ? "mt-4" : "mt-1"}`}>
        <Figure
          value={formatStopwatchTime(elapsedTimeS)}
          label="Time"
          size="large"
          className="flex-1 items-center"
        />
        <Figure
          {...formatSpeed(calculateAverageSpeedMps(distanceM, movingTimeS), unitSystem)}
          label="Average speed"
          size="large"
          className="flex-1 items-center"
        />
      </View>
    </View>
  );
}
