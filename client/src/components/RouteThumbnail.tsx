import { type ReactNode, useMemo } from "react";
import { Circle, G, Path } from "react-native-svg";

import { decodePolyline } from "../core/geometry";
import { projectSegmentsToSquare } from "../core/thumbnail";
import { useThemeColors } from "../theme/useThemeColors";
import { THUMBNAIL_MARGIN, THUMBNAIL_SIZE, ThumbnailCanvas } from "./ThumbnailCanvas";

interface RouteThumbnailProps {
  /** One encoded polyline per segment. Segments are not joined. */
  polylines: readonly string[];
  size?: number;
}

export function RouteThumbnail({ polylines, size }: RouteThumbnailProps): ReactNode {
  const colors = useThemeColors();
  const segments = useMemo(
    () => projectSegmentsToSquare(polylines.map(decodePolyline), THUMBNAIL_SIZE, THUMBNAIL_MARGIN),
    [polylines],
  );
  const linePath = segments
    .map((points) => `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join("L")}`)
    .join("");
  const start = segments.at(0)?.at(0);
  const end = segments.at(-1)?.at(-1);

  return (
    <ThumbnailCanvas size={size}>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={linePath} stroke={colors["accent-soft"]} strokeWidth={7} />
        <Path d={linePath} stroke={colors["accent-text"]} strokeWidth={2.2} />
      </G>
      <G stroke={colors["on-dark"]} strokeWidth={1.5}>
        {end && <Circle cx={end.x} cy={end.y} r={4.5} fill={colors["waypoint-end"]} />}
        {start && <Circle cx={start.x} cy={start.y} r={4.5} fill={colors["waypoint-start"]} />}
      </G>
    </ThumbnailCanvas>
  );
}
