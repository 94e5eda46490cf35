"""The sample region's synthetic road network."""

from collections.abc import Iterator
from itertools import product

import numpy as np
import shapely
from numpy.random import Generator
from shapely import LineString, Point, Polygon, affinity
from shapely.ops import nearest_points

from dev.server.sample_region import geography
from dev.server.sample_region.osm_writer import Feature
from dev.server.sample_region.shapes import build_street_grid, build_winding_line, project_position

POINT_BY_NAME = {
    name: project_position(position) for name, position in geography.POSITION_BY_NAME.items()
}
PLACE_TREE = shapely.STRtree(list(POINT_BY_NAME.values()))
# Together these keep every point of the region within the router's snap distance of 1 km.
MAX_ROAD_DISTANCE_KM = 0.75
PROBE_SPACING_KM = 0.35
MAX_LANE_HALF_LENGTH_KM = 6
MIN_TERTIARY_ROAD_LENGTH_KM = 4
JUNCTION_PRECISION_KM = 0.001


def build_main_roads(rng: Generator) -> Iterator[Feature]:
    for highway, roads, curviness, max_speed in [
        ("primary", geography.PRIMARY_ROADS, 0.75, "70"),
        ("secondary", geography.SECONDARY_ROADS, 1.25, "60"),
    ]:
        for name, place_names in roads.items():
            points = [POINT_BY_NAME[place_name] for place_name in place_names]
            tags = {"highway": highway, "name": name, "maxspeed": max_speed}
            yield Feature(build_winding_line(rng, points, curviness), tags)


def build_lane(rng: Generator, point: Point, roads: shapely.STRtree) -> Feature:
    """A road from the nearest of `roads` through `point`, and on to the next one, if any."""
    start = nearest_points(roads.geometries[roads.nearest(point)], point)[0]
    factor = -MAX_LANE_HALF_LENGTH_KM / point.distance(start)
    ray = affinity.scale(LineString([point, start]), factor, factor, origin=point)
    crossings = shapely.union_all(shapely.intersection(roads.geometries[roads.query(ray)], ray))
    end_points = [] if crossings.is_empty else [nearest_points(crossings, point)[0]]
    line = build_winding_line(rng, [start, point, *end_points], curviness=1.1)
    place_name = list(POINT_BY_NAME)[PLACE_TREE.nearest(point)]
    highway = "tertiary" if line.length > MIN_TERTIARY_ROAD_LENGTH_KM else "unclassified"
    return Feature(line, {"highway": highway, "name": f"Camí de {place_name}", "maxspeed": "30"})


def build_lanes(rng: Generator, main_roads: list[Feature], area: Polygon) -> Iterator[Feature]:
    """Probe `area` in random order, and add a lane wherever no road is near."""
    min_x, min_y, max_x, max_y = area.bounds
    x_values = np.arange(min_x, max_x, PROBE_SPACING_KM)
    y_values = np.arange(min_y, max_y, PROBE_SPACING_KM)
    probes = shapely.MultiPoint(list(product(x_values, y_values))).intersection(area)
    roads = shapely.STRtree([road.geometry for road in main_roads])
    for probe in rng.permutation(shapely.get_parts(probes)):
        if len(roads.query(probe, "dwithin", distance=MAX_ROAD_DISTANCE_KM)) == 0:
            lane = build_lane(rng, probe, roads)
            roads = shapely.STRtree([*roads.geometries, lane.geometry])
            yield lane


def split_at_junctions(roads: list[Feature]) -> list[Feature]:
    """Split `roads` wherever they meet or cross, so that they share a vertex there."""
    lines = [road.geometry for road in roads]
    segments = shapely.get_parts(shapely.union_all(lines, grid_size=JUNCTION_PRECISION_KM))
    midpoints = shapely.line_interpolate_point(segments, 0.5, normalized=True)
    road_indexes = shapely.STRtree(lines).nearest(midpoints)
    return [
        Feature(segment, roads[road_index].tags)
        for segment, road_index in zip(segments, road_indexes, strict=True)
    ]


def build_motorway_link(junction: Point, roads: list[Feature], destination: Point) -> Feature:
    link = LineString([junction, find_nearest_vertex(roads, destination)])
    return Feature(link, {"highway": "motorway_link", "oneway": "no"})


def find_nearest_vertex(roads: list[Feature], point: Point) -> Point:
    vertices = shapely.get_coordinates([road.geometry for road in roads])
    return Point(vertices[np.linalg.norm(vertices - (point.x, point.y), axis=1).argmin()])


def build_motorways(rng: Generator, open_roads: list[Feature]) -> Iterator[Feature]:
    for name, town_names in geography.MOTORWAYS.items():
        towns = [POINT_BY_NAME[town_name] for town_name in town_names]
        junctions = [affinity.translate(town, xoff=-0.3, yoff=0.8) for town in towns]
        tags = {"highway": "motorway", "name": name, "maxspeed": "120", "oneway": "no"}
        yield Feature(build_winding_line(rng, junctions, curviness=0.2), tags)
        for junction, town in zip(junctions, towns, strict=True):
            yield build_motorway_link(junction, open_roads, town)


def build_service_area_roads(rng: Generator, motorways: list[Feature]) -> list[Feature]:
    """Enough junctions that the router accepts a waypoint here and then finds no way out."""
    center = project_position(geography.SERVICE_AREA_POSITION)
    aisles = build_street_grid(rng, center.buffer(0.15), block_km=0.02)
    roads = split_at_junctions([Feature(aisle, {"highway": "service"}) for aisle in aisles])
    return [*roads, build_motorway_link(find_nearest_vertex(motorways, center), roads, center)]
