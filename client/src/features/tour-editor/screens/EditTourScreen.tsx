import { useLocalSearchParams } from "expo-router";
import PencilOff from "lucide-react-native/icons/pencil-off";
import type { ReactNode } from "react";

import type { TourResponse } from "../../../api/generated";
import { StateMessage } from "../../../components/states/StateMessage";
import { navigateBack } from "../../../navigation/navigateBack";
import { useAccount } from "../../../services/useAccount";
import { useFullTourQuery } from "../../tours/queries";
import { SourceStateScreen } from "../components/SourceStateScreen";
import { TourEditor } from "../components/TourEditor";

/** Undefined if the viewer can edit the tour. */
function getRefusalReason(tour: TourResponse, viewerId: string): string | undefined {
  if (tour.hostId !== viewerId) return "Only its host can change it.";
  switch (tour.status) {
    case "planned":
      return undefined;
    case "live":
      return "The ride has already started.";
    case "finished":
      return "It has finished. You can ride it again as a new tour.";
    case "cancelled":
      return "It was cancelled. You can plan it again as a new tour.";
  }
}

export function EditTourScreen(): ReactNode {
  const { tourId } = useLocalSearchParams<{ tourId: string }>();
  const { userId } = useAccount();
  const query = useFullTourQuery(tourId);
  const tour = query.data;
  const refusalReason = tour ? getRefusalReason(tour, userId) : undefined;

  if (!tour || refusalReason) {
    return (
      <SourceStateScreen title="Edit tour" subject="tour" query={query}>
        <StateMessage
          icon={PencilOff}
          tone="neutral"
          title="This tour can’t be edited"
          message={refusalReason}
          action={{
            label: "Back to the tour",
            variant: "secondary",
            onPress: navigateBack,
          }}
        />
      </SourceStateScreen>
    );
  }

  const { title, description, visibility } = tour;
  return (
    <TourEditor
      tourId={tourId}
      initialPoints={tour.waypoints}
      initialDetails={{ title, description, visibility, startAt: new Date(tour.startAt) }}
    />
  );
}
