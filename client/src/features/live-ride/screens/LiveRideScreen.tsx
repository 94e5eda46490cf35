import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { QueryState } from "../../../components/states/QueryState";
import { Skeleton } from "../../../components/states/Skeleton";
import { useTourSocket } from "../../realtime/hooks/useTourSocket";
import { RecordingBar } from "../../recording/components/RecordingBar";
import { useTourQuery } from "../../tours/queries";
import { ActiveRideView } from "../components/ActiveRideView";
import { InactiveRideContent } from "../components/InactiveRideContent";
import { useActiveRide } from "../hooks/useRide";

function InactiveRideSkeleton(): ReactNode {
  return (
    <View className="grow gap-3 px-4 pb-3">
      <Skeleton className="grow rounded-card" />
      <Skeleton className="h-[68px] rounded-card" />
      <Skeleton className="mt-2 h-6 w-40 rounded-full" />
      <Skeleton className="mb-5 h-4 w-64 rounded-full" />
      <Skeleton className="h-[72px] rounded-control" />
    </View>
  );
}

function InactiveRideView({ tourId }: { tourId: string }): ReactNode {
  const tourQuery = useTourQuery(tourId);
  useTourSocket(tourId, { isEnabled: tourQuery.data?.viewerStatus === "joined" });
  return (
    <Screen>
      <ScreenHeader title="Live ride" subtitle={tourQuery.data?.title} />
      <RecordingBar
        className="mx-4 mb-3 rounded-control"
        onPress={() => router.dismissTo("/record")}
      />
      <QueryState query={tourQuery} skeleton={<InactiveRideSkeleton />} subject="tour">
        {(tour) => <InactiveRideContent tour={tour} />}
      </QueryState>
    </Screen>
  );
}

export function LiveRideScreen(): ReactNode {
  const { tourId } = useLocalSearchParams<{ tourId: string }>();
  const ride = useActiveRide();
  return ride?.tour.id === tourId ? (
    <ActiveRideView ride={ride} />
  ) : (
    <InactiveRideView tourId={tourId} />
  );
}
