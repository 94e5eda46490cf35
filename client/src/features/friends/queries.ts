import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import {
  acceptFriendRequest,
  declineFriendRequest,
  type FriendRequestsResponse,
  removeFriend,
  type RiderProfileResponse,
  type RiderResponse,
  sendFriendRequest,
  type UserSummary,
  withdrawFriendRequest,
} from "../../api/generated";
import {
  getRiderProfileOptions,
  listFriendRequestsOptions,
  listFriendsOptions,
  searchRidersOptions,
} from "../../api/generated/@tanstack/react-query.gen";
import { invalidateTags } from "../../api/queryClient";
import { showErrorToast, showToast } from "../../components/overlays/toasts";

const REQUEST_BY_ACTION = {
  request: sendFriendRequest,
  withdraw: withdrawFriendRequest,
  accept: acceptFriendRequest,
  decline: declineFriendRequest,
  remove: removeFriend,
};

type FriendshipAction = keyof typeof REQUEST_BY_ACTION;

/** All friends, sorted by nickname. */
export function useFriendsQuery(): UseQueryResult<UserSummary[]> {
  return useQuery(listFriendsOptions());
}

export function useFriendRequestsQuery(): UseQueryResult<FriendRequestsResponse> {
  return useQuery(listFriendRequestsOptions());
}

export function useRiderSearchQuery(nickname: string): UseQueryResult<RiderResponse[]> {
  return useQuery({
    ...searchRidersOptions({ query: { q: nickname } }),
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

export function useRiderProfileQuery(riderId: string): UseQueryResult<RiderProfileResponse> {
  return useQuery(getRiderProfileOptions({ path: { rider_id: riderId } }));
}

/** Returns a function that refetches everything that a rider's screen shows. */
export function useRefreshRider(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => invalidateTags(queryClient, "friends", "posts");
}

export function useFriendshipMutation(
  rider: UserSummary,
): UseMutationResult<unknown, Error, FriendshipAction> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (action) => REQUEST_BY_ACTION[action]({ path: { rider_id: rider.id } }),
    onSuccess: (_response, action) => {
      if (action === "accept") showToast("success", `You and ${rider.nickname} are friends now.`);
    },
    onError: (error) => showErrorToast(error),
    // A failure usually means that the other rider changed the friendship first.
    onSettled: () => invalidateTags(queryClient, "friends", "notifications", "tours"),
  });
}
