import Hand from "lucide-react-native/icons/hand";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "../../../components/Icon";
import { MapMarker } from "../../../components/map/MapMarker";
import type { Coordinate } from "../../../core/geometry";

export function SignalPin({ coordinate }: { coordinate: Coordinate }): ReactNode {
  return (
    <MapMarker
      coordinate={coordinate}
      appearanceKey="signal"
      accessibilityLabel="Where the signal was sent"
      zIndex={6}
    >
      <View className="h-9 w-9 items-center justify-center rounded-xl border-[3px] border-on-dark bg-warning">
        <Icon icon={Hand} color="on-accent" size={18} strokeWidth={2.5} />
      </View>
    </MapMarker>
  );
}
