import Check from "lucide-react-native/icons/check";
import UserPlus from "lucide-react-native/icons/user-plus";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";

import type { RiderResponse } from "../../../api/generated";
import { Badge } from "../../../components/Badge";
import { Button } from "../../../components/Button";
import { IconButton } from "../../../components/IconButton";
import { useIsOnline } from "../../../services/useServices";
import { useFriendshipMutation } from "../queries";

export function FriendshipRowActions({ user, friendshipState }: RiderResponse): ReactNode {
  const isOnline = useIsOnline();
  const { mutate, isPending } = useFriendshipMutation(user);
  const buttonProps = { size: "small", isBusy: isPending, isDisabled: !isOnline } as const;

  switch (friendshipState) {
    case "self":
      return <Badge label="You" tone="neutral" />;
    case "friends":
      return <Badge label="Friends" icon={Check} />;
    case "none":
      return (
        <Button
          {...buttonProps}
          label="Add"
          accessibilityLabel={`Add ${user.nickname}`}
          icon={UserPlus}
          onPress={() => mutate("request")}
        />
      );
    case "request_sent":
      return (
        <Button
          {...buttonProps}
          label="Withdraw"
          accessibilityLabel={`Withdraw request to ${user.nickname}`}
          variant="secondary"
          onPress={() => mutate("withdraw")}
        />
      );
    case "request_received":
      return (
        <>
          <Button
            {...buttonProps}
            label="Accept"
            accessibilityLabel={`Accept ${user.nickname}’s request`}
            onPress={() => mutate("accept")}
          />
          <IconButton
            icon={X}
            accessibilityLabel={`Decline ${user.nickname}’s request`}
            isDisabled={isPending || !isOnline}
            onPress={() => mutate("decline")}
          />
        </>
      );
  }
}
