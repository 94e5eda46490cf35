"""How other domains reach the sockets of a tour, in whichever API process they are open."""

from collections.abc import Collection
from functools import partial
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from byway.auth.models import AuthSession
from byway.common.database import run_after_commit
from byway.common.schemas import ApiModel
from byway.realtime.events import (
    AuthRevoked,
    FramePublished,
    MembershipRevoked,
    StatusChanged,
    publish_auth_event,
    publish_tour_event,
)
from byway.realtime.positions import clear_positions, remove_position
from byway.realtime.schemas import MembersChangedFrame
from byway.resources import Resources
from byway.tours.models import Tour, TourMember, TourStatus


async def publish_frame(
    resources: Resources,
    tour_id: UUID,
    frame: ApiModel,
    recipient_id: UUID | None = None,
    excluded_user_ids: Collection[UUID] = (),
) -> None:
    """Send `frame` to the sockets of `recipient_id`, or without it to all sockets of the tour."""
    event = FramePublished(
        frame_json=frame.model_dump_json(),
        recipient_id=recipient_id,
        excluded_user_ids=frozenset(excluded_user_ids),
    )
    await publish_tour_event(resources, tour_id, event)


def publish_frame_after_commit(
    session: AsyncSession,
    resources: Resources,
    tour_id: UUID,
    frame: ApiModel,
    excluded_user_ids: Collection[UUID] = (),
) -> None:
    run_after_commit(
        session,
        partial(publish_frame, resources, tour_id, frame, excluded_user_ids=excluded_user_ids),
    )


def publish_members_changed_after_commit(
    session: AsyncSession, resources: Resources, tour_id: UUID
) -> None:
    publish_frame_after_commit(session, resources, tour_id, MembersChangedFrame())


def publish_tour_status_after_commit(
    session: AsyncSession, resources: Resources, tour_id: UUID, status: TourStatus
) -> None:
    event = StatusChanged(status=status)
    run_after_commit(session, partial(publish_tour_event, resources, tour_id, event))
    if status is not TourStatus.LIVE:
        run_after_commit(session, partial(clear_positions, resources, tour_id))


def disconnect_member_after_commit(
    session: AsyncSession, resources: Resources, tour_id: UUID, user_id: UUID
) -> None:
    """Close the sockets of a former member, remove their position and tell the other members."""
    event = MembershipRevoked(user_id=user_id)
    run_after_commit(session, partial(publish_tour_event, resources, tour_id, event))
    run_after_commit(session, partial(remove_position, resources, tour_id, user_id))
    publish_members_changed_after_commit(session, resources, tour_id)


def disconnect_auth_session_after_commit(
    session: AsyncSession, resources: Resources, auth_session: AuthSession
) -> None:
    """Close the sockets of one device, and remove its rider's position from every ride."""
    event = AuthRevoked(auth_session_id=auth_session.id)
    run_after_commit(session, partial(publish_auth_event, resources, event))
    run_after_commit(session, partial(remove_user_positions, resources, auth_session.user_id))


def disconnect_user_after_commit(
    session: AsyncSession, resources: Resources, user_id: UUID
) -> None:
    """Close all sockets of `user_id`, and remove their position from every ride."""
    run_after_commit(session, partial(publish_auth_event, resources, AuthRevoked(user_id=user_id)))
    run_after_commit(session, partial(remove_user_positions, resources, user_id))


async def remove_user_positions(resources: Resources, user_id: UUID) -> None:
    async with resources.database.open_transaction() as session:
        live_tour_ids = await session.scalars(
            select(Tour.id)
            .join(TourMember, TourMember.tour_id == Tour.id)
            .where(TourMember.user_id == user_id, Tour.status == TourStatus.LIVE)
        )
    for tour_id in live_tour_ids:
        await remove_position(resources, tour_id, user_id)
