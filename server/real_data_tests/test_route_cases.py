import gzip
import math
from functools import cache

import numpy as np
import pytest
import shapely

from byway.common.geometry import METERS_PER_DEGREE, calculate_step_distances_m, decode_polyline
from real_data_tests.osm_data import OSM_DIRECTORY, get_osm_file, load_cases
from tests.routing.fixtures import PrebuiltRegion

ON_WAY_DISTANCE_M = 0.5
# A route that only crosses a forbidden way is within ON_WAY_DISTANCE_M of it for a few metres.
MAX_CROSSING_DISTANCE_M = 10


def list_cases(expected_status):
    return [
        pytest.param(region, case, id=f"{case['start']['name']} to {case['end']['name']}")
        for region in ["barcelona", "imperial"]
        for case in load_cases(region, "route")
        if case["expected_status"] == expected_status
    ]


@cache
def load_forbidden_ways(region):
    geojson = gzip.decompress((OSM_DIRECTORY / f"{region}.forbidden-ways.geojson.gz").read_bytes())
    return shapely.get_parts(shapely.from_geojson(geojson))


def calculate_forbidden_distance_m(region, path):
    scale = np.array([math.cos(math.radians(path[0, 0])), 1]) * METERS_PER_DEGREE
    ways = shapely.STRtree(shapely.transform(load_forbidden_ways(region), lambda xy: xy * scale))

    def find_nearby_pairs(points):
        pairs = ways.query(shapely.points(points), "dwithin", distance=ON_WAY_DISTANCE_M)
        return {(segment_index, way_index) for segment_index, way_index in pairs.T}

    # A segment uses a way when its start, midpoint and end are all on that same way.
    points = path[:, ::-1] * scale
    starts, ends = points[:-1], points[1:]
    pairs = set.intersection(*map(find_nearby_pairs, [starts, (starts + ends) / 2, ends]))
    segment_lengths_m = calculate_step_distances_m(path)
    return sum(segment_lengths_m[segment_index] for segment_index, _ in pairs)


@pytest.fixture(scope="session")
def build_region(tmp_path_factory):
    @cache
    def build_once(region):
        # A route needs no places, and each test would index all of them again.
        return PrebuiltRegion(
            get_osm_file(region), tmp_path_factory.mktemp(region), max_place_count=1
        )

    return build_once


@pytest.fixture
async def route_response(region, case, build_region, resources, rider):
    await build_region(region).install_road_data(resources)
    return await rider.post("/route", json={"points": [case["start"], case["end"]]})


@pytest.mark.parametrize(("region", "case"), list_cases(200))
async def test_route_matches_reference_without_forbidden_ways(region, case, route_response):
    assert route_response.status_code == 200
    route = route_response.json()
    assert route["distanceM"] == pytest.approx(case["reference_distance_m"], rel=0.15)
    forbidden_distance_m = calculate_forbidden_distance_m(
        region, decode_polyline(route["polyline"])
    )
    assert forbidden_distance_m <= MAX_CROSSING_DISTANCE_M


@pytest.mark.parametrize(("region", "case"), list_cases(422))
async def test_impossible_route_names_its_leg(route_response):
    assert route_response.status_code == 422
    assert route_response.json()["legIndex"] == 0


def test_forbidden_distance_detects_path_along_forbidden_way():
    longest_way = max(load_forbidden_ways("imperial"), key=lambda way: way.length)
    path = shapely.get_coordinates(longest_way)[:, ::-1]

    assert calculate_forbidden_distance_m("imperial", path) > 1000
