import type { ReactNode } from "react";
import { View } from "react-native";

import type { TourResponse } from "../../../api/generated";
import { Text } from "../../../components/Text";
import { WaypointBadge } from "../../../components/WaypointBadge";
import { formatTimeOfDay } from "../../../core/dates";
import { calculateArrivalTime } from "../core/schedule";

export function WaypointSchedule({ tour }: { tour: TourResponse }): ReactNode {
  const { waypoints, startAt, legs } = tour;
  return (
    <View className="mx-4">
      <View className="absolute inset-y-6 left-[11px] w-0.5 bg-border" />
      {waypoints.map((waypoint, index) => {
        const time = formatTimeOfDay(calculateArrivalTime(startAt, legs, index));
        return (
          <View key={waypoint.id} accessible className="min-h-12 flex-row items-center gap-3 py-1">
            <WaypointBadge index={index} waypointCount={waypoints.length} />
            <Text weight="semibold" numberOfLines={2} className="flex-1">
              {waypoint.name}
            </Text>
            <Text variant="secondary" color="muted">
              {index === 0 ? `Meet ${time}` : time}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
