from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import HTTPConnection

from byway.resources import Resources


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


ResourcesDependency = Annotated[Resources, Depends(get_resources)]


async def get_current_time(resources: ResourcesDependency) -> datetime:
    return resources.get_current_time()


CurrentTime = Annotated[datetime, Depends(get_current_time)]


async def open_session(resources: ResourcesDependency) -> AsyncIterator[AsyncSession]:
    async with resources.database.open_transaction() as session:
        yield session


# The function scope commits before the response is sent. The default scope commits after it.
SessionDependency = Annotated[AsyncSession, Depends(open_session, scope="function")]
