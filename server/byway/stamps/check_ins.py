from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from byway.common.errors import NotFoundError
from byway.common.geometry import calculate_distance_m
from byway.common.pagination import PageRequest, fetch_page
from byway.resources import Resources
from byway.stamps.errors import CheckInInaccurateError, CheckInOutOfRangeError
from byway.stamps.models import StampCheckIn, StampSpot
from byway.stamps.schemas import CheckInRequest, CollectedStampPage

MAX_ACCURACY_M = 50


def validate_fix(spot: StampSpot, request: CheckInRequest) -> None:
    if request.accuracy_m > MAX_ACCURACY_M:
        raise CheckInInaccurateError(f"accuracy_m={request.accuracy_m} exceeds {MAX_ACCURACY_M=}")
    distance_m = calculate_distance_m((request.lat, request.lon), (spot.lat, spot.lon))
    if distance_m > spot.radius_m:
        raise CheckInOutOfRangeError(f"{distance_m=:.1f} exceeds radius_m={spot.radius_m}")


async def create_check_in(
    session: AsyncSession,
    resources: Resources,
    spot_id: UUID,
    user_id: UUID,
    request: CheckInRequest,
) -> StampCheckIn:
    """Return the rider's one check-in at the spot. A repeated request changes nothing."""
    spot = await session.get(StampSpot, spot_id, options=[joinedload(StampSpot.stamp_tour)])
    if spot is None:
        raise NotFoundError(f"spot_id={spot_id} does not exist")
    validate_fix(spot, request)

    # Clamped instead of rejected, so that a wrong device clock does not cost a stamp.
    now = resources.get_current_time()
    created_at = min(max(request.created_at or now, spot.stamp_tour.created_at), now)
    await session.execute(
        insert(StampCheckIn)
        .values(
            user_id=user_id,
            spot_id=spot_id,
            lat=request.lat,
            lon=request.lon,
            created_at=created_at,
        )
        .on_conflict_do_nothing()
    )
    statement = select(StampCheckIn).filter_by(user_id=user_id, spot_id=spot_id)
    return (await session.scalars(statement)).one()


async def list_collected_stamps(
    session: AsyncSession, user_id: UUID, page_request: PageRequest
) -> CollectedStampPage:
    check_ins, next_cursor = await fetch_page(
        session,
        select(StampCheckIn).filter_by(user_id=user_id).options(joinedload(StampCheckIn.spot)),
        page_request,
        time_column=StampCheckIn.created_at,
        id_column=StampCheckIn.id,
    )
    return CollectedStampPage(items=check_ins, next_cursor=next_cursor)
