import {
  type QueryClient,
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";

import {
  type ChatMessagePage,
  type ChatMessageResponse,
  listMessages,
  sendMessage,
} from "../../api/generated";
import { listMessagesQueryKey } from "../../api/generated/@tanstack/react-query.gen";
import { runDetached } from "../../core/logging";
import type { MessageItem } from "../outbox/core/items";
import { useTourSocket } from "../realtime/hooks/useTourSocket";
import { addMessages, EMPTY_HISTORY, type MessageHistory, refreshHistory } from "./core/history";

function getHistoryKey(tourId: string): QueryKey {
  return listMessagesQueryKey({ path: { tour_id: tourId } });
}

function getCachedHistory(queryClient: QueryClient, tourId: string): MessageHistory {
  return queryClient.getQueryData<MessageHistory>(getHistoryKey(tourId)) ?? EMPTY_HISTORY;
}

function cacheMessage(queryClient: QueryClient, message: ChatMessageResponse): void {
  const history = getCachedHistory(queryClient, message.tourId);
  queryClient.setQueryData(getHistoryKey(message.tourId), addMessages(history, [message]));
}

async function fetchPage(
  tourId: string,
  cursor?: string,
  signal?: AbortSignal,
): Promise<ChatMessagePage> {
  const { data: page } = await listMessages({
    path: { tour_id: tourId },
    query: { cursor },
    signal,
  });
  return page;
}

/** A fetch that began before the socket was ready could miss a message sent in between. */
async function restartHistoryFetch(queryClient: QueryClient, tourId: string): Promise<void> {
  await queryClient.cancelQueries({ queryKey: getHistoryKey(tourId) });
  await queryClient.invalidateQueries({ queryKey: getHistoryKey(tourId) });
}

export function buildHistoryQueryOptions(tourId: string): UseQueryOptions<MessageHistory> {
  return {
    queryKey: getHistoryKey(tourId),
    queryFn: ({ client, signal }) =>
      refreshHistory(
        (cursor) => fetchPage(tourId, cursor, signal),
        () => getCachedHistory(client, tourId),
      ),
  };
}

/** The tour's messages, kept current through its socket. */
export function useMessageHistoryQuery(tourId: string): UseQueryResult<MessageHistory> {
  const queryClient = useQueryClient();
  useTourSocket(tourId, {
    onFrame: (frame) => {
      if (frame.type === "chat") cacheMessage(queryClient, frame.message);
      // The end of a ride erases the positions of its signals.
      if (frame.type === "ready" || frame.type === "tour_status") {
        runDetached("restartHistoryFetch", restartHistoryFetch(queryClient, tourId));
      }
    },
  });
  // Frames are not received while no component observes the history.
  return useQuery({ ...buildHistoryQueryOptions(tourId), staleTime: 0 });
}

/** Takes the history's `nextCursor`, and appends that page to it. */
export function useLoadOlderMessagesMutation(
  tourId: string,
): UseMutationResult<ChatMessagePage, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (cursor) => fetchPage(tourId, cursor),
    onSuccess: ({ items, nextCursor }, cursor) => {
      const history = getCachedHistory(queryClient, tourId);
      // After a refresh, the page may no longer be adjacent to the history.
      if (history.nextCursor !== cursor) return;
      queryClient.setQueryData(
        getHistoryKey(tourId),
        addMessages({ ...history, nextCursor }, items),
      );
    },
  });
}

export async function deliverMessage(queryClient: QueryClient, item: MessageItem): Promise<void> {
  const { data: message } = await sendMessage({
    path: { tour_id: item.tourId },
    body: { ...item.content, clientId: item.id },
  });
  cacheMessage(queryClient, message);
}
