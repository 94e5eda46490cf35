import Search from "lucide-react-native/icons/search";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";

import type { FriendshipState, UserSummary } from "../../../api/generated";
import { CountedSectionTitle } from "../../../components/CountedSectionTitle";
import { QueryList } from "../../../components/states/QueryList";
import { SectionErrorCard } from "../../../components/states/SectionErrorCard";
import { RowListSkeleton } from "../../../components/states/Skeleton";
import { StateMessage } from "../../../components/states/StateMessage";
import { useFriendRequestsQuery, useFriendsQuery } from "../queries";
import { FriendshipRowActions } from "./FriendshipRowActions";
import { RiderRow } from "./RiderRow";

interface SectionProps {
  title: string;
  riders: readonly UserSummary[] | undefined;
}

function RiderSectionTitle({ title, riders = [] }: SectionProps): ReactNode {
  return riders.length > 0 && <CountedSectionTitle title={title} count={riders.length} />;
}

function RequestSection({
  title,
  riders,
  state,
}: SectionProps & { state: FriendshipState }): ReactNode {
  return (
    <>
      <RiderSectionTitle title={title} riders={riders} />
      {riders?.map((rider) => (
        <RiderRow
          key={rider.id}
          rider={rider}
          trailing={<FriendshipRowActions user={rider} friendshipState={state} />}
        />
      ))}
    </>
  );
}

export function FriendList({ onFindRiders }: { onFindRiders: () => void }): ReactNode {
  const friendsQuery = useFriendsQuery();
  const requestsQuery = useFriendRequestsQuery();
  const refetchAll = (): Promise<unknown> =>
    Promise.all([friendsQuery.refetch(), requestsQuery.refetch()]);

  return (
    <QueryList
      query={{ data: friendsQuery.data, error: friendsQuery.error, refetch: refetchAll }}
      header={
        <>
          {friendsQuery.data && requestsQuery.isLoadingError && (
            <SectionErrorCard
              subject="Your requests"
              onRetry={requestsQuery.refetch}
              className="mx-4 my-2"
            />
          )}
          <RequestSection
            title="Requests"
            riders={requestsQuery.data?.received}
            state="request_received"
          />
          <RequestSection
            title="Waiting for an answer"
            riders={requestsQuery.data?.sent}
            state="request_sent"
          />
          <RiderSectionTitle title="Your friends" riders={friendsQuery.data} />
        </>
      }
      getItemKey={(rider) => rider.id}
      renderItem={(rider) => <RiderRow rider={rider} />}
      skeleton={<RowListSkeleton />}
      emptyState={
        <StateMessage
          icon={Users}
          title="No friends yet"
          message="Add the people you ride with to see their tours and invite them to yours."
          action={{ label: "Find riders", icon: Search, onPress: onFindRiders }}
        />
      }
    />
  );
}
