import UserMinus from "lucide-react-native/icons/user-minus";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";

import type { TourMemberResponse } from "../../../api/generated";
import { Button } from "../../../components/Button";
import { IconButton } from "../../../components/IconButton";
import { useConfirmation } from "../../../components/overlays/ConfirmationProvider";
import { useIsOnline } from "../../../services/useServices";
import { useMemberMutation } from "../queries";

interface MemberActionsProps {
  tourId: string;
  member: TourMemberResponse;
}

/** What the host can do with one member. */
export function MemberActions({ tourId, member }: MemberActionsProps): ReactNode {
  const isOnline = useIsOnline();
  const requestConfirmation = useConfirmation();
  const { mutate, isPending, variables } = useMemberMutation(tourId, member.userId);
  const { nickname } = member.user;
  const isDisabled = isPending || !isOnline;

  function confirmRemoval(): void {
    requestConfirmation({
      title: `Remove ${nickname}?`,
      message: "They lose the chat and the live ride, and can’t rejoin unless you invite them.",
      confirmLabel: "Remove",
      onConfirm: () => mutate("remove"),
    });
  }

  if (member.status === "requested") {
    return (
      <>
        <Button
          label="Approve"
          accessibilityLabel={`Approve ${nickname}`}
          size="small"
          isBusy={isPending && variables === "approve"}
          isDisabled={isDisabled}
          onPress={() => mutate("approve")}
        />
        <IconButton
          icon={X}
          accessibilityLabel={`Decline ${nickname}`}
          isDisabled={isDisabled}
          onPress={() => mutate("decline")}
        />
      </>
    );
  }
  if (member.status === "invited") {
    return (
      <Button
        label="Withdraw"
        accessibilityLabel={`Withdraw invitation to ${nickname}`}
        variant="secondary"
        size="small"
        isBusy={isPending}
        isDisabled={!isOnline}
        onPress={() => mutate("withdrawInvitation")}
      />
    );
  }
  return (
    <IconButton
      icon={UserMinus}
      variant="plain"
      accessibilityLabel={`Remove ${nickname}`}
      isDisabled={isDisabled}
      onPress={confirmRemoval}
    />
  );
}
