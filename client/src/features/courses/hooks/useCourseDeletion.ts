import { useConfirmation } from "../../../components/overlays/ConfirmationProvider";
import { showToast } from "../../../components/overlays/toasts";
import { useIsOnline } from "../../../services/useServices";
import type { OwnCourse } from "../core/course";
import { useDeleteCourseMutation } from "../queries";

/** Returns the function that asks for confirmation and then deletes the course. */
export function useCourseDeletion(onDeleted?: () => void): (course: OwnCourse) => void {
  const isOnline = useIsOnline();
  const requestConfirmation = useConfirmation();
  const deleteMutation = useDeleteCourseMutation(onDeleted);

  return (course) => {
    const isSynced = course.syncState === "synced";
    if (isSynced && !isOnline) {
      showToast("info", "Deleting a synced course needs a connection.");
      return;
    }
    requestConfirmation({
      title: `Delete “${course.name}”?`,
      message: isSynced
        ? "Its track is removed for you and for everyone else. This can’t be undone."
        : "This ride is only on this phone, so it will be lost for good.",
      confirmLabel: "Delete course",
      onConfirm: () => deleteMutation.mutate(course),
    });
  };
}
