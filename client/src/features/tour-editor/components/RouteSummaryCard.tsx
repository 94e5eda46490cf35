import { type ReactNode, useMemo } from "react";
import { View } from "react-native";

import type { RouteResponse } from "../../../api/generated";
import { Card } from "../../../components/Card";
import { RouteThumbnail } from "../../../components/RouteThumbnail";
import { Text } from "../../../components/Text";
import { describeItinerary } from "../core/tourDetails";
import type { NamedWaypoint } from "../core/waypoints";
import { RouteFigures } from "./RouteFigures";

interface RouteSummaryCardProps {
  route: RouteResponse;
  waypoints: readonly NamedWaypoint[];
}

export function RouteSummaryCard({ route, waypoints }: RouteSummaryCardProps): ReactNode {
  const polylines = useMemo(() => [route.polyline], [route.polyline]);
  return (
    <Card className="flex-row items-center gap-3 p-3">
      <RouteThumbnail polylines={polylines} size={84} />
      <View className="flex-1 gap-1">
        <Text variant="secondary" color="muted" numberOfLines={1}>
          {describeItinerary(waypoints)}
        </Text>
        <RouteFigures route={route} />
      </View>
    </Card>
  );
}
