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
const EDGE_MARGIN = { side: 12, top: 4, bottom: 18 };

const DIRECTIONS = [
  ...[180, 0].map((angleDegrees) => ({ angleDegrees, shifts: [0, 0.5, -0.5, 1, -1, 0.25, -0.25] })),
  ...[90, 135, 45].map((angleDegrees) => ({ angleDegrees, shifts: [1] })),
  ...[270, 225, 315].map((angleDegrees) => ({ angleDegrees, shifts: [-1] })),
];

/** In order of preference. */
const PLACEMENTS = [SHORT_LEADER_LENGTH, LONG_LEADER_LENGTH].flatMap((leaderLength) =>
  DIRECTIONS.flatMap(({ angleDegrees, shifts }) =>
    shifts.map((shift): LabelPlacement => ({ angleDegrees, leaderLength, shift })),
  ),
);

function calculateLeaderOffset(angleDegrees: number, length: number): Point {
  const angleRadians = angleDegrees * RADIANS_PER_DEGREE;
  return { x: Math.sin(angleRadians) * length, y: -Math.cos(angleRadians) * length };
}

/** From a marker's center to the center of its label. */
export function calculateLabelOffset(
  { angleDegrees, leaderLength, shift }: LabelPlacement,
  width: number,
): Point {
  const { x, y } = calculateLeaderOffset(angleDegrees, leaderLength);
  return { x: x + shift * (width / 2 - LABEL_RADIUS), y };
}

/** A label leaves a placement that still fits only for a shorter leader, so that it does not jump. */
function listCandidates(previousPlacement: LabelPlacement | undefined): LabelPlacement[] {
  if (previousPlacement === undefined) return PLACEMENTS;
  return [previousPlacement, ...PLACEMENTS].sort((a, b) => a.leaderLength - b.leaderLength);
}

/** The one point of the leader that another label could lie across, and the label itself. */
function buildShapes({ anchor, width }: LabelRequest, placement: LabelPlacement): Capsule[] {
  const label = calculateLabelOffset(placement, width);
  const leader = calculateLeaderOffset(placement.angleDegrees, SHORT_LEADER_LENGTH);
  const halfLength = width / 2 - LABEL_RADIUS;
  return [
    { x: anchor.x + leader.x, y: anchor.y + leader.y, radius: 0, halfLength: 0 },
    { x: anchor.x + label.x, y: anchor.y + label.y, radius: LABEL_RADIUS, halfLength },
  ];
}

function isInsideArea({ x, y, radius, halfLength }: Capsule, { width, height }: Size): boolean {
  return (
    Math.abs(x) + halfLength + radius <= width / 2 - EDGE_MARGIN.side &&
    y - radius >= EDGE_MARGIN.top - height / 2 &&
    y + radius <= height / 2 - EDGE_MARGIN.bottom
  );
}

function areOverlapping(first: Capsule, second: Capsule): boolean {
  const dx = Math.max(Math.abs(first.x - second.x) - first.halfLength - second.halfLength, 0);
  const dy = first.y - second.y;
  const minDistance = first.radius + second.radius + MIN_GAP;
  return dx * dx + dy * dy < minDistance * minDistance;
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
    const placement = candidates.find((candidate) => buildShapes(label, candidate).every(hasRoom));
    if (placement === undefined) continue;
    placements.set(label.id, placement);
    occupiedShapes.push(...buildShapes(label, placement));
  }
  return placements;
}
