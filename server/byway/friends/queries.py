from uuid import UUID

from sqlalchemy import CompoundSelect, select, union_all

from byway.friends.models import Friendship, FriendshipStatus


def select_friend_ids(user_id: UUID) -> CompoundSelect[UUID]:
    is_accepted = Friendship.status == FriendshipStatus.ACCEPTED
    return union_all(
        select(Friendship.addressee_id).where(Friendship.requester_id == user_id, is_accepted),
        select(Friendship.requester_id).where(Friendship.addressee_id == user_id, is_accepted),
    )
