from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, closing

from fastapi import APIRouter, FastAPI

from byway.auth.dependencies import CurrentUser, DetachedCurrentUser
from byway.common.dependencies import ResourcesDependency, SessionDependency
from byway.resources import Resources
from byway.routing.dependencies import RoutingEngineDependency
from byway.routing.engine import RoutingEngine
from byway.routing.schemas import CoveredRegionResponse, RouteRequest, RouteResponse
from byway.routing.service import get_road_data, plan_route


@asynccontextmanager
async def open_routing_engine(app: FastAPI) -> AsyncIterator[None]:
    resources: Resources = app.state.resources
    with closing(RoutingEngine(resources.settings.routing_thread_count)) as engine:
        app.state.routing_engine = engine
        yield


router = APIRouter(tags=["routing"], lifespan=open_routing_engine)


@router.post("/route")
async def compute_route(
    body: RouteRequest,
    user: DetachedCurrentUser,
    resources: ResourcesDependency,
    engine: RoutingEngineDependency,
) -> RouteResponse:
    return await plan_route(resources, engine, body.points, user_id=user.id)


@router.get("/route/region")
async def get_covered_region(
    _user: CurrentUser, session: SessionDependency
) -> CoveredRegionResponse:
    return CoveredRegionResponse.model_validate(await get_road_data(session))
