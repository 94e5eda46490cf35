from http import HTTPStatus

from fastapi import APIRouter

from byway.auth.dependencies import CurrentUser, DetachedCurrentUser
from byway.common.dependencies import CurrentTime, ResourcesDependency, SessionDependency
from byway.common.pagination import PageRequestDependency
from byway.routing.dependencies import RoutingEngineDependency
from byway.tours import editing, lists
from byway.tours.detail_router import router as detail_router
from byway.tours.member_router import router as member_router
from byway.tours.responses import build_tour_response
from byway.tours.routing import compute_tour_route
from byway.tours.schemas import TourCreateRequest, TourPage, TourResponse, TourSummary

router = APIRouter(prefix="/tours", tags=["tours"])


@router.get("/popular")
async def list_popular_tours(
    user: CurrentUser, session: SessionDependency, now: CurrentTime
) -> list[TourSummary]:
    """The 50 planned or live public tours that most riders joined in the last 7 days."""
    return await lists.list_popular_tours(session, user.id, now)


@router.get("/friends")
async def list_friends_tours(
    user: CurrentUser,
    session: SessionDependency,
    page_request: PageRequestDependency,
    now: CurrentTime,
) -> TourPage:
    """The upcoming tours that the rider's friends host, soonest first."""
    return await lists.list_friends_tours(session, user.id, page_request, now)


@router.get("/upcoming")
async def list_upcoming_tours(
    user: CurrentUser,
    session: SessionDependency,
    page_request: PageRequestDependency,
    now: CurrentTime,
) -> TourPage:
    """The upcoming tours that the rider has joined or is invited to, soonest first."""
    return await lists.list_upcoming_tours(session, user.id, page_request, now)


@router.get("/past")
async def list_past_tours(
    user: CurrentUser,
    session: SessionDependency,
    page_request: PageRequestDependency,
    now: CurrentTime,
) -> TourPage:
    """The rider's finished, cancelled and never started tours, latest first."""
    return await lists.list_past_tours(session, user.id, page_request, now)


@router.post("", status_code=HTTPStatus.CREATED)
async def create_tour(
    body: TourCreateRequest,
    user: DetachedCurrentUser,
    session: SessionDependency,
    resources: ResourcesDependency,
    engine: RoutingEngineDependency,
) -> TourResponse:
    route = await compute_tour_route(resources, engine, body.waypoints, user_id=user.id)
    tour = await editing.create_tour(session, resources, user.id, body, route)
    return await build_tour_response(session, tour, user.id)


# Included last, because `{tour_id}` would also match the paths of the lists.
router.include_router(detail_router)
router.include_router(member_router)
