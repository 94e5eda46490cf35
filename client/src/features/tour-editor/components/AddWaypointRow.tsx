import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { MAX_VIA_COUNT } from "../core/waypoints";

const LABEL_BY_WAYPOINT_COUNT: Record<number, string> = { 0: "Add start", 1: "Add destination" };

interface AddWaypointRowProps {
  waypointCount: number;
  onPress: () => void;
}

export function AddWaypointRow({ waypointCount, onPress }: AddWaypointRowProps): ReactNode {
  const viaCount = waypointCount - 2;
  const color = viaCount < MAX_VIA_COUNT ? "accent-text" : "muted";
  return (
    <Touchable className="min-h-[46px] flex-1 flex-row items-center gap-3 pl-4" onPress={onPress}>
      <View className="w-6 items-center">
        <Icon icon={Plus} color={color} />
      </View>
      <Text weight="semibold" color={color} className="flex-1">
        {LABEL_BY_WAYPOINT_COUNT[waypointCount] ?? "Add waypoint"}
      </Text>
      {viaCount >= 0 && (
        <Text variant="secondary" color="muted">
          {viaCount} of {MAX_VIA_COUNT}
        </Text>
      )}
    </Touchable>
  );
}
