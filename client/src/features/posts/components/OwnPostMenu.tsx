import { router } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";

import { ActionSheet } from "../../../components/overlays/ActionSheet";
import { useIsOnline } from "../../../services/useServices";

interface OwnPostMenuProps {
  postId: string;
  onDelete: () => void;
  onClose: () => void;
}

export function OwnPostMenu({ postId, onDelete, onClose }: OwnPostMenuProps): ReactNode {
  const disabledReason = useIsOnline() ? undefined : "Needs a connection";

  return (
    <ActionSheet
      title="Your post"
      onClose={onClose}
      actions={[
        {
          title: "Edit post",
          icon: Pencil,
          disabledReason,
          onPress: () => router.navigate(`/posts/${postId}/edit`),
        },
        {
          title: "Delete post",
          icon: Trash,
          isDestructive: true,
          disabledReason,
          onPress: onDelete,
        },
      ]}
    />
  );
}
