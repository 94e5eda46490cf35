import EyeOff from "lucide-react-native/icons/eye-off";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";

import { ConsequenceSheet } from "../../../components/overlays/ConsequenceSheet";
import type { OwnCourse } from "../core/course";
import { useDeleteSyncedCourseMutation } from "../queries";

const CONSEQUENCES = [
  { icon: EyeOff, text: "Its track is removed for you and for everyone else." },
  { icon: Trash, text: "This can’t be undone. To keep a copy, export it as GPX first." },
];

interface DeleteCourseSheetProps {
  course: OwnCourse;
  onDeleted: () => void;
  onClose: () => void;
}

/** For a synced course, whose deletion needs the server. */
export function DeleteCourseSheet({
  course,
  onDeleted,
  onClose,
}: DeleteCourseSheetProps): ReactNode {
  const deleteMutation = useDeleteSyncedCourseMutation(onDeleted);
  return (
    <ConsequenceSheet
      title={`Delete “${course.name}”?`}
      consequences={CONSEQUENCES}
      confirmLabel="Delete course"
      cancelLabel="Cancel"
      offlineDetail="deleting needs a connection"
      isPending={deleteMutation.isPending}
      error={deleteMutation.error}
      onConfirm={() => deleteMutation.mutate(course.id)}
      onClose={onClose}
    />
  );
}
