import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";

import { useConfirmation } from "../../../components/overlays/ConfirmationProvider";
import { showErrorToast, showToast } from "../../../components/overlays/toasts";
import { useAccount } from "../../../services/useAccount";
import { DeleteCourseSheet } from "../components/DeleteCourseSheet";
import type { OwnCourse } from "../core/course";
import { getCourseSync } from "../courseSync";

interface CourseDeletion {
  /** Asks for confirmation, and then deletes the course. */
  requestDeletion: (course: OwnCourse) => void;
  dialog: ReactNode;
}

export function useCourseDeletion(onDeleted?: () => void): CourseDeletion {
  const courseSync = getCourseSync(useAccount());
  const requestConfirmation = useConfirmation();
  const [syncedCourse, setSyncedCourse] = useState<OwnCourse | null>(null);
  const closeDialog = (): void => setSyncedCourse(null);

  function handleDeleted(): void {
    closeDialog();
    showToast("success", "Course deleted.");
    onDeleted?.();
  }

  const deleteLocalMutation = useMutation({
    mutationFn: (courseId: string) => courseSync.deleteLocalCourse(courseId),
    onSuccess: handleDeleted,
    onError: (error) => showErrorToast(error),
  });

  function requestDeletion(course: OwnCourse): void {
    if (course.syncState === "synced") {
      setSyncedCourse(course);
      return;
    }
    requestConfirmation({
      title: `Delete “${course.name}”?`,
      message: "This ride is only on this phone, so it will be lost for good.",
      confirmLabel: "Delete course",
      onConfirm: () => deleteLocalMutation.mutate(course.id),
    });
  }

  const dialog = syncedCourse && (
    <DeleteCourseSheet course={syncedCourse} onDeleted={handleDeleted} onClose={closeDialog} />
  );
  return { requestDeletion, dialog };
}
