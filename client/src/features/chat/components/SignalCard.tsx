import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "../../../components/Button";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { TONES } from "../../../components/tones";
import { formatTimeOfDay } from "../../../core/dates";
import {
  describeSignal,
  EMERGENCY_NOTE,
  type LocatedSignal,
  type SignalKind,
  SIGNALS,
  SENDER_EMERGENCY_NOTE,
} from "../core/signals";
import type { TimelineMessage } from "../core/timeline";

const SENT_CLASS_NAMES = {
  warning: "border-warning bg-surface",
  danger: "border-danger bg-surface",
};

interface SignalCardProps {
  kind: SignalKind;
  message: TimelineMessage;
  onShowSignal: (signal: LocatedSignal) => void;
}

export function SignalCard({ kind, message, onShowSignal }: SignalCardProps): ReactNode {
  const { label, icon, tone } = SIGNALS[kind];
  const { isOwn, sender, position, createdAt } = message;
  const isSent = message.deliveryStatus === "sent";
  return (
    <View
      testID="signal-card"
      className={`rounded-[18px] border py-2 pl-3.5 ${isSent ? SENT_CLASS_NAMES[tone] : "border-danger bg-danger-soft"}`}
    >
      <View className="min-h-11 flex-row items-center">
        <Icon icon={icon} color={TONES[tone].color} size={24} />
        <View className="ml-3 flex-1">
          <Text weight="bold">
            {isOwn ? `You: ${label}` : describeSignal(kind, sender.nickname)}
          </Text>
          {isSent ? (
            <Text variant="caption" color="muted">
              {formatTimeOfDay(createdAt)}
            </Text>
          ) : (
            <Text weight="bold" color="danger-text">
              {message.deliveryStatus === "rejected" ? "Not sent" : "Not sent yet"}
            </Text>
          )}
        </View>
        {isSent && position && (
          <Button
            label="Show on map"
            variant="plain"
            size="small"
            onPress={() => onShowSignal({ kind, coordinate: position })}
          />
        )}
      </View>
      {kind === "need_help" && (
        <Text variant="caption" color={isSent ? "muted" : "foreground"} className="py-1 pr-3.5">
          {isSent ? EMERGENCY_NOTE : SENDER_EMERGENCY_NOTE}
        </Text>
      )}
    </View>
  );
}
