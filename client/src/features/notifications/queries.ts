import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";

import {
  markAllNotificationsRead,
  markNotificationsRead,
  type NotificationResponse,
  type NotificationTarget,
} from "../../api/generated";
import {
  getUnreadNotificationCountOptions,
  listNotificationsInfiniteOptions,
} from "../../api/generated/@tanstack/react-query.gen";
import { CURSOR_PAGINATION, flattenPages } from "../../api/pagination";
import { invalidateTags } from "../../api/queryClient";
import { showErrorToast } from "../../components/overlays/toasts";
import { runDetached } from "../../core/logging";
import { useAdapters } from "../../services/useServices";
import { isKnownPush, isKnownType, isPushForTarget } from "./core/targets";

// Polling keeps the in-app entries current when push is denied or not configured.
const POLL_INTERVAL_MS = 30_000;

export function useNotificationsQuery(): UseInfiniteQueryResult<NotificationResponse[]> {
  return useInfiniteQuery({
    ...listNotificationsInfiniteOptions(),
    ...CURSOR_PAGINATION,
    select: (data) => flattenPages(data).filter(({ type }) => isKnownType(type)),
    staleTime: 0,
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function useUnreadCount(): number {
  const { data } = useQuery({
    ...getUnreadNotificationCountOptions(),
    refetchInterval: POLL_INTERVAL_MS,
  });
  return data?.count ?? 0;
}

/** Shows no error, because a failure only leaves the entry unread. */
export function useMarkReadMutation(): UseMutationResult<unknown, Error, NotificationTarget> {
  const queryClient = useQueryClient();
  const { pushNotifications } = useAdapters();
  return useMutation({
    mutationFn: ({ type, targetId }) => markNotificationsRead({ body: { type, targetId } }),
    // An entry that is opened offline is marked when the connection returns.
    networkMode: "online",
    onSuccess: async (_response, target) => {
      runDetached(
        "dismissPushes",
        pushNotifications.dismissPushes((data) => isPushForTarget(data, target)),
      );
      await invalidateTags(queryClient, "notifications");
    },
  });
}

export function useMarkAllReadMutation(): UseMutationResult<unknown, Error, void> {
  const queryClient = useQueryClient();
  const { pushNotifications } = useAdapters();
  return useMutation({
    mutationFn: () => markAllNotificationsRead(),
    onError: (error) => showErrorToast(error),
    onSuccess: async () => {
      runDetached("dismissPushes", pushNotifications.dismissPushes(isKnownPush));
      await invalidateTags(queryClient, "notifications");
    },
  });
}
