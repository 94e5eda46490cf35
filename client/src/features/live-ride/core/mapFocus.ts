import type { LocatedSignal } from "../../chat/core/signals";

/** What the camera shows. After the rider drags or zooms the map, it is "free". */
export type MapFocus =
  | { kind: "rider"; userId: string }
  | { kind: "signal"; signal: LocatedSignal }
  | { kind: "group" }
  | { kind: "free" };
