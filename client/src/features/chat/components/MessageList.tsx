import type { UseQueryResult } from "@tanstack/react-query";
import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { FlatList } from "react-native";

import { Button } from "../../../components/Button";
import { SectionErrorCard } from "../../../components/states/SectionErrorCard";
import { useIsOnline } from "../../../services/useServices";
import { useMembersQuery } from "../../tours/queries";
import { EMPTY_HISTORY, type MessageHistory } from "../core/history";
import type { TimelineEntry } from "../core/timeline";
import { useLoadOlderMessagesMutation } from "../queries";
import { type MessageActions, MessageRow } from "./MessageRow";

// Within this many points of the newest message, the list follows new ones.
const AUTOSCROLL_THRESHOLD = 80;

interface MessageListProps extends MessageActions {
  tourId: string;
  entries: readonly TimelineEntry[];
  historyQuery: UseQueryResult<MessageHistory>;
}

export function MessageList({
  tourId,
  entries,
  historyQuery,
  ...actions
}: MessageListProps): ReactNode {
  const listRef = useRef<FlatList<TimelineEntry>>(null);
  const isOnline = useIsOnline();
  const members = useMembersQuery(tourId).data;
  const loadMutation = useLoadOlderMessagesMutation(tourId);

  const newestOwnClientId = entries[0]?.isOwn ? entries[0].clientId : null;
  useEffect(() => {
    if (newestOwnClientId !== null) listRef.current?.scrollToOffset({ offset: 0 });
  }, [newestOwnClientId]);

  const { nextCursor, isFetched } = historyQuery.data ?? EMPTY_HISTORY;
  const canLoadOlder = nextCursor !== null && isOnline;
  function loadOlderMessages(): void {
    if (canLoadOlder && !loadMutation.isPending) loadMutation.mutate(nextCursor);
  }

  function renderHistoryControl(): ReactElement | undefined {
    if (!isFetched && !historyQuery.isFetching) {
      return (
        <SectionErrorCard
          subject="Earlier messages"
          onRetry={historyQuery.refetch}
          className="mx-4"
        />
      );
    }
    if (!canLoadOlder) return undefined;
    return (
      <Button
        label={loadMutation.isError ? "Retry loading earlier messages" : "Earlier messages"}
        variant="plain"
        size="small"
        isBusy={loadMutation.isPending}
        onPress={loadOlderMessages}
      />
    );
  }

  // An inverted list keeps the newest message in view as the keyboard opens. FlashList 2.0 has none.
  return (
    <FlatList
      ref={listRef}
      inverted
      data={entries}
      keyExtractor={({ sender, clientId }) => `${sender.id}/${clientId}`}
      renderItem={({ item }) => (
        <MessageRow
          entry={item}
          joinOrder={members?.find(({ userId }) => userId === item.sender.id)?.joinOrder ?? null}
          {...actions}
        />
      )}
      // On Android, clipping makes the text of a row unselectable.
      removeClippedSubviews={false}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{
        minIndexForVisible: 0,
        autoscrollToTopThreshold: AUTOSCROLL_THRESHOLD,
      }}
      contentContainerStyle={{ paddingVertical: 8 }}
      onEndReached={loadOlderMessages}
      ListFooterComponent={renderHistoryControl()}
    />
  );
}
