import { type ReactNode, useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { calculateRotationDegrees } from "../../../core/geometry";

// Readings interrupt each other's animations, so an easing that starts slowly would never catch up.
const ROTATION_TIMING = { duration: 350, easing: Easing.out(Easing.quad) };

interface RotatingLayerProps {
  degrees: number;
  testID?: string;
  children: ReactNode;
}

/** Fills its parent, and turns to `degrees` the short way: from 359 to 1 it turns by 2. */
export function RotatingLayer({ degrees, ...viewProps }: RotatingLayerProps): ReactNode {
  const rotation = useSharedValue(degrees);
  useEffect(() => {
    const currentDegrees = rotation.get();
    rotation.set(
      withTiming(
        currentDegrees + calculateRotationDegrees(currentDegrees, degrees),
        ROTATION_TIMING,
      ),
    );
  }, [rotation, degrees]);
  const style = useAnimatedStyle(() => ({ transform: [{ rotate: `${rotation.get()}deg` }] }));

  return <Animated.View {...viewProps} style={[StyleSheet.absoluteFill, style]} />;
}
