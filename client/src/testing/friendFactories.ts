import type { FriendshipState, RiderProfileResponse } from "../api/generated";
import { buildRider } from "./factories";

export function buildRiderProfile(
  nickname: string,
  friendshipState: FriendshipState,
): RiderProfileResponse {
  return {
    user: buildRider(nickname),
    friendshipState,
    joinedAt: "2026-06-15T12:00:00Z",
    friendCount: 3,
    finishedTourCount: 7,
    mutualFriends: [],
  };
}
