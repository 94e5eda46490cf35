"""Routes with which end-to-end tests empty and seed a dev server that has a `--test-run-id`."""

from http import HTTPStatus

from fastapi import APIRouter, Request
from sqlalchemy import text

from byway.common.dependencies import ResourcesDependency
from byway.resources import open_resources
from dev.server.databases import clear_redis_namespace
from dev.server.seed.demo_content import seed_demo_content

router = APIRouter(prefix="/dev")


@router.delete("/data", status_code=HTTPStatus.NO_CONTENT)
async def delete_data(resources: ResourcesDependency) -> None:
    """Deletes everything except the road data."""
    # TRUNCATE waits for the previous test's requests, which can outlast the API's query timeout.
    async with (
        open_resources(resources.settings, resources.adapters) as operator_resources,
        operator_resources.database.open_transaction() as session,
    ):
        await session.execute(text("TRUNCATE users, stamp_tours CASCADE"))
    await clear_redis_namespace(
        str(resources.settings.redis_url), resources.build_redis_key("rate_limits")
    )


@router.post("/demo-content", status_code=HTTPStatus.NO_CONTENT)
async def create_demo_content(request: Request) -> None:
    await seed_demo_content(request.app)
