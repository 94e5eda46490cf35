from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from byway.auth.dependencies import CurrentUser
from byway.common.dependencies import ResourcesDependency, SessionDependency
from byway.invitations import service
from byway.invitations.schemas import InvitationRequest, InvitationResponse
from byway.tours.dependencies import LockedHostedTour

router = APIRouter(prefix="/tours/{tour_id}/invitations", tags=["invitations"])


@router.post("", status_code=HTTPStatus.CREATED)
async def invite_friends(
    body: InvitationRequest,
    tour: LockedHostedTour,
    user: CurrentUser,
    session: SessionDependency,
    resources: ResourcesDependency,
) -> list[InvitationResponse]:
    """An invitee accepts with `POST /tours/{tour_id}/join` and declines with `/leave`."""
    await resources.rate_limiter.record_request(
        resources.settings.rate_limit_invitations, action="invitations", subject=user.id
    )
    invitations = await service.invite_friends(
        session, resources, tour, user.id, set(body.user_ids)
    )
    return [InvitationResponse.model_validate(invitation) for invitation in invitations]


@router.delete("/{user_id}", status_code=HTTPStatus.NO_CONTENT)
async def withdraw_invitation(
    user_id: UUID,
    tour: LockedHostedTour,
    session: SessionDependency,
    resources: ResourcesDependency,
) -> None:
    await service.withdraw_invitation(session, resources, tour, user_id)
