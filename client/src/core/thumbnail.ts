import { calculateBounds, type Coordinate, RADIANS_PER_DEGREE } from "./geometry";

interface ThumbnailPoint {
  x: number;
  y: number;
}

/** Centers `segments` in a square of `size`, keeping their proportions on the ground. */
export function projectSegmentsToSquare(
  segments: readonly Coordinate[][],
  size: number,
  margin: number,
): ThumbnailPoint[][] {
  const bounds = calculateBounds(segments.flat());
  if (bounds === null) return [];
  const centerLat = (bounds.north + bounds.south) / 2;
  const centerLon = (bounds.east + bounds.west) / 2;
  const longitudeScale = Math.cos(centerLat * RADIANS_PER_DEGREE);
  const extent = Math.max(
    bounds.north - bounds.south,
    (bounds.east - bounds.west) * longitudeScale,
  );
  const scale = extent === 0 ? 0 : (size - 2 * margin) / extent;
  return segments.map((path) =>
    path.map(({ lat, lon }) => ({
      x: size / 2 + (lon - centerLon) * longitudeScale * scale,
      y: size / 2 - (lat - centerLat) * scale,
    })),
  );
}
