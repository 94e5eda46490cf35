"""Revocable sessions. A token is a JWT that names one row of auth_sessions."""

from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy import bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from byway.auth.models import AuthSession
from byway.common.errors import UnauthenticatedError
from byway.resources import Resources
from byway.settings import Settings
from byway.users.models import User

TOKEN_ALGORITHM = "HS256"
SESSION_IDLE_TIMEOUT = timedelta(days=90)
# Bounds the writes to last_used_at, so that most requests only read the session.
LAST_USED_RESOLUTION = timedelta(hours=1)
# Built once, because every request runs it.
SELECT_SESSION_WITH_USER = (
    select(AuthSession)
    .options(joinedload(AuthSession.user, innerjoin=True))
    .where(AuthSession.id == bindparam("session_id"))
)


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)


async def create_session_token(session: AsyncSession, resources: Resources, user: User) -> str:
    auth_session = AuthSession(user_id=user.id, last_used_at=resources.get_current_time())
    session.add(auth_session)
    await session.flush()
    claims = {"sub": str(user.id), "sid": str(auth_session.id)}
    return jwt.encode(claims, load_signing_key(resources.settings), TOKEN_ALGORITHM)


def decode_session_id(settings: Settings, token: str) -> UUID:
    key = load_signing_key(settings)
    try:
        claims = jwt.decode(token, key, [TOKEN_ALGORITHM], options={"require": ["sid"]})
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError("bearer token is invalid") from error
    return UUID(claims["sid"])


async def authenticate_token(
    session: AsyncSession, resources: Resources, token: str
) -> AuthSession:
    """Return the session that `token` names, with its user loaded."""
    now = resources.get_current_time()
    session_id = decode_session_id(resources.settings, token)
    auth_session = await session.scalar(SELECT_SESSION_WITH_USER, {"session_id": session_id})
    if (
        auth_session is None
        or now - auth_session.last_used_at >= SESSION_IDLE_TIMEOUT
        or auth_session.user.deletion_requested_at is not None
    ):
        raise UnauthenticatedError("session has ended")
    if now - auth_session.last_used_at >= LAST_USED_RESOLUTION:
        # Assigning the attribute would raise StaleDataError after a concurrent sign-out.
        await session.execute(update(AuthSession).filter_by(id=session_id).values(last_used_at=now))
    return auth_session
