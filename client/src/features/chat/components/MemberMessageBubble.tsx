import type { ReactNode } from "react";
import { View } from "react-native";

import { Avatar } from "../../../components/Avatar";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { formatTimeOfDay } from "../../../core/dates";
import { selectRiderColor } from "../../../theme/riderColors";
import { useThemeName } from "../../../theme/useThemeColors";
import type { TimelineEntry } from "../core/timeline";

interface MemberMessageBubbleProps {
  entry: TimelineEntry;
  /** Null once the sender has left the tour. */
  joinOrder: number | null;
  onShowRider: (riderId: string) => void;
}

export function MemberMessageBubble({
  entry,
  joinOrder,
  onShowRider,
}: MemberMessageBubbleProps): ReactNode {
  const themeName = useThemeName();
  const { sender } = entry;
  const color = selectRiderColor(sender.id, joinOrder);

  return (
    <View className="max-w-[88%] self-start pl-10">
      <View className="min-h-11 justify-center rounded-[18px] rounded-bl-md border border-border bg-surface px-3.5 py-2">
        {entry.isFirstOfGroup && (
          <Text variant="caption" color="muted">
            <Text variant="caption" weight="semibold" style={{ color: color.text[themeName] }}>
              {sender.nickname}
            </Text>{" "}
            {formatTimeOfDay(entry.createdAt)}
          </Text>
        )}
        <Text selectable>{entry.text}</Text>
      </View>
      {entry.isLastOfGroup && (
        <Touchable
          accessibilityLabel={`${sender.nickname}’s profile`}
          className="absolute bottom-0 left-0 h-11 w-11 justify-end"
          onPress={() => onShowRider(sender.id)}
        >
          <Avatar rider={sender} size={32} joinOrder={joinOrder} />
        </Touchable>
      )}
    </View>
  );
}
