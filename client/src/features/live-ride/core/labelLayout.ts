import { RADIANS_PER_DEGREE } from "../../../core/geometry";

/** Lengths are in points. The origin is the center of the map's visible area, and y points down. */
export interface Point {
  x: number;
  y: number;
}

export interface Circle extends Point {
  radius: number;
}

/** A circle that is stretched by `halfLength` to the left and to the right. */
interface Capsule extends Circle {
  halfLength: number;
}

interface Size {
  width: number;
  height: number;
}

export interface LabelRequest {
  id: string;
  /** The center of the marker that the label names. */
  anchor: Point;
  width: number;
}

/** A leader line runs from the marker's center to the label's center line. */
export interface LabelPlacement {
  /** Of the leader line, clockwise from up. */
  angleDegrees: number;
  leaderLength: number;
  /** -1 extends the label to the left of the line's end, 1 to the right, and 0 centers it. */
  shift: number;
}

export type PlacementById = ReadonlyMap<string, LabelPlacement>;

export const LABEL_HEIGHT = 24;
const LABEL_RADIUS = LABEL_HEIGHT / 2;
const SHORT_LEADER_LENGTH = 37;
export const LONG_LEADER_LENGTH = 64;
const MIN_GAP = 2;
/** Leaves room for the attribution, and for a camera that has moved since it last reported. */
const EDGE_MARGIN = { x: 12, y: 18 };

const DIRECTIONS = [
  { angleDegrees: 180, shifts: [0, 0.5, -0.5, 1, -1] },
  { angleDegrees: 0, shifts: [0, 0.5, -0.5, 1, -1] },
  ...[90, 135, 45].map((angleDegrees) => ({ angleDegrees, shifts: [1] })),
  ...[270, 225, 315].map((angleDegrees) => ({ angleDegrees, shifts: [-1] })),
];

/** In order of preference. */
const PLACEMENTS = [SHORT_LEADER_LENGTH, LONG_LEADER_LENGTH].flatMap((leaderLength) =>
  DIRECTIONS.flatMap(({ angleDegrees, shifts }) =>
    shifts.map((shift): LabelPlacement => ({ angleDegrees, leaderLength, shift })),
  ),
);

/** From a marker's center to the center of its label. */
export function calculateLabelOffset(
  { angleDegrees, leaderLength, shift }: LabelPlacement,
  width: number,
): Point {
  const angleRadians = angleDegrees * RADIANS_PER_DEGREE;
  return {
    x: Math.sin(angleRadians) * leaderLength + shift * (width / 2 - LABEL_RADIUS),
    y: -Math.cos(angleRadians) * leaderLength,
  };
}

/** A label leaves a placement that still fits only for a shorter leader, so that it does not jump. */
function listCandidates(previousPlacement: LabelPlacement | undefined): LabelPlacement[] {
  if (previousPlacement === undefined) return PLACEMENTS;
  return [previousPlacement, ...PLACEMENTS].sort((a, b) => a.leaderLength - b.leaderLength);
}

function buildLabelShape({ anchor, width }: LabelRequest, placement: LabelPlacement): Capsule {
  const offset = calculateLabelOffset(placement, width);
  return {
    x: anchor.x + offset.x,
    y: anchor.y + offset.y,
    radius: LABEL_RADIUS,
    halfLength: width / 2 - LABEL_RADIUS,
  };
}

function isInsideArea({ x, y, radius, halfLength }: Capsule, area: Size): boolean {
  return (
    Math.abs(x) + halfLength + radius <= area.width / 2 - EDGE_MARGIN.x &&
    Math.abs(y) + radius <= area.height / 2 - EDGE_MARGIN.y
  );
}

function areOverlapping(first: Capsule, second: Capsule): boolean {
  const gapX = Math.abs(first.x - second.x) - first.halfLength - second.halfLength;
  const distance = Math.hypot(Math.max(gapX, 0), first.y - second.y);
  return distance < first.radius + second.radius + MIN_GAP;
}

interface LayoutInput {
  /** Where room is short, an earlier label wins. */
  labels: readonly LabelRequest[];
  obstacles: readonly Circle[];
  area: Size;
}

/**
 * Places each label inside `area`, clear of `obstacles` and of the other labels. A label without
 * room is left out.
 */
export function layOutLabels(
  { labels, obstacles, area }: LayoutInput,
  previousPlacements: PlacementById,
): PlacementById {
  const occupiedShapes = obstacles.map((circle): Capsule => ({ ...circle, halfLength: 0 }));
  const hasRoom = (shape: Capsule): boolean =>
    isInsideArea(shape, area) && !occupiedShapes.some((other) => areOverlapping(shape, other));

  const placements = new Map<string, LabelPlacement>();
  for (const label of labels) {
    const candidates = listCandidates(previousPlacements.get(label.id));
    const placement = candidates.find((candidate) => hasRoom(buildLabelShape(label, candidate)));
    if (placement === undefined) continue;
    placements.set(label.id, placement);
    occupiedShapes.push(buildLabelShape(label, placement));
  }
  return placements;
}
