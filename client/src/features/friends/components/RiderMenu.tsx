import Ellipsis from "lucide-react-native/icons/ellipsis";
import UserMinus from "lucide-react-native/icons/user-minus";
import { type ReactNode, useState } from "react";

import type { RiderResponse } from "../../../api/generated";
import { IconButton } from "../../../components/IconButton";
import { ListRow } from "../../../components/ListRow";
import { useConfirmation } from "../../../components/overlays/ConfirmationProvider";
import { navigateBack } from "../../../navigation/navigateBack";
import { useIsOnline } from "../../../services/useServices";
import { ModerationSheet } from "../../moderation/components/ModerationSheet";
import { useFriendshipMutation } from "../queries";

export function RiderMenu({ user, friendshipState }: RiderResponse): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const isOnline = useIsOnline();
  const requestConfirmation = useConfirmation();
  const mutation = useFriendshipMutation(user);

  function confirmRemoval(): void {
    setIsOpen(false);
    requestConfirmation({
      title: `Remove ${user.nickname}?`,
      message:
        "You’ll no longer see each other’s friends-only tours or be able to invite each other.",
      confirmLabel: "Remove",
      onConfirm: () => mutation.mutate("remove"),
    });
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        accessibilityLabel="More actions"
        isBusy={mutation.isPending}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ModerationSheet rider={user} onClose={() => setIsOpen(false)} onBlocked={navigateBack}>
          {friendshipState === "friends" && (
            <ListRow
              icon={UserMinus}
              title="Remove friend"
              subtitle={isOnline ? "You can add them again later" : "Needs a connection"}
              onPress={isOnline ? confirmRemoval : undefined}
            />
          )}
        </ModerationSheet>
      )}
    </>
  );
}
