"""Routes that sign in without a code."""

from fastapi import APIRouter, Request

from byway.auth.schemas import SignInResponse
from byway.common.schemas import ApiModel
from byway.users.schemas import CurrentUserResponse
from dev.server.riders import create_signed_in_rider
from dev.server.seed.riders import BIKE_MODEL_BY_NICKNAME, build_demo_email

router = APIRouter(prefix="/dev")


class DevLogin(ApiModel):
    email: str
    nickname: str


@router.get("/logins")
async def list_demo_logins() -> list[DevLogin]:
    return [
        DevLogin(email=build_demo_email(nickname), nickname=nickname)
        for nickname in BIKE_MODEL_BY_NICKNAME
    ]


@router.post("/sessions")
async def create_session_without_code(login: DevLogin, request: Request) -> SignInResponse:
    rider = await create_signed_in_rider(request.app, login.nickname, login.email)
    return SignInResponse(token=rider.token, user=CurrentUserResponse.model_validate(rider.user))
