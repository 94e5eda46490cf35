import { type Coordinate, METERS_PER_DEGREE, RADIANS_PER_DEGREE } from "../../../core/geometry";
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
function convertToPlane(origin: Coordinate, { lat, lon }: Coordinate): { x: number; y: number } {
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

/** The result includes the nearest segment of the route, and every segment within `radiusM`. */
export function projectOntoNearbySegments(
  route: GuidanceRoute,
  origin: Coordinate,
  radiusM: number,
): Projection[] {
  const measuredSections = route.sections.map((section) => {
    const { x, y } = convertToPlane(origin, section.start);
    return { section, distanceM: Math.hypot(x, y) };
  });
  const nearestSectionM = Math.min(...measuredSections.map(({ distanceM }) => distanceM));
  const searchRadiusM = Math.max(radiusM, nearestSectionM);
  return measuredSections
    .filter(({ section, distanceM }) => distanceM - section.lengthM <= searchRadiusM)
    .flatMap(({ section }) =>
      section.segments.map((segment) => projectOntoSegment(origin, segment)),
    );
}
