import Check from "lucide-react-native/icons/check";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { Icon } from "../../../components/Icon";
import { createFittingCamera } from "../../../components/map/camera";
import { MapMarker } from "../../../components/map/MapMarker";
import { MapView } from "../../../components/map/MapView";
import { OwnPositionDot } from "../../../components/map/OwnPositionDot";
import { Text } from "../../../components/Text";
import type { Coordinate } from "../../../core/geometry";
import { isStamped, type SpotProgress } from "../core/spotProgress";

// The height that the spot's card covers.
const BOTTOM_PADDING = 12;

interface SpotPinProps {
  spot: SpotProgress;
  isSelected: boolean;
  onPress: () => void;
}

function SpotPin({ spot, isSelected, onPress }: SpotPinProps): ReactNode {
  const unselectedClassName = isStamped(spot) ? "bg-accent" : "bg-muted";
  return (
    <MapMarker
      coordinate={spot}
      appearanceKey={`${isStamped(spot)}/${isSelected}`}
      accessibilityLabel={`${spot.name} on the map`}
      // Near the spot, the rider's own dot would otherwise cover the selected pin.
      zIndex={isSelected ? 11 : 1}
      onPress={onPress}
    >
      <View className="p-2">
        <View
          className={`h-7 w-7 items-center justify-center rounded-full border-2 border-on-dark ${isSelected ? "bg-waypoint-via" : unselectedClassName}`}
        >
          {isStamped(spot) ? (
            <Icon icon={Check} color="on-accent" size={14} strokeWidth={3} />
          ) : (
            <Text
              variant="caption"
              weight="bold"
              color={isSelected ? "on-accent" : "background"}
              allowFontScaling={false}
            >
              {spot.order + 1}
            </Text>
          )}
        </View>
      </View>
    </MapMarker>
  );
}

interface SpotMapProps {
  spots: readonly SpotProgress[];
  selectedSpotId: string;
  position: Coordinate | null;
  onSelectSpot: (spotId: string) => void;
}

export function SpotMap({
  spots,
  selectedSpotId,
  position,
  onSelectSpot,
}: SpotMapProps): ReactNode {
  const [camera] = useState(() => createFittingCamera(spots));
  return (
    <View className="h-56">
      <MapView camera={camera} padding={{ bottom: BOTTOM_PADDING }}>
        {spots.map((spot) => (
          <SpotPin
            key={spot.id}
            spot={spot}
            isSelected={spot.id === selectedSpotId}
            onPress={() => onSelectSpot(spot.id)}
          />
        ))}
        {position && <OwnPositionDot coordinate={position} />}
      </MapView>
    </View>
  );
}
