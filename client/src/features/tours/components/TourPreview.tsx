import { router } from "expo-router";
import Clock from "lucide-react-native/icons/clock";
import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";

import type { TourOrPreviewResponse } from "../../../api/generated";
import { Avatar } from "../../../components/Avatar";
import { Card } from "../../../components/Card";
import { Figure } from "../../../components/Figure";
import { ListRow } from "../../../components/ListRow";
import { StateMessage } from "../../../components/states/StateMessage";
import { formatDistance } from "../../../core/quantities";
import { useRefreshControl } from "../../../hooks/useRefreshControl";
import { useUnitSystem } from "../../../services/useServices";
import { useRefreshTour } from "../queries";
import { TourActionBar } from "./TourActionBar";
import { TourHeading } from "./TourHeading";

/** What the link of an invite-only tour shows to a rider without access. */
export function TourPreview({ tour }: { tour: TourOrPreviewResponse }): ReactNode {
  const unitSystem = useUnitSystem();
  const refreshControl = useRefreshControl(useRefreshTour(tour.id));
  const { host } = tour;
  return (
    <>
      <ScrollView refreshControl={refreshControl} contentContainerClassName="grow pt-2">
        <TourHeading tour={tour} />
        {host && (
          <Card className="mx-4 py-2">
            <ListRow
              leading={<Avatar rider={host} size={44} />}
              title={host.nickname}
              subtitle="Host"
              trailing={<Figure {...formatDistance(tour.distanceM, unitSystem)} label="Distance" />}
              onPress={() => router.navigate(`/riders/${host.id}`)}
            />
          </Card>
        )}
        {tour.viewerStatus === "requested" ? (
          <StateMessage
            icon={Clock}
            title="Request sent"
            message="Once the host approves it, you get a notification and can see the route and the chat."
          />
        ) : (
          <StateMessage
            icon={Lock}
            tone="neutral"
            title="The route is private"
            message="Only riders that the host invites or approves see the route, the stops and who’s coming."
          />
        )}
      </ScrollView>
      <TourActionBar tour={tour} />
    </>
  );
}
