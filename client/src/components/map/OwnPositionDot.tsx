import type { ReactNode } from "react";
import { View } from "react-native";

import type { Coordinate } from "../../core/geometry";
import { MapMarker } from "./MapMarker";

export function OwnPositionDot({ coordinate }: { coordinate: Coordinate }): ReactNode {
  return (
    <MapMarker
      coordinate={coordinate}
      appearanceKey="dot"
      accessibilityLabel="Your position"
      zIndex={10}
    >
      <View className="h-11 w-11 items-center justify-center">
        <View className="absolute inset-0 rounded-full bg-route opacity-25" />
        <View className="h-[22px] w-[22px] rounded-full border-[3px] border-on-dark bg-route" />
      </View>
    </MapMarker>
  );
}
