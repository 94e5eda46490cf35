import { router } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";

import type { PostResponse } from "../../../api/generated";
import { ActionSheet } from "../../../components/overlays/ActionSheet";
import { useConfirmation } from "../../../components/overlays/ConfirmationProvider";
import { useIsOnline } from "../../../services/useServices";
import { useRemovePostMutation } from "../queries";

interface OwnPostMenuProps {
  post: PostResponse;
  onClose: () => void;
}

export function OwnPostMenu({ post, onClose }: OwnPostMenuProps): ReactNode {
  const requestConfirmation = useConfirmation();
  const removeMutation = useRemovePostMutation();
  const disabledReason = useIsOnline() ? undefined : "Needs a connection";

  function confirmRemoval(): void {
    const lostContent = post.photoUrls.length > 0 ? "The post and its photos" : "The post";
    requestConfirmation({
      title: "Delete this post?",
      message: `${lostContent} will be removed for everyone. This can’t be undone.`,
      confirmLabel: "Delete",
      onConfirm: () => removeMutation.mutate(post.id),
    });
  }

  return (
    <ActionSheet
      title="Your post"
      onClose={onClose}
      actions={[
        {
          title: "Edit post",
          icon: Pencil,
          disabledReason,
          onPress: () => router.navigate(`/posts/${post.id}/edit`),
        },
        {
          title: "Delete post",
          icon: Trash,
          isDestructive: true,
          disabledReason,
          onPress: confirmRemoval,
        },
      ]}
    />
  );
}
