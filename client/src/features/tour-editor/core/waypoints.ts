import type { PlaceResponse } from "../../../api/generated";
import { calculateDistanceMeters, type Coordinate } from "../../../core/geometry";

export const MAX_VIA_COUNT = 10;
export const MAX_WAYPOINT_COUNT = MAX_VIA_COUNT + 2;
const MAX_DISTANCE_WITHIN_PLACE_M = 600;

/** A point from the map or from a track has no name, and is named after the nearest place. */
export interface ChosenPoint extends Coordinate {
  name?: string;
}

export interface DraftWaypoint extends ChosenPoint {
  id: string;
}

export type NamedWaypoint = Required<DraftWaypoint>;

export function isRoundTrip(waypoints: readonly Coordinate[]): boolean {
  const start = waypoints.at(0);
  const end = waypoints.at(-1);
  return waypoints.length > 1 && start?.lat === end?.lat && start?.lon === end?.lon;
}

/** The new waypoint becomes the end, except that a round trip keeps ending at its start. */
export function appendWaypoint<Waypoint extends Coordinate>(
  waypoints: readonly Waypoint[],
  waypoint: Waypoint,
): Waypoint[] {
  if (!isRoundTrip(waypoints)) return [...waypoints, waypoint];
  return [...waypoints.slice(0, -1), waypoint, ...waypoints.slice(-1)];
}

export function buildPointName(point: Coordinate, nearestPlace: PlaceResponse | null): string {
  if (nearestPlace === null) return "Dropped pin";
  const isWithinPlace = calculateDistanceMeters(point, nearestPlace) <= MAX_DISTANCE_WITHIN_PLACE_M;
  return isWithinPlace ? nearestPlace.name : `Near ${nearestPlace.name}`;
}
