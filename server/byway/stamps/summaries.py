"""A stamp tour as the list shows it, read with its spots and a rider's stamps in one statement."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from byway.common.geometry import encode_polyline
from byway.common.pagination import PageRequest, fetch_page
from byway.common.projections import SchemaBundle, build_json_array, build_json_object
from byway.common.schemas import ApiModel
from byway.stamps.models import StampCheckIn, StampSpot, StampTour
from byway.stamps.schemas import StampTourPage, StampTourSummary


class SpotRow(ApiModel):
    order: int
    lat: float
    lon: float
    is_stamped: bool


class StampTourRow(ApiModel):
    id: UUID
    title: str
    description: str
    created_at: datetime
    spots: list[SpotRow]


def select_spots(user_id: UUID) -> Select[Any]:
    """Select the spots of the enclosing statement's `StampTour`."""
    spot = build_json_object(
        order=StampSpot.order,
        lat=StampSpot.lat,
        lon=StampSpot.lon,
        # With a join instead, PostgreSQL reads all of the rider's check-ins for each stamp tour.
        is_stamped=StampSpot.id.in_(select(StampCheckIn.spot_id).filter_by(user_id=user_id)),
    )
    return select(spot).where(StampSpot.stamp_tour_id == StampTour.id).order_by(StampSpot.order)


def select_stamp_tour_rows(user_id: UUID) -> Select[StampTourRow]:
    return select(
        SchemaBundle(
            StampTourRow,
            StampTour.id,
            StampTour.title,
            StampTour.description,
            StampTour.created_at,
            build_json_array(select_spots(user_id)).label("spots"),
        )
    )


def build_summary(row: StampTourRow) -> StampTourSummary:
    return StampTourSummary(
        id=row.id,
        title=row.title,
        description=row.description,
        spot_count=len(row.spots),
        spots_polyline=encode_polyline([(spot.lat, spot.lon) for spot in row.spots]),
        stamped_spot_orders=[spot.order for spot in row.spots if spot.is_stamped],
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
