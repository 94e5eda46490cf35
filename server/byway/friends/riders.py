"""Other riders as the viewer sees them: search results and public profiles."""

import re
import sys
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import and_, desc, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from byway.common.errors import NotFoundError
from byway.friends.models import Friendship, FriendshipStatus
from byway.friends.queries import (
    is_friendship_between,
    select_friend_ids,
    select_friends,
    select_visible_riders,
)
from byway.friends.schemas import FriendshipState, RiderProfileResponse, RiderResponse
from byway.users.models import User
from byway.users.nicknames import build_nickname_key, remove_accents
from byway.users.schemas import UserSummary
from byway.users.totals import select_finished_tour_count

MAX_SEARCH_RESULT_COUNT = 20
# Without three adjacent letters or digits, a substring search reads the whole trigram index.
TRIGRAM_PATTERN = re.compile(r"[^\W_]{3}")


async def get_visible_rider(session: AsyncSession, rider_id: UUID, viewer_id: UUID) -> User:
    rider = await session.scalar(select_visible_riders(viewer_id).where(User.id == rider_id))
    if rider is None:
        raise NotFoundError(f"rider_id={rider_id} does not exist")
    return rider


async def load_friendship_states(
    session: AsyncSession, rider_ids: Sequence[UUID], viewer_id: UUID
) -> dict[UUID, FriendshipState]:
    states = dict.fromkeys(rider_ids, FriendshipState.NONE) | {viewer_id: FriendshipState.SELF}
    friendships = await session.scalars(
        select(Friendship).where(
            is_friendship_between(viewer_id, rider_ids),
            Friendship.status != FriendshipStatus.DECLINED,
        )
    )
    for friendship in friendships:
        if friendship.requester_id == viewer_id:
            rider_id, pending_state = friendship.addressee_id, FriendshipState.REQUEST_SENT
        else:
            rider_id, pending_state = friendship.requester_id, FriendshipState.REQUEST_RECEIVED
        is_accepted = friendship.status is FriendshipStatus.ACCEPTED
        states[rider_id] = FriendshipState.FRIENDS if is_accepted else pending_state
    return states


async def get_friendship_state(
    session: AsyncSession, rider_id: UUID, viewer_id: UUID
) -> FriendshipState:
    return (await load_friendship_states(session, [rider_id], viewer_id))[rider_id]


async def find_users_by_nickname(session: AsyncSession, viewer_id: UUID, query: str) -> list[User]:
    """Return the nicknames that start with `query`, and then those that contain it."""
    nickname_key = build_nickname_key(query)
    search_key = remove_accents(nickname_key)
    if not search_key:
        return []
    # Unlike LIKE, a range uses the index in a prepared statement's generic plan too.
    has_prefix = and_(
        User.nickname_search_key >= search_key,
        User.nickname_search_key < search_key + chr(sys.maxunicode),
    )
    riders = select_visible_riders(viewer_id)
    users = list(
        await session.scalars(
            riders.where(has_prefix)
            .order_by(User.nickname_search_key, desc(User.nickname_key == nickname_key))
            .limit(MAX_SEARCH_RESULT_COUNT)
        )
    )
    remaining_count = MAX_SEARCH_RESULT_COUNT - len(users)
    if remaining_count > 0 and TRIGRAM_PATTERN.search(search_key):
        has_substring = User.nickname_search_key.contains(search_key, autoescape=True)
        users += await session.scalars(
            riders.where(has_substring, ~has_prefix).limit(remaining_count)
        )
    return users


async def search_riders(session: AsyncSession, viewer_id: UUID, query: str) -> list[RiderResponse]:
    users = await find_users_by_nickname(session, viewer_id, query)
    states = await load_friendship_states(session, [user.id for user in users], viewer_id)
    return [
        RiderResponse(user=UserSummary.model_validate(user), friendship_state=states[user.id])
        for user in users
    ]


async def load_profile(
    session: AsyncSession, rider_id: UUID, viewer_id: UUID
) -> RiderProfileResponse:
    rider = await get_visible_rider(session, rider_id, viewer_id)
    friend_count = select(func.count()).select_from(select_friends(rider_id).subquery())
    mutual_friends = await session.scalars(
        select_friends(viewer_id).where(User.id.in_(select_friend_ids(rider_id)))
    )
    return RiderProfileResponse(
        user=UserSummary.model_validate(rider),
        friendship_state=await get_friendship_state(session, rider_id, viewer_id),
        joined_at=rider.created_at,
        friend_count=(await session.scalars(friend_count)).one(),
        finished_tour_count=(await session.scalars(select_finished_tour_count(rider_id))).one(),
        mutual_friends=[UserSummary.model_validate(friend) for friend in mutual_friends],
    )
