import UserPlus from "lucide-react-native/icons/user-plus";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { RiderResponse } from "../../../api/generated";
import { Button } from "../../../components/Button";
import { useActionButtonProps } from "../../../hooks/useActionButtonProps";
import { useFriendshipMutation } from "../queries";

export function FriendshipPanel({ user, friendshipState }: RiderResponse): ReactNode {
  const mutation = useFriendshipMutation(user);
  const getActionProps = useActionButtonProps(mutation);

  switch (friendshipState) {
    case "self":
    case "friends":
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
          <Button
            {...getActionProps("decline")}
            label="Decline"
            variant="secondary"
            className="flex-1"
          />
          <Button {...getActionProps("accept")} label="Accept" className="flex-1" />
        </View>
      );
  }
}
