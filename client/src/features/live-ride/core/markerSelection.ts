import {
  calculateBounds,
  calculateDiagonalMeters,
  calculateDistanceMeters,
  type Coordinate,
} from "../../../core/geometry";
import type { MapFocus } from "./mapFocus";
import { isPositionStale, type RidersById, sortInRouteOrder, type TrackedRider } from "./riders";

const NEIGHBOR_COUNT_PER_SIDE = 10;
const SAMPLE_COUNT = 10;
const MAX_MARKER_COUNT = 2 * NEIGHBOR_COUNT_PER_SIDE + SAMPLE_COUNT + 2;

const MAX_ALWAYS_LABELED_COUNT = 4;
/** At the zoom of the following camera. */
const LABEL_WIDTH_M = 250;
const LABELS_ACROSS_SCREEN = 3;
/** Where a marker covers a label, relative to the labeled rider and at the same zoom. */
const LABEL_AREA = { minVerticalM: 40, maxVerticalM: 280, maxHorizontalM: 400 };

export type LabelSide = "above" | "below";

/**
 * Chooses which riders of a large group get a marker: `focusedUserId` and their neighbors on the
 * route, and an even sample from the first rider to the last.
 */
export function selectMarkerUserIds(riders: RidersById, focusedUserId: string): string[] {
  if (riders.size <= MAX_MARKER_COUNT) return [...riders.keys()];

  const orderedIds = sortInRouteOrder(riders.values(), riders).map(({ userId }) => userId);
  const focusedIndex = orderedIds.indexOf(focusedUserId);
  const sampleInterval = Math.ceil(orderedIds.length / SAMPLE_COUNT);
  const selectedIds = orderedIds.filter(
    (_userId, index) =>
      Math.abs(index - focusedIndex) <= NEIGHBOR_COUNT_PER_SIDE ||
      index % sampleInterval === 0 ||
      index === orderedIds.length - 1,
  );
  // In a fixed order, so that overtaking does not change the result.
  return selectedIds.sort();
}

function calculateLabelSpacingM(riders: readonly TrackedRider[], focus: MapFocus): number {
  const bounds = calculateBounds(riders.map(({ position }) => position));
  if (focus.kind !== "group" || bounds === null) return LABEL_WIDTH_M;
  return Math.max(LABEL_WIDTH_M, calculateDiagonalMeters(bounds) / LABELS_ACROSS_SCREEN);
}

/**
 * In a close formation the labels would cover each other, so only those with room are shown.
 * The focused rider comes first, then riders whose position is stale.
 */
export function selectLabeledUserIds(
  riders: readonly TrackedRider[],
  focus: MapFocus,
  now: number,
): string[] {
  if (riders.length <= MAX_ALWAYS_LABELED_COUNT) return riders.map(({ userId }) => userId);

  function getPriority({ userId, position }: TrackedRider): number {
    if (focus.kind === "rider" && focus.userId === userId) return 2;
    return isPositionStale(position, now) ? 1 : 0;
  }

  const spacingM = calculateLabelSpacingM(riders, focus);
  const labeledRiders: TrackedRider[] = [];
  for (const rider of [...riders].sort((a, b) => getPriority(b) - getPriority(a))) {
    const hasRoom = labeledRiders.every(
      ({ position }) => calculateDistanceMeters(position, rider.position) >= spacingM,
    );
    if (hasRoom) labeledRiders.push(rider);
  }
  return labeledRiders.map(({ userId }) => userId);
}

/** Whether a marker at `obstacle` covers a label on that `side` of `position`. North is up. */
export function isLabelCovered(
  position: Coordinate,
  side: LabelSide,
  obstacle: Coordinate,
): boolean {
  const obstacleSide = obstacle.lat > position.lat ? "above" : "below";
  const verticalM = calculateDistanceMeters(position, { ...position, lat: obstacle.lat });
  const horizontalM = calculateDistanceMeters(position, { ...position, lon: obstacle.lon });
  return (
    obstacleSide === side &&
    verticalM >= LABEL_AREA.minVerticalM &&
    verticalM <= LABEL_AREA.maxVerticalM &&
    horizontalM <= LABEL_AREA.maxHorizontalM
  );
}

/** Changes sides only for fewer obstacles, so that a label does not jump with every position. */
export function selectLabelSide(
  position: Coordinate,
  currentSide: LabelSide,
  obstacles: readonly Coordinate[],
): LabelSide {
  const countObstacles = (side: LabelSide): number =>
    obstacles.filter((obstacle) => isLabelCovered(position, side, obstacle)).length;
  const otherSide = currentSide === "below" ? "above" : "below";
  return countObstacles(otherSide) < countObstacles(currentSide) ? otherSide : currentSide;
}
