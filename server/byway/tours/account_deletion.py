from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from byway.notifications.models import NotificationType
from byway.resources import Resources
from byway.tours.access import has_member, lock_tours
from byway.tours.lifecycle import end_tour, notify_members
from byway.tours.membership import leave_tour
from byway.tours.models import ACTIVE_TOUR_STATUSES, MemberStatus, Tour, TourMember, TourStatus


async def detach_host(
    session: AsyncSession, resources: Resources, tour: Tour, host_id: UUID
) -> None:
    if tour.status in ACTIVE_TOUR_STATUSES:
        await end_tour(session, resources, tour, TourStatus.CANCELLED)
        await notify_members(session, resources, tour, NotificationType.TOUR_CANCELLED, host_id)
    tour.host_id = None
    tour.description = ""


async def delete_orphaned_tours(session: AsyncSession, tour_ids: list[UUID]) -> None:
    """A tour outlives its host only for the history and messages of riders who ever joined it."""
    joins = select(TourMember).where(
        TourMember.tour_id == Tour.id, TourMember.joined_at.is_not(None)
    )
    await session.execute(
        delete(Tour).where(Tour.id.in_(tour_ids), Tour.host_id.is_(None), ~joins.exists())
    )


async def detach_user_from_tours(
    session: AsyncSession, resources: Resources, user_id: UUID
) -> None:
    """Cancel the tours that `user_id` hosts, and delete their memberships."""
    tours = await lock_tours(session, has_member(user_id, *MemberStatus))
    for tour in tours:
        if tour.host_id == user_id:
            await detach_host(session, resources, tour, user_id)
        await leave_tour(session, resources, tour, user_id)
    await session.execute(delete(TourMember).where(TourMember.user_id == user_id))
    await delete_orphaned_tours(session, [tour.id for tour in tours])
