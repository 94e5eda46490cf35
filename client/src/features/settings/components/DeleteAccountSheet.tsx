import CalendarX from "lucide-react-native/icons/calendar-x";
import Smartphone from "lucide-react-native/icons/smartphone";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import UserRoundX from "lucide-react-native/icons/user-round-x";
import type { ReactNode } from "react";

import { ConsequenceSheet } from "../../../components/overlays/ConsequenceSheet";
import { useDeleteAccountMutation } from "../queries";

const CONSEQUENCES = [
  {
    icon: UserRoundX,
    text: "Your profile, posts, photos, courses, stamps and messages disappear now, and are erased for good within 30 days.",
  },
  { icon: CalendarX, text: "Tours you host are cancelled, and their riders are told." },
  {
    icon: Smartphone,
    text: "Your data on this phone is erased, including rides that haven’t synced.",
  },
  { icon: TriangleAlert, text: "This can’t be undone." },
];

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactNode {
  const deleteMutation = useDeleteAccountMutation();

  return (
    <ConsequenceSheet
      title="Delete your account?"
      consequences={CONSEQUENCES}
      confirmLabel="Delete everything"
      cancelLabel="Keep my account"
      offlineDetail="deleting needs a connection"
      isPending={deleteMutation.isPending}
      error={deleteMutation.error}
      onConfirm={deleteMutation.mutate}
      onClose={onClose}
    />
  );
}
