import type { ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Touchable } from "../Touchable";

const PULL_DISTANCE = 24;

interface PanelHandle {
  accessibilityLabel: string;
  pullDirection: "up" | "down";
  /** Called for a tap on the handle, and for a pull on the handle or the header. */
  onActivate: () => void;
}

interface MapPanelProps {
  handle: PanelHandle;
  header: ReactNode;
  children: ReactNode;
}

/** The panel at the bottom of a full-screen map. */
export function MapPanel({ handle, header, children }: MapPanelProps): ReactNode {
  const insets = useSafeAreaInsets();
  const pullGesture = Gesture.Pan()
    .activeOffsetY(handle.pullDirection === "up" ? -PULL_DISTANCE : PULL_DISTANCE)
    .runOnJS(true)
    .onStart(handle.onActivate);

  return (
    <View
      className="rounded-t-sheet border border-b-0 border-border bg-surface"
      style={{ paddingBottom: Math.max(insets.bottom, 12) }}
    >
      <GestureDetector gesture={pullGesture}>
        <View collapsable={false} className="pt-5">
          {header}
          {/* Last, because its touch target overlaps the header. */}
          <Touchable
            accessibilityLabel={handle.accessibilityLabel}
            className="absolute top-0 h-11 w-24 items-center self-center pt-2"
            onPress={handle.onActivate}
          >
            <View className="h-[5px] w-10 rounded-full bg-inactive" />
          </Touchable>
        </View>
      </GestureDetector>
      {children}
    </View>
  );
}
