import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";

import { QueryList } from "../../../components/states/QueryList";
import { RowListSkeleton } from "../../../components/states/Skeleton";
import { StateMessage } from "../../../components/states/StateMessage";
import { useDebouncedValue } from "../../../hooks/useDebouncedValue";
import { useIsOnline } from "../../../services/useServices";
import { matchesNickname } from "../core/nicknameSearch";
import { useFriendsQuery, useRiderSearchQuery } from "../queries";
import { FriendshipRowActions } from "./FriendshipRowActions";
import { RiderRow } from "./RiderRow";

const SEARCH_DEBOUNCE_MS = 200;

function CachedFriendResults({ nickname }: { nickname: string }): ReactNode {
  const { data: friends = [], refetch } = useFriendsQuery();
  const matches = friends.filter((friend) => matchesNickname(friend.nickname, nickname));
  return (
    <QueryList
      query={{ data: matches, error: null, refetch }}
      getItemKey={(friend) => friend.id}
      renderItem={(friend) => (
        <RiderRow
          rider={friend}
          trailing={<FriendshipRowActions user={friend} friendshipState="friends" />}
        />
      )}
      skeleton={null}
      emptyState={
        <StateMessage
          icon={SearchX}
          tone="neutral"
          title="No friend with that name"
          message="Other riders appear as soon as you’re back online."
        />
      }
    />
  );
}

export function RiderSearchResults({ nickname }: { nickname: string }): ReactNode {
  const searchQuery = useRiderSearchQuery(useDebouncedValue(nickname, SEARCH_DEBOUNCE_MS));
  const isOnline = useIsOnline();
  if (!isOnline) return <CachedFriendResults nickname={nickname} />;
  return (
    <QueryList
      query={searchQuery}
      getItemKey={({ user }) => user.id}
      renderItem={(result) => (
        <RiderRow
          rider={result.user}
          trailing={<FriendshipRowActions key={result.user.id} {...result} />}
        />
      )}
      skeleton={<RowListSkeleton />}
      emptyState={
        <StateMessage
          icon={SearchX}
          tone="neutral"
          title="No riders found"
          message="Check the spelling, or ask your friend for their nickname."
        />
      }
    />
  );
}
