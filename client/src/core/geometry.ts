import { decode, encode } from "@googlemaps/polyline-codec";
import { bearing } from "@turf/bearing";
import { destination } from "@turf/destination";
import { distance } from "@turf/distance";

import type { Coordinate } from "../api/generated";

export type { Coordinate };

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** The server's value. Turf's own differs, so distances are requested in radians. */
const EARTH_RADIUS_M = 6_371_000;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;
const POLYLINE_PRECISION = 6;

export function calculateDistanceMeters(from: Coordinate, to: Coordinate): number {
  return EARTH_RADIUS_M * distance([from.lon, from.lat], [to.lon, to.lat], { units: "radians" });
}

/** Maps any angle to the range from 0 up to 360. */
export function normalizeDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** The shortest rotation between two directions, from -180 up to 180; positive is clockwise. */
export function calculateRotationDegrees(fromDegrees: number, toDegrees: number): number {
  return normalizeDegrees(toDegrees - fromDegrees + 180) - 180;
}

/** The initial great-circle bearing, clockwise from true north. */
export function calculateBearingDegrees(from: Coordinate, to: Coordinate): number {
  return normalizeDegrees(bearing([from.lon, from.lat], [to.lon, to.lat]));
}

export function offsetCoordinate(
  origin: Coordinate,
  distanceM: number,
  directionDegrees: number,
): Coordinate {
  const distanceRadians = distanceM / EARTH_RADIUS_M;
  const point = destination([origin.lon, origin.lat], distanceRadians, directionDegrees, {
    units: "radians",
  });
  const [lon = origin.lon, lat = origin.lat] = point.geometry.coordinates;
  return { lat, lon };
}

export function calculateBounds(coordinates: readonly Coordinate[]): Bounds | null {
  if (coordinates.length === 0) return null;
  const bounds = { south: 90, west: 180, north: -90, east: -180 };
  for (const { lat, lon } of coordinates) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.west = Math.min(bounds.west, lon);
    bounds.north = Math.max(bounds.north, lat);
    bounds.east = Math.max(bounds.east, lon);
  }
  return bounds;
}

export function calculateDiagonalMeters({ south, west, north, east }: Bounds): number {
  return calculateDistanceMeters({ lat: south, lon: west }, { lat: north, lon: east });
}

export function isWithinBounds({ lat, lon }: Coordinate, bounds: Bounds): boolean {
  return lat >= bounds.south && lat <= bounds.north && lon >= bounds.west && lon <= bounds.east;
}

export function decodePolyline(polyline: string): Coordinate[] {
  return decode(polyline, POLYLINE_PRECISION).map(([lat, lon]) => ({ lat, lon }));
}

export function encodePolyline(path: readonly Coordinate[]): string {
  return encode(
    path.map(({ lat, lon }) => [lat, lon]),
    POLYLINE_PRECISION,
  );
}
