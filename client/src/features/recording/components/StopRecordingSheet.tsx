import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { Button } from "../../../components/Button";
import { useConfirmation } from "../../../components/overlays/ConfirmationProvider";
import { Sheet } from "../../../components/overlays/Sheet";
import { Text } from "../../../components/Text";
import { formatDistance, joinQuantity } from "../../../core/quantities";
import { useUnitSystem } from "../../../services/useServices";
import { CourseFigures } from "../../courses/components/CourseFigures";
import { CourseNameForm } from "../../courses/components/CourseNameForm";
import { MIN_COURSE_DISTANCE_M, type Recording, suggestCourseName } from "../core/recording";
import { useRecorder } from "../hooks/useRecorder";

const SAVE_ERROR_MESSAGE =
  "Couldn’t save to this phone. Your ride is still here: free up some space and try again.";

interface StopRecordingSheetProps {
  recording: Recording;
  onClose: () => void;
  onSaved: (courseId: string) => void;
}

/** The recording continues while this is open, so that a stray tap on Stop loses nothing. */
export function StopRecordingSheet({
  recording,
  onClose,
  onSaved,
}: StopRecordingSheetProps): ReactNode {
  const recorder = useRecorder();
  const unitSystem = useUnitSystem();
  const requestConfirmation = useConfirmation();
  const saveMutation = useMutation({
    mutationFn: (name: string) => recorder.saveRecording(name),
    onSuccess: (courseId) => {
      onClose();
      onSaved(courseId);
    },
  });
  const { header, totals } = recording;
  const distance = joinQuantity(formatDistance(totals.distanceM, unitSystem));

  // The controls behind the sheet could resume or discard the recording that is being saved.
  function closeUnlessPending(): void {
    if (!saveMutation.isPending) onClose();
  }

  function keepRecording(): void {
    onClose();
    recorder.resumeRecording();
  }

  function discardRecording(): void {
    onClose();
    recorder.discardRecording();
  }

  function confirmDiscarding(): void {
    onClose();
    requestConfirmation({
      title: "Discard this ride?",
      message: `The ${distance} you recorded will be lost.`,
      confirmLabel: "Discard ride",
      onConfirm: discardRecording,
    });
  }

  if (totals.distanceM < MIN_COURSE_DISTANCE_M) {
    const minDistance = joinQuantity(formatDistance(MIN_COURSE_DISTANCE_M, unitSystem));
    return (
      <Sheet title="Too short to save" onClose={onClose}>
        <View className="gap-2 px-4">
          <Text color="muted" className="mb-3">
            A course needs at least {minDistance}. Ride on a little, or discard this recording.
          </Text>
          <Button label="Discard" variant="danger" onPress={discardRecording} />
          <Button label="Keep recording" variant="secondary" onPress={keepRecording} />
        </View>
      </Sheet>
    );
  }

  return (
    <Sheet title="Save your ride" onClose={closeUnlessPending}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-4">
        <CourseFigures {...totals} />
        <CourseNameForm
          initialName={suggestCourseName(header.startedAt)}
          submitLabel="Save course"
          isSubmitting={saveMutation.isPending}
          errorMessage={saveMutation.isError ? SAVE_ERROR_MESSAGE : null}
          onSubmit={saveMutation.mutate}
        />
        <View className="flex-row gap-2">
          <Button
            label="Discard"
            variant="dangerOutline"
            isDisabled={saveMutation.isPending}
            onPress={confirmDiscarding}
          />
          <Button
            label="Keep recording"
            variant="secondary"
            className="flex-1"
            isDisabled={saveMutation.isPending}
            onPress={keepRecording}
          />
        </View>
        <Text variant="secondary" color="muted" className="text-center">
          Only you can see it until you share it.
        </Text>
      </ScrollView>
    </Sheet>
  );
}
