"""The browser preview's base map: simplified GeoJSON drawn from the imported OSM file."""

import json
from collections import defaultdict
from collections.abc import Iterator
from pathlib import Path

import numpy as np
import osmium
import shapely
from osmium.osm.types import Area, Node, NodeRefList, OSMEntity, Way
from shapely.geometry import mapping
from shapely.geometry.base import BaseGeometry

KIND_BY_TAG_BY_GEOMETRY_TYPE = {
    "Point": {
        ("place", "city"): "city",
        ("place", "town"): "town",
        ("place", "village"): "village",
    },
    "LineString": {
        ("highway", "motorway"): "motorway",
        ("highway", "trunk"): "major_road",
        ("highway", "primary"): "major_road",
        ("highway", "secondary"): "major_road",
        ("highway", "tertiary"): "minor_road",
        ("highway", "unclassified"): "minor_road",
        ("waterway", "river"): "river",
        ("natural", "coastline"): "coastline",
    },
    "MultiPolygon": {
        ("natural", "water"): "water",
        ("natural", "wood"): "wood",
        ("landuse", "forest"): "wood",
        ("landuse", "residential"): "urban",
        ("landuse", "industrial"): "urban",
    },
}
TOLERANCE_DEGREES_BY_LINE_KIND = {
    "motorway": 0.00003,
    "major_road": 0.00003,
    "minor_road": 0.00003,
    "river": 0.0001,
}
AREA_KINDS = ["wood", "urban", "water"]
AREA_TOLERANCE_DEGREES = 0.0002
MIN_AREA_SQUARE_DEGREES = 2e-6
# How far the sea extends beyond the coastline, as a multiple of the distance between its ends.
SEA_EXTENT_RATIO = 3
WKB_FACTORY = osmium.geom.WKBFactory()

type GeoJson = dict[str, object]


def list_coordinates(nodes: NodeRefList) -> list[tuple[float, float]]:
    # An extract can omit the nodes of a way that lie outside its boundary.
    return [(node.lon, node.lat) for node in nodes if node.location.valid()]


def build_geometry(osm_object: OSMEntity) -> BaseGeometry | None:
    match osm_object:
        case Node():
            return shapely.Point(osm_object.lon, osm_object.lat)
        case Way():
            coordinates = list_coordinates(osm_object.nodes)
            return shapely.LineString(coordinates) if len(coordinates) > 1 else None
        # An area has no rings when the extract has cut them open.
        case Area() if osm_object.num_rings() != (0, 0):
            return shapely.from_wkb(WKB_FACTORY.create_multipolygon(osm_object))
        case _:
            return None


def read_geometries(osm_file: Path) -> Iterator[tuple[str, BaseGeometry, str | None]]:
    """Yield the kind, geometry and name of each OSM object that the map shows."""
    tags = [tag for kind_by_tag in KIND_BY_TAG_BY_GEOMETRY_TYPE.values() for tag in kind_by_tag]
    osm_objects = (
        osmium.FileProcessor(osm_file)
        .with_areas(osmium.filter.TagFilter(*tags))
        .with_filter(osmium.filter.TagFilter(*tags))
    )
    for osm_object in osm_objects:
        geometry = build_geometry(osm_object)
        if geometry is None:
            continue
        for (key, value), kind in KIND_BY_TAG_BY_GEOMETRY_TYPE[geometry.geom_type].items():
            if osm_object.tags.get(key) == value:
                yield kind, geometry, osm_object.tags.get("name")


def merge_lines(lines: list[BaseGeometry]) -> list[shapely.LineString]:
    merged_lines = shapely.line_merge(shapely.GeometryCollection(lines), directed=True)
    return list(shapely.get_parts(merged_lines))


def build_sea(coastline: shapely.LineString) -> BaseGeometry:
    """OSM has no sea polygon, only coastline ways with the water on their right."""
    if coastline.is_closed:
        island = shapely.Polygon(coastline)
        return island.buffer(coastline.length).envelope.difference(island)
    points = shapely.get_coordinates(coastline)
    forward = (points[-1] - points[0]) * SEA_EXTENT_RATIO
    right = np.array([forward[1], -forward[0]])
    start, end = points[0] - forward, points[-1] + forward
    return shapely.Polygon([start, *points, end, end + right, start + right]).buffer(0)


def build_feature(geometry: BaseGeometry, **properties: str | None) -> GeoJson:
    rounded_geometry = shapely.transform(geometry, lambda coordinates: coordinates.round(5))
    return {"type": "Feature", "properties": properties, "geometry": mapping(rounded_geometry)}


def build_area_features(kind: str, areas: list[BaseGeometry]) -> Iterator[GeoJson]:
    for polygon in shapely.get_parts(areas):
        if polygon.area >= MIN_AREA_SQUARE_DEGREES:
            yield build_feature(polygon.simplify(AREA_TOLERANCE_DEGREES), kind=kind)


def build_features(osm_file: Path) -> Iterator[GeoJson]:
    geometries_by_kind = defaultdict[str, list[BaseGeometry]](list)
    for kind, geometry, name in read_geometries(osm_file):
        if isinstance(geometry, shapely.Point):
            yield build_feature(geometry, kind=kind, name=name)
        else:
            geometries_by_kind[kind].append(geometry)
    for kind in AREA_KINDS:
        yield from build_area_features(kind, geometries_by_kind[kind])
    if coastlines := merge_lines(geometries_by_kind["coastline"]):
        longest_coastline = max(coastlines, key=lambda line: line.length)
        yield from build_area_features("sea", [build_sea(longest_coastline)])
    for kind, tolerance_degrees in TOLERANCE_DEGREES_BY_LINE_KIND.items():
        for line in merge_lines(geometries_by_kind[kind]):
            yield build_feature(line.simplify(tolerance_degrees), kind=kind)


def write_base_map(osm_file: Path, output_file: Path) -> None:
    collection = {"type": "FeatureCollection", "features": list(build_features(osm_file))}
    output_file.write_text(json.dumps(collection, separators=(",", ":")))
