import type { ManeuverKind, RouteManeuver, TourResponse } from "../../../api/generated";
import {
  type Bounds,
  calculateBearingDegrees,
  calculateBounds,
  calculateDistanceMeters,
  calculateRotationDegrees,
  type Coordinate,
  decodePolyline,
  offsetCoordinate,
} from "../../../core/geometry";

const SEGMENTS_PER_SECTION = 64;
const MIN_REVERSAL_DEGREES = 170;

/** Throughout guidance, `progressM` is a distance along the route from its start. */
export interface RouteSegment {
  start: Coordinate;
  end: Coordinate;
  progressM: number;
  lengthM: number;
  directionDegrees: number;
}

/** Consecutive segments, which a search outside `bounds` skips together. */
interface RouteSection {
  bounds: Bounds;
  segments: RouteSegment[];
}

export interface RouteTurn {
  kind: ManeuverKind;
  instruction: string;
  progressM: number;
}

export interface GuidanceRoute {
  path: Coordinate[];
  start: Coordinate;
  lengthM: number;
  sections: RouteSection[];
  turns: RouteTurn[];
  legs: { distanceM: number; durationS: number }[];
}

type StoredRoute = Pick<TourResponse, "routePolyline" | "legs"> & { waypoints: { name: string }[] };

function buildSegments(path: Coordinate[]): RouteSegment[] {
  let progressM = 0;
  return path.slice(1).map((end, index) => {
    const start = path[index] ?? end;
    const lengthM = calculateDistanceMeters(start, end);
    const directionDegrees = calculateBearingDegrees(start, end);
    const segment = { start, end, progressM, lengthM, directionDegrees };
    progressM += lengthM;
    return segment;
  });
}

function groupIntoSections(segments: RouteSegment[]): RouteSection[] {
  const nonEmptySegments = segments.filter(({ lengthM }) => lengthM > 0);
  const sections: RouteSection[] = [];
  for (let index = 0; index < nonEmptySegments.length; index += SEGMENTS_PER_SECTION) {
    const sectionSegments = nonEmptySegments.slice(index, index + SEGMENTS_PER_SECTION);
    const bounds = calculateBounds(sectionSegments.flatMap(({ start, end }) => [start, end]));
    if (bounds !== null) sections.push({ bounds, segments: sectionSegments });
  }
  return sections;
}

/** Legs are routed separately, so no maneuver says that the next one goes back the same way. */
function isReversal(segments: RouteSegment[], pointIndex: number): boolean {
  const inbound = segments.slice(0, pointIndex).findLast(({ lengthM }) => lengthM > 0);
  const outbound = segments.slice(pointIndex).find(({ lengthM }) => lengthM > 0);
  if (inbound === undefined || outbound === undefined) return false;
  const rotation = calculateRotationDegrees(inbound.directionDegrees, outbound.directionDegrees);
  return Math.abs(rotation) >= MIN_REVERSAL_DEGREES;
}

export function buildGuidanceRoute({ routePolyline, legs, waypoints }: StoredRoute): GuidanceRoute {
  const path = decodePolyline(routePolyline);
  const [start] = path;
  if (start === undefined) throw new Error("routePolyline has no points");
  const segments = buildSegments(path);
  const lengthM = segments.reduce((sum, segment) => sum + segment.lengthM, 0);

  function buildTurn(
    { kind, instruction, pointIndex }: RouteManeuver,
    legIndex: number,
  ): RouteTurn {
    const progressM = segments[pointIndex]?.progressM ?? lengthM;
    const waypoint = waypoints[legIndex + 1];
    if (kind !== "arrive" || waypoint === undefined) return { kind, instruction, progressM };
    return isReversal(segments, pointIndex)
      ? { kind: "u_turn", instruction: `Turn around at ${waypoint.name}`, progressM }
      : { kind, instruction: `Arrive at ${waypoint.name}`, progressM };
  }

  const turns = legs
    .flatMap((leg, legIndex) => leg.maneuvers.map((maneuver) => buildTurn(maneuver, legIndex)))
    .filter(({ kind }) => kind !== "depart");
  return { path, start, lengthM, sections: groupIntoSections(segments), turns, legs };
}

/** The route's path from `progressM` to its end. */
export function buildRemainingPath(route: GuidanceRoute, progressM: number): Coordinate[] {
  const segments = route.sections
    .flatMap((section) => section.segments)
    .filter((segment) => segment.progressM + segment.lengthM >= progressM);
  const [first] = segments;
  if (first === undefined) return [];
  const start = offsetCoordinate(first.start, progressM - first.progressM, first.directionDegrees);
  return [start, ...segments.map(({ end }) => end)];
}
