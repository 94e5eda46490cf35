from fastapi import APIRouter

from byway.auth.dependencies import CurrentAuthSession
from byway.common.dependencies import SessionDependency
from byway.users import service
from byway.users.schemas import CurrentUserResponse, ProfileUpdateRequest

router = APIRouter(prefix="/users", tags=["users"])


@router.get("/me")
async def get_current_user(auth_session: CurrentAuthSession) -> CurrentUserResponse:
    return CurrentUserResponse.model_validate(auth_session.user)


@router.patch("/me")
async def update_current_user(
    body: ProfileUpdateRequest, auth_session: CurrentAuthSession, session: SessionDependency
) -> CurrentUserResponse:
    await service.update_profile(session, auth_session.user, body)
    return CurrentUserResponse.model_validate(auth_session.user)
