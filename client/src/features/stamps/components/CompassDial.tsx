import { memo, type ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, Line, Path, Text as SvgText } from "react-native-svg";

import type { LocationFix } from "../../../ports/LocationProvider";
import { FONT_FAMILIES } from "../../../theme/fonts";
import { useThemeColors } from "../../../theme/useThemeColors";
import { getClockPosition, selectHeadingDegrees } from "../core/compass";
import { useCompassHeading } from "../hooks/useCompassHeading";
import { RotatingLayer } from "./RotatingLayer";

const DIAL_SIZE = 128;
const VIEW_BOX = "-64 -64 128 128";
// North has a letter instead of a tick.
const TICK_ANGLES = Array.from({ length: 35 }, (_, index) => 10 * (index + 1));

const DialScale = memo(function DialScale(): ReactNode {
  const colors = useThemeColors();
  return (
    <Svg width={DIAL_SIZE} height={DIAL_SIZE} viewBox={VIEW_BOX}>
      {TICK_ANGLES.map((angle) => (
        <Line
          key={angle}
          y1={-62}
          y2={angle % 30 === 0 ? -55 : -59}
          transform={`rotate(${angle})`}
          stroke={angle % 30 === 0 ? colors.muted : colors.inactive}
          strokeWidth={1.2}
          strokeLinecap="round"
        />
      ))}
      <SvgText
        y={-53}
        textAnchor="middle"
        fontSize={13}
        fontFamily={FONT_FAMILIES.bold}
        fill={colors.foreground}
      >
        N
      </SvgText>
    </Svg>
  );
});

interface CompassDialProps {
  fix: LocationFix;
  spotBearingDegrees: number;
}

export function CompassDial({ fix, spotBearingDegrees }: CompassDialProps): ReactNode {
  const colors = useThemeColors();
  // Without a heading, north is up, as on the map above the dial.
  const headingDegrees = selectHeadingDegrees(fix, useCompassHeading()) ?? 0;
  const arrowDegrees = spotBearingDegrees - headingDegrees;

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={`Arrow pointing to ${getClockPosition(arrowDegrees)} o’clock`}
      style={{ width: DIAL_SIZE, height: DIAL_SIZE }}
    >
      <RotatingLayer degrees={-headingDegrees}>
        <DialScale />
      </RotatingLayer>
      <RotatingLayer degrees={arrowDegrees} testID="compass-arrow">
        <Svg width={DIAL_SIZE} height={DIAL_SIZE} viewBox={VIEW_BOX}>
          <Circle r={47} fill={colors["accent-soft"]} />
          <Path
            d="M0 -35L22 27L0 15L-22 27Z"
            fill={colors["accent-text"]}
            stroke={colors["accent-text"]}
            strokeWidth={4}
            strokeLinejoin="round"
          />
        </Svg>
      </RotatingLayer>
    </View>
  );
}
