from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from byway.common.errors import NotFoundError
from byway.friends.service import delete_friendship, lock_rider_pair
from byway.moderation.models import Block
from byway.tours.pending_members import cancel_requests_between
from byway.users.models import User


async def get_active_rider(session: AsyncSession, rider_id: UUID) -> User:
    """Ignore blocks, so that blocking first does not protect a rider from a block or a report."""
    rider = await session.get(User, rider_id)
    if rider is None or rider.nickname is None or rider.deletion_requested_at is not None:
        raise NotFoundError(f"rider_id={rider_id} does not exist")
    return rider


async def create_block(session: AsyncSession, rider_id: UUID, blocker_id: UUID) -> None:
    await lock_rider_pair(session, rider_id, blocker_id)
    await get_active_rider(session, rider_id)
    await session.execute(
        insert(Block).values(blocker_id=blocker_id, blocked_id=rider_id).on_conflict_do_nothing()
    )
    await cancel_requests_between(session, rider_id, blocker_id)
    await delete_friendship(session, rider_id, blocker_id)


async def delete_block(session: AsyncSession, rider_id: UUID, blocker_id: UUID) -> None:
    await session.execute(delete(Block).filter_by(blocker_id=blocker_id, blocked_id=rider_id))


async def list_blocked_users(session: AsyncSession, blocker_id: UUID) -> Sequence[User]:
    users = await session.scalars(
        select(User)
        .join(Block, Block.blocked_id == User.id)
        .where(Block.blocker_id == blocker_id, User.deletion_requested_at.is_(None))
        .order_by(User.nickname_key)
    )
    return users.all()
