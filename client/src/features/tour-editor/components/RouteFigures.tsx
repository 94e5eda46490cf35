import type { ReactNode } from "react";
import { View } from "react-native";

import type { RouteResponse } from "../../../api/generated";
import { Figure } from "../../../components/Figure";
import { formatDistance, formatRideTime } from "../../../core/quantities";
import { useUnitSystem } from "../../../services/useServices";

export function RouteFigures({ route }: { route: RouteResponse }): ReactNode {
  const unitSystem = useUnitSystem();
  return (
    <View className="flex-row gap-5">
      <Figure {...formatDistance(route.distanceM, unitSystem)} label="Distance" />
      <Figure {...formatRideTime(route.durationS)} label="Ride time" />
    </View>
  );
}
