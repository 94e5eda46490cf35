import { useLocalSearchParams } from "expo-router";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Badge } from "../../../components/Badge";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { OfflineBanner } from "../../../components/states/OfflineBanner";
import { QueryState } from "../../../components/states/QueryState";
import { RowListSkeleton, Skeleton } from "../../../components/states/Skeleton";
import { useOutboxCheckIns } from "../../outbox/hooks/useOutbox";
import { StampProgressBar } from "../components/StampProgressBar";
import { StampTourDetail } from "../components/StampTourDetail";
import { formatProgress } from "../core/labels";
import { buildSpotProgress, isStamped } from "../core/spotProgress";
import { useStampTourQuery } from "../queries";

function StampTourSkeleton(): ReactNode {
  return (
    <>
      <Skeleton className="h-56" />
      <Skeleton className="m-4 h-56 rounded-card" />
      <RowListSkeleton />
    </>
  );
}

export function StampTourScreen(): ReactNode {
  const { stampTourId } = useLocalSearchParams<{ stampTourId: string }>();
  const query = useStampTourQuery(stampTourId);
  const outboxItems = useOutboxCheckIns();
  const spots = query.data ? buildSpotProgress(query.data, outboxItems) : [];
  const stampCount = spots.filter(isStamped).length;

  return (
    <Screen hasBottomInset={false}>
      <ScreenHeader
        title={query.data?.title ?? "Stamp tour"}
        subtitle={query.data && formatProgress(stampCount, spots.length)}
        trailing={
          query.data && stampCount === spots.length && <Badge label="Complete" icon={Trophy} />
        }
      />
      <QueryState query={query} subject="stamp tour" skeleton={<StampTourSkeleton />}>
        {(stampTour) => (
          <>
            <View className="px-4 pb-3">
              <StampProgressBar stampCount={stampCount} spotCount={spots.length} />
            </View>
            <OfflineBanner detail="you can still check in" className="rounded-none" />
            <StampTourDetail stampTour={stampTour} spots={spots} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
