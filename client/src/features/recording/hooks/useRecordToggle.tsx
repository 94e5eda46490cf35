import { type ReactNode, useState } from "react";

import { Sheet } from "../../../components/overlays/Sheet";
import { showToast } from "../../../components/overlays/toasts";
import { logError } from "../../../core/logging";
import { useIsLocationGranted, useServices } from "../../../services/useServices";
import { LocationPrompt } from "../components/LocationPrompt";
import { StopRecordingSheet } from "../components/StopRecordingSheet";
import { useRecorder, useRecorderState } from "./useRecorder";

interface RecordToggle {
  /** True also while the recording is paused. */
  isRecording: boolean;
  isPaused: boolean;
  /** Starts a recording, or opens the dialog that ends it. */
  toggleRecording: () => void;
  dialog: ReactNode;
}

function showSavedToast(): void {
  showToast("success", "Course saved to My Records.");
}

function reportStartError(error: unknown): void {
  logError("startRecording", error);
  showToast("error", "Couldn’t start recording. Free up some space and try again.");
}

export function useRecordToggle(
  onSaved: (courseId: string) => void = showSavedToast,
): RecordToggle {
  const { permissions, adapters } = useServices();
  const recorder = useRecorder();
  const recording = useRecorderState((state) => state.recording);
  const isLocationGranted = useIsLocationGranted();
  const [openDialog, setOpenDialog] = useState<"stop" | "permission" | null>(null);
  const closeDialog = (): void => setOpenDialog(null);

  async function startIfPermitted(): Promise<void> {
    if (await permissions.requestPermission("location")) await recorder.startRecording();
    else setOpenDialog("permission");
  }

  function toggleRecording(): void {
    adapters.haptics.playTap();
    if (recording === null) startIfPermitted().catch(reportStartError);
    else setOpenDialog("stop");
  }

  const dialog = (
    <>
      {openDialog === "stop" && recording && (
        <StopRecordingSheet recording={recording} onClose={closeDialog} onSaved={onSaved} />
      )}
      {openDialog === "permission" && !isLocationGranted && (
        <Sheet title="Location is off" onClose={closeDialog}>
          <LocationPrompt className="mx-4" />
        </Sheet>
      )}
    </>
  );

  return {
    isRecording: recording !== null,
    isPaused: recording?.header.isPaused ?? false,
    toggleRecording,
    dialog,
  };
}
