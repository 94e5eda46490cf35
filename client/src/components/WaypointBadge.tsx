import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./Text";

interface WaypointBadgeProps {
  index: number;
  waypointCount: number;
}

function getAppearance({ index, waypointCount }: WaypointBadgeProps): {
  label: string;
  className: string;
} {
  if (index === 0) return { label: "A", className: "bg-waypoint-start" };
  if (index === waypointCount - 1) return { label: "B", className: "bg-waypoint-end" };
  return { label: String(index), className: "bg-waypoint-via" };
}

export function WaypointBadge(props: WaypointBadgeProps): ReactNode {
  const { label, className } = getAppearance(props);
  return (
    <View className={`h-6 w-6 items-center justify-center rounded-full ${className}`}>
      <Text variant="caption" weight="bold" color="on-accent" allowFontScaling={false}>
        {label}
      </Text>
    </View>
  );
}
