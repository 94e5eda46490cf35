import { type RidersById, sortInRouteOrder } from "./riders";

const NEIGHBOR_COUNT_PER_SIDE = 10;
const SAMPLE_COUNT = 10;
const MAX_MARKER_COUNT = 2 * NEIGHBOR_COUNT_PER_SIDE + SAMPLE_COUNT + 2;

/**
 * Chooses which riders of a large group get a marker: `focusedUserId` and their neighbors on the
 * route, and an even sample from the first rider to the last. The result is in route order.
 */
export function selectMarkerUserIds(riders: RidersById, focusedUserId: string): string[] {
  const orderedIds = sortInRouteOrder(riders.values(), riders).map(({ userId }) => userId);
  if (orderedIds.length <= MAX_MARKER_COUNT) return orderedIds;

  const focusedIndex = orderedIds.indexOf(focusedUserId);
  const sampleInterval = Math.ceil(orderedIds.length / SAMPLE_COUNT);
  return orderedIds.filter(
    (_userId, index) =>
      Math.abs(index - focusedIndex) <= NEIGHBOR_COUNT_PER_SIDE ||
      index % sampleInterval === 0 ||
      index === orderedIds.length - 1,
  );
}
