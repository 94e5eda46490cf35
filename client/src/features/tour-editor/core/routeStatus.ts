import { getErrorMessage, getErrorResponse } from "../../../api/errors";
import type { RouteResponse } from "../../../api/generated";

export type RouteStatus =
  | { type: "incomplete" }
  | { type: "loading" }
  | { type: "offline" }
  | { type: "ready"; route: RouteResponse }
  | { type: "legFailed"; legIndex: number; waypointIndex: number; message: string }
  | { type: "requestFailed"; message: string };

interface RouteRequestState {
  waypointCount: number;
  isOnline: boolean;
  route: RouteResponse | undefined;
  error: Error | null;
}

export function getRouteStatus({
  waypointCount,
  isOnline,
  route,
  error,
}: RouteRequestState): RouteStatus {
  if (waypointCount < 2) return { type: "incomplete" };
  // A route whose waypoints are all at one place still needs a destination.
  if (route) return route.distanceM > 0 ? { type: "ready", route } : { type: "incomplete" };
  if (!isOnline) return { type: "offline" };
  if (error === null) return { type: "loading" };

  const message = getErrorMessage(error);
  const { legIndex, pointIndex } = getErrorResponse(error) ?? {};
  if (typeof legIndex !== "number") return { type: "requestFailed", message };
  return { type: "legFailed", legIndex, waypointIndex: pointIndex ?? legIndex + 1, message };
}
