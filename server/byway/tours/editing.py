from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from byway.courses.popularity import record_course_use
from byway.resources import Resources
from byway.tours.access import get_visible_tour, load_route, lock_tours, require_host
from byway.tours.lifecycle import require_planned
from byway.tours.membership import join_tour
from byway.tours.models import Tour, TourStatus
from byway.tours.routing import ComputedRoute, set_route
from byway.tours.schemas import TourCreateRequest, TourUpdateRequest


async def insert_tour(
    session: AsyncSession,
    resources: Resources,
    host_id: UUID,
    request: TourCreateRequest,
    route: ComputedRoute,
) -> Tour:
    tour = Tour(
        id=request.id,
        host_id=host_id,
        title=request.title,
        description=request.description,
        start_at=request.start_at,
        visibility=request.visibility,
        status=TourStatus.PLANNED,
    )
    set_route(tour, route)
    if request.course_id and await record_course_use(session, request.course_id, host_id):
        tour.source_course_id = request.course_id
    session.add(tour)
    await session.flush()
    await join_tour(session, resources, tour, host_id)
    return tour


async def update_tour(
    session: AsyncSession, tour: Tour, update: TourUpdateRequest, route: ComputedRoute | None
) -> None:
    require_planned(tour)
    details = update.model_dump(by_alias=False, exclude_none=True, exclude={"waypoints"})
    for column_name, value in details.items():
        setattr(tour, column_name, value)
    if route is not None:
        await load_route(session, tour)
        set_route(tour, route)


async def create_tour(
    session: AsyncSession,
    resources: Resources,
    host_id: UUID,
    request: TourCreateRequest,
    route: ComputedRoute,
) -> Tour:
    """Insert the tour, or update it if `host_id` has already created one with `request.id`."""
    # A retry can overlap the first attempt, whose row does not exist yet and cannot be locked.
    lock_key = int.from_bytes(request.id.bytes[:8], signed=True)
    await session.execute(select(func.pg_advisory_xact_lock(lock_key)))
    if not await lock_tours(session, Tour.id == request.id):
        return await insert_tour(session, resources, host_id, request, route)
    tour = await get_visible_tour(session, request.id, host_id)
    require_host(tour, host_id)
    await update_tour(session, tour, TourUpdateRequest.model_validate(request), route)
    return tour
