import Navigation2 from "lucide-react-native/icons/navigation-2";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { Icon } from "../../../components/Icon";
import { MapMarker } from "../../../components/map/MapMarker";
import { OwnPositionDot } from "../../../components/map/OwnPositionDot";
import { useAccount } from "../../../services/useAccount";
import type { RideTracker } from "../rideTracker";

/** The phone redraws the marker for each new angle. */
const ROTATION_STEP_DEGREES = 15;

export function OwnMarker({ tracker }: { tracker: RideTracker }): ReactNode {
  const { userId } = useAccount();
  const position = useStore(tracker.store, ({ riders }) => riders.get(userId)?.position);
  if (position === undefined) return null;
  if (position.heading === null) return <OwnPositionDot coordinate={position} />;

  const rotate = `${Math.round(position.heading / ROTATION_STEP_DEGREES) * ROTATION_STEP_DEGREES}deg`;
  return (
    <MapMarker
      coordinate={position}
      appearanceKey={rotate}
      accessibilityLabel="Your position"
      zIndex={10}
    >
      <View className="h-16 w-16 items-center justify-center">
        <View className="absolute inset-0 rounded-full bg-route opacity-25" />
        <View
          className="h-11 w-11 items-center justify-center rounded-full border-[3px] border-on-dark bg-route"
          style={{ transform: [{ rotate }] }}
        >
          <Icon icon={Navigation2} color="on-dark" size={22} strokeWidth={2.5} />
        </View>
      </View>
    </MapMarker>
  );
}
