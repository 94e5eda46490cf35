"""A stamp tour as the list shows it, read with its spots and a rider's stamps in one statement."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from byway.common.geometry import encode_polyline
from byway.common.pagination import PageRequest, fetch_page
from byway.common.projections import SchemaBundle, build_json_array
from byway.common.schemas import ApiModel
from byway.stamps.models import StampCheckIn, StampSpot, StampTour
from byway.stamps.schemas import StampTourPage, StampTourSummary


class StampTourRow(ApiModel):
    id: UUID
    title: str
    description: str
    created_at: datetime
    spot_coordinates: list[tuple[float, float]]
    stamped_spot_orders: list[int]


def select_stamp_tour_rows(user_id: UUID) -> Select[StampTourRow]:
    spots = select().where(StampSpot.stamp_tour_id == StampTour.id).order_by(StampSpot.order)
    spot_coordinates = spots.add_columns(func.json_build_array(StampSpot.lat, StampSpot.lon))
    stamped_spot_orders = spots.add_columns(StampSpot.order).where(
        StampSpot.id.in_(select(StampCheckIn.spot_id).filter_by(user_id=user_id))
    )
    return select(
        SchemaBundle(
            StampTourRow,
            StampTour.id,
            StampTour.title,
            StampTour.description,
            StampTour.created_at,
            build_json_array(spot_coordinates).label("spot_coordinates"),
            build_json_array(stamped_spot_orders).label("stamped_spot_orders"),
        )
    )


def build_summary(row: StampTourRow) -> StampTourSummary:
    return StampTourSummary(
        id=row.id,
        title=row.title,
        description=row.description,
        spot_count=len(row.spot_coordinates),
        spots_polyline=encode_polyline(row.spot_coordinates),
        stamped_spot_orders=row.stamped_spot_orders,
    )


async def list_stamp_tours(
    session: AsyncSession, user_id: UUID, page_request: PageRequest
) -> StampTourPage:
    rows, next_cursor = await fetch_page(
        session,
        select_stamp_tour_rows(user_id),
        page_request,
        time_column=StampTour.created_at,
        id_column=StampTour.id,
    )
    return StampTourPage(items=[build_summary(row) for row in rows], next_cursor=next_cursor)
