import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "../../../components/Text";
import { formatRelativeDay } from "../../../core/dates";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import type { LocatedSignal } from "../core/signals";
import type { TimelineEntry } from "../core/timeline";
import { DeliveryStatus } from "./DeliveryStatus";
import { MemberMessageBubble } from "./MemberMessageBubble";
import { OwnMessageBubble } from "./OwnMessageBubble";
import { SignalCard } from "./SignalCard";

const DAY_LABEL_REFRESH_INTERVAL_MS = 60_000;

export interface MessageActions {
  onShowSignal: (signal: LocatedSignal) => void;
  onShowRider: (riderId: string) => void;
}

interface MessageRowProps extends MessageActions {
  entry: TimelineEntry;
  joinOrder: number | null;
}

function DaySeparator({ date }: { date: string }): ReactNode {
  const now = useCurrentTime(DAY_LABEL_REFRESH_INTERVAL_MS);
  return (
    <Text variant="caption" color="muted" className="pb-3 pt-2 text-center">
      {formatRelativeDay(date, now)}
    </Text>
  );
}

function MessageBody({ entry, joinOrder, onShowSignal, onShowRider }: MessageRowProps): ReactNode {
  if (entry.kind !== "text")
    return <SignalCard kind={entry.kind} message={entry} onShowSignal={onShowSignal} />;
  if (entry.isOwn) return <OwnMessageBubble entry={entry} />;
  return <MemberMessageBubble entry={entry} joinOrder={joinOrder} onShowRider={onShowRider} />;
}

export function MessageRow(props: MessageRowProps): ReactNode {
  const { entry } = props;
  return (
    <View className={`px-4 ${entry.isFirstOfGroup ? "pt-3" : "pt-1"}`}>
      {entry.isFirstOfDay && <DaySeparator date={entry.createdAt} />}
      <MessageBody {...props} />
      {entry.isOwn && entry.isLastOfGroup && <DeliveryStatus message={entry} />}
    </View>
  );
}
