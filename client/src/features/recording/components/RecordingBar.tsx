import { usePathname } from "expo-router";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleDot from "lucide-react-native/icons/circle-dot";
import CirclePause from "lucide-react-native/icons/circle-pause";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import type { ReactNode } from "react";

import { ActivityBar, type ActivityBarProps } from "../../../components/ActivityBar";
import { formatDistance, joinQuantity } from "../../../core/quantities";
import { useIsLocationGranted, useUnitSystem } from "../../../services/useServices";
import { useRecorderState } from "../hooks/useRecorder";

function useRecordingStatus(): Pick<ActivityBarProps, "icon" | "title" | "tone"> {
  const hasStorageError = useRecorderState((state) => state.hasStorageError);
  const isPaused = useRecorderState((state) => state.recording?.header.isPaused);
  const isLocationGranted = useIsLocationGranted();
  if (hasStorageError)
    return { icon: CircleAlert, title: "Recording can’t be saved", tone: "danger" };
  if (isPaused) return { icon: CirclePause, title: "Recording paused", tone: "warning" };
  if (!isLocationGranted)
    return { icon: MapPinOff, title: "Recording needs location", tone: "warning" };
  return { icon: CircleDot, title: "Recording", tone: "danger" };
}

interface RecordingBarProps {
  className?: string;
  onPress: () => void;
}

export function RecordingBar({ className, onPress }: RecordingBarProps): ReactNode {
  const recording = useRecorderState((state) => state.recording);
  const status = useRecordingStatus();
  const unitSystem = useUnitSystem();
  const pathname = usePathname();
  if (recording === null || pathname === "/record") return null;

  return (
    <ActivityBar
      {...status}
      detail={joinQuantity(formatDistance(recording.totals.distanceM, unitSystem))}
      className={className}
      onPress={onPress}
    />
  );
}
