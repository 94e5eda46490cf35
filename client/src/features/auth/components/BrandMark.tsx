import type { ReactNode } from "react";
import Svg, { Circle, Path, Rect } from "react-native-svg";

import { useThemeColors } from "../../../theme/useThemeColors";

/** The app icon: a winding road and the dotted straight one that it avoids form a B. */
export function BrandMark({ size }: { size: number }): ReactNode {
  const colors = useThemeColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={26} fill={colors.accent} />
      <Path
        d="M32 25H55a12 12 0 0 1 0 24H47h11a13 13 0 0 1 0 26H32"
        fill="none"
        stroke={colors["on-accent"]}
        strokeWidth={8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        d="M32 42v3M32 55v3"
        stroke={colors["on-accent"]}
        strokeWidth={5.5}
        strokeLinecap="round"
      />
      {[25, 75].map((y) => (
        <Circle
          key={y}
          cx={32}
          cy={y}
          r={6.5}
          fill={colors.accent}
          stroke={colors["on-accent"]}
          strokeWidth={5.5}
        />
      ))}
    </Svg>
  );
}
