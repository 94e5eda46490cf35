import UserMinus from "lucide-react-native/icons/user-minus";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";

import type { TourMemberResponse } from "../../../api/generated";
import { Button } from "../../../components/Button";
import { IconButton } from "../../../components/IconButton";
import { useConfirmation } from "../../../components/overlays/ConfirmationProvider";
import { useActionButtonProps } from "../../../hooks/useActionButtonProps";
import { useMemberMutation } from "../queries";

interface MemberActionsProps {
  tourId: string;
  member: TourMemberResponse;
}

/** What the host can do with one member. */
export function MemberActions({ tourId, member }: MemberActionsProps): ReactNode {
  const requestConfirmation = useConfirmation();
  const mutation = useMemberMutation(tourId, member.userId);
  const getActionProps = useActionButtonProps(mutation);
  const { nickname } = member.user;

  function confirmRemoval(): void {
    requestConfirmation({
      title: `Remove ${nickname}?`,
      message: "They lose the chat and the live ride, and can’t rejoin unless you invite them.",
      confirmLabel: "Remove",
      onConfirm: () => mutation.mutate("remove"),
    });
  }

  if (member.status === "requested") {
    return (
      <>
        <IconButton
          {...getActionProps("decline")}
          icon={X}
          accessibilityLabel={`Decline ${nickname}`}
        />
        <Button
          {...getActionProps("approve")}
          label="Approve"
          accessibilityLabel={`Approve ${nickname}`}
          size="small"
        />
      </>
    );
  }
  if (member.status === "invited") {
    return (
      <Button
        {...getActionProps("withdrawInvitation")}
        label="Withdraw"
        accessibilityLabel={`Withdraw invitation to ${nickname}`}
        variant="secondary"
        size="small"
      />
    );
  }
  return (
    <IconButton
      {...getActionProps("remove")}
      icon={UserMinus}
      variant="plain"
      accessibilityLabel={`Remove ${nickname}`}
      onPress={confirmRemoval}
    />
  );
}
