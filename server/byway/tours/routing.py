"""A tour's route, which is computed before the transaction that stores it."""

import asyncio
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from byway.common.geometry import decode_polyline
from byway.common.simplification import THUMBNAIL_RESOLUTION, encode_simplified_segments
from byway.resources import Resources
from byway.routing.engine import RoutingEngine
from byway.routing.schemas import RouteResponse
from byway.routing.service import plan_route
from byway.tours.models import Tour, Waypoint, WaypointKind
from byway.tours.schemas import WaypointRequest


@dataclass(frozen=True)
class ComputedRoute:
    waypoints: list[Waypoint]
    response: RouteResponse
    thumbnail_polyline: str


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


async def compute_tour_route(
    resources: Resources, engine: RoutingEngine, points: Sequence[WaypointRequest], *, user_id: UUID
) -> ComputedRoute:
    response = await plan_route(resources, engine, points, user_id=user_id)
    thumbnail_polyline = await asyncio.to_thread(encode_thumbnail, response.polyline)
    return ComputedRoute(build_waypoints(points), response, thumbnail_polyline)


def set_route(tour: Tour, route: ComputedRoute) -> None:
    tour.route_polyline = route.response.polyline
    tour.legs = [leg.model_dump(mode="json") for leg in route.response.legs]
    tour.distance_m = route.response.distance_m
    tour.duration_s = route.response.duration_s
    tour.thumbnail_polyline = route.thumbnail_polyline
    tour.waypoints = route.waypoints
    tour.start_name = route.waypoints[0].name
    tour.end_name = route.waypoints[-1].name
