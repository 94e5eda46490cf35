"""Builds a viewer's responses from tours, with a constant number of queries."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import select, true
from sqlalchemy.ext.asyncio import AsyncSession

from byway.tours.access import is_tour_visible, load_route, select_visible_tours
from byway.tours.models import MemberStatus, Tour, TourMember
from byway.tours.schemas import (
    TourMemberSummary,
    TourOrPreviewResponse,
    TourPreviewResponse,
    TourResponse,
    TourSummary,
)
from byway.users.models import User
from byway.users.visibility import is_user_visible_to

FIRST_MEMBER_COUNT = 3


async def fetch_viewer_statuses(
    session: AsyncSession, tour_ids: Collection[UUID], viewer_id: UUID
) -> dict[UUID, MemberStatus]:
    members = await session.scalars(
        select(TourMember).where(TourMember.user_id == viewer_id, TourMember.tour_id.in_(tour_ids))
    )
    return {member.tour_id: member.status for member in members}


async def fetch_first_members(
    session: AsyncSession, tour_ids: Collection[UUID], viewer_id: UUID
) -> defaultdict[UUID, list[TourMemberSummary]]:
    first_members = (
        select(TourMember)
        .join(TourMember.user)
        .where(TourMember.tour_id == Tour.id, TourMember.status == MemberStatus.JOINED)
        .where(is_user_visible_to(viewer_id))
        .order_by(TourMember.updated_at)
        .limit(FIRST_MEMBER_COUNT)
        .correlate(Tour)
        .lateral()
    )
    rows = await session.execute(
        select(Tour.id, User, first_members.c.join_order)
        .join_from(Tour, first_members, true())
        .join(User, User.id == first_members.c.user_id)
        .where(Tour.id.in_(tour_ids))
        .order_by(first_members.c.updated_at)
    )
    members_by_tour_id = defaultdict(list)
    for tour_id, user, join_order in rows:
        members_by_tour_id[tour_id].append(TourMemberSummary(user=user, join_order=join_order))
    return members_by_tour_id


async def add_member_fields(
    session: AsyncSession, summaries: Sequence[TourSummary], viewer_id: UUID
) -> None:
    tour_ids = [summary.id for summary in summaries]
    viewer_statuses = await fetch_viewer_statuses(session, tour_ids, viewer_id)
    first_members = await fetch_first_members(session, tour_ids, viewer_id)
    for summary in summaries:
        summary.viewer_status = viewer_statuses.get(summary.id)
        summary.first_members = first_members[summary.id]


async def build_tour_summaries(
    session: AsyncSession, tours: Sequence[Tour], viewer_id: UUID
) -> list[TourSummary]:
    summaries = [TourSummary.model_validate(tour) for tour in tours]
    await add_member_fields(session, summaries, viewer_id)
    return summaries


async def load_tour_summaries(
    session: AsyncSession, tour_ids: Collection[UUID], viewer_id: UUID
) -> dict[UUID, TourSummary]:
    """Return the summaries of those `tour_ids` that `viewer_id` may see, by id."""
    tours = await session.scalars(select_visible_tours(viewer_id).where(Tour.id.in_(tour_ids)))
    return {
        summary.id: summary
        for summary in await build_tour_summaries(session, tours.all(), viewer_id)
    }


async def build_tour_response(session: AsyncSession, tour: Tour, viewer_id: UUID) -> TourResponse:
    await load_route(session, tour)
    response = TourResponse.model_validate(tour)
    await add_member_fields(session, [response], viewer_id)
    return response


async def build_tour_or_preview(
    session: AsyncSession, tour: Tour, viewer_id: UUID
) -> TourOrPreviewResponse:
    if await is_tour_visible(session, tour.id, viewer_id):
        return await build_tour_response(session, tour, viewer_id)
    viewer_statuses = await fetch_viewer_statuses(session, [tour.id], viewer_id)
    preview = TourPreviewResponse.model_validate(tour)
    preview.viewer_status = viewer_statuses.get(tour.id)
    return preview
