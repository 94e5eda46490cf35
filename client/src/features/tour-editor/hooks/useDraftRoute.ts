import { useMemo, useState } from "react";

import { type Coordinate, decodePolyline } from "../../../core/geometry";
import { useIsOnline } from "../../../services/useServices";
import { getRouteStatus, type RouteStatus } from "../core/routeStatus";
import { useRouteQuery } from "../queries";

export interface DraftRoute {
  status: RouteStatus;
  /** The latest route that was found. It is outdated unless `status` is "ready". */
  path: Coordinate[];
  retryRequest: () => void;
}

export function useDraftRoute(waypoints: readonly Coordinate[]): DraftRoute {
  const isOnline = useIsOnline();
  const { data: route, error, refetch } = useRouteQuery(waypoints);
  const status = getRouteStatus({ waypointCount: waypoints.length, isOnline, route, error });

  // A query's own placeholder data would be dropped when the new request fails.
  const [previousPolyline, setPreviousPolyline] = useState("");
  const polyline = status.type === "incomplete" ? "" : (route?.polyline ?? previousPolyline);
  if (polyline !== previousPolyline) setPreviousPolyline(polyline);
  const path = useMemo(() => decodePolyline(polyline), [polyline]);

  return { status, path, retryRequest: () => void refetch() };
}
