from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path

import osmium
import shapely
from osmium.osm.mutable import Node, Way

from dev.server.sample_region.shapes import KM_PER_DEGREE_LAT, KM_PER_DEGREE_LON

type Location = tuple[float, float]


@dataclass(frozen=True)
class Feature:
    geometry: shapely.Point | shapely.LineString | shapely.Polygon
    tags: dict[str, str]


def list_locations(feature: Feature) -> list[Location]:
    degrees = shapely.get_coordinates(feature.geometry) / (KM_PER_DEGREE_LON, KM_PER_DEGREE_LAT)
    return [(lon, lat) for lon, lat in degrees.round(6).tolist()]


def write_osm_file(features: Sequence[Feature], output_file: Path) -> None:
    """Ways with a vertex at the same location share a node there, which connects them."""
    points = [feature for feature in features if isinstance(feature.geometry, shapely.Point)]
    lines = [feature for feature in features if not isinstance(feature.geometry, shapely.Point)]
    node_ids: dict[Location, int] = {}
    ways = []
    for way_id, line in enumerate(lines, start=1):
        locations = list_locations(line)
        nodes = [node_ids.setdefault(location, len(node_ids) + 1) for location in locations]
        ways.append(Way(id=way_id, nodes=nodes, tags=line.tags))

    with osmium.SimpleWriter(output_file, overwrite=True) as writer:
        for location, node_id in node_ids.items():
            writer.add_node(Node(id=node_id, location=location))
        for node_id, point in enumerate(points, start=len(node_ids) + 1):
            writer.add_node(Node(id=node_id, location=list_locations(point)[0], tags=point.tags))
        for way in ways:
            writer.add_way(way)
