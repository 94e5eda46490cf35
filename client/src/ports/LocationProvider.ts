import type { Coordinate } from "../core/geometry";

export interface LocationFix extends Coordinate {
  /** Whole epoch milliseconds. */
  ts: number;
  accuracyM: number | null;
  altitudeM: number | null;
  speedMps: number | null;
  courseDegrees: number | null;
}

/** "background" continues with the phone locked, and shows the system's indicator. */
export type TrackingMode = "off" | "foreground" | "background";

export type FixListener = (fixes: readonly LocationFix[]) => void;

export interface LocationProvider {
  setFixListener(listener: FixListener): void;
  setTrackingMode(mode: TrackingMode): Promise<void>;
  /** Reports degrees clockwise from north. Resolves to the function that stops the reports. */
  watchHeading(listener: (headingDegrees: number) => void): Promise<() => void>;
}
