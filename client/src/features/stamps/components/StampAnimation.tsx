import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
} from "react-native-reanimated";
import Svg, { Line } from "react-native-svg";

import { getRiderColor } from "../../../theme/riderColors";
import { useThemeColors } from "../../../theme/useThemeColors";

const BURST_SIZE = 220;
const RAY_COUNT = 24;
const PRESS_DURATION_MS = 380;

interface StampAnimationProps {
  isMulticolored: boolean;
  children: ReactNode;
}

/** Presses `children` onto the screen like a rubber stamp, then surrounds them with rays. */
export function StampAnimation({ isMulticolored, children }: StampAnimationProps): ReactNode {
  const colors = useThemeColors();
  const pressProgress = useSharedValue(0);
  const burstProgress = useSharedValue(0);

  useEffect(() => {
    pressProgress.set(
      withTiming(1, { duration: PRESS_DURATION_MS, easing: Easing.in(Easing.cubic) }),
    );
    burstProgress.set(
      withDelay(PRESS_DURATION_MS, withSpring(1, { duration: 500, dampingRatio: 0.5 })),
    );
  }, [pressProgress, burstProgress]);

  const pressStyle = useAnimatedStyle(() => ({
    opacity: pressProgress.get(),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [2.2, 1]) }],
  }));
  const burstStyle = useAnimatedStyle(() => ({
    opacity: burstProgress.get(),
    transform: [{ scale: interpolate(burstProgress.get(), [0, 1], [0.6, 1]) }],
  }));

  return (
    <View aria-hidden className="items-center justify-center" style={{ height: BURST_SIZE }}>
      <Animated.View style={[{ position: "absolute" }, burstStyle]}>
        <Svg width={BURST_SIZE} height={BURST_SIZE} viewBox="-110 -110 220 220">
          {Array.from({ length: RAY_COUNT }, (_, index) => (
            <Line
              key={index}
              y1={-86}
              y2={index % 2 === 0 ? -100 : -90}
              transform={`rotate(${(360 * index) / RAY_COUNT})`}
              stroke={isMulticolored ? getRiderColor(index).fill : colors.accent}
              strokeWidth={4}
              strokeLinecap="round"
            />
          ))}
        </Svg>
      </Animated.View>
      <Animated.View style={pressStyle}>{children}</Animated.View>
    </View>
  );
}
