import Check from "lucide-react-native/icons/check";
import UserPlus from "lucide-react-native/icons/user-plus";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";

import type { RiderResponse } from "../../../api/generated";
import { Badge } from "../../../components/Badge";
import { Button } from "../../../components/Button";
import { IconButton } from "../../../components/IconButton";
import { useActionButtonProps } from "../../../hooks/useActionButtonProps";
import { useFriendshipMutation } from "../queries";

export function FriendshipRowActions({ user, friendshipState }: RiderResponse): ReactNode {
  const mutation = useFriendshipMutation(user);
  const getActionProps = useActionButtonProps(mutation);

  switch (friendshipState) {
    case "self":
      return <Badge label="You" tone="neutral" />;
    case "friends":
      return <Badge label="Friends" icon={Check} />;
    case "none":
      return (
        <Button
          {...getActionProps("request")}
          label="Add"
          accessibilityLabel={`Add ${user.nickname}`}
          icon={UserPlus}
          size="small"
        />
      );
    case "request_sent":
      return (
        <Button
          {...getActionProps("withdraw")}
          label="Withdraw"
          accessibilityLabel={`Withdraw request to ${user.nickname}`}
          variant="secondary"
          size="small"
        />
      );
    case "request_received":
      return (
        <>
          <IconButton
            {...getActionProps("decline")}
            icon={X}
            accessibilityLabel={`Decline ${user.nickname}’s request`}
          />
          <Button
            {...getActionProps("accept")}
            label="Accept"
            accessibilityLabel={`Accept ${user.nickname}’s request`}
            size="small"
          />
        </>
      );
  }
}
