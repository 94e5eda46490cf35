import {
  type DataTag,
  type QueryClient,
  type QueryKey,
  queryOptions,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";

import {
  approveJoinRequest,
  cancelTour,
  declineJoinRequest,
  finishTour,
  inviteFriends,
  joinTour,
  leaveTour,
  listTourMembers,
  type MemberStatus,
  removeTourMember,
  startTour,
  type TourSummary,
  type TourMemberResponse,
  type TourOrPreviewResponse,
  type TourResponse,
  withdrawInvitation,
} from "../../api/generated";
import {
  getTourOptions,
  listFriendsToursInfiniteOptions,
  listPastToursInfiniteOptions,
  listPopularToursOptions,
  listTourMembersQueryKey,
  listUpcomingToursInfiniteOptions,
} from "../../api/generated/@tanstack/react-query.gen";
import { CURSOR_PAGINATION, flattenPages } from "../../api/pagination";
import { invalidateTags } from "../../api/queryClient";
import { showErrorToast } from "../../components/overlays/toasts";

const APPROVAL_POLL_INTERVAL_MS = 10_000;

const REQUEST_BY_TOUR_ACTION = {
  join: joinTour,
  leave: leaveTour,
  start: startTour,
  finish: finishTour,
  cancel: cancelTour,
};

/** `join` also accepts an invitation or asks to join, and `leave` declines or withdraws. */
export type TourAction = keyof typeof REQUEST_BY_TOUR_ACTION;

const REQUEST_BY_MEMBER_ACTION = {
  approve: approveJoinRequest,
  decline: declineJoinRequest,
  remove: removeTourMember,
  withdrawInvitation,
};

type MemberAction = keyof typeof REQUEST_BY_MEMBER_ACTION;

type MembersQueryOptions = UseQueryOptions<TourMemberResponse[]> & {
  queryKey: DataTag<QueryKey, TourMemberResponse[], Error>;
};

export function usePopularToursQuery(): UseQueryResult<TourSummary[]> {
  return useQuery(listPopularToursOptions());
}

export function useFriendsToursQuery(): UseInfiniteQueryResult<TourSummary[]> {
  return useInfiniteQuery({
    ...listFriendsToursInfiniteOptions(),
    ...CURSOR_PAGINATION,
    select: flattenPages,
  });
}

/** The tours that the rider has joined or is invited to, soonest first. */
export function useUpcomingToursQuery(): UseInfiniteQueryResult<TourSummary[]> {
  return useInfiniteQuery({
    ...listUpcomingToursInfiniteOptions(),
    ...CURSOR_PAGINATION,
    select: flattenPages,
  });
}

export function usePastToursQuery(): UseInfiniteQueryResult<TourSummary[]> {
  return useInfiniteQuery({
    ...listPastToursInfiniteOptions(),
    ...CURSOR_PAGINATION,
    select: flattenPages,
  });
}

export function useTourQuery(tourId: string): UseQueryResult<TourOrPreviewResponse> {
  return useQuery({
    ...getTourOptions({ path: { tour_id: tourId } }),
    // A rider who waits for approval has no socket yet, and may have denied notifications.
    refetchInterval: ({ state }) =>
      state.data?.viewerStatus === "requested" && APPROVAL_POLL_INTERVAL_MS,
  });
}

/** The data is null when the rider may see only the tour's preview. */
export function useFullTourQuery(tourId: string): UseQueryResult<TourResponse | null> {
  return useQuery({
    ...getTourOptions({ path: { tour_id: tourId } }),
    select: (tour) => (tour.access === "full" ? tour : null),
  });
}

async function fetchAllMembers(
  tourId: string,
  status: MemberStatus,
  signal: AbortSignal,
): Promise<TourMemberResponse[]> {
  // A rider who rejoins between two requests appears on two pages.
  const memberByUserId = new Map<string, TourMemberResponse>();
  let cursor: string | undefined;
  do {
    const { data: page } = await listTourMembers({
      path: { tour_id: tourId },
      query: { status, cursor },
      signal,
    });
    for (const member of page.items) memberByUserId.set(member.userId, member);
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
  return [...memberByUserId.values()];
}

/** All members with `status`, oldest first. A ride needs every name, also without a signal. */
export function buildMembersQueryOptions(
  tourId: string,
  status: MemberStatus = "joined",
): MembersQueryOptions {
  return queryOptions<TourMemberResponse[]>({
    queryKey: listTourMembersQueryKey({ path: { tour_id: tourId }, query: { status } }),
    queryFn: ({ signal }) => fetchAllMembers(tourId, status, signal),
  });
}

export function useMembersQuery(
  tourId: string,
  status?: MemberStatus,
): UseQueryResult<TourMemberResponse[]> {
  return useQuery(buildMembersQueryOptions(tourId, status));
}

export function useTourMutation(
  tourId: string,
): UseMutationResult<TourOrPreviewResponse, Error, TourAction> {
  const queryClient = useQueryClient();
  const path = { tour_id: tourId };
  return useMutation({
    mutationFn: async (action) => (await REQUEST_BY_TOUR_ACTION[action]({ path })).data,
    onSuccess: (tour) => queryClient.setQueryData(getTourOptions({ path }).queryKey, tour),
    onError: (error) => showErrorToast(error),
    // The response has already updated the screen, so the mutation does not wait for the lists.
    onSettled: () => void invalidateTags(queryClient, "tours", "notifications"),
  });
}

/** The host's actions on one member. */
export function useMemberMutation(
  tourId: string,
  userId: string,
): UseMutationResult<unknown, Error, MemberAction> {
  const queryClient = useQueryClient();
  const path = { tour_id: tourId, user_id: userId };
  return useMutation({
    mutationFn: (action) => REQUEST_BY_MEMBER_ACTION[action]({ path }),
    onError: (error) => showErrorToast(error),
    onSettled: () => invalidateTags(queryClient, "tours", "notifications"),
  });
}

export function useInviteFriendsMutation(
  tourId: string,
): UseMutationResult<unknown, Error, string[]> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (userIds) => inviteFriends({ path: { tour_id: tourId }, body: { userIds } }),
    // A refusal usually means that the friend list has changed.
    onSettled: () => void invalidateTags(queryClient, "tours", "friends", "notifications"),
  });
}

/** Invalidates one tour and its members. */
export function invalidateTour(queryClient: QueryClient, tourId: string): Promise<void> {
  const queryKey = [{ tags: ["tours"], path: { tour_id: tourId } }];
  return queryClient.invalidateQueries({ queryKey });
}

export function useRefreshTour(tourId: string): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => invalidateTour(queryClient, tourId);
}
