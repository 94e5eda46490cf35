import { type ReactNode, useMemo } from "react";
import { View } from "react-native";

import type { TourResponse } from "../../../api/generated";
import { createFittingCamera } from "../../../components/map/camera";
import { MapView } from "../../../components/map/MapView";
import { RouteLine } from "../../../components/map/RouteLine";
import { WaypointPins } from "../../../components/map/WaypointPins";
import { decodePolyline } from "../../../core/geometry";
import { useLinkedSignal } from "../hooks/useLinkedSignal";
import { SignalPin } from "./SignalPin";

/** Shows the route, or where a signal was sent, to a rider who is not sharing. */
export function InactiveRideMap({ tour }: { tour: TourResponse }): ReactNode {
  const signal = useLinkedSignal();
  const path = useMemo(() => decodePolyline(tour.routePolyline), [tour.routePolyline]);
  const camera = useMemo(
    () => createFittingCamera(signal ? [signal.coordinate] : path),
    [signal, path],
  );
  return (
    <View className="mx-4 mb-3 flex-1 overflow-hidden rounded-card border border-border">
      <MapView camera={camera}>
        <RouteLine path={path} />
        <WaypointPins waypoints={tour.waypoints} />
        {signal && <SignalPin {...signal} />}
      </MapView>
    </View>
  );
}
