import TrendingUp from "lucide-react-native/icons/trending-up";
import { type ReactNode, useId, useState } from "react";
import { View } from "react-native";
import Svg, { Defs, LinearGradient, Path, Stop } from "react-native-svg";

import { Badge } from "../../../components/Badge";
import { Card } from "../../../components/Card";
import { SectionTitle } from "../../../components/SectionTitle";
import { Text } from "../../../components/Text";
import { formatDistance, formatElevation, joinQuantity } from "../../../core/quantities";
import { useUnitSystem } from "../../../services/useServices";
import { useThemeColors } from "../../../theme/useThemeColors";
import type { CourseOverview } from "../core/course";

const CHART_HEIGHT = 88;
const CHART_MARGIN = 8;
// Keeps GPS noise on a flat ride from looking like mountains.
const MIN_SCALE_RANGE_M = 100;

function AxisLabel({ children }: { children: string }): ReactNode {
  return (
    <Text variant="caption" color="muted">
      {children}
    </Text>
  );
}

/** `heightRatios` run from 0 at the lower grid line to 1 at the upper one. */
function AreaChart({ heightRatios }: { heightRatios: readonly number[] }): ReactNode {
  const colors = useThemeColors();
  const gradientId = useId();
  const [width, setWidth] = useState(0);
  const getY = (ratio: number): number =>
    CHART_MARGIN + (1 - ratio) * (CHART_HEIGHT - 2 * CHART_MARGIN);
  const stepWidth = width / (heightRatios.length - 1);
  const line = `M${heightRatios.map((ratio, index) => `${index * stepWidth} ${getY(ratio)}`).join("L")}`;
  const grid = [0, 0.5, 1].map((ratio) => `M0 ${getY(ratio)}H${width}`).join("");

  return (
    <View
      style={{ height: CHART_HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width={width} height={CHART_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.accent} stopOpacity={0.4} />
            <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path d={grid} stroke={colors.border} strokeDasharray="3 4" />
        <Path d={`${line}V${CHART_HEIGHT}H0Z`} fill={`url(#${gradientId})`} />
        <Path
          d={line}
          fill="none"
          stroke={colors["accent-text"]}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

interface ElevationProfileProps {
  course: CourseOverview;
  altitudesM: readonly number[];
}

export function ElevationProfile({ course, altitudesM }: ElevationProfileProps): ReactNode {
  const unitSystem = useUnitSystem();
  if (altitudesM.length === 0 || course.elevationGainM === null) return null;

  const describeElevation = (elevationM: number): string =>
    joinQuantity(formatElevation(elevationM, unitSystem));
  const lowestM = Math.min(...altitudesM);
  const highestM = Math.max(...altitudesM);
  const scaleRangeM = Math.max(highestM - lowestM, MIN_SCALE_RANGE_M);

  return (
    <Card className="gap-2 px-4 py-3">
      <View className="flex-row flex-wrap items-center justify-between">
        <SectionTitle>Elevation</SectionTitle>
        <Badge
          icon={TrendingUp}
          label={`${describeElevation(course.elevationGainM)} of climbing`}
        />
      </View>
      <View
        accessible
        role="img"
        accessibilityLabel={`Between ${describeElevation(lowestM)} and ${describeElevation(highestM)}`}
        className="flex-row gap-2"
      >
        <View className="items-end justify-between" style={{ height: CHART_HEIGHT }}>
          <AxisLabel>{describeElevation(lowestM + scaleRangeM)}</AxisLabel>
          <AxisLabel>{describeElevation(lowestM)}</AxisLabel>
        </View>
        <View className="flex-1">
          <AreaChart
            heightRatios={altitudesM.map((altitudeM) => (altitudeM - lowestM) / scaleRangeM)}
          />
          <View className="flex-row justify-between">
            <AxisLabel>Start</AxisLabel>
            <AxisLabel>{joinQuantity(formatDistance(course.distanceM, unitSystem))}</AxisLabel>
          </View>
        </View>
      </View>
    </Card>
  );
}
