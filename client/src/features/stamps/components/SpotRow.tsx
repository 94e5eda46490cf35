import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { calculateDistanceMeters, type Coordinate } from "../../../core/geometry";
import { formatDistance, joinQuantity } from "../../../core/quantities";
import { useUnitSystem } from "../../../services/useServices";
import { describeStamp } from "../core/labels";
import type { SpotProgress } from "../core/spotProgress";
import { SpotSeal } from "./SpotSeal";

const SEAL_SIZE = 42;

interface SpotRowProps {
  spot: SpotProgress;
  position: Coordinate | null;
  isSelected: boolean;
  onPress: () => void;
}

export function SpotRow({ spot, position, isSelected, onPress }: SpotRowProps): ReactNode {
  const unitSystem = useUnitSystem();
  const distance =
    position && joinQuantity(formatDistance(calculateDistanceMeters(position, spot), unitSystem));
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      className={`mx-2 flex-row items-center gap-3 rounded-control p-2 pl-3 ${isSelected ? "bg-accent-soft" : "bg-background"}`}
      onPress={onPress}
    >
      <SpotSeal spot={spot} size={SEAL_SIZE} />
      <View className="flex-1">
        <Text weight="semibold" numberOfLines={2}>
          {spot.name}
        </Text>
        {spot.isQueued && (
          <Text variant="caption" color="warning-text">
            Waiting to sync
          </Text>
        )}
        {spot.rejectionReason !== undefined && (
          <Text variant="caption" color="danger-text">
            Check-in not accepted
          </Text>
        )}
      </View>
      <Text variant="secondary" color="muted">
        {spot.stampedAt === null ? distance : describeStamp(spot.stampedAt)}
      </Text>
    </Touchable>
  );
}
