"""The host's side of invitations. The invitee accepts by joining and declines by leaving."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from byway.friends.queries import select_friend_ids
from byway.invitations.errors import InviteeNotFriendError
from byway.invitations.models import Invitation, InvitationStatus
from byway.notifications.models import NotificationType
from byway.notifications.service import create_notifications
from byway.realtime.publishing import publish_members_changed_after_commit
from byway.resources import Resources
from byway.tours.lifecycle import require_active
from byway.tours.membership import approve_join_request, get_member
from byway.tours.models import MemberRole, MemberStatus, Tour, TourMember
from byway.tours.pending_members import close_pending_memberships


async def require_friends(session: AsyncSession, host_id: UUID, user_ids: set[UUID]) -> None:
    friend_ids = set(await session.scalars(select_friend_ids(host_id)))
    if other_ids := user_ids - friend_ids:
        raise InviteeNotFriendError(f"user_id={min(other_ids)} is not a friend of the host")


async def mark_members_invited(
    session: AsyncSession, tour: Tour, user_ids: set[UUID]
) -> Sequence[UUID]:
    """Return the ids that changed. An invitation is the only way back for a removed rider."""
    columns = {"tour_id": tour.id, "role": MemberRole.RIDER, "status": MemberStatus.INVITED}
    invited_ids = await session.scalars(
        insert(TourMember)
        .values([{**columns, "user_id": user_id} for user_id in user_ids])
        .on_conflict_do_update(
            index_elements=[TourMember.tour_id, TourMember.user_id],
            set_={"status": MemberStatus.INVITED, "updated_at": func.clock_timestamp()},
            where=TourMember.status.in_([MemberStatus.LEFT, MemberStatus.REMOVED]),
        )
        .returning(TourMember.user_id)
    )
    return invited_ids.all()


async def invite_friends(
    session: AsyncSession, resources: Resources, tour: Tour, host_id: UUID, user_ids: set[UUID]
) -> list[Invitation]:
    """Skip riders who are already joined or invited, and approve those who asked to join."""
    require_active(tour)
    await require_friends(session, host_id, user_ids)
    requester_ids = await session.scalars(
        select(TourMember.user_id).filter_by(tour_id=tour.id, status=MemberStatus.REQUESTED)
    )
    for user_id in user_ids.intersection(requester_ids):
        await approve_join_request(session, resources, tour, host_id=host_id, user_id=user_id)

    invited_ids = await mark_members_invited(session, tour, user_ids)
    invitations = [
        Invitation(tour_id=tour.id, from_id=host_id, to_id=to_id, status=InvitationStatus.PENDING)
        for to_id in invited_ids
    ]
    session.add_all(invitations)
    await session.flush()
    await create_notifications(
        session,
        resources,
        type=NotificationType.INVITATION,
        target_id=tour.id,
        actor_id=host_id,
        recipient_ids=invited_ids,
    )
    publish_members_changed_after_commit(session, resources, tour.id)
    return invitations


async def withdraw_invitation(
    session: AsyncSession, resources: Resources, tour: Tour, user_id: UUID
) -> None:
    member = await get_member(session, tour, user_id)
    if member.status is MemberStatus.INVITED:
        await close_pending_memberships(session, tour, user_id=user_id)
        publish_members_changed_after_commit(session, resources, tour.id)
