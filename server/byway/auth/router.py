from http import HTTPStatus

from fastapi import APIRouter, Request, Response

from byway.auth.codes import redeem_code, send_code
from byway.auth.dependencies import CurrentAuthSession
from byway.auth.errors import CodeIncorrectError
from byway.auth.schemas import SignInCodeRequest, SignInRequest, SignInResponse
from byway.auth.sessions import create_session_token
from byway.common.dependencies import ResourcesDependency, SessionDependency
from byway.common.error_handlers import build_error_response
from byway.realtime.publishing import disconnect_auth_session_after_commit
from byway.users.schemas import CurrentUserResponse
from byway.users.service import get_or_create_user

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/codes", status_code=HTTPStatus.NO_CONTENT)
async def request_sign_in_code(
    body: SignInCodeRequest,
    request: Request,
    session: SessionDependency,
    resources: ResourcesDependency,
) -> None:
    settings = resources.settings
    client_ip = request.client.host if request.client else None
    await resources.rate_limiter.record_request(
        settings.rate_limit_codes_per_ip, action="codes_per_ip", subject=client_ip
    )
    await resources.rate_limiter.record_request(
        settings.rate_limit_codes_per_email, action="codes_per_email", subject=body.email
    )
    await send_code(session, resources, body.email)


@router.post("/sessions", response_model=SignInResponse)
async def create_session(
    body: SignInRequest, session: SessionDependency, resources: ResourcesDependency
) -> SignInResponse | Response:
    if not await redeem_code(session, resources, body.email, body.code):
        # Returned instead of raised, because an exception would roll back the attempt count.
        return build_error_response(CodeIncorrectError("code does not match the latest code"))
    user = await get_or_create_user(session, body.email)
    token = await create_session_token(session, resources, user)
    return SignInResponse(token=token, user=CurrentUserResponse.model_validate(user))


@router.delete("/sessions/current", status_code=HTTPStatus.NO_CONTENT)
async def delete_session(
    auth_session: CurrentAuthSession, session: SessionDependency, resources: ResourcesDependency
) -> None:
    await session.delete(auth_session)
    disconnect_auth_session_after_commit(session, resources, auth_session)
