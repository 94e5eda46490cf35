"""Blocking Valhalla requests for one point or one leg, and the assembly of legs into a route."""

import json
from collections.abc import Sequence
from dataclasses import dataclass

from valhalla import Actor, ValhallaError

from byway.common.geometry import decode_polyline, encode_polyline
from byway.routing.maneuvers import parse_maneuver
from byway.routing.schemas import RouteLegResponse, RouteManeuver, RouteResponse

MAX_SNAP_DISTANCE_M = 1000
# Valhalla raises for a search that reaches a pole.
MAX_ROAD_LATITUDE = 85
# A road that connects to fewer junctions than this is an island, such as a gated car park.
MIN_REACHABILITY = 100
# Valhalla's codes for unconnected regions, no suitable edge and no path.
NO_ROUTE_ERROR_CODES = {170, 171, 442}
COSTING = {
    "costing": "motorcycle",
    "costing_options": {
        # Pruning assumes that a long route follows highways, and misses routes that cannot.
        "motorcycle": {"exclude_highways": True, "disable_hierarchy_pruning": True}
    },
}

type LatLon = tuple[float, float]


@dataclass(frozen=True)
class Leg:
    polyline: str
    point_count: int
    start: LatLon
    end: LatLon
    distance_m: int
    duration_s: int
    # Their point indexes refer to `polyline`.
    maneuvers: list[RouteManeuver]


def build_location(point: LatLon) -> dict[str, float]:
    lat, lon = point
    return {
        "lat": lat,
        "lon": lon,
        "search_cutoff": MAX_SNAP_DISTANCE_M,
        "minimum_reachability": MIN_REACHABILITY,
    }


def build_route_request(points: Sequence[LatLon]) -> str:
    locations = [build_location(point) for point in points]
    return json.dumps({**COSTING, "locations": locations, "roundabout_exits": False})


def find_road_point(actor: Actor, point: LatLon) -> LatLon | None:
    """Return the nearest point that a rider can both reach and leave, so that legs have no gap."""
    if abs(point[0]) > MAX_ROAD_LATITUDE:
        return None
    request = {**COSTING, "locations": [build_location(point)], "verbose": True}
    [location] = json.loads(str(actor.locate(json.dumps(request))))
    edges = [
        edge
        for edge in location["edges"] or []
        if min(edge["inbound_reach"], edge["outbound_reach"]) >= MIN_REACHABILITY
    ]
    if not edges:
        return None
    nearest_edge = min(edges, key=lambda edge: edge["distance"])
    return nearest_edge["correlated_lat"], nearest_edge["correlated_lon"]


def find_leg(actor: Actor, start: LatLon, end: LatLon) -> Leg | None:
    try:
        response = actor.route(build_route_request([start, end]))
    except ValhallaError as error:
        if error.code in NO_ROUTE_ERROR_CODES:  # type: ignore[attr-defined]  # The stub omits it.
            return None
        raise
    [leg] = json.loads(str(response))["trip"]["legs"]
    path = decode_polyline(leg["shape"])
    return Leg(
        polyline=leg["shape"],
        point_count=len(path),
        start=tuple(path[0]),
        end=tuple(path[-1]),
        distance_m=round(leg["summary"]["length"] * 1000),
        duration_s=round(leg["summary"]["time"]),
        maneuvers=[parse_maneuver(maneuver) for maneuver in leg["maneuvers"]],
    )


def remove_first_point(polyline: str, first_point: LatLon) -> str:
    return polyline.removeprefix(encode_polyline([first_point]))


def build_leg_response(leg: Leg, start_index: int) -> RouteLegResponse:
    maneuvers = [
        maneuver.model_copy(update={"point_index": start_index + maneuver.point_index})
        for maneuver in leg.maneuvers
    ]
    return RouteLegResponse(
        distance_m=leg.distance_m, duration_s=leg.duration_s, maneuvers=maneuvers
    )


def join_legs(legs: Sequence[Leg]) -> RouteResponse:
    """Concatenate the legs' polylines, since encoding them again takes longer than routing a leg.

    A polyline encodes each point after its first as an offset from the point before it.
    """
    last_point = legs[0].start
    last_index = 0
    polyline = encode_polyline([last_point])
    leg_responses = []
    for leg in legs:
        if leg.start != last_point:
            polyline += remove_first_point(encode_polyline([last_point, leg.start]), last_point)
            last_index += 1
        leg_responses.append(build_leg_response(leg, start_index=last_index))
        polyline += remove_first_point(leg.polyline, leg.start)
        last_point = leg.end
        last_index += leg.point_count - 1
    return RouteResponse(
        polyline=polyline,
        distance_m=sum(leg.distance_m for leg in legs),
        duration_s=sum(leg.duration_s for leg in legs),
        legs=leg_responses,
    )
