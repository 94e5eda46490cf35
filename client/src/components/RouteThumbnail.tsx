import { type ReactNode, useMemo } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";

import { decodePolyline } from "../core/geometry";
import { projectSegmentsToSquare } from "../core/thumbnail";
import { useThemeColors } from "../theme/useThemeColors";

const VIEW_BOX_SIZE = 112;
const MARGIN = 16;
const GRID_OFFSETS = [8, 20, 32, 44, 56, 68, 80, 92, 104];
// Each dot is a short stroke with round caps, so the whole grid is one element.
const GRID_PATH = GRID_OFFSETS.flatMap((x) => GRID_OFFSETS.map((y) => `M${x} ${y}h0.1`)).join("");

interface RouteThumbnailProps {
  /** One encoded polyline per segment. Segments are not joined. */
  polylines: readonly string[];
  size?: number;
}

export function RouteThumbnail({
  polylines,
  size = VIEW_BOX_SIZE,
}: RouteThumbnailProps): ReactNode {
  const colors = useThemeColors();
  const segments = useMemo(
    () => projectSegmentsToSquare(polylines.map(decodePolyline), VIEW_BOX_SIZE, MARGIN),
    [polylines],
  );
  const linePath = segments
    .map((points) => `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join("L")}`)
    .join("");
  const start = segments.at(0)?.at(0);
  const end = segments.at(-1)?.at(-1);

  return (
    <View
      aria-hidden
      className="self-start overflow-hidden rounded-control border border-border bg-background"
    >
      <Svg width={size - 2} height={size - 2} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={GRID_PATH} stroke={colors.border} strokeWidth={1.2} />
          <Path d={linePath} stroke={colors["accent-soft"]} strokeWidth={7} />
          <Path d={linePath} stroke={colors["accent-text"]} strokeWidth={2.2} />
        </G>
        <G stroke={colors["on-dark"]} strokeWidth={1.5}>
          {end && <Circle cx={end.x} cy={end.y} r={4.5} fill={colors["waypoint-end"]} />}
          {start && <Circle cx={start.x} cy={start.y} r={4.5} fill={colors["waypoint-start"]} />}
        </G>
      </Svg>
    </View>
  );
}
