"""Joining and leaving. Each function takes a locked tour, and repeating it changes nothing."""

from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from byway.common.errors import NotFoundError
from byway.invitations.models import InvitationStatus
from byway.notifications.models import NotificationType
from byway.notifications.service import create_notifications, delete_notifications
from byway.realtime.publishing import (
    disconnect_member_after_commit,
    publish_members_changed_after_commit,
)
from byway.resources import Resources
from byway.tours.errors import (
    HostCannotLeaveError,
    JoinRequestNotPendingError,
    RemovedFromTourError,
)
from byway.tours.lifecycle import require_active
from byway.tours.models import MemberRole, MemberStatus, Tour, TourMember, TourVisibility
from byway.tours.pending_members import PENDING_MEMBER_STATUSES, close_pending_memberships
from byway.tours.popularity import select_member_count, select_popularity_score

# These entries show the tour's title or latest message, which a former member may not see.
MEMBER_NOTIFICATION_TYPES = (
    NotificationType.CHAT,
    NotificationType.JOIN_APPROVED,
    NotificationType.TOUR_STARTED,
    NotificationType.TOUR_CANCELLED,
)


async def get_or_add_member(session: AsyncSession, tour: Tour, user_id: UUID) -> TourMember:
    member = await session.get(TourMember, (tour.id, user_id))
    if member is None:
        role = MemberRole.HOST if user_id == tour.host_id else MemberRole.RIDER
        member = TourMember(tour_id=tour.id, user_id=user_id, role=role, status=MemberStatus.LEFT)
        session.add(member)
    return member


async def recount_members(session: AsyncSession, resources: Resources, tour: Tour) -> None:
    now = resources.get_current_time()
    await session.execute(
        update(Tour)
        .where(Tour.id == tour.id)
        .values(
            member_count=select_member_count().scalar_subquery(),
            popularity_score=select_popularity_score(now).scalar_subquery(),
        )
    )
    await session.refresh(tour, ["member_count", "popularity_score"])


async def start_membership(
    session: AsyncSession, resources: Resources, tour: Tour, member: TourMember
) -> None:
    if member.status in PENDING_MEMBER_STATUSES:
        await close_pending_memberships(
            session, tour, user_id=member.user_id, invitation_status=InvitationStatus.ACCEPTED
        )
    if member.join_order is None:
        member.join_order = await session.scalar(
            select(func.coalesce(func.max(TourMember.join_order) + 1, 0)).filter_by(tour_id=tour.id)
        )
    member.status = MemberStatus.JOINED
    member.joined_at = resources.get_current_time()
    await recount_members(session, resources, tour)
    publish_members_changed_after_commit(session, resources, tour.id)


async def end_membership(
    session: AsyncSession,
    resources: Resources,
    tour: Tour,
    member: TourMember,
    status: MemberStatus,
) -> None:
    if member.user_id == tour.host_id:
        raise HostCannotLeaveError(f"the host of tour_id={tour.id} can only cancel or finish it")
    member.status = status
    await recount_members(session, resources, tour)
    await delete_notifications(
        session, types=MEMBER_NOTIFICATION_TYPES, target_id=tour.id, user_id=member.user_id
    )
    disconnect_member_after_commit(session, resources, tour.id, member.user_id)


async def request_membership(
    session: AsyncSession, resources: Resources, tour: Tour, member: TourMember
) -> None:
    if member.status is MemberStatus.REQUESTED:
        return
    await resources.rate_limiter.record_request(
        resources.settings.rate_limit_join_requests, action="join_requests", subject=member.user_id
    )
    member.status = MemberStatus.REQUESTED
    await create_notifications(
        session,
        resources,
        type=NotificationType.JOIN_REQUEST,
        target_id=tour.id,
        actor_id=member.user_id,
        recipient_ids=select(TourMember.user_id).filter_by(tour_id=tour.id, role=MemberRole.HOST),
    )
    publish_members_changed_after_commit(session, resources, tour.id)


async def join_tour(session: AsyncSession, resources: Resources, tour: Tour, user_id: UUID) -> None:
    require_active(tour)
    member = await get_or_add_member(session, tour, user_id)
    if member.status is MemberStatus.REMOVED:
        raise RemovedFromTourError(f"user_id={user_id} was removed from tour_id={tour.id}")
    if member.status is MemberStatus.JOINED:
        return
    is_approved = member.role is MemberRole.HOST or member.status is MemberStatus.INVITED
    if tour.visibility is TourVisibility.INVITE_ONLY and not is_approved:
        await request_membership(session, resources, tour, member)
    else:
        await start_membership(session, resources, tour, member)


async def leave_tour(
    session: AsyncSession, resources: Resources, tour: Tour, user_id: UUID
) -> None:
    member = await session.get(TourMember, (tour.id, user_id))
    if member is None:
        return
    if member.status is MemberStatus.JOINED:
        await end_membership(session, resources, tour, member, MemberStatus.LEFT)
    elif member.status in PENDING_MEMBER_STATUSES:
        await close_pending_memberships(
            session, tour, user_id=user_id, invitation_status=InvitationStatus.DECLINED
        )
        publish_members_changed_after_commit(session, resources, tour.id)


async def get_member(session: AsyncSession, tour: Tour, user_id: UUID) -> TourMember:
    member = await session.get(TourMember, (tour.id, user_id))
    if member is None:
        raise NotFoundError(f"user_id={user_id} is not a member of tour_id={tour.id}")
    return member


async def approve_join_request(
    session: AsyncSession, resources: Resources, tour: Tour, *, host_id: UUID, user_id: UUID
) -> None:
    member = await get_member(session, tour, user_id)
    if member.status is MemberStatus.JOINED:
        return
    if member.status is not MemberStatus.REQUESTED:
        raise JoinRequestNotPendingError(f"user_id={user_id} has status={member.status}")
    await start_membership(session, resources, tour, member)
    await create_notifications(
        session,
        resources,
        type=NotificationType.JOIN_APPROVED,
        target_id=tour.id,
        actor_id=host_id,
        recipient_ids=[user_id],
    )


async def decline_join_request(session: AsyncSession, tour: Tour, user_id: UUID) -> None:
    member = await get_member(session, tour, user_id)
    if member.status is MemberStatus.REQUESTED:
        await close_pending_memberships(session, tour, user_id=user_id)


async def remove_member(
    session: AsyncSession, resources: Resources, tour: Tour, user_id: UUID
) -> None:
    member = await get_member(session, tour, user_id)
    await close_pending_memberships(session, tour, user_id=user_id)
    await end_membership(session, resources, tour, member, MemberStatus.REMOVED)
