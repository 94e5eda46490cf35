from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, SelectBase, and_, any_, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from byway.common.pagination import PageRequest, fetch_page
from byway.friends.queries import select_friend_ids
from byway.tours.access import require_host, select_member_tour_ids, select_visible_tours
from byway.tours.models import (
    IS_PUBLIC_AND_ACTIVE,
    MAX_RIDE_DURATION,
    MemberStatus,
    Tour,
    TourMember,
    TourStatus,
    TourVisibility,
)
from byway.tours.responses import build_tour_summaries
from byway.tours.schemas import TourMemberPage, TourMemberResponse, TourPage, TourSummary
from byway.users.visibility import is_user_visible_to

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


async def fetch_card_page(
    session: AsyncSession,
    viewer_id: UUID,
    page_request: PageRequest,
    *conditions: ColumnElement[bool],
    ascending: bool,
) -> TourPage:
    tours, next_cursor = await fetch_page(
        session,
        select_visible_tours(viewer_id).where(*conditions),
        page_request,
        time_column=Tour.start_at,
        id_column=Tour.id,
        ascending=ascending,
    )
    summaries = await build_tour_summaries(session, tours, viewer_id)
    return TourPage(items=summaries, next_cursor=next_cursor)


async def list_popular_tours(
    session: AsyncSession, viewer_id: UUID, now: datetime
) -> list[TourSummary]:
    tours = await session.scalars(
        select_visible_tours(viewer_id)
        .where(IS_PUBLIC_AND_ACTIVE, is_upcoming(now))
        .order_by(Tour.popularity_score.desc(), Tour.created_at.desc())
        .limit(POPULAR_TOUR_COUNT)
    )
    return await build_tour_summaries(session, tours.all(), viewer_id)


async def list_friends_tours(
    session: AsyncSession, viewer_id: UUID, page_request: PageRequest, now: datetime
) -> TourPage:
    return await fetch_card_page(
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
    return await fetch_card_page(
        session, viewer_id, page_request, is_member, is_upcoming(now), ascending=True
    )


async def list_past_tours(
    session: AsyncSession, viewer_id: UUID, page_request: PageRequest, now: datetime
) -> TourPage:
    is_member = Tour.id == build_any_of(select_member_tour_ids(viewer_id, MemberStatus.JOINED))
    return await fetch_card_page(
        session, viewer_id, page_request, is_member, ~is_upcoming(now), ascending=False
    )


async def list_members(
    session: AsyncSession,
    tour: Tour,
    viewer_id: UUID,
    status: MemberStatus,
    page_request: PageRequest,
) -> TourMemberPage:
    if status not in (MemberStatus.JOINED, MemberStatus.INVITED):
        require_host(tour, viewer_id)
    statement = (
        select(TourMember)
        .where(TourMember.tour_id == tour.id, TourMember.status == status)
        .join(TourMember.user)
        .options(contains_eager(TourMember.user))
    )
    # Riders of one group see each other despite a block, so that nobody goes missing on the road.
    viewer = await session.get(TourMember, (tour.id, viewer_id))
    if viewer is None or viewer.status is not MemberStatus.JOINED:
        statement = statement.where(is_user_visible_to(viewer_id))
    members, next_cursor = await fetch_page(
        session,
        statement,
        page_request,
        time_column=TourMember.updated_at,
        id_column=TourMember.user_id,
        ascending=True,
    )
    return TourMemberPage(
        items=[TourMemberResponse.model_validate(member) for member in members],
        next_cursor=next_cursor,
    )
