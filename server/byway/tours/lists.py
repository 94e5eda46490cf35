from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, SelectBase, and_, any_, func, or_
from sqlalchemy.ext.asyncio import AsyncSession

from byway.common.pagination import PageRequest, fetch_page
from byway.friends.queries import select_friend_ids
from byway.tours.access import select_member_tour_ids
from byway.tours.models import (
    IS_PUBLIC_AND_ACTIVE,
    MAX_RIDE_DURATION,
    MemberStatus,
    Tour,
    TourStatus,
    TourVisibility,
)
from byway.tours.schemas import TourPage, TourSummary
from byway.tours.summaries import select_tour_summaries

POPULAR_TOUR_COUNT = 50


def build_any_of(ids: SelectBase) -> ColumnElement[bool]:
    """Build `ANY (ARRAY (ids))`, which makes PostgreSQL look up each of `ids` in an index.

    With `IN (ids)`, it scans all tours for a rider who has a few hundred friends or tours.
    """
    return any_(func.array(ids.scalar_subquery()))


def is_upcoming(now: datetime) -> ColumnElement[bool]:
    """A tour that its host never starts stops being upcoming when it would have finished."""
    return or_(
        Tour.status == TourStatus.LIVE,
        and_(Tour.status == TourStatus.PLANNED, Tour.start_at > now - MAX_RIDE_DURATION),
    )


async def fetch_tour_page(
    session: AsyncSession,
    viewer_id: UUID,
    page_request: PageRequest,
    *conditions: ColumnElement[bool],
    ascending: bool,
) -> TourPage:
    summaries, next_cursor = await fetch_page(
        session,
        select_tour_summaries(viewer_id).where(*conditions),
        page_request,
        time_column=Tour.start_at,
        id_column=Tour.id,
        ascending=ascending,
    )
    return TourPage(items=summaries, next_cursor=next_cursor)


async def list_popular_tours(
    session: AsyncSession, viewer_id: UUID, now: datetime
) -> list[TourSummary]:
    summaries = await session.scalars(
        select_tour_summaries(viewer_id)
        .where(IS_PUBLIC_AND_ACTIVE, is_upcoming(now))
        .order_by(Tour.popularity_score.desc(), Tour.created_at.desc())
        .limit(POPULAR_TOUR_COUNT)
    )
    return list(summaries)


async def list_friends_tours(
    session: AsyncSession, viewer_id: UUID, page_request: PageRequest, now: datetime
) -> TourPage:
    return await fetch_tour_page(
        session,
        viewer_id,
        page_request,
        Tour.host_id == build_any_of(select_friend_ids(viewer_id)),
        Tour.visibility != TourVisibility.INVITE_ONLY,
        is_upcoming(now),
        ascending=True,
    )


async def list_upcoming_tours(
    session: AsyncSession, viewer_id: UUID, page_request: PageRequest, now: datetime
) -> TourPage:
    tour_ids = select_member_tour_ids(viewer_id, MemberStatus.JOINED, MemberStatus.INVITED)
    is_member = Tour.id == build_any_of(tour_ids)
    return await fetch_tour_page(
        session, viewer_id, page_request, is_member, is_upcoming(now), ascending=True
    )


async def list_past_tours(
    session: AsyncSession, viewer_id: UUID, page_request: PageRequest, now: datetime
) -> TourPage:
    is_member = Tour.id == build_any_of(select_member_tour_ids(viewer_id, MemberStatus.JOINED))
    return await fetch_tour_page(
        session, viewer_id, page_request, is_member, ~is_upcoming(now), ascending=False
    )
