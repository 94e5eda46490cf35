from uuid import UUID

from anyio import to_process
from fastapi import APIRouter, Response

from byway.auth.dependencies import CurrentUser, DetachedCurrentUser
from byway.common.dependencies import ResourcesDependency, SessionDependency
from byway.gpx.document import GpxPoint
from byway.gpx.responses import GPX_RESPONSE_SCHEMA, build_gpx_response
from byway.routing.dependencies import RoutingEngineDependency
from byway.tours import editing, lifecycle
from byway.tours.access import get_previewable_tour, get_visible_tour, load_route
from byway.tours.dependencies import LockedHostedTour, lock_hosted_tour
from byway.tours.exports import write_tour_gpx
from byway.tours.responses import build_tour_or_preview, build_tour_response
from byway.tours.routing import compute_tour_route
from byway.tours.schemas import TourOrPreviewResponse, TourResponse, TourUpdateRequest

router = APIRouter(prefix="/{tour_id}")


@router.get("")
async def get_tour(
    tour_id: UUID, user: CurrentUser, session: SessionDependency
) -> TourOrPreviewResponse:
    tour = await get_previewable_tour(session, tour_id, user.id)
    return await build_tour_or_preview(session, tour, user.id)


@router.get("/gpx", response_class=Response, responses={200: GPX_RESPONSE_SCHEMA})
async def export_tour_gpx(
    tour_id: UUID, user: DetachedCurrentUser, resources: ResourcesDependency
) -> Response:
    async with resources.database.open_transaction() as session:
        tour = await get_visible_tour(session, tour_id, user.id)
        await load_route(session, tour)
    waypoints = [GpxPoint(point.lat, point.lon, name=point.name) for point in tour.waypoints]
    content = await to_process.run_sync(write_tour_gpx, tour.title, waypoints, tour.route_polyline)
    return build_gpx_response(content)


@router.patch("")
async def update_tour(
    tour_id: UUID,
    body: TourUpdateRequest,
    user: DetachedCurrentUser,
    session: SessionDependency,
    resources: ResourcesDependency,
    engine: RoutingEngineDependency,
) -> TourResponse:
    route = None
    if body.waypoints is not None:
        route = await compute_tour_route(resources, engine, body.waypoints, user_id=user.id)
    # Locked after routing, because the tour's joins and messages wait for this lock.
    tour = await lock_hosted_tour(tour_id, user, session)
    await editing.update_tour(session, tour, body, route)
    return await build_tour_response(session, tour, user.id)


@router.post("/start")
async def start_tour(
    tour: LockedHostedTour,
    user: CurrentUser,
    session: SessionDependency,
    resources: ResourcesDependency,
) -> TourResponse:
    await lifecycle.start_tour(session, resources, tour, user.id)
    return await build_tour_response(session, tour, user.id)


@router.post("/finish")
async def finish_tour(
    tour: LockedHostedTour,
    user: CurrentUser,
    session: SessionDependency,
    resources: ResourcesDependency,
) -> TourResponse:
    await lifecycle.finish_tour(session, resources, tour)
    return await build_tour_response(session, tour, user.id)


@router.post("/cancel")
async def cancel_tour(
    tour: LockedHostedTour,
    user: CurrentUser,
    session: SessionDependency,
    resources: ResourcesDependency,
) -> TourResponse:
    await lifecycle.cancel_tour(session, resources, tour, user.id)
    return await build_tour_response(session, tour, user.id)
