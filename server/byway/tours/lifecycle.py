"""Status changes. Each function takes a locked tour, and repeating it changes nothing."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from byway.chat.signal_positions import erase_signal_positions
from byway.notifications.models import NotificationType
from byway.notifications.service import create_notifications
from byway.realtime.publishing import publish_tour_status_after_commit
from byway.resources import Resources
from byway.tours.access import select_joined_member_ids
from byway.tours.errors import (
    StartTooEarlyError,
    TourEndedError,
    TourNotLiveError,
    TourNotPlannedError,
)
from byway.tours.models import ACTIVE_TOUR_STATUSES, Tour, TourStatus
from byway.tours.pending_members import close_pending_memberships

START_WINDOW = timedelta(hours=2)


def require_planned(tour: Tour) -> None:
    if tour.status is not TourStatus.PLANNED:
        raise TourNotPlannedError(f"tour_id={tour.id} has status={tour.status}")


def require_active(tour: Tour) -> None:
    if tour.status not in ACTIVE_TOUR_STATUSES:
        raise TourEndedError(f"tour_id={tour.id} has status={tour.status}")


async def notify_members(
    session: AsyncSession, resources: Resources, tour: Tour, type: NotificationType, host_id: UUID
) -> None:
    await create_notifications(
        session,
        resources,
        type=type,
        target_id=tour.id,
        actor_id=host_id,
        recipient_ids=select_joined_member_ids(tour.id),
    )


async def start_tour(
    session: AsyncSession, resources: Resources, tour: Tour, host_id: UUID
) -> None:
    if tour.status is TourStatus.LIVE:
        return
    require_planned(tour)
    now = resources.get_current_time()
    if tour.start_at - now > START_WINDOW:
        raise StartTooEarlyError(
            f"start_at={tour.start_at.isoformat()} is more than START_WINDOW={START_WINDOW} away"
        )
    tour.status = TourStatus.LIVE
    tour.started_at = now
    publish_tour_status_after_commit(session, resources, tour.id, tour.status)
    await notify_members(session, resources, tour, NotificationType.TOUR_STARTED, host_id)


async def end_tour(
    session: AsyncSession, resources: Resources, tour: Tour, status: TourStatus
) -> None:
    tour.status = status
    await close_pending_memberships(session, tour)
    await erase_signal_positions(session, tour.id)
    publish_tour_status_after_commit(session, resources, tour.id, status)


async def finish_tour(session: AsyncSession, resources: Resources, tour: Tour) -> None:
    if tour.status is TourStatus.FINISHED:
        return
    if tour.status is not TourStatus.LIVE:
        raise TourNotLiveError(f"tour_id={tour.id} has status={tour.status}")
    await end_tour(session, resources, tour, TourStatus.FINISHED)


async def cancel_tour(
    session: AsyncSession, resources: Resources, tour: Tour, host_id: UUID
) -> None:
    if tour.status is TourStatus.CANCELLED:
        return
    require_planned(tour)
    await end_tour(session, resources, tour, TourStatus.CANCELLED)
    await notify_members(session, resources, tour, NotificationType.TOUR_CANCELLED, host_id)
