import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from "react-native-svg";

import { MAP_COLORS_BY_THEME } from "../../../theme/mapColors";
import { getRiderColor } from "../../../theme/riderColors";
import { useThemeColors, useThemeName } from "../../../theme/useThemeColors";

// A short screen scales the view box down, which reveals the landscape on both sides of it.
const LANDSCAPE_EXTENT = { x: -400, width: 1190 };
const CONTOUR_PATH =
  "M-62-8C-64-38-34-44-12-50S34-68 54-44 52-8 62 14 44 56 16 50-14 62-38 48-60 18-62-8Z";
const CONTOUR_SCALES = [2.3, 1.9, 1.5, 1.15, 0.8, 0.45];
const HILL_TRANSFORMS = [
  "translate(335 60) rotate(20)",
  "translate(20 215) rotate(140)",
  "translate(375 370) rotate(260)",
  "translate(-210 90) rotate(60)",
  "translate(590 190) rotate(200)",
];
const MINOR_ROADS_PATH =
  "M-400 150C-260 60-130 92-10 128 30 140 44 96 84 92S120 30 168-10 200-120 190-200" +
  "M292 176C330 190 344 150 400 166S620 90 790 130M168 96C190 60 250 70 270-10S330-120 320-200" +
  "M92 286C60 300 54 350-10 352S-220 270-400 320M214 338C190 372 150 372 128 450" +
  "M196 214C236 236 270 226 300 262S372 270 400 292 620 340 790 280";
const ROUTE_PATH =
  "M84 92C110 72 132 104 168 96S186 128 160 134 150 166 190 158 262 146 292 176 232 196 196 214" +
  " 170 250 134 246 66 262 92 286 150 282 160 306 182 346 214 338 250 322 268 348 296 376 322 372";
const RIDER_POINTS = [
  { x: 190, y: 158 },
  { x: 196, y: 214 },
  { x: 134, y: 246 },
];

/** A group on a winding road between hills, fading into the screen's background. */
export function SignInArtwork(): ReactNode {
  const colors = useThemeColors();
  const mapColors = MAP_COLORS_BY_THEME[useThemeName()];

  return (
    <View aria-hidden className="absolute inset-0" style={{ backgroundColor: mapColors.land }}>
      <Svg width="100%" height="100%" viewBox="0 0 390 440" preserveAspectRatio="xMidYMax meet">
        <Defs>
          <LinearGradient id="fade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.68" stopColor={colors.background} stopOpacity={0} />
            <Stop offset="0.98" stopColor={colors.background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        {HILL_TRANSFORMS.flatMap((hill) =>
          CONTOUR_SCALES.map((scale) => (
            <Path
              key={`${hill} ${scale}`}
              d={CONTOUR_PATH}
              transform={`${hill} scale(${scale})`}
              fill={mapColors.wood}
              fillOpacity={0.45}
              stroke={colors["accent-border"]}
              strokeOpacity={0.6}
              strokeWidth={1 / scale}
            />
          )),
        )}
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={MINOR_ROADS_PATH} stroke={mapColors.minorRoad} strokeWidth={3} />
          <Path d={ROUTE_PATH} stroke={colors["route-casing"]} strokeWidth={10} />
          <Path d={ROUTE_PATH} stroke={colors.route} strokeWidth={6} />
        </G>
        <Rect {...LANDSCAPE_EXTENT} height={444} fill="url(#fade)" />
        <G stroke={colors["on-dark"]} strokeWidth={3}>
          <Circle cx={84} cy={92} r={7} fill={colors["waypoint-end"]} />
          <Circle cx={322} cy={372} r={7} fill={colors["waypoint-start"]} />
          {RIDER_POINTS.map(({ x, y }, index) => (
            <Circle key={index} cx={x} cy={y} r={11} fill={getRiderColor(index).fill} />
          ))}
        </G>
      </Svg>
    </View>
  );
}
