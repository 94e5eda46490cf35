"""Routes that exist only on the dev server."""

from fastapi import APIRouter, Request

from byway.auth.schemas import SignInResponse
from byway.common.schemas import ApiModel
from byway.ports import Email
from byway.users.schemas import CurrentUserResponse
from dev.server.fakes import RecordedPush, RecordingEmailSender, RecordingPushSender
from dev.server.riders import create_signed_in_rider
from dev.server.seed.riders import BIKE_MODEL_BY_NICKNAME, build_demo_email


class DevLogin(ApiModel):
    email: str
    nickname: str


def create_dev_router(
    email_sender: RecordingEmailSender, push_sender: RecordingPushSender
) -> APIRouter:
    router = APIRouter(prefix="/dev")

    @router.get("/emails")
    async def list_emails(to: str) -> list[Email]:
        return [email for email in email_sender.emails if email.to == to.strip().lower()]

    @router.get("/pushes")
    async def list_pushes() -> list[RecordedPush]:
        return push_sender.pushes

    @router.get("/logins")
    async def list_demo_logins() -> list[DevLogin]:
        return [
            DevLogin(email=build_demo_email(nickname), nickname=nickname)
            for nickname in BIKE_MODEL_BY_NICKNAME
        ]

    @router.post("/sessions")
    async def create_session_without_code(login: DevLogin, request: Request) -> SignInResponse:
        rider = await create_signed_in_rider(request.app, login.nickname, login.email)
        return SignInResponse(
            token=rider.token, user=CurrentUserResponse.model_validate(rider.user)
        )

    return router
