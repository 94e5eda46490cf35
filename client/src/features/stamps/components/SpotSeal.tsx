import type { ReactNode } from "react";

import { Text } from "../../../components/Text";
import { isStamped, type SpotProgress } from "../core/spotProgress";
import { EmptySeal, StampSeal } from "./StampSeal";

/** The spot's stamp, or until then the number of its pin on the map. */
export function SpotSeal({ spot, size }: { spot: SpotProgress; size: number }): ReactNode {
  if (isStamped(spot)) return <StampSeal order={spot.order} size={size} />;
  return (
    <EmptySeal size={size}>
      <Text variant="cardTitle" color="muted" allowFontScaling={false}>
        {spot.order + 1}
      </Text>
    </EmptySeal>
  );
}
