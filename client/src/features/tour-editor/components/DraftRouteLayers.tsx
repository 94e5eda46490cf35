import type { ReactNode } from "react";

import { RouteLine } from "../../../components/map/RouteLine";
import { WaypointPins } from "../../../components/map/WaypointPins";
import type { Coordinate } from "../../../core/geometry";
import type { NamedWaypoint } from "../core/waypoints";
import type { DraftRoute } from "../hooks/useDraftRoute";

interface DraftRouteLayersProps {
  waypoints: readonly NamedWaypoint[];
  draftRoute: DraftRoute;
  trackSegments?: readonly Coordinate[][];
}

export function DraftRouteLayers({
  waypoints,
  draftRoute: { status, path },
  trackSegments = [],
}: DraftRouteLayersProps): ReactNode {
  return (
    <>
      {trackSegments.map((segment, index) => (
        <RouteLine key={index} path={segment} variant="dimmed" />
      ))}
      {path.length > 0 && (
        <RouteLine path={path} variant={status.type === "ready" ? "route" : "dimmed"} />
      )}
      {status.type === "legFailed" && (
        <RouteLine path={waypoints.slice(status.legIndex, status.legIndex + 2)} variant="failed" />
      )}
      <WaypointPins waypoints={waypoints} />
    </>
  );
}
