import { router } from "expo-router";
import Clock from "lucide-react-native/icons/clock";
import Flag from "lucide-react-native/icons/flag";
import Lock from "lucide-react-native/icons/lock";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { TourOrPreviewResponse, TourResponse } from "../../../api/generated";
import { Button, type ButtonProps } from "../../../components/Button";
import { showErrorToast } from "../../../components/overlays/toasts";
import { StateMessage } from "../../../components/states/StateMessage";
import { Text } from "../../../components/Text";
import { MemberAvatars } from "../../tours/components/MemberAvatars";
import { TourFigures } from "../../tours/components/TourFigures";
import { useRideSession } from "../hooks/useRide";
import { InactiveRideMap } from "./InactiveRideMap";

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

interface RideSummaryProps {
  tour: TourResponse;
  title: string;
  message: string;
  action: ButtonProps;
}

function RideSummary({ tour, title, message, action }: RideSummaryProps): ReactNode {
  return (
    <>
      <InactiveRideMap tour={tour} />
      <TourFigures tour={tour} />
      <View className="gap-1 px-4 py-3">
        <View className="flex-row items-center gap-3">
          <Text role="heading" variant="subheading" className="flex-1">
            {title}
          </Text>
          <MemberAvatars members={tour.firstMembers} size={28} />
        </View>
        <Text color="muted">{message}</Text>
        <Button {...action} size="glove" className="mt-2" />
      </View>
    </>
  );
}

/** What Live Ride shows while the rider is not sharing. Opening a link never starts sharing. */
export function InactiveRideContent({ tour }: { tour: TourOrPreviewResponse }): ReactNode {
  const session = useRideSession();
  const explanation = {
    ...EXPLANATION_BY_STATUS[tour.status],
    action: { label: "Open the tour", onPress: () => router.dismissTo(`/tours/${tour.id}`) },
  };

  if (tour.access !== "full") return <StateMessage {...explanation} />;
  if (tour.status !== "live" || tour.viewerStatus !== "joined") {
    return <RideSummary tour={tour} {...explanation} />;
  }
  return (
    <RideSummary
      tour={tour}
      title="The ride is live"
      message="Join to see the group and talk. They see your position until you leave the ride."
      action={{
        label: "Join ride",
        onPress: () => void session.joinRide(tour).catch(showErrorToast),
      }}
    />
  );
}
