import { router } from "expo-router";
import Clock from "lucide-react-native/icons/clock";
import Flag from "lucide-react-native/icons/flag";
import Lock from "lucide-react-native/icons/lock";
import Navigation from "lucide-react-native/icons/navigation";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";

import type { TourOrPreviewResponse } from "../../../api/generated";
import { showErrorToast } from "../../../components/overlays/toasts";
import { StateMessage } from "../../../components/states/StateMessage";
import { useRideSession } from "../hooks/useRide";

const EXPLANATION_BY_STATUS = {
  planned: {
    icon: Clock,
    title: "The ride hasn’t started",
    message: "You can join it as soon as the host starts it.",
  },
  live: {
    icon: Lock,
    title: "This ride is for its members",
    message: "Join the tour to see the group.",
  },
  finished: {
    icon: Flag,
    title: "This ride has ended",
    message: "Nobody can see or hear you any more. The chat stays open.",
  },
  cancelled: { icon: X, title: "This tour was cancelled", message: "There is no ride to join." },
};

/** What Live Ride shows while the rider is not sharing. Opening a link never starts sharing. */
export function InactiveRideMessage({ tour }: { tour: TourOrPreviewResponse }): ReactNode {
  const session = useRideSession();
  if (tour.status === "live" && tour.access === "full" && tour.viewerStatus === "joined") {
    return (
      <StateMessage
        icon={Navigation}
        title="The ride is live"
        message="Join to see the group and talk. They see your position until you leave the ride."
        action={{
          label: "Join ride",
          size: "glove",
          className: "self-stretch",
          onPress: () => void session.joinRide(tour).catch(showErrorToast),
        }}
      />
    );
  }
  return (
    <StateMessage
      {...EXPLANATION_BY_STATUS[tour.status]}
      action={{ label: "Open the tour", onPress: () => router.dismissTo(`/tours/${tour.id}`) }}
    />
  );
}
