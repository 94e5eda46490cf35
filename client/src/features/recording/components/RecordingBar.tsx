import { router, usePathname } from "expo-router";
import CircleDot from "lucide-react-native/icons/circle-dot";
import CirclePause from "lucide-react-native/icons/circle-pause";
import type { ReactNode } from "react";

import { ActivityBar } from "../../../components/ActivityBar";
import { formatDistance, joinQuantity } from "../../../core/quantities";
import { useUnitSystem } from "../../../services/useServices";
import { useRecorderState } from "../hooks/useRecorder";

export function RecordingBar(): ReactNode {
  const recording = useRecorderState((state) => state.recording);
  const unitSystem = useUnitSystem();
  const pathname = usePathname();
  if (recording === null || pathname === "/record") return null;

  const { isPaused } = recording.header;
  return (
    <ActivityBar
      icon={isPaused ? CirclePause : CircleDot}
      tone="danger"
      title={isPaused ? "Recording paused" : "Recording"}
      detail={joinQuantity(formatDistance(recording.totals.distanceM, unitSystem))}
      onPress={() => router.navigate("/record")}
    />
  );
}
