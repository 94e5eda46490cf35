import Share from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { TourResponse } from "../../../api/generated";
import { IconButton } from "../../../components/IconButton";
import { MapDetailLayout } from "../../../components/map/MapDetailLayout";
import { SectionTitle } from "../../../components/SectionTitle";
import { Text } from "../../../components/Text";
import { useAccount } from "../../../services/useAccount";
import { useTourSocket } from "../../realtime/hooks/useTourSocket";
import { useShareTour } from "../hooks/useShareTour";
import { useRefreshTour } from "../queries";
import { HostRow } from "./HostRow";
import { MemberSection } from "./MemberSection";
import { NotificationOffer } from "./NotificationOffer";
import { TourActionBar } from "./TourActionBar";
import { TourFigures } from "./TourFigures";
import { TourHeading } from "./TourHeading";
import { TourMap } from "./TourMap";
import { TourMenu } from "./TourMenu";
import { WaypointSchedule } from "./WaypointSchedule";

export function TourDetail({ tour }: { tour: TourResponse }): ReactNode {
  const isHost = tour.hostId === useAccount().userId;
  const refreshTour = useRefreshTour(tour.id);
  const shareTour = useShareTour(tour);
  useTourSocket(tour.id, {
    isEnabled: tour.viewerStatus === "joined",
    onFrame: (frame) => {
      // The socket reports only the changes that happen after it connects.
      if (frame.type === "ready") void refreshTour();
    },
  });

  return (
    <MapDetailLayout
      title={tour.title}
      renderMap={(padding) => <TourMap tour={tour} padding={padding} />}
      topBarButtons={
        <>
          <IconButton icon={Share} accessibilityLabel="Share tour" onPress={shareTour} />
          <TourMenu tour={tour} />
        </>
      }
      footer={<TourActionBar tour={tour} />}
      onRefresh={refreshTour}
    >
      <TourHeading tour={tour} />
      <TourFigures tour={tour} />
      <HostRow tour={tour} />
      {isHost && (
        <MemberSection
          tour={tour}
          status="requested"
          title="Requests"
          className="my-2 border-y border-border bg-surface"
        />
      )}
      <NotificationOffer tour={tour} />
      <WaypointSchedule tour={tour} />
      {tour.description !== "" && (
        <View className="gap-1 px-4 py-3">
          <SectionTitle>About this tour</SectionTitle>
          <Text color="muted" selectable>
            {tour.description}
          </Text>
        </View>
      )}
      <MemberSection tour={tour} status="joined" title="Joined" />
      <MemberSection tour={tour} status="invited" title="Invited" />
    </MapDetailLayout>
  );
}
