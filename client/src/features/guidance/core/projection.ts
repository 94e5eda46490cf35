import {
  type Coordinate,
  METERS_PER_DEGREE,
  offsetCoordinate,
  RADIANS_PER_DEGREE,
} from "../../../core/geometry";
import type { GuidanceRoute, RouteSegment } from "./guidanceRoute";

/** The point of one segment that is nearest to a rider. */
export interface Projection {
  coordinate: Coordinate;
  offsetM: number;
  progressM: number;
  directionDegrees: number;
}

/**
 * Meters east and north of `origin`. A flat plane is accurate near the rider, and cheap enough
 * for every position of a large group.
 */
export function convertToPlane(
  origin: Coordinate,
  { lat, lon }: Coordinate,
): { x: number; y: number } {
  return {
    x: (lon - origin.lon) * METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE),
    y: (lat - origin.lat) * METERS_PER_DEGREE,
  };
}

function projectOntoSegment(origin: Coordinate, segment: RouteSegment): Projection {
  const { start, end } = segment;
  const from = convertToPlane(origin, start);
  const to = convertToPlane(origin, end);
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const unclampedFraction = -(from.x * dx + from.y * dy) / (dx * dx + dy * dy);
  const fraction = Math.min(Math.max(unclampedFraction, 0), 1);
  return {
    coordinate: {
      lat: start.lat + (end.lat - start.lat) * fraction,
      lon: start.lon + (end.lon - start.lon) * fraction,
    },
    offsetM: Math.hypot(from.x + dx * fraction, from.y + dy * fraction),
    progressM: segment.progressM + segment.lengthM * fraction,
    directionDegrees: segment.directionDegrees,
  };
}

/** The result includes every segment within `radiusM`. */
export function projectOntoNearbySegments(
  route: GuidanceRoute,
  origin: Coordinate,
  radiusM: number,
): Projection[] {
  const latRadius = radiusM / METERS_PER_DEGREE;
  const lonRadius = latRadius / Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return route.sections
    .filter(
      ({ bounds }) =>
        origin.lat >= bounds.south - latRadius &&
        origin.lat <= bounds.north + latRadius &&
        origin.lon >= bounds.west - lonRadius &&
        origin.lon <= bounds.east + lonRadius,
    )
    .flatMap(({ segments }) => segments.map((each) => projectOntoSegment(origin, each)));
}

/** Beyond the route's length, the result is its end. */
export function findCoordinateAtProgress(route: GuidanceRoute, progressM: number): Coordinate {
  const isReached = (segment?: RouteSegment): boolean =>
    segment !== undefined && segment.progressM <= progressM;
  const section = route.sections.findLast(({ segments }) => isReached(segments[0]));
  const segment = section?.segments.findLast(isReached);
  if (segment === undefined) return route.start;
  const distanceM = Math.min(progressM - segment.progressM, segment.lengthM);
  return offsetCoordinate(segment.start, distanceM, segment.directionDegrees);
}

export function findNearestCoordinate(route: GuidanceRoute, origin: Coordinate): Coordinate {
  // The nearest point is no farther than the first segment of any section.
  const sampleOffsetsM = route.sections.map(({ segments: [segment] }) =>
    segment ? projectOntoSegment(origin, segment).offsetM : Infinity,
  );
  const radiusM = Math.ceil(Math.min(...sampleOffsetsM));
  const projections = projectOntoNearbySegments(route, origin, radiusM);
  return projections.sort((a, b) => a.offsetM - b.offsetM)[0]?.coordinate ?? route.start;
}
