import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { formatTimeOfDay } from "../../../core/dates";
import { useIsOnline } from "../../../services/useServices";
import type { ColorName } from "../../../theme/colors";
import { RejectedItemActions } from "../../outbox/components/RejectedItemActions";
import type { TimelineMessage } from "../core/timeline";

interface StatusLineProps {
  icon: LucideIcon;
  text: string;
  color?: ColorName;
}

function StatusLine({ icon, text, color = "muted" }: StatusLineProps): ReactNode {
  return (
    <View className="mt-1 flex-row items-center justify-end gap-1">
      <Icon icon={icon} color={color} size={13} />
      <Text variant="caption" color={color} className="shrink" aria-live="polite">
        {text}
      </Text>
    </View>
  );
}

/** Goes under one of the rider's own messages. */
export function DeliveryStatus({ message }: { message: TimelineMessage }): ReactNode {
  const isOnline = useIsOnline();

  switch (message.deliveryStatus) {
    case "sent":
      return <StatusLine icon={Check} text={`Sent ${formatTimeOfDay(message.createdAt)}`} />;
    case "queued":
      return <StatusLine icon={Clock} text={isOnline ? "Sending…" : "Waiting for connection"} />;
    case "rejected":
      return (
        <>
          <StatusLine
            icon={CircleAlert}
            color="danger-text"
            text={`Not sent. ${message.rejectionReason}`}
          />
          <RejectedItemActions itemId={message.clientId} subject="message" />
        </>
      );
  }
}
