import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { OfflineBanner } from "../../../components/states/OfflineBanner";
import { QueryState } from "../../../components/states/QueryState";
import { RowListSkeleton } from "../../../components/states/Skeleton";
import { UnavailableState } from "../../../components/states/UnavailableState";
import { useAccount } from "../../../services/useAccount";
import { InviteForm } from "../components/InviteForm";
import { useFullTourQuery } from "../queries";

export function InviteFriendsScreen(): ReactNode {
  const { tourId } = useLocalSearchParams<{ tourId: string }>();
  const query = useFullTourQuery(tourId);
  const { userId: viewerId } = useAccount();
  return (
    <Screen>
      <ScreenHeader title="Invite friends" subtitle={query.data?.title} />
      <OfflineBanner detail="inviting needs a connection" />
      <QueryState query={query} skeleton={<RowListSkeleton />} subject="tour">
        {(tour) =>
          tour?.hostId === viewerId ? (
            <InviteForm tour={tour} />
          ) : (
            <UnavailableState subject="page" />
          )
        }
      </QueryState>
    </Screen>
  );
}
