import BellOff from "lucide-react-native/icons/bell-off";
import EyeOff from "lucide-react-native/icons/eye-off";
import UserX from "lucide-react-native/icons/user-x";
import type { ReactNode } from "react";

import type { UserSummary } from "../../../api/generated";
import { ConsequenceSheet } from "../../../components/overlays/ConsequenceSheet";
import { useBlockMutation } from "../queries";

const CONSEQUENCES = [
  { icon: EyeOff, text: "You won’t see each other’s profiles, posts or listed tours." },
  { icon: UserX, text: "Any friendship ends, and requests and invitations between you stop." },
  { icon: BellOff, text: "They aren’t told. You can unblock them in Settings." },
];

interface BlockSheetProps {
  rider: UserSummary;
  onBlocked?: () => void;
  onClose: () => void;
}

export function BlockSheet({ rider, onBlocked, onClose }: BlockSheetProps): ReactNode {
  const blockMutation = useBlockMutation(rider);

  function submitBlock(): void {
    blockMutation.mutate(undefined, {
      onSuccess: () => {
        onClose();
        onBlocked?.();
      },
    });
  }

  return (
    <ConsequenceSheet
      title={`Block ${rider.nickname}?`}
      consequences={CONSEQUENCES}
      confirmLabel="Block"
      cancelLabel="Cancel"
      offlineDetail="blocking needs a connection"
      isPending={blockMutation.isPending}
      error={blockMutation.error}
      onConfirm={submitBlock}
      onClose={onClose}
    />
  );
}
