import UserMinus from "lucide-react-native/icons/user-minus";
import UserPlus from "lucide-react-native/icons/user-plus";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { RiderResponse } from "../../../api/generated";
import { Button } from "../../../components/Button";
import { useConfirmation } from "../../../components/overlays/ConfirmationProvider";
import { useActionButtonProps } from "../../../hooks/useActionButtonProps";
import { useFriendshipMutation } from "../queries";

export function FriendshipPanel({ user, friendshipState }: RiderResponse): ReactNode {
  const requestConfirmation = useConfirmation();
  const mutation = useFriendshipMutation(user);
  const getActionProps = useActionButtonProps(mutation);

  function confirmRemoval(): void {
    requestConfirmation({
      title: `Remove ${user.nickname}?`,
      message:
        "You’ll no longer see each other’s friends-only tours or be able to invite each other.",
      confirmLabel: "Remove",
      onConfirm: () => mutation.mutate("remove"),
    });
  }

  switch (friendshipState) {
    case "self":
      return null;
    case "none":
      return <Button {...getActionProps("request")} label="Add friend" icon={UserPlus} />;
    case "request_sent":
      return (
        <Button {...getActionProps("withdraw")} label="Withdraw request" variant="secondary" />
      );
    case "request_received":
      return (
        <View className="flex-row gap-2">
          <Button {...getActionProps("accept")} label="Accept" className="flex-1" />
          <Button
            {...getActionProps("decline")}
            label="Decline"
            variant="secondary"
            className="flex-1"
          />
        </View>
      );
    case "friends":
      return (
        <Button
          {...getActionProps("remove")}
          label="Remove friend"
          variant="secondary"
          size="small"
          icon={UserMinus}
          onPress={confirmRemoval}
        />
      );
  }
}
