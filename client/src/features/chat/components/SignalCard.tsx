import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "../../../components/Button";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { TONES } from "../../../components/tones";
import { formatTimeOfDay } from "../../../core/dates";
import type { Coordinate } from "../../../core/geometry";
import { describeSignal, EMERGENCY_NOTE, type SignalKind, SIGNALS } from "../core/signals";
import type { TimelineMessage } from "../core/timeline";

interface SignalCardProps {
  kind: SignalKind;
  message: TimelineMessage;
  onShowPosition: (position: Coordinate) => void;
}

export function SignalCard({ kind, message, onShowPosition }: SignalCardProps): ReactNode {
  const { label, icon, tone } = SIGNALS[kind];
  const { isOwn, sender, position, createdAt } = message;
  return (
    <View
      className={`rounded-[18px] border bg-surface py-2 pl-3.5 ${tone === "danger" ? "border-danger" : "border-warning"}`}
    >
      <View className="min-h-11 flex-row items-center">
        <Icon icon={icon} color={TONES[tone].color} size={24} />
        <View className="ml-3 flex-1">
          <Text weight="bold">
            {isOwn ? `You: ${label}` : describeSignal(kind, sender.nickname)}
          </Text>
          <Text variant="caption" color="muted">
            {formatTimeOfDay(createdAt)}
          </Text>
        </View>
        {position && (
          <Button
            label="Show on map"
            variant="plain"
            size="small"
            onPress={() => onShowPosition(position)}
          />
        )}
      </View>
      {kind === "need_help" && (
        <Text variant="caption" color="muted" className="py-1 pr-3.5">
          {EMERGENCY_NOTE}
        </Text>
      )}
    </View>
  );
}
