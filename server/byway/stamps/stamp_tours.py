from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from byway.common.errors import NotFoundError
from byway.common.geometry import encode_polyline
from byway.common.pagination import PageRequest, fetch_page
from byway.stamps.models import StampCheckIn, StampSpot, StampTour
from byway.stamps.schemas import StampTourDraft, StampTourPage, StampTourResponse, StampTourSummary


async def create_stamp_tour(session: AsyncSession, draft: StampTourDraft) -> StampTour:
    spots = [
        StampSpot(order=order, name=spot.name, lat=spot.lat, lon=spot.lon, radius_m=draft.radius_m)
        for order, spot in enumerate(draft.spots)
    ]
    stamp_tour = StampTour(title=draft.title, description=draft.description, spots=spots)
    session.add(stamp_tour)
    await session.flush()
    return stamp_tour


async def fetch_check_ins(
    session: AsyncSession, stamp_tour_ids: list[UUID], user_id: UUID
) -> Sequence[StampCheckIn]:
    statement = (
        select(StampCheckIn)
        .join(StampCheckIn.spot)
        .where(StampCheckIn.user_id == user_id, StampSpot.stamp_tour_id.in_(stamp_tour_ids))
    )
    return (await session.scalars(statement)).all()


def summarize_stamp_tour(stamp_tour: StampTour, stamped_spot_ids: set[UUID]) -> StampTourSummary:
    spots = stamp_tour.spots
    return StampTourSummary(
        id=stamp_tour.id,
        title=stamp_tour.title,
        description=stamp_tour.description,
        spot_count=len(spots),
        spots_polyline=encode_polyline([(spot.lat, spot.lon) for spot in spots]),
        stamped_spot_orders=[spot.order for spot in spots if spot.id in stamped_spot_ids],
    )


async def list_stamp_tours(
    session: AsyncSession, user_id: UUID, page_request: PageRequest
) -> StampTourPage:
    stamp_tours, next_cursor = await fetch_page(
        session,
        select(StampTour).options(selectinload(StampTour.spots)),
        page_request,
        time_column=StampTour.created_at,
        id_column=StampTour.id,
    )
    check_ins = await fetch_check_ins(session, [tour.id for tour in stamp_tours], user_id)
    stamped_spot_ids = {check_in.spot_id for check_in in check_ins}
    return StampTourPage(
        items=[summarize_stamp_tour(tour, stamped_spot_ids) for tour in stamp_tours],
        next_cursor=next_cursor,
    )


async def get_stamp_tour(
    session: AsyncSession, stamp_tour_id: UUID, user_id: UUID
) -> StampTourResponse:
    stamp_tour = await session.get(
        StampTour, stamp_tour_id, options=[selectinload(StampTour.spots)]
    )
    if stamp_tour is None:
        raise NotFoundError(f"stamp_tour_id={stamp_tour_id} does not exist")
    return StampTourResponse(
        id=stamp_tour.id,
        title=stamp_tour.title,
        description=stamp_tour.description,
        spots=stamp_tour.spots,
        check_ins=await fetch_check_ins(session, [stamp_tour_id], user_id),
    )
