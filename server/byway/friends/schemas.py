from datetime import datetime
from enum import StrEnum, auto

from byway.common.schemas import ApiModel
from byway.users.schemas import UserSummary


class FriendshipState(StrEnum):
    """How a rider relates to the viewer."""

    SELF = auto()
    NONE = auto()
    REQUEST_SENT = auto()
    REQUEST_RECEIVED = auto()
    FRIENDS = auto()


class RiderResponse(ApiModel):
    user: UserSummary
    friendship_state: FriendshipState


class RiderProfileResponse(RiderResponse):
    joined_at: datetime
    friend_count: int
    finished_tour_count: int
    mutual_friends: list[UserSummary]


class FriendRequestsResponse(ApiModel):
    received: list[UserSummary]
    sent: list[UserSummary]
