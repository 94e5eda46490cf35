from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from byway.auth.models import AuthSession
from byway.auth.sessions import authenticate_token
from byway.common.dependencies import ResourcesDependency, SessionDependency
from byway.common.errors import UnauthenticatedError
from byway.users.errors import ProfileIncompleteError
from byway.users.models import User

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_auth_session(
    session: SessionDependency, resources: ResourcesDependency, credentials: BearerCredentials
) -> AuthSession:
    if credentials is None:
        raise UnauthenticatedError("Authorization header has no bearer token")
    return await authenticate_token(session, resources, credentials.credentials)


CurrentAuthSession = Annotated[AuthSession, Depends(get_auth_session)]


async def get_user_with_profile(auth_session: CurrentAuthSession) -> User:
    """Require a nickname, so that every rider whom another rider can see has one."""
    if auth_session.user.nickname is None:
        raise ProfileIncompleteError("nickname is not set; call PATCH /users/me first")
    return auth_session.user


CurrentUser = Annotated[User, Depends(get_user_with_profile)]


async def get_detached_auth_session(
    resources: ResourcesDependency, credentials: BearerCredentials
) -> AuthSession:
    async with resources.database.open_transaction() as session:
        return await get_auth_session(session, resources, credentials)


# For routes that start with slow work, during which the two above would hold a pooled connection.
DetachedAuthSession = Annotated[AuthSession, Depends(get_detached_auth_session)]


async def get_detached_user(auth_session: DetachedAuthSession) -> User:
    return await get_user_with_profile(auth_session)


DetachedCurrentUser = Annotated[User, Depends(get_detached_user)]
