import { router } from "expo-router";
import CircleDot from "lucide-react-native/icons/circle-dot";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import Square from "lucide-react-native/icons/square";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button, type ButtonProps } from "../../../components/Button";
import { useAdapters, usePermissionStatus } from "../../../services/useServices";
import { MAX_POINT_COUNT } from "../core/recording";
import { useRecorder, useRecorderState } from "../hooks/useRecorder";
import { useRecordToggle } from "../hooks/useRecordToggle";

function ControlButton(buttonProps: ButtonProps): ReactNode {
  return <Button {...buttonProps} size="glove" className="flex-1" />;
}

/** Stop stays enabled without permission, so that a ride recorded so far can still be saved. */
export function RecordingControls(): ReactNode {
  const recorder = useRecorder();
  const { haptics } = useAdapters();
  const isLocationDenied = usePermissionStatus("location") === "denied";
  const isFull = useRecorderState(
    (state) => state.recording?.totals.pointCount === MAX_POINT_COUNT,
  );
  const { isRecording, isPaused, toggleRecording, dialog } = useRecordToggle((courseId) =>
    router.navigate(`/courses/${courseId}`),
  );

  function togglePause(): void {
    haptics.playTap();
    if (isPaused) recorder.resumeRecording();
    else recorder.pauseRecording();
  }

  return (
    <View className="flex-row gap-3">
      {!isRecording && (
        <ControlButton
          label="Start recording"
          icon={CircleDot}
          isDisabled={isLocationDenied}
          onPress={toggleRecording}
        />
      )}
      {isPaused && (
        <ControlButton
          label="Resume"
          icon={Play}
          isDisabled={isLocationDenied || isFull}
          onPress={togglePause}
        />
      )}
      {isRecording && !isPaused && (
        <ControlButton label="Pause" icon={Pause} variant="secondary" onPress={togglePause} />
      )}
      {isRecording && (
        <ControlButton label="Stop" icon={Square} variant="danger" onPress={toggleRecording} />
      )}
      {dialog}
    </View>
  );
}
