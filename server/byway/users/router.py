from fastapi import APIRouter

from byway.auth.dependencies import CurrentAuthSession, CurrentUser
from byway.common.dependencies import ResourcesDependency, SessionDependency
from byway.users import service
from byway.users.deletion import delete_account
from byway.users.schemas import CurrentUserResponse, ProfileUpdateRequest, RidingTotalsResponse
from byway.users.totals import calculate_riding_totals

router = APIRouter(prefix="/users", tags=["users"])


@router.get("/me")
async def get_current_user(auth_session: CurrentAuthSession) -> CurrentUserResponse:
    return CurrentUserResponse.model_validate(auth_session.user)


@router.patch("/me")
async def update_current_user(
    body: ProfileUpdateRequest,
    auth_session: CurrentAuthSession,
    session: SessionDependency,
    resources: ResourcesDependency,
) -> CurrentUserResponse:
    await service.update_profile(session, resources, auth_session.user, body)
    return CurrentUserResponse.model_validate(auth_session.user)


@router.delete("/me")
async def delete_current_user(
    auth_session: CurrentAuthSession, session: SessionDependency, resources: ResourcesDependency
) -> CurrentUserResponse:
    """Returns the profile as it was before it was erased."""
    response = CurrentUserResponse.model_validate(auth_session.user)
    await delete_account(session, resources, auth_session.user)
    response.deletion_requested_at = auth_session.user.deletion_requested_at
    return response


@router.get("/me/totals")
async def get_riding_totals(user: CurrentUser, session: SessionDependency) -> RidingTotalsResponse:
    return await calculate_riding_totals(session, user.id)
