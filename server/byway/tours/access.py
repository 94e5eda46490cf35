"""Who may see a tour. Every list and every detail goes through these filters."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from byway.common.errors import ForbiddenError, NotFoundError
from byway.friends.queries import select_friend_ids
from byway.tours.models import MemberStatus, Tour, TourMember, TourVisibility
from byway.users.visibility import is_user_visible_to


def select_member_tour_ids(user_id: UUID, *statuses: MemberStatus) -> Select[UUID]:
    return select(TourMember.tour_id).where(
        TourMember.user_id == user_id, TourMember.status.in_(statuses)
    )


def has_member(user_id: UUID, *statuses: MemberStatus) -> ColumnElement[bool]:
    return Tour.id.in_(select_member_tour_ids(user_id, *statuses))


def has_full_access(viewer_id: UUID) -> ColumnElement[bool]:
    """Build the condition on a `Tour` that is joined to its host."""
    is_open_to_viewer = or_(
        Tour.visibility == TourVisibility.PUBLIC,
        and_(
            Tour.visibility == TourVisibility.FRIENDS,
            Tour.host_id.in_(select_friend_ids(viewer_id)),
        ),
        has_member(viewer_id, MemberStatus.INVITED),
    )
    # A block or the host's deletion never takes a tour from a rider who has joined it.
    return or_(
        and_(is_user_visible_to(viewer_id), is_open_to_viewer),
        has_member(viewer_id, MemberStatus.JOINED),
    )


def select_tours_with_host() -> Select[Tour]:
    return select(Tour).outerjoin(Tour.host).options(contains_eager(Tour.host))


def select_visible_tours(viewer_id: UUID) -> Select[Tour]:
    """Select the tours to which `viewer_id` has full access."""
    return select_tours_with_host().where(has_full_access(viewer_id))


def select_previewable_tours(viewer_id: UUID) -> Select[Tour]:
    """Select the visible tours, and the invite-only tours whose link shows a preview."""
    has_preview = and_(Tour.visibility == TourVisibility.INVITE_ONLY, is_user_visible_to(viewer_id))
    return select_tours_with_host().where(or_(has_preview, has_full_access(viewer_id)))


def select_joined_member_ids(tour_id: UUID) -> Select[UUID]:
    return select(TourMember.user_id).where(
        TourMember.tour_id == tour_id, TourMember.status == MemberStatus.JOINED
    )


async def get_tour_among[TourT](
    session: AsyncSession, tours: Select[TourT], tour_id: UUID
) -> TourT:
    tour = await session.scalar(tours.where(Tour.id == tour_id))
    if tour is None:
        raise NotFoundError(f"tour_id={tour_id} does not exist or is not accessible")
    return tour


async def get_visible_tour(session: AsyncSession, tour_id: UUID, viewer_id: UUID) -> Tour:
    return await get_tour_among(session, select_visible_tours(viewer_id), tour_id)


async def get_previewable_tour(session: AsyncSession, tour_id: UUID, viewer_id: UUID) -> Tour:
    return await get_tour_among(session, select_previewable_tours(viewer_id), tour_id)


async def get_joined_tour(session: AsyncSession, tour_id: UUID, user_id: UUID) -> Tour:
    joined_tours = select(Tour).where(has_member(user_id, MemberStatus.JOINED))
    return await get_tour_among(session, joined_tours, tour_id)


def require_host(tour: Tour, user_id: UUID) -> None:
    if tour.host_id != user_id:
        raise ForbiddenError(f"user_id={user_id} is not the host of tour_id={tour.id}")


async def lock_tours(session: AsyncSession, *conditions: ColumnElement[bool]) -> Sequence[Tour]:
    """Lock in id order, which prevents deadlocks, and in a mode that permits foreign key checks."""
    statement = select(Tour).where(*conditions).order_by(Tour.id).with_for_update(key_share=True)
    return (await session.scalars(statement)).all()


async def load_route(session: AsyncSession, tour: Tour) -> None:
    # A refresh discards changes that are not flushed yet.
    await session.flush()
    await session.refresh(tour, ["route_polyline", "legs", "waypoints"])
