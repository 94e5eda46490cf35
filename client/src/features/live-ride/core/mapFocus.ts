import type { Coordinate } from "../../../core/geometry";

/** What the camera shows. After the rider drags or zooms the map, it is "free". */
export type MapFocus =
  | { kind: "rider"; userId: string }
  | { kind: "signal"; coordinate: Coordinate }
  | { kind: "group" }
  | { kind: "free" };
