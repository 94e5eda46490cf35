from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from byway.common.pagination import PageRequest, fetch_page
from byway.tours.access import require_host
from byway.tours.models import MemberStatus, Tour, TourMember
from byway.tours.schemas import TourMemberPage
from byway.users.models import User
from byway.users.visibility import is_user_visible_to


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
    viewer = await session.get(TourMember, (tour.id, viewer_id))
    is_viewer_joined = viewer is not None and viewer.status is MemberStatus.JOINED
    if is_viewer_joined and status is MemberStatus.JOINED:
        # Joined riders see each other despite a block, so that nobody goes missing on the road.
        statement = statement.where(User.deletion_requested_at.is_(None))
    else:
        statement = statement.where(is_user_visible_to(viewer_id))
    members, next_cursor = await fetch_page(
        session,
        statement,
        page_request,
        time_column=TourMember.updated_at,
        id_column=TourMember.user_id,
        ascending=True,
    )
    return TourMemberPage(items=members, next_cursor=next_cursor)
