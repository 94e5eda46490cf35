import LocateFixed from "lucide-react-native/icons/locate-fixed";
import Minimize2 from "lucide-react-native/icons/minimize-2";
import Scan from "lucide-react-native/icons/scan";
import type { ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "../../../components/IconButton";
import { navigateBack } from "../../../navigation/navigateBack";
import type { MapViewport } from "../../../ports/Map";
import { useAccount } from "../../../services/useAccount";
import { useIsLocationGranted } from "../../../services/useServices";
import type { Circle } from "../core/labelLayout";
import type { MapFocus } from "../core/mapFocus";

const BUTTON_RADIUS = 32;
const SIDE_MARGIN = 12;
/** Leaves the map's attribution and the platform's logo uncovered. */
const BOTTOM_MARGIN = 28;

/** The parts of `viewport` that the two buttons cover. */
export function listMapControlCircles({ width, height }: MapViewport): Circle[] {
  return [-1, 1].map((side) => ({
    x: side * (width / 2 - SIDE_MARGIN - BUTTON_RADIUS),
    y: height / 2 - BOTTOM_MARGIN - BUTTON_RADIUS,
    radius: BUTTON_RADIUS,
  }));
}

interface MapControlsProps {
  focus: MapFocus;
  panelHeight: number;
  onFocusChange: (focus: MapFocus) => void;
}

/** One button alternates between the rider and the group, so that a glove has one target. */
export function MapControls({ focus, panelHeight, onFocusChange }: MapControlsProps): ReactNode {
  const { userId } = useAccount();
  const isLocationGranted = useIsLocationGranted();
  const isFollowingSelf = focus.kind === "rider" && focus.userId === userId;
  const bottom = panelHeight + BOTTOM_MARGIN;
  return (
    <>
      <View className="absolute" style={{ left: SIDE_MARGIN, bottom }}>
        {isLocationGranted && !isFollowingSelf ? (
          <IconButton
            icon={LocateFixed}
            size="glove"
            variant="accent"
            accessibilityLabel="Re-centre"
            onPress={() => onFocusChange({ kind: "rider", userId })}
          />
        ) : (
          <IconButton
            icon={Scan}
            size="glove"
            accessibilityLabel="Show the whole group"
            onPress={() => onFocusChange({ kind: "group" })}
          />
        )}
      </View>
      <View className="absolute" style={{ right: SIDE_MARGIN, bottom }}>
        <IconButton
          icon={Minimize2}
          size="glove"
          accessibilityLabel="Minimise the ride"
          onPress={() => navigateBack()}
        />
      </View>
    </>
  );
}
