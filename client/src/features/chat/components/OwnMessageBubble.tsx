import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "../../../components/Text";
import type { TimelineEntry } from "../core/timeline";

export function OwnMessageBubble({ entry }: { entry: TimelineEntry }): ReactNode {
  const isSent = entry.deliveryStatus === "sent";
  return (
    <View
      className={`max-w-[82%] self-end rounded-[18px] rounded-br-md px-3.5 py-2 ${isSent ? "bg-accent-strong" : "bg-accent-border"}`}
    >
      <Text selectable color={isSent ? "on-dark" : "foreground"}>
        {entry.text}
      </Text>
    </View>
  );
}
