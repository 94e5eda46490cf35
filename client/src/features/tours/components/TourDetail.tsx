import { type ReactNode, useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { TourResponse } from "../../../api/generated";
import { SectionTitle } from "../../../components/SectionTitle";
import { Text } from "../../../components/Text";
import { useRefreshControl } from "../../../hooks/useRefreshControl";
import { useCurrentUser } from "../../../services/useAccount";
import { useTourSocket } from "../../realtime/useTourSocket";
import { useRefreshTours } from "../queries";
import { HostRow } from "./HostRow";
import { MemberSection } from "./MemberSection";
import { TourActionBar } from "./TourActionBar";
import { TourFigures } from "./TourFigures";
import { TourHeading } from "./TourHeading";
import { TourMap } from "./TourMap";
import { TOP_BAR_HEIGHT, TourTopBar } from "./TourTopBar";
import { WaypointSchedule } from "./WaypointSchedule";

const MAP_HEIGHT_RATIO = 0.4;
// The map continues behind the rounded corners of the content.
const MAP_OVERLAP = 24;
// Together with the map's own margin, this keeps the pins clear of the floating buttons.
const MAP_TOP_PADDING = 36;

export function TourDetail({ tour }: { tour: TourResponse }): ReactNode {
  const insets = useSafeAreaInsets();
  const mapHeight = Math.round(useWindowDimensions().height * MAP_HEIGHT_RATIO);
  const [isMapHidden, setIsMapHidden] = useState(false);
  const isHost = tour.hostId === useCurrentUser().id;
  const refreshControl = useRefreshControl(useRefreshTours());
  useTourSocket(tour.id, { isEnabled: tour.viewerStatus === "joined" });

  return (
    <View className="flex-1 bg-background" style={{ paddingBottom: insets.bottom }}>
      <ScrollView
        refreshControl={refreshControl}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsMapHidden(nativeEvent.contentOffset.y > mapHeight - insets.top - TOP_BAR_HEIGHT)
        }
      >
        <View style={{ height: mapHeight + MAP_OVERLAP, marginBottom: -MAP_OVERLAP }}>
          <TourMap
            tour={tour}
            padding={{ top: insets.top + MAP_TOP_PADDING, bottom: MAP_OVERLAP }}
          />
        </View>
        <View className="rounded-t-sheet bg-background py-4">
          <TourHeading tour={tour} />
          <TourFigures tour={tour} />
          <HostRow tour={tour} />
          {isHost && <MemberSection tour={tour} status="requested" title="Requests" />}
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
        </View>
      </ScrollView>
      <TourTopBar tour={tour} isOpaque={isMapHidden} />
      <TourActionBar tour={tour} />
    </View>
  );
}
