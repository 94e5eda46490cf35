from shapely import Point
from shapely.geometry import shape

from dev.server.base_map import build_features
from real_data_tests.osm_data import get_osm_file

OFFSHORE_POINT = Point(2.2, 41.25)
BARCELONA = Point(2.17, 41.39)


def test_sea_lies_on_water_side_of_coastline():
    features = build_features(get_osm_file("barcelona"))

    [sea] = [shape(item["geometry"]) for item in features if item["properties"]["kind"] == "sea"]
    assert sea.contains(OFFSHORE_POINT)
    assert not sea.contains(BARCELONA)


def test_inland_extract_with_incomplete_ways_has_roads_and_no_sea():
    kinds = {item["properties"]["kind"] for item in build_features(get_osm_file("imperial"))}

    assert kinds & {"motorway", "sea"} == {"motorway"}
