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
import { InactiveRideMap } from "../components/InactiveRideMap";
import { InactiveRideMessage } from "../components/InactiveRideMessage";
import { useActiveRide } from "../hooks/useRide";

function InactiveRideSkeleton(): ReactNode {
  return (
    <View className="grow items-center gap-3 px-4 pb-10">
      <Skeleton className="mb-6 grow self-stretch rounded-card" />
      <Skeleton className="h-[72px] w-[72px] rounded-sheet" />
      <Skeleton className="h-5 w-40 rounded-full" />
      <Skeleton className="h-4 w-64 rounded-full" />
      <Skeleton className="mx-4 mt-6 h-[72px] self-stretch rounded-control" />
    </View>
  );
}

function InactiveRideView({ tourId }: { tourId: string }): ReactNode {
  const tourQuery = useTourQuery(tourId);
  useTourSocket(tourId, { isEnabled: tourQuery.data?.viewerStatus === "joined" });
  return (
    <Screen>
      <ScreenHeader title="Live ride" subtitle={tourQuery.data?.title} />
      <QueryState query={tourQuery} skeleton={<InactiveRideSkeleton />} subject="tour">
        {(tour) => (
          <>
            {tour.access === "full" && <InactiveRideMap tour={tour} />}
            <InactiveRideMessage tour={tour} />
          </>
        )}
      </QueryState>
      <RecordingBar onPress={() => router.dismissTo("/record")} />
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
