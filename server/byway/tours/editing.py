import asyncio
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from byway.common.geometry import decode_polyline
from byway.common.simplification import THUMBNAIL_RESOLUTION, encode_simplified_segments
from byway.courses.popularity import record_course_use
from byway.resources import Resources
from byway.routing.engine import RoutingEngine
from byway.routing.service import plan_route
from byway.tours.access import get_visible_tour, load_route, lock_tours, require_host
from byway.tours.lifecycle import require_planned
from byway.tours.membership import join_tour
from byway.tours.models import Tour, TourStatus, Waypoint, WaypointKind
from byway.tours.schemas import TourCreateRequest, TourUpdateRequest, WaypointRequest
from byway.users.models import User


def build_waypoints(points: Sequence[WaypointRequest]) -> list[Waypoint]:
    kinds = [WaypointKind.START, *[WaypointKind.VIA] * (len(points) - 2), WaypointKind.END]
    return [
        Waypoint(order=order, kind=kinds[order], name=point.name, lat=point.lat, lon=point.lon)
        for order, point in enumerate(points)
    ]


def encode_thumbnail(route_polyline: str) -> str:
    path = decode_polyline(route_polyline)
    [thumbnail] = encode_simplified_segments(path, [(0, len(path) - 1)], THUMBNAIL_RESOLUTION)
    return thumbnail


async def set_route(
    session: AsyncSession,
    resources: Resources,
    engine: RoutingEngine,
    tour: Tour,
    host_id: UUID,
    points: Sequence[WaypointRequest],
) -> None:
    route = await plan_route(session, resources, engine, points, user_id=host_id)
    tour.route_polyline = route.polyline
    tour.legs = [leg.model_dump(mode="json") for leg in route.legs]
    tour.distance_m = route.distance_m
    tour.duration_s = route.duration_s
    tour.thumbnail_polyline = await asyncio.to_thread(encode_thumbnail, route.polyline)
    tour.waypoints = build_waypoints(points)
    tour.start_name = points[0].name
    tour.end_name = points[-1].name


async def insert_tour(
    session: AsyncSession,
    resources: Resources,
    engine: RoutingEngine,
    host: User,
    request: TourCreateRequest,
) -> Tour:
    tour = Tour(
        id=request.id,
        host=host,
        title=request.title,
        description=request.description,
        start_at=request.start_at,
        visibility=request.visibility,
        status=TourStatus.PLANNED,
    )
    await set_route(session, resources, engine, tour, host.id, request.waypoints)
    if request.course_id and await record_course_use(session, request.course_id, host.id):
        tour.source_course_id = request.course_id
    session.add(tour)
    await session.flush()
    await join_tour(session, resources, tour, host.id)
    return tour


async def update_tour(
    session: AsyncSession,
    resources: Resources,
    engine: RoutingEngine,
    tour: Tour,
    host_id: UUID,
    update: TourUpdateRequest,
) -> None:
    require_planned(tour)
    details = update.model_dump(by_alias=False, exclude_none=True, exclude={"waypoints"})
    for column_name, value in details.items():
        setattr(tour, column_name, value)
    if update.waypoints is not None:
        await load_route(session, tour)
        await set_route(session, resources, engine, tour, host_id, update.waypoints)


async def create_tour(
    session: AsyncSession,
    resources: Resources,
    engine: RoutingEngine,
    host: User,
    request: TourCreateRequest,
) -> Tour:
    """Insert the tour, or update it if `host` has already created one with `request.id`."""
    # A retry can overlap the first attempt, whose row does not exist yet and cannot be locked.
    lock_key = int.from_bytes(request.id.bytes[:8], signed=True)
    await session.execute(select(func.pg_advisory_xact_lock(lock_key)))
    if not await lock_tours(session, Tour.id == request.id):
        return await insert_tour(session, resources, engine, host, request)
    tour = await get_visible_tour(session, request.id, host.id)
    require_host(tour, host.id)
    update = TourUpdateRequest.model_validate(request)
    await update_tour(session, resources, engine, tour, host.id, update)
    return tour
