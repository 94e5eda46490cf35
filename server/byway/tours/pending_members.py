"""Closes invitations and join requests, together with the notifications that offer an answer."""

from uuid import UUID

from sqlalchemy import and_, or_, update
from sqlalchemy.ext.asyncio import AsyncSession

from byway.invitations.models import Invitation, InvitationStatus
from byway.notifications.models import NotificationType
from byway.notifications.service import delete_notifications
from byway.tours.access import has_member, lock_tours
from byway.tours.models import MemberStatus, Tour, TourMember

PENDING_MEMBER_STATUSES = (MemberStatus.INVITED, MemberStatus.REQUESTED)


async def close_pending_memberships(
    session: AsyncSession,
    tour: Tour,
    *,
    user_id: UUID | None = None,
    invitation_status: InvitationStatus = InvitationStatus.EXPIRED,
) -> None:
    """Close all that are pending on a locked `tour`, or only that of `user_id`."""
    members = update(TourMember).where(
        TourMember.tour_id == tour.id, TourMember.status.in_(PENDING_MEMBER_STATUSES)
    )
    invitations = update(Invitation).where(
        Invitation.tour_id == tour.id, Invitation.status == InvitationStatus.PENDING
    )
    if user_id is not None:
        members = members.where(TourMember.user_id == user_id)
        invitations = invitations.where(Invitation.to_id == user_id)
    await session.execute(members.values(status=MemberStatus.LEFT))
    await session.execute(invitations.values(status=invitation_status))
    await delete_notifications(
        session, types=[NotificationType.INVITATION], target_id=tour.id, user_id=user_id
    )
    await delete_notifications(
        session, types=[NotificationType.JOIN_REQUEST], target_id=tour.id, actor_id=user_id
    )


async def cancel_requests_between(
    session: AsyncSession, user_id: UUID, other_user_id: UUID
) -> None:
    """Close what either rider has pending on a tour that the other hosts."""
    tours = await lock_tours(
        session,
        or_(
            and_(Tour.host_id == user_id, has_member(other_user_id, *PENDING_MEMBER_STATUSES)),
            and_(Tour.host_id == other_user_id, has_member(user_id, *PENDING_MEMBER_STATUSES)),
        ),
    )
    for tour in tours:
        pending_user_id = other_user_id if tour.host_id == user_id else user_id
        await close_pending_memberships(session, tour, user_id=pending_user_id)
