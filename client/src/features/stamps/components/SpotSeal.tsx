import type { ReactNode } from "react";

import { isStamped, type SpotProgress } from "../core/spotProgress";
import { EmptySeal, StampSeal } from "./StampSeal";

export function SpotSeal({ spot, size }: { spot: SpotProgress; size: number }): ReactNode {
  return isStamped(spot) ? <StampSeal order={spot.order} size={size} /> : <EmptySeal size={size} />;
}
