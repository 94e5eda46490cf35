from http import HTTPStatus

from fastapi import APIRouter

from byway.auth.dependencies import CurrentAuthSession
from byway.common.dependencies import SessionDependency
from byway.push import service
from byway.push.schemas import PushTokenRequest

router = APIRouter(tags=["push"])


@router.put("/auth/sessions/current/push-token", status_code=HTTPStatus.NO_CONTENT)
async def register_push_token(
    body: PushTokenRequest, auth_session: CurrentAuthSession, session: SessionDependency
) -> None:
    await service.register_token(session, auth_session.id, body.token, body.platform)
