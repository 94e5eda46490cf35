import type { Coordinate } from "../core/geometry";

export interface TrackPoint extends Coordinate {
  /** Epoch milliseconds, unique within a track. */
  ts: number;
  alt: number | null;
  segmentIndex: number;
}

/** One account's recorded points, which are too large for `DeviceStorage`. */
export interface TrackStorage {
  /** Costs the same for a track of any length. Appending a point twice stores it once. */
  appendPoints(trackId: string, points: readonly TrackPoint[]): Promise<void>;
  /** Resolves to the points in timestamp order. */
  readPoints(trackId: string): Promise<TrackPoint[]>;
  deleteTrack(trackId: string): Promise<void>;
  deleteAllTracks(): Promise<void>;
}
