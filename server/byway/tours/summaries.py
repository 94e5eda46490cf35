"""A tour as a list shows it, read with its host and first members in one statement."""

from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import Select, case, select
from sqlalchemy.ext.asyncio import AsyncSession

from byway.common.projections import SchemaBundle, build_json_array, build_json_object
from byway.tours.access import has_full_access
from byway.tours.models import MemberStatus, Tour, TourMember
from byway.tours.schemas import TourSummary
from byway.users.models import User
from byway.users.visibility import is_user_visible_to

FIRST_MEMBER_COUNT = 3

USER_JSON = build_json_object(
    id=User.id, nickname=User.nickname, bike_model=User.bike_model, photo_url=User.photo_url
)
HOST_JSON = case((Tour.host_id.is_not(None), USER_JSON))
MEMBER_JSON = build_json_object(user=USER_JSON, join_order=TourMember.join_order)


def select_viewer_status(viewer_id: UUID) -> Select[MemberStatus]:
    """Select the status of `viewer_id` in the enclosing statement's `Tour`."""
    return select(TourMember.status).where(
        TourMember.tour_id == Tour.id, TourMember.user_id == viewer_id
    )


def select_first_members(viewer_id: UUID) -> Select[Any]:
    """Select the earliest members of the enclosing statement's `Tour`."""
    return (
        select(MEMBER_JSON)
        .join_from(TourMember, TourMember.user)
        .where(TourMember.tour_id == Tour.id, TourMember.status == MemberStatus.JOINED)
        .where(is_user_visible_to(viewer_id))
        .order_by(TourMember.updated_at)
        .limit(FIRST_MEMBER_COUNT)
        .correlate(Tour)
    )


def select_tour_summaries(viewer_id: UUID) -> Select[TourSummary]:
    """Select the tours to which `viewer_id` has full access."""
    summary = SchemaBundle(
        TourSummary,
        Tour.id,
        Tour.host_id,
        Tour.title,
        Tour.start_at,
        Tour.visibility,
        Tour.status,
        Tour.distance_m,
        Tour.duration_s,
        Tour.member_count,
        Tour.thumbnail_polyline,
        Tour.start_name,
        Tour.end_name,
        HOST_JSON.label("host"),
        select_viewer_status(viewer_id).label("viewer_status"),
        build_json_array(select_first_members(viewer_id)).label("first_members"),
    )
    return select(summary).outerjoin_from(Tour, Tour.host).where(has_full_access(viewer_id))


async def load_tour_summaries(
    session: AsyncSession, tour_ids: Collection[UUID], viewer_id: UUID
) -> dict[UUID, TourSummary]:
    """Return the summaries by id, without the tours that `viewer_id` may not see."""
    summaries = await session.scalars(select_tour_summaries(viewer_id).where(Tour.id.in_(tour_ids)))
    return {summary.id: summary for summary in summaries}
