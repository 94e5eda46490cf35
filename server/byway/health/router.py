from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from byway.common.dependencies import ResourcesDependency, SessionDependency
from byway.common.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(session: SessionDependency, resources: ResourcesDependency) -> HealthResponse:
    """Answers 503 unless both PostgreSQL and Redis respond."""
    await session.execute(select(1))
    await resources.redis.ping()
    return HealthResponse(status="ok")
