import {
  type Bounds,
  type Coordinate,
  isWithinBounds,
  offsetCoordinate,
} from "../../../core/geometry";
import type { TrackPoint } from "../../../ports/TrackStorage";
import { simplifyLine } from "../../courses/core/trackLines";

const MAX_LINE_POINT_COUNT = 500;
// About 5 m.
const TOLERANCE_DEGREES = 0.00005;
// Lets the rider travel for a while before the camera has to move again.
const BOUNDS_MARGIN_M = 500;

/** The track as short lines, of which a new point changes only the last. */
export interface LiveTrack {
  completedLines: readonly Coordinate[][];
  currentLine: readonly TrackPoint[];
  bounds: Bounds | null;
}

export const EMPTY_LIVE_TRACK: LiveTrack = { completedLines: [], currentLine: [], bounds: null };

function extendBounds(bounds: Bounds | null, point: Coordinate): Bounds {
  if (bounds !== null && isWithinBounds(point, bounds)) return bounds;
  const southWest = offsetCoordinate(point, BOUNDS_MARGIN_M, 225);
  const northEast = offsetCoordinate(point, BOUNDS_MARGIN_M, 45);
  return {
    south: Math.min(southWest.lat, bounds?.south ?? 90),
    west: Math.min(southWest.lon, bounds?.west ?? 180),
    north: Math.max(northEast.lat, bounds?.north ?? -90),
    east: Math.max(northEast.lon, bounds?.east ?? -180),
  };
}

export function addPointToLiveTrack(track: LiveTrack, point: TrackPoint): LiveTrack {
  const { completedLines, currentLine } = track;
  const bounds = extendBounds(track.bounds, point);
  const lastPoint = currentLine.at(-1) ?? point;
  const isSameSegment = lastPoint.segmentIndex === point.segmentIndex;
  if (isSameSegment && currentLine.length < MAX_LINE_POINT_COUNT) {
    return { completedLines, currentLine: [...currentLine, point], bounds };
  }
  return {
    completedLines: [...completedLines, simplifyLine(currentLine, TOLERANCE_DEGREES)],
    currentLine: isSameSegment ? [lastPoint, point] : [point],
    bounds,
  };
}
