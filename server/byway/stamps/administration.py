"""Stamp tours as the operator sees them: with the stamps of all riders."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Row, Select, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from byway.common.errors import NotFoundError
from byway.stamps.models import StampCheckIn, StampTour


def select_with_stamp_counts() -> Select[StampTour, int]:
    return (
        select(StampTour, func.count(StampCheckIn.id))
        .join(StampTour.spots)
        .outerjoin(StampCheckIn)
        .group_by(StampTour.id)
    )


async def list_with_stamp_counts(session: AsyncSession) -> Sequence[Row[StampTour, int]]:
    rows = await session.execute(select_with_stamp_counts().order_by(StampTour.created_at))
    return rows.all()


async def get_with_stamp_count(session: AsyncSession, stamp_tour_id: UUID) -> Row[StampTour, int]:
    rows = await session.execute(select_with_stamp_counts().where(StampTour.id == stamp_tour_id))
    row = rows.one_or_none()
    if row is None:
        raise NotFoundError(f"stamp_tour_id={stamp_tour_id} does not exist")
    return row


async def delete_stamp_tour(session: AsyncSession, stamp_tour_id: UUID) -> None:
    """The foreign keys cascade to its spots and their check-ins."""
    await session.execute(delete(StampTour).filter_by(id=stamp_tour_id))
