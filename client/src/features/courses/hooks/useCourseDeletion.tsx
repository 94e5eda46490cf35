import { type ReactNode, useState } from "react";

import { useConfirmation } from "../../../components/overlays/ConfirmationProvider";
import { showToast } from "../../../components/overlays/toasts";
import { DeleteCourseSheet } from "../components/DeleteCourseSheet";
import type { OwnCourse } from "../core/course";
import { useDeleteLocalCourseMutation } from "../queries";

interface CourseDeletion {
  /** Asks for confirmation, and then deletes the course. */
  requestDeletion: (course: OwnCourse) => void;
  dialog: ReactNode;
}

export function useCourseDeletion(onDeleted?: () => void): CourseDeletion {
  const requestConfirmation = useConfirmation();
  const [syncedCourse, setSyncedCourse] = useState<OwnCourse | null>(null);
  const closeDialog = (): void => setSyncedCourse(null);

  function handleDeleted(): void {
    closeDialog();
    showToast("success", "Course deleted.");
    onDeleted?.();
  }

  const deleteLocalMutation = useDeleteLocalCourseMutation(handleDeleted);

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
