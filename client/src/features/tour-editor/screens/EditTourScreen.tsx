import { useLocalSearchParams } from "expo-router";
import PencilOff from "lucide-react-native/icons/pencil-off";
import type { ReactNode } from "react";

import { StateMessage } from "../../../components/states/StateMessage";
import { navigateBack } from "../../../navigation/navigateBack";
import { useAccount } from "../../../services/useAccount";
import { useFullTourQuery } from "../../tours/queries";
import { SourceStateScreen } from "../components/SourceStateScreen";
import { TourEditor } from "../components/TourEditor";

export function EditTourScreen(): ReactNode {
  const { tourId } = useLocalSearchParams<{ tourId: string }>();
  const { userId } = useAccount();
  const query = useFullTourQuery(tourId);
  const tour = query.data;

  if (tour?.hostId !== userId || tour.status !== "planned") {
    return (
      <SourceStateScreen title="Edit tour" subject="tour" query={query}>
        <StateMessage
          icon={PencilOff}
          tone="neutral"
          title="This tour can’t be edited"
          message="Only its host can edit a tour, and only while it’s planned."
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
