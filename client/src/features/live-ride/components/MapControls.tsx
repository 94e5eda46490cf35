import ChevronDown from "lucide-react-native/icons/chevron-down";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import Scan from "lucide-react-native/icons/scan";
import type { ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "../../../components/IconButton";
import { navigateBack } from "../../../navigation/navigateBack";
import { useAccount } from "../../../services/useAccount";
import { useIsLocationGranted } from "../../../services/useServices";
import type { MapFocus } from "../core/mapFocus";

interface MapControlsProps {
  tourId: string;
  focus: MapFocus;
  /** The distance from the bottom of the screen, in points. */
  bottom: number;
  onFocusChange: (focus: MapFocus) => void;
}

/** One button alternates between the rider and the group, so that a glove has one target. */
export function MapControls({ tourId, focus, bottom, onFocusChange }: MapControlsProps): ReactNode {
  const { userId } = useAccount();
  const isLocationGranted = useIsLocationGranted();
  const isFollowingSelf = focus.kind === "rider" && focus.userId === userId;
  return (
    <>
      <View className="absolute left-4" style={{ bottom }}>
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
      <View className="absolute right-4 h-16 justify-center" style={{ bottom }}>
        <IconButton
          icon={ChevronDown}
          accessibilityLabel="Minimise the ride"
          onPress={() => navigateBack(`/tours/${tourId}`)}
        />
      </View>
    </>
  );
}
