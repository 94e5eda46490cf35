import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";

import { OfflineSearchState } from "../../../components/states/OfflineSearchState";
import { QueryList } from "../../../components/states/QueryList";
import { RowListSkeleton } from "../../../components/states/Skeleton";
import { StateMessage } from "../../../components/states/StateMessage";
import { useDebouncedValue } from "../../../hooks/useDebouncedValue";
import { useRiderSearchQuery } from "../queries";
import { FriendshipRowActions } from "./FriendshipRowActions";
import { RiderRow } from "./RiderRow";

const SEARCH_DEBOUNCE_MS = 200;

export function RiderSearchResults({ nickname }: { nickname: string }): ReactNode {
  const searchQuery = useRiderSearchQuery(useDebouncedValue(nickname, SEARCH_DEBOUNCE_MS));
  if (searchQuery.isPaused) return <OfflineSearchState />;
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
