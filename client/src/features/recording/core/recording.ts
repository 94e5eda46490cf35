import { format } from "date-fns/format";
import { getHours } from "date-fns/getHours";

import type { TrackPoint } from "../../../ports/TrackStorage";
import {
  addPointToTotals,
  EMPTY_TOTALS,
  type TrackTotals,
} from "../../courses/core/trackStatistics";
import { addPointToLiveTrack, EMPTY_LIVE_TRACK, type LiveTrack } from "./liveTrack";

export const MIN_COURSE_DISTANCE_M = 100;
/** The server's limit: 55 hours of riding. */
export const MAX_POINT_COUNT = 200_000;

/** What is stored beside the points. Everything else is derived from them after a launch. */
export interface RecordingHeader {
  id: string;
  startedAt: string;
  isPaused: boolean;
  /** The number of points at the latest pause. The following point starts a segment. */
  pausePointCount: number;
}

export interface Recording {
  header: RecordingHeader;
  totals: TrackTotals;
  liveTrack: LiveTrack;
  /** When the latest point arrived, by the phone's clock. Null while the stopwatch is stopped. */
  lastPointArrivalTime: number | null;
}

export function createRecording(header: RecordingHeader): Recording {
  return { header, totals: EMPTY_TOTALS, liveTrack: EMPTY_LIVE_TRACK, lastPointArrivalTime: null };
}

export function addPointsToRecording(
  recording: Recording,
  points: readonly TrackPoint[],
  arrivalTime: number | null,
): Recording {
  return {
    header: recording.header,
    totals: points.reduce(addPointToTotals, recording.totals),
    liveTrack: points.reduce(addPointToLiveTrack, recording.liveTrack),
    lastPointArrivalTime: arrivalTime,
  };
}

/** The duration that the course would get, kept running between points and through tunnels. */
export function calculateElapsedTimeS(recording: Recording, now: number): number {
  const sinceLastPointMs = now - (recording.lastPointArrivalTime ?? now);
  return recording.totals.durationS + Math.max(0, sinceLastPointMs) / 1000;
}

function getPartOfDay(hour: number): string {
  if (hour < 5 || hour >= 22) return "night";
  if (hour < 12) return "morning";
  return hour < 18 ? "afternoon" : "evening";
}

/** "Saturday morning ride", so that saving needs no typing with gloves on. */
export function suggestCourseName(startedAt: string): string {
  return `${format(startedAt, "EEEE")} ${getPartOfDay(getHours(startedAt))} ride`;
}
