import Ellipsis from "lucide-react-native/icons/ellipsis";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { getErrorMessage } from "../../../api/errors";
import { IconButton } from "../../../components/IconButton";
import { ActionSheet, type SheetAction } from "../../../components/overlays/ActionSheet";
import { Sheet } from "../../../components/overlays/Sheet";
import { navigateBack } from "../../../navigation/navigateBack";
import { useIsOnline } from "../../../services/useServices";
import type { OwnCourse } from "../core/course";
import { useCourseDeletion } from "../hooks/useCourseDeletion";
import { useUpdateCourseMutation } from "../queries";
import { CourseNameForm } from "./CourseNameForm";

function RenameSheet({ course, onClose }: { course: OwnCourse; onClose: () => void }): ReactNode {
  const updateMutation = useUpdateCourseMutation(course.id);
  return (
    <Sheet title="Rename course" onClose={onClose}>
      <View className="px-4">
        <CourseNameForm
          initialName={course.name}
          submitLabel="Save name"
          isSubmitting={updateMutation.isPending}
          errorMessage={updateMutation.error && getErrorMessage(updateMutation.error)}
          onSubmit={(name) => updateMutation.mutate({ name }, { onSuccess: onClose })}
        />
      </View>
    </Sheet>
  );
}

export function OwnCourseMenu({ course }: { course: OwnCourse }): ReactNode {
  const [openSheet, setOpenSheet] = useState<"menu" | "rename" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { requestDeletion, dialog } = useCourseDeletion(navigateBack);
  const isSynced = course.syncState === "synced";
  const offlineReason = useIsOnline() ? undefined : "Needs a connection";

  const actions: SheetAction[] = [
    {
      title: "Rename",
      icon: Pencil,
      disabledReason: isSynced ? offlineReason : "Available once it’s uploaded",
      onPress: () => setOpenSheet("rename"),
    },
    {
      title: "Delete",
      icon: Trash,
      isDestructive: true,
      disabledReason: isSynced ? offlineReason : undefined,
      onPress: () => requestDeletion(course),
    },
  ];

  return (
    <>
      <IconButton
        icon={Ellipsis}
        accessibilityLabel="More actions"
        onPress={() => setOpenSheet("menu")}
      />
      {openSheet === "menu" && (
        <ActionSheet title={course.name} actions={actions} onClose={closeSheet} />
      )}
      {openSheet === "rename" && <RenameSheet course={course} onClose={closeSheet} />}
      {dialog}
    </>
  );
}
