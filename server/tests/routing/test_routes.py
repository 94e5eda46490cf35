import asyncio
import random
from unittest.mock import ANY

import numpy as np
import polyline
import pytest
import shapely

from byway.common.geometry import calculate_distance_m, calculate_step_distances_m, decode_polyline
from byway.routing.tiles import create_actor
from dev.server.base_map import read_geometries
from tests.routing.waypoints import (
    BEGUES,
    CASTELLDEFELS,
    GAVA,
    GELIDA,
    MOTORWAY_SERVICE_AREA,
    OPEN_SEA,
    SITGES,
    VALLIRANA,
)

pytestmark = pytest.mark.usefixtures("road_data")

PARIS = {"lat": 48.857, "lon": 2.352}


def request_route(rider, *points):
    return rider.post("/route", json={"points": points})


async def get_route(rider, *points):
    return (await request_route(rider, *points)).raise_for_status().json()


def calculate_offset_m(point, waypoint):
    return calculate_distance_m(point, (waypoint["lat"], waypoint["lon"]))


async def test_polyline_of_precision_6_runs_from_start_to_end(rider):
    path = polyline.decode((await get_route(rider, GAVA, BEGUES))["polyline"], precision=6)

    assert calculate_offset_m(path[0], GAVA) < 10
    assert calculate_offset_m(path[-1], BEGUES) < 10


async def test_distance_is_length_of_polyline(rider):
    route = await get_route(rider, GAVA, BEGUES, VALLIRANA, GELIDA)

    length_m = calculate_step_distances_m(decode_polyline(route["polyline"])).sum()
    assert route["distanceM"] == pytest.approx(length_m, rel=0.005)


async def test_duration_is_sum_of_legs(rider):
    route = await get_route(rider, GAVA, BEGUES, VALLIRANA)

    first_leg, second_leg = route["legs"]
    assert route["durationS"] == first_leg["durationS"] + second_leg["durationS"]


async def test_leg_departs_on_named_road_and_arrives(rider):
    [leg] = (await get_route(rider, GAVA, BEGUES))["legs"]

    departure, *_, arrival = leg["maneuvers"]
    assert (departure["kind"], departure["streetName"]) == ("depart", "Carretera de Begues")
    assert (arrival["kind"], arrival["streetName"]) == ("arrive", None)


async def test_maneuver_indexes_refer_to_whole_polyline(rider):
    route = await get_route(rider, GAVA, BEGUES, VALLIRANA, GELIDA)

    arrival_index = route["legs"][1]["maneuvers"][-1]["pointIndex"]
    assert calculate_offset_m(decode_polyline(route["polyline"])[arrival_index], VALLIRANA) < 10


def test_fastest_car_route_to_sitges_uses_motorway(sample_region):
    request = {"costing": "auto", "locations": [CASTELLDEFELS, SITGES]}

    response = create_actor(sample_region.tile_directory).route(request)

    assert response["trip"]["summary"]["has_highway"] is True


async def test_route_to_sitges_avoids_motorway(rider, sample_osm_file):
    motorways = [line for kind, line, _ in read_geometries(sample_osm_file) if kind == "motorway"]

    path = decode_polyline((await get_route(rider, CASTELLDEFELS, SITGES))["polyline"])

    points = shapely.points(path[:, ::-1])
    is_on_motorway = shapely.dwithin(points, shapely.MultiLineString(motorways), 1e-5)
    assert not np.any(is_on_motorway[:-1] & is_on_motorway[1:])


async def test_points_between_towns_find_a_road(rider):
    rng = random.Random(1)
    points = [{"lat": rng.uniform(41.3, 41.55), "lon": rng.uniform(1.78, 2.0)} for _ in range(12)]

    assert (await request_route(rider, *points)).status_code == 200


async def test_repeated_point_gives_empty_leg(rider):
    route = await get_route(rider, GAVA, GAVA, BEGUES)

    assert route["legs"][0]["distanceM"] == 0


async def test_concurrent_requests_get_identical_routes(rider):
    routes = await asyncio.gather(*(get_route(rider, SITGES, BEGUES, GELIDA) for _ in range(8)))

    assert len({route["polyline"] for route in routes}) == 1


@pytest.mark.parametrize(
    ("points", "expected_error"),
    [
        ([GAVA, BEGUES, MOTORWAY_SERVICE_AREA], {"code": "no_highway_free_route", "legIndex": 1}),
        ([GAVA, MOTORWAY_SERVICE_AREA, BEGUES], {"code": "no_highway_free_route", "legIndex": 0}),
        ([GAVA, BEGUES, OPEN_SEA], {"code": "no_road_nearby", "legIndex": 1, "pointIndex": 2}),
        ([OPEN_SEA, GAVA], {"code": "no_road_nearby", "legIndex": 0, "pointIndex": 0}),
        ([{"lat": 90, "lon": 180}] * 2, {"code": "no_road_nearby", "legIndex": 0, "pointIndex": 0}),
        ([GAVA, BEGUES, PARIS], {"code": "leg_too_long", "legIndex": 1}),
        ([GAVA] * 13, {"code": "waypoint_limit_exceeded"}),
        ([GAVA], {"code": "invalid_input", "field": "points"}),
    ],
)
async def test_impossible_route_names_its_cause(rider, points, expected_error):
    response = await request_route(rider, *points)

    assert response.status_code == 422
    assert response.json() == {"message": ANY, **expected_error}


async def test_covered_region_encloses_the_places(rider):
    response = await rider.get("/route/region")

    assert response.json() == pytest.approx(
        {"minLat": 41.22, "minLon": 1.70, "maxLat": 41.61, "maxLon": 2.08}, abs=0.01
    )
