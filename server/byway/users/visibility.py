from uuid import UUID

from sqlalchemy import ColumnElement, CompoundSelect, and_, select, union_all

from byway.moderation.models import Block
from byway.users.models import User


def select_blocked_user_ids(user_id: UUID) -> CompoundSelect[UUID]:
    """Select the riders whom `user_id` blocked, and those who blocked `user_id`."""
    return union_all(
        select(Block.blocked_id).where(Block.blocker_id == user_id),
        select(Block.blocker_id).where(Block.blocked_id == user_id),
    )


def is_user_visible_to(viewer_id: UUID) -> ColumnElement[bool]:
    """Build the condition on a joined `User` that every list and detail of riders applies."""
    return and_(
        User.nickname.is_not(None),
        User.deletion_requested_at.is_(None),
        User.id.not_in(select_blocked_user_ids(viewer_id)),
    )
