from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, CompoundSelect, Select, and_, or_, select, union_all

from byway.friends.models import Friendship, FriendshipStatus
from byway.users.models import User
from byway.users.visibility import is_user_visible_to


def select_friend_ids(user_id: UUID) -> CompoundSelect[UUID]:
    is_accepted = Friendship.status == FriendshipStatus.ACCEPTED
    return union_all(
        select(Friendship.addressee_id).where(Friendship.requester_id == user_id, is_accepted),
        select(Friendship.requester_id).where(Friendship.addressee_id == user_id, is_accepted),
    )


def is_friendship_between(user_id: UUID, other_user_ids: Sequence[UUID]) -> ColumnElement[bool]:
    return or_(
        and_(Friendship.requester_id == user_id, Friendship.addressee_id.in_(other_user_ids)),
        and_(Friendship.addressee_id == user_id, Friendship.requester_id.in_(other_user_ids)),
    )


def select_visible_riders(viewer_id: UUID) -> Select[User]:
    return select(User).where(is_user_visible_to(viewer_id))


def select_friends(viewer_id: UUID) -> Select[User]:
    return (
        select_visible_riders(viewer_id)
        .where(User.id.in_(select_friend_ids(viewer_id)))
        .order_by(User.nickname_key)
    )


def select_pending_requesters(viewer_id: UUID) -> Select[User]:
    return (
        select_visible_riders(viewer_id)
        .join(Friendship, Friendship.requester_id == User.id)
        .where(Friendship.addressee_id == viewer_id, Friendship.status == FriendshipStatus.PENDING)
        .order_by(Friendship.created_at.desc())
    )


def select_pending_addressees(viewer_id: UUID) -> Select[User]:
    return (
        select_visible_riders(viewer_id)
        .join(Friendship, Friendship.addressee_id == User.id)
        .where(Friendship.requester_id == viewer_id, Friendship.status == FriendshipStatus.PENDING)
        .order_by(Friendship.created_at.desc())
    )
