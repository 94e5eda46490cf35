import type { ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { Touchable } from "../../../components/Touchable";

const PULL_DISTANCE = 24;

interface PanelHandleProps {
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
  /** The panel's header, which the rider can pull as well. */
  children: ReactNode;
}

export function PanelHandle({
  isExpanded,
  onExpandedChange,
  children,
}: PanelHandleProps): ReactNode {
  const togglePanel = (): void => onExpandedChange(!isExpanded);
  const pullGesture = Gesture.Pan()
    .activeOffsetY(isExpanded ? PULL_DISTANCE : -PULL_DISTANCE)
    .runOnJS(true)
    .onStart(togglePanel);

  return (
    <GestureDetector gesture={pullGesture}>
      <View collapsable={false} className="pt-5">
        {children}
        {/* Last, because its touch target overlaps the header. */}
        <Touchable
          accessibilityLabel={isExpanded ? "Hide the waypoints" : "Show the waypoints"}
          className="absolute top-0 h-11 w-24 items-center self-center pt-2"
          onPress={togglePanel}
        >
          <View className="h-[5px] w-10 rounded-full bg-route-dimmed" />
        </Touchable>
      </View>
    </GestureDetector>
  );
}
