import asyncio
from collections.abc import Sequence
from itertools import pairwise
from pathlib import Path
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from byway.common.geometry import calculate_step_distances_m
from byway.common.schemas import Coordinate
from byway.resources import Resources
from byway.routing.engine import RoutingEngine
from byway.routing.errors import (
    LegTooLongError,
    NoHighwayFreeRouteError,
    NoRoadNearbyError,
    RoadDataUnavailableError,
    WaypointLimitExceededError,
)
from byway.routing.legs import MAX_SNAP_DISTANCE_M, LatLon, Leg, join_legs
from byway.routing.models import RoadData
from byway.routing.schemas import RouteResponse
from byway.routing.tiles import MAX_LEG_DISTANCE_M, get_tile_directory

MAX_VIA_COUNT = 10


async def get_road_data(session: AsyncSession) -> RoadData:
    road_data = await session.scalar(select(RoadData))
    if road_data is None:
        raise RoadDataUnavailableError("no road data is imported; run `byway import-roads`")
    return road_data


async def plan_route(
    resources: Resources, engine: RoutingEngine, points: Sequence[Coordinate], *, user_id: UUID
) -> RouteResponse:
    """Return the highway-free route through two or more `points`, within the rider's rate limit.

    Call it without a database connection, or a queue of slow routes would exhaust the pool.
    """
    check_route_limits(points)
    await resources.rate_limiter.record_request(
        resources.settings.rate_limit_routes, action="routes", subject=user_id
    )
    async with resources.database.open_transaction() as session:
        road_data = await get_road_data(session)
    tile_directory = get_tile_directory(resources.settings, road_data.id)
    road_points = await snap_to_roads(engine, tile_directory, points)
    return join_legs(await compute_legs(engine, tile_directory, road_points))


def check_route_limits(points: Sequence[Coordinate]) -> None:
    via_count = len(points) - 2
    if via_count > MAX_VIA_COUNT:
        raise WaypointLimitExceededError(f"{via_count=} exceeds {MAX_VIA_COUNT=}")
    leg_distances_m = calculate_step_distances_m([(point.lat, point.lon) for point in points])
    for leg_index, distance_m in enumerate(leg_distances_m):
        if distance_m > MAX_LEG_DISTANCE_M:
            raise LegTooLongError(
                f"straight-line {distance_m=:.0f} exceeds {MAX_LEG_DISTANCE_M=}",
                leg_index=leg_index,
            )


async def snap_to_roads(
    engine: RoutingEngine, tile_directory: Path, points: Sequence[Coordinate]
) -> list[LatLon]:
    results = await asyncio.gather(
        *(engine.snap_to_road(tile_directory, (point.lat, point.lon)) for point in points)
    )
    road_points = []
    for point_index, road_point in enumerate(results):
        if road_point is None:
            raise NoRoadNearbyError(
                f"{point_index=} has no open road within {MAX_SNAP_DISTANCE_M=}",
                # The leg that ends at the point, or the first leg for the start.
                leg_index=max(point_index - 1, 0),
                point_index=point_index,
            )
        road_points.append(road_point)
    return road_points


async def compute_legs(
    engine: RoutingEngine, tile_directory: Path, road_points: list[LatLon]
) -> list[Leg]:
    results = await asyncio.gather(
        *(engine.compute_leg(tile_directory, start, end) for start, end in pairwise(road_points))
    )
    legs = []
    for leg_index, leg in enumerate(results):
        if leg is None:
            raise NoHighwayFreeRouteError(
                f"{leg_index=} has no route without a highway", leg_index=leg_index
            )
        legs.append(leg)
    return legs
