import { useLocalSearchParams } from "expo-router";
import Newspaper from "lucide-react-native/icons/newspaper";
import type { ReactNode } from "react";

import { isNotFoundError } from "../../../api/errors";
import { Screen, useScrollEndPadding } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { SectionTitle } from "../../../components/SectionTitle";
import { OfflineBanner } from "../../../components/states/OfflineBanner";
import { QueryState } from "../../../components/states/QueryState";
import { StateMessage } from "../../../components/states/StateMessage";
import { PostList } from "../../posts/components/PostList";
import { RiderMenu } from "../components/RiderMenu";
import { RiderOverview, RiderOverviewSkeleton } from "../components/RiderOverview";
import { useRefreshRider, useRiderProfileQuery } from "../queries";

export function RiderScreen(): ReactNode {
  const bottomPadding = useScrollEndPadding();
  const { riderId } = useLocalSearchParams<{ riderId: string }>();
  const profileQuery = useRiderProfileQuery(riderId);
  const refreshRider = useRefreshRider();
  const profile = isNotFoundError(profileQuery.error) ? undefined : profileQuery.data;
  const hasMenu = profile !== undefined && profile.friendshipState !== "self";

  return (
    <Screen hasBottomInset={false}>
      <ScreenHeader
        title="Rider"
        trailing={
          hasMenu && <RiderMenu user={profile.user} friendshipState={profile.friendshipState} />
        }
      />
      <OfflineBanner detail="friend requests need a connection" />
      <QueryState query={profileQuery} subject="profile" skeleton={<RiderOverviewSkeleton />}>
        {(loadedProfile) => (
          <PostList
            authorId={riderId}
            bottomPadding={bottomPadding}
            onRefresh={refreshRider}
            header={
              <>
                <RiderOverview profile={loadedProfile} />
                <SectionTitle className="px-4 pb-3 pt-6">Posts</SectionTitle>
              </>
            }
            emptyState={<StateMessage icon={Newspaper} tone="neutral" title="No posts yet" />}
          />
        )}
      </QueryState>
    </Screen>
  );
}
