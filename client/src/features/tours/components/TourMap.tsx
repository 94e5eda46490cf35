import { type ReactNode, useMemo } from "react";

import type { TourResponse } from "../../../api/generated";
import { createFittingCamera } from "../../../components/map/camera";
import { MapView } from "../../../components/map/MapView";
import { RouteLine } from "../../../components/map/RouteLine";
import { WaypointPins } from "../../../components/map/WaypointPins";
import { decodePolyline } from "../../../core/geometry";
import type { MapPadding } from "../../../ports/Map";

export function TourMap({ tour, padding }: { tour: TourResponse; padding: MapPadding }): ReactNode {
  const path = useMemo(() => decodePolyline(tour.routePolyline), [tour.routePolyline]);
  const camera = useMemo(() => createFittingCamera(path), [path]);
  return (
    <MapView camera={camera} padding={padding}>
      <RouteLine path={path} />
      <WaypointPins waypoints={tour.waypoints} />
    </MapView>
  );
}
