import EyeOff from "lucide-react-native/icons/eye-off";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";

import type { PostResponse } from "../../../api/generated";
import { ConsequenceSheet } from "../../../components/overlays/ConsequenceSheet";
import { showToast } from "../../../components/overlays/toasts";
import { useDeletePostMutation } from "../queries";

interface DeletePostSheetProps {
  post: PostResponse;
  onClose: () => void;
}

export function DeletePostSheet({ post, onClose }: DeletePostSheetProps): ReactNode {
  const deleteMutation = useDeletePostMutation(post);
  const lostContent = post.photoUrls.length > 0 ? "The post and its photos" : "The post";

  function handleDeleted(): void {
    onClose();
    showToast("success", "Post deleted.");
  }

  return (
    <ConsequenceSheet
      title="Delete this post?"
      consequences={[
        { icon: EyeOff, text: `${lostContent} will be removed for everyone.` },
        { icon: Trash, text: "This can’t be undone." },
      ]}
      confirmLabel="Delete post"
      cancelLabel="Cancel"
      offlineDetail="deleting needs a connection"
      isPending={deleteMutation.isPending}
      error={deleteMutation.error}
      onConfirm={() => deleteMutation.mutate(undefined, { onSuccess: handleDeleted })}
      onClose={onClose}
    />
  );
}
