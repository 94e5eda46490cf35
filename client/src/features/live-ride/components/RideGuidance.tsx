import MapPinOff from "lucide-react-native/icons/map-pin-off";
import type { ReactNode } from "react";
import { useStore } from "zustand";

import { PermissionPrompt } from "../../../components/states/PermissionPrompt";
import { useAccount } from "../../../services/useAccount";
import { useIsLocationGranted } from "../../../services/useServices";
import { GuidanceBanner } from "../../guidance/components/GuidanceBanner";
import type { ActiveRide } from "../activeRide";

export function RideGuidance({ ride }: { ride: ActiveRide }): ReactNode {
  const { userId } = useAccount();
  const guidance = useStore(ride.tracker.store, (state) => state.guidance);
  const heading = useStore(
    ride.tracker.store,
    ({ riders }) => riders.get(userId)?.position.heading,
  );

  if (!useIsLocationGranted()) {
    return (
      <PermissionPrompt
        permission="location"
        icon={MapPinOff}
        message="Location is off. You can see the group, but they can’t see you and you get no turns."
      />
    );
  }
  return (
    <GuidanceBanner
      guidance={guidance}
      heading={heading ?? null}
      destinationName={ride.tour.endName}
    />
  );
}
