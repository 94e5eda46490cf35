import type { ManeuverKind, RouteManeuver } from "../api/generated";
import { type Coordinate, encodePolyline, offsetCoordinate } from "../core/geometry";
import { buildGuidanceRoute, type GuidanceRoute } from "../features/guidance/core/guidanceRoute";

const ORIGIN = { lat: 41.3, lon: 2 };

export type GridPoint = [eastM: number, northM: number];

/** Lets a test describe roads in meters east and north of a fixed origin. */
export function convertGridPoint([eastM, northM]: GridPoint): Coordinate {
  return {
    lat: offsetCoordinate(ORIGIN, northM, 0).lat,
    lon: offsetCoordinate(ORIGIN, eastM, 90).lon,
  };
}

export function encodeGridPath(...points: GridPoint[]): string {
  return encodePolyline(points.map(convertGridPoint));
}

export function buildGridRoute(...points: GridPoint[]): GuidanceRoute {
  return buildGuidanceRoute({ routePolyline: encodeGridPath(...points), legs: [], waypoints: [] });
}

export function buildManeuver(
  kind: ManeuverKind,
  pointIndex: number,
  instruction = "",
): RouteManeuver {
  return { kind, pointIndex, instruction, streetName: null };
}
