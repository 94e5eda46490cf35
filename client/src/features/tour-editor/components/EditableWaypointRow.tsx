import GripVertical from "lucide-react-native/icons/grip-vertical";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useReorderableDrag } from "react-native-reorderable-list";

import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { WaypointBadge } from "../../../components/WaypointBadge";
import { formatDistance, joinQuantity } from "../../../core/quantities";
import { useAdapters, useUnitSystem } from "../../../services/useServices";
import type { RouteStatus } from "../core/routeStatus";

export const WAYPOINT_ROW_HEIGHT = 48;

interface EditableWaypointRowProps {
  name: string;
  index: number;
  waypointCount: number;
  status: RouteStatus;
  onPress: () => void;
}

export function EditableWaypointRow({
  name,
  index,
  waypointCount,
  status,
  onPress,
}: EditableWaypointRowProps): ReactNode {
  const { haptics } = useAdapters();
  const unitSystem = useUnitSystem();
  const startDrag = useReorderableDrag();
  const arrivingLeg = status.type === "ready" ? status.route.legs[index - 1] : undefined;
  const hasFailed = status.type === "legFailed" && status.waypointIndex === index;

  return (
    <View
      className={`flex-row ${hasFailed ? "bg-danger-soft" : "bg-surface"}`}
      style={{ minHeight: WAYPOINT_ROW_HEIGHT }}
    >
      <Touchable
        accessibilityHint="Change, move or remove this waypoint"
        className="flex-1 flex-row items-center gap-3 pl-4"
        onPress={onPress}
      >
        <View className="items-center self-stretch">
          <View className={`w-0.5 flex-1 ${index > 0 ? "bg-border" : "bg-transparent"}`} />
          <WaypointBadge index={index} waypointCount={waypointCount} />
          <View
            className={`w-0.5 flex-1 ${index < waypointCount - 1 ? "bg-border" : "bg-transparent"}`}
          />
        </View>
        <View className="flex-1 py-1.5">
          <Text weight="semibold" numberOfLines={1}>
            {name}
          </Text>
          {hasFailed && (
            <Text variant="caption" color="danger-text">
              {status.message}
            </Text>
          )}
        </View>
        <Text variant="secondary" color="muted">
          {index === 0 && "Start"}
          {arrivingLeg && joinQuantity(formatDistance(arrivingLeg.distanceM, unitSystem))}
        </Text>
      </Touchable>
      <Touchable
        accessibilityLabel={`Drag ${name} to reorder`}
        className="w-12 items-center justify-center"
        onPressIn={() => {
          haptics.playTap();
          startDrag();
        }}
      >
        <Icon icon={GripVertical} color="muted" />
      </Touchable>
    </View>
  );
}
