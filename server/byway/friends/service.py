"""Changes to the friendship of two riders. Repeating any of them has no further effect."""

from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from byway.common.errors import InvalidInputError
from byway.friends.errors import FriendRequestNotPendingError
from byway.friends.models import Friendship, FriendshipStatus
from byway.friends.queries import is_friendship_between
from byway.friends.riders import get_friendship_state, get_visible_rider
from byway.friends.schemas import FriendshipState
from byway.notifications.models import NotificationType
from byway.notifications.service import create_notifications, delete_notifications_between
from byway.resources import Resources
from byway.users.models import User

FRIEND_NOTIFICATION_TYPES = (NotificationType.FRIEND_REQUEST, NotificationType.FRIEND_ACCEPTED)


async def lock_rider_pair(session: AsyncSession, rider_id: UUID, viewer_id: UUID) -> None:
    """Serialize the pair's requests and blocks, which may have no row of their own to lock."""
    if rider_id == viewer_id:
        raise InvalidInputError(f"rider_id={rider_id} is the current user", field="rider_id")
    await session.execute(
        select(User.id)
        .where(User.id.in_([viewer_id, rider_id]))
        .order_by(User.id)
        .with_for_update(key_share=True)
    )


async def lock_friendship(
    session: AsyncSession, rider_id: UUID, viewer_id: UUID
) -> FriendshipState:
    await lock_rider_pair(session, rider_id, viewer_id)
    await get_visible_rider(session, rider_id, viewer_id)
    return await get_friendship_state(session, rider_id, viewer_id)


async def delete_friendship(session: AsyncSession, rider_id: UUID, viewer_id: UUID) -> None:
    await session.execute(delete(Friendship).where(is_friendship_between(viewer_id, [rider_id])))
    await delete_notifications_between(session, rider_id, viewer_id, FRIEND_NOTIFICATION_TYPES)


async def answer_request(
    session: AsyncSession, rider_id: UUID, viewer_id: UUID, status: FriendshipStatus
) -> None:
    await session.execute(
        update(Friendship)
        .filter_by(requester_id=rider_id, addressee_id=viewer_id)
        .values(status=status)
    )
    await delete_notifications_between(session, rider_id, viewer_id, FRIEND_NOTIFICATION_TYPES)


async def send_request(
    session: AsyncSession, resources: Resources, rider_id: UUID, viewer_id: UUID
) -> None:
    """Request the friendship, or accept it if `rider_id` has already requested it."""
    state = await lock_friendship(session, rider_id, viewer_id)
    if state is FriendshipState.REQUEST_RECEIVED:
        await accept_request(session, resources, rider_id, viewer_id)
    elif state is FriendshipState.NONE:
        # A declined request may still occupy the pair's row.
        await delete_friendship(session, rider_id, viewer_id)
        session.add(
            Friendship(
                requester_id=viewer_id, addressee_id=rider_id, status=FriendshipStatus.PENDING
            )
        )
        await create_notifications(
            session,
            resources,
            type=NotificationType.FRIEND_REQUEST,
            target_id=viewer_id,
            actor_id=viewer_id,
            recipient_ids=[rider_id],
        )


async def accept_request(
    session: AsyncSession, resources: Resources, rider_id: UUID, viewer_id: UUID
) -> None:
    state = await lock_friendship(session, rider_id, viewer_id)
    if state is FriendshipState.FRIENDS:
        return
    if state is not FriendshipState.REQUEST_RECEIVED:
        raise FriendRequestNotPendingError(f"rider_id={rider_id} has no pending request")
    await answer_request(session, rider_id, viewer_id, FriendshipStatus.ACCEPTED)
    await create_notifications(
        session,
        resources,
        type=NotificationType.FRIEND_ACCEPTED,
        target_id=viewer_id,
        actor_id=viewer_id,
        recipient_ids=[rider_id],
    )


async def decline_request(session: AsyncSession, rider_id: UUID, viewer_id: UUID) -> None:
    if await lock_friendship(session, rider_id, viewer_id) is FriendshipState.REQUEST_RECEIVED:
        await answer_request(session, rider_id, viewer_id, FriendshipStatus.DECLINED)


async def withdraw_request(session: AsyncSession, rider_id: UUID, viewer_id: UUID) -> None:
    if await lock_friendship(session, rider_id, viewer_id) is FriendshipState.REQUEST_SENT:
        await delete_friendship(session, rider_id, viewer_id)


async def remove_friend(session: AsyncSession, rider_id: UUID, viewer_id: UUID) -> None:
    if await lock_friendship(session, rider_id, viewer_id) is FriendshipState.FRIENDS:
        await delete_friendship(session, rider_id, viewer_id)
