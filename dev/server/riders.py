"""Test logins: in-process API clients for the seed data and the server's tests."""

from fastapi import FastAPI
from httpx import ASGITransport, AsyncClient

from byway.auth.sessions import create_session_token
from byway.resources import Resources
from byway.users.models import User
from byway.users.service import get_or_create_user, set_nickname


class ApiClient(AsyncClient):
    def __init__(self, app: FastAPI, headers: dict[str, str] | None = None) -> None:
        super().__init__(transport=ASGITransport(app), base_url="http://127.0.0.1", headers=headers)


class Rider(ApiClient):
    """A client that is signed in with a real session token."""

    def __init__(self, app: FastAPI, user: User, token: str) -> None:
        super().__init__(app, headers={"Authorization": f"Bearer {token}"})
        self.user = user
        self.id = str(user.id)
        self.token = token


async def create_signed_in_rider(app: FastAPI, nickname: str | None, email: str) -> Rider:
    resources: Resources = app.state.resources
    async with resources.database.open_transaction() as session:
        user = await get_or_create_user(session, email)
        if nickname is not None and user.nickname is None:
            await set_nickname(session, user, nickname)
        token = await create_session_token(session, resources, user)
    return Rider(app, user, token)
