from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from byway.auth.dependencies import CurrentUser
from byway.common.dependencies import ResourcesDependency, SessionDependency
from byway.common.pagination import PageRequestDependency
from byway.tours import member_list, membership
from byway.tours.access import get_visible_tour
from byway.tours.dependencies import LockedHostedTour, LockedTour
from byway.tours.models import MemberStatus
from byway.tours.responses import build_tour_or_preview
from byway.tours.schemas import TourMemberPage, TourOrPreviewResponse

router = APIRouter(prefix="/{tour_id}")


@router.post("/join")
async def join_tour(
    tour: LockedTour, user: CurrentUser, session: SessionDependency, resources: ResourcesDependency
) -> TourOrPreviewResponse:
    """Join or accept an invitation. On an invite-only tour, ask to join unless invited."""
    await membership.join_tour(session, resources, tour, user.id)
    return await build_tour_or_preview(session, tour, user.id)


@router.post("/leave")
async def leave_tour(
    tour: LockedTour, user: CurrentUser, session: SessionDependency, resources: ResourcesDependency
) -> TourOrPreviewResponse:
    """Leave, decline an invitation or withdraw a join request."""
    await membership.leave_tour(session, resources, tour, user.id)
    return await build_tour_or_preview(session, tour, user.id)


@router.get("/members")
async def list_tour_members(
    tour_id: UUID,
    user: CurrentUser,
    session: SessionDependency,
    page_request: PageRequestDependency,
    status: MemberStatus = MemberStatus.JOINED,
) -> TourMemberPage:
    """Oldest first. Only the host can list a status other than `joined` and `invited`."""
    tour = await get_visible_tour(session, tour_id, user.id)
    return await member_list.list_members(session, tour, user.id, status, page_request)


@router.post("/members/{user_id}/approve", status_code=HTTPStatus.NO_CONTENT)
async def approve_join_request(
    user_id: UUID,
    tour: LockedHostedTour,
    host: CurrentUser,
    session: SessionDependency,
    resources: ResourcesDependency,
) -> None:
    await membership.approve_join_request(
        session, resources, tour, host_id=host.id, user_id=user_id
    )


@router.post("/members/{user_id}/decline", status_code=HTTPStatus.NO_CONTENT)
async def decline_join_request(
    user_id: UUID, tour: LockedHostedTour, session: SessionDependency
) -> None:
    await membership.decline_join_request(session, tour, user_id)


@router.delete("/members/{user_id}", status_code=HTTPStatus.NO_CONTENT)
async def remove_tour_member(
    user_id: UUID,
    tour: LockedHostedTour,
    session: SessionDependency,
    resources: ResourcesDependency,
) -> None:
    await membership.remove_member(session, resources, tour, user_id)
