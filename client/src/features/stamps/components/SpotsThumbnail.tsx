import type { ReactNode } from "react";
import { Circle, G, Path, Polyline } from "react-native-svg";

import {
  THUMBNAIL_MARGIN,
  THUMBNAIL_SIZE,
  ThumbnailCanvas,
} from "../../../components/ThumbnailCanvas";
import { decodePolyline } from "../../../core/geometry";
import { projectSegmentsToSquare } from "../../../core/thumbnail";
import { useThemeColors } from "../../../theme/useThemeColors";

// With more spots, full-size dots would cover each other.
const MAX_FULL_SIZE_SPOT_COUNT = 12;

interface SpotsThumbnailProps {
  spotsPolyline: string;
  stampedOrders: ReadonlySet<number>;
}

export function SpotsThumbnail({ spotsPolyline, stampedOrders }: SpotsThumbnailProps): ReactNode {
  const colors = useThemeColors();
  const points = projectSegmentsToSquare(
    [decodePolyline(spotsPolyline)],
    THUMBNAIL_SIZE,
    THUMBNAIL_MARGIN,
  ).flat();
  const dotScale = points.length > MAX_FULL_SIZE_SPOT_COUNT ? 0.6 : 1;
  return (
    <ThumbnailCanvas>
      <Polyline
        points={points.map(({ x, y }) => `${x},${y}`).join(" ")}
        fill="none"
        stroke={colors.inactive}
        strokeWidth={1.5}
        strokeDasharray={[3, 3]}
      />
      {points.map(({ x, y }, order) => (
        <G key={order} transform={`translate(${x} ${y}) scale(${dotScale})`}>
          {stampedOrders.has(order) ? (
            <>
              <Circle r={7} fill={colors.accent} />
              <Path
                d="M-3 0l2 2.2l4 -4.4"
                fill="none"
                stroke={colors["on-accent"]}
                strokeWidth={1.7}
              />
            </>
          ) : (
            <Circle r={4.5} fill={colors.surface} stroke={colors.muted} strokeWidth={1.7} />
          )}
        </G>
      ))}
    </ThumbnailCanvas>
  );
}
