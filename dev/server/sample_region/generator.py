"""Writes the sample region as an OSM file: real towns, joined by synthetic roads."""

from collections.abc import Iterator
from itertools import cycle
from pathlib import Path

import numpy as np
import shapely
from numpy.random import Generator
from shapely import LineString, Point, Polygon, affinity

from dev.server.sample_region import geography
from dev.server.sample_region.osm_writer import Feature, write_osm_file
from dev.server.sample_region.roads import (
    POINT_BY_NAME,
    build_lanes,
    build_main_roads,
    build_motorways,
    build_service_area_roads,
    find_nearest_vertex,
    split_at_junctions,
)
from dev.server.sample_region.shapes import (
    build_irregular_area,
    build_street_grid,
    build_winding_line,
    project_position,
)

RANDOM_SEED = 3
MAX_WOOD_COUNT = 400
STREET_NAMES = ["Carrer Major", "Carrer Nou", "Carrer de la Font", "Carrer del Sol", "La Rambla"]


def build_places(main_roads: list[Feature]) -> Iterator[Feature]:
    def find_roadside_point(name: str, offset_km: float) -> Point:
        target = affinity.translate(POINT_BY_NAME[name], offset_km, offset_km)
        return find_nearest_vertex(main_roads, target)

    for name in geography.TOWNS:
        yield Feature(POINT_BY_NAME[name], {"place": "town", "name": name})
        tags = {"amenity": "fuel", "name": f"Benzinera {name}"}
        yield Feature(find_roadside_point(name, 0.8), tags)
    for name in geography.VILLAGES:
        yield Feature(POINT_BY_NAME[name], {"place": "village", "name": name})
        yield Feature(find_roadside_point(name, 0.3), {"amenity": "cafe", "name": f"Cafè {name}"})
    for name in geography.PASSES:
        yield Feature(POINT_BY_NAME[name], {"mountain_pass": "yes", "name": name})
        tags = {"tourism": "viewpoint", "name": f"Mirador {name}"}
        yield Feature(find_roadside_point(name, -0.6), tags)
    tags = {"highway": "services", "name": geography.SERVICE_AREA_NAME}
    yield Feature(project_position(geography.SERVICE_AREA_POSITION), tags)


def build_urban_areas(rng: Generator) -> list[Polygon]:
    return [
        build_irregular_area(rng, POINT_BY_NAME[name], radius_km)
        for names, radius_km in [(geography.TOWNS, 0.85), (geography.VILLAGES, 0.35)]
        for name in names
    ]


def build_streets(rng: Generator, urban_areas: list[Polygon]) -> Iterator[Feature]:
    for area in urban_areas:
        for street, name in zip(build_street_grid(rng, area), cycle(STREET_NAMES)):
            yield Feature(street, {"highway": "residential", "name": name, "maxspeed": "20"})


def build_inland_area(coastline: LineString, margin_km: float) -> Polygon:
    """The land within `margin_km` of the hull of all places, short of the shore."""
    hull = shapely.MultiPoint(list(POINT_BY_NAME.values())).convex_hull.buffer(margin_km)
    parts: list[Polygon] = list(shapely.get_parts(hull.difference(coastline.buffer(0.6))))
    return max(parts, key=lambda part: part.area)


def build_woods(rng: Generator, land: Polygon, open_ground: shapely.Geometry) -> Iterator[Feature]:
    """Woods grow with their distance from `open_ground`, and never reach it."""
    min_x, min_y, max_x, max_y = land.bounds
    for center in map(Point, rng.uniform((min_x, min_y), (max_x, max_y), (MAX_WOOD_COUNT, 2))):
        radius_km = min(0.6 * center.distance(open_ground), rng.uniform(0.5, 2.3))
        if land.contains(center) and radius_km > 0.3:
            yield Feature(build_irregular_area(rng, center, radius_km), {"natural": "wood"})


def build_rivers(rng: Generator) -> Iterator[Feature]:
    for name, positions in geography.RIVERS.items():
        line = build_winding_line(rng, list(map(project_position, positions)), curviness=0.7)
        yield Feature(line, {"waterway": "river", "name": name})


def write_sample_region(output_file: Path) -> None:
    rng = np.random.default_rng(RANDOM_SEED)
    coastline = build_winding_line(
        rng, list(map(project_position, geography.COASTLINE)), curviness=0.5
    )
    urban_areas = build_urban_areas(rng)
    main_roads = list(build_main_roads(rng))
    lanes = build_lanes(rng, main_roads, build_inland_area(coastline, margin_km=2))
    open_roads = split_at_junctions([*main_roads, *lanes, *build_streets(rng, urban_areas)])
    motorways = list(build_motorways(rng, open_roads))
    open_ground = shapely.GeometryCollection([coastline, *urban_areas])
    features = [
        *open_roads,
        *motorways,
        *build_service_area_roads(rng, motorways),
        *build_places(main_roads),
        *build_rivers(rng),
        *build_woods(rng, build_inland_area(coastline, margin_km=7), open_ground),
        *(Feature(area, {"landuse": "residential"}) for area in urban_areas),
        Feature(coastline, {"natural": "coastline"}),
    ]
    write_osm_file(features, output_file)
