import type { ReactNode } from "react";
import { View } from "react-native";

import type { Coordinate } from "../../core/geometry";
import { WaypointBadge } from "../WaypointBadge";
import { MapMarker } from "./MapMarker";

interface WaypointPinsProps {
  waypoints: readonly (Coordinate & { name: string })[];
}

export function WaypointPins({ waypoints }: WaypointPinsProps): ReactNode {
  return waypoints.map((waypoint, index) => (
    <MapMarker
      key={index}
      coordinate={waypoint}
      appearanceKey={`${index}/${waypoints.length}`}
      accessibilityLabel={`${waypoint.name} on the map`}
      // On a loop, the start covers the end.
      zIndex={index === 0 ? 2 : 1}
    >
      <View className="rounded-full bg-on-dark p-0.5">
        <WaypointBadge index={index} waypointCount={waypoints.length} />
      </View>
    </MapMarker>
  ));
}
