from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from byway.common.errors import NotFoundError
from byway.stamps.models import StampCheckIn, StampSpot, StampTour
from byway.stamps.schemas import StampTourDraft, StampTourResponse


async def create_stamp_tour(session: AsyncSession, draft: StampTourDraft) -> StampTour:
    spots = [
        StampSpot(order=order, name=spot.name, lat=spot.lat, lon=spot.lon, radius_m=draft.radius_m)
        for order, spot in enumerate(draft.spots)
    ]
    stamp_tour = StampTour(title=draft.title, description=draft.description, spots=spots)
    session.add(stamp_tour)
    await session.flush()
    return stamp_tour


async def get_stamp_tour(
    session: AsyncSession, stamp_tour_id: UUID, user_id: UUID
) -> StampTourResponse:
    stamp_tour = await session.get(
        StampTour, stamp_tour_id, options=[selectinload(StampTour.spots)]
    )
    if stamp_tour is None:
        raise NotFoundError(f"stamp_tour_id={stamp_tour_id} does not exist")
    check_ins = await session.scalars(
        select(StampCheckIn)
        .join(StampCheckIn.spot)
        .where(StampCheckIn.user_id == user_id, StampSpot.stamp_tour_id == stamp_tour_id)
    )
    return StampTourResponse(
        id=stamp_tour.id,
        title=stamp_tour.title,
        description=stamp_tour.description,
        spots=stamp_tour.spots,
        check_ins=check_ins.all(),
    )
