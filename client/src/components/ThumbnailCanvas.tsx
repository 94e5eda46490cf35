import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useThemeColors } from "../theme/useThemeColors";

export const THUMBNAIL_SIZE = 112;
export const THUMBNAIL_MARGIN = 16;
const GRID_OFFSETS = [8, 20, 32, 44, 56, 68, 80, 92, 104];
// Each dot is a short stroke with round caps, so the whole grid is one element.
const GRID_PATH = GRID_OFFSETS.flatMap((x) => GRID_OFFSETS.map((y) => `M${x} ${y}h0.1`)).join("");

interface ThumbnailCanvasProps {
  size?: number;
  /** SVG shapes in a square of THUMBNAIL_SIZE, which is scaled to `size`. */
  children: ReactNode;
}

export function ThumbnailCanvas({
  size = THUMBNAIL_SIZE,
  children,
}: ThumbnailCanvasProps): ReactNode {
  const colors = useThemeColors();
  return (
    <View
      aria-hidden
      className="self-start overflow-hidden rounded-control border border-border bg-background"
    >
      <Svg width={size - 2} height={size - 2} viewBox={`0 0 ${THUMBNAIL_SIZE} ${THUMBNAIL_SIZE}`}>
        <Path d={GRID_PATH} stroke={colors.border} strokeWidth={1.2} strokeLinecap="round" />
        {children}
      </Svg>
    </View>
  );
}
