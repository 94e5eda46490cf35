"""Reads the places that riders search for from an OSM file."""

from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path
from statistics import fmean

import osmium
from osmium.osm import Node, TagList, Way

from byway.places.models import PlaceKind

# The first tag that a feature has decides its kind.
KIND_BY_TAG = {
    ("place", "city"): PlaceKind.CITY,
    ("place", "town"): PlaceKind.TOWN,
    ("place", "village"): PlaceKind.VILLAGE,
    ("place", "hamlet"): PlaceKind.HAMLET,
    ("place", "suburb"): PlaceKind.DISTRICT,
    ("place", "quarter"): PlaceKind.DISTRICT,
    ("place", "neighbourhood"): PlaceKind.DISTRICT,
    ("mountain_pass", "yes"): PlaceKind.PASS,
    ("natural", "saddle"): PlaceKind.PASS,
    ("tourism", "viewpoint"): PlaceKind.VIEWPOINT,
    ("tourism", "attraction"): PlaceKind.ATTRACTION,
    ("tourism", "museum"): PlaceKind.ATTRACTION,
    ("railway", "station"): PlaceKind.STATION,
    ("highway", "rest_area"): PlaceKind.REST_AREA,
    ("highway", "services"): PlaceKind.REST_AREA,
    ("amenity", "fuel"): PlaceKind.FUEL,
    ("amenity", "cafe"): PlaceKind.CAFE,
    ("amenity", "restaurant"): PlaceKind.RESTAURANT,
    ("tourism", "hotel"): PlaceKind.LODGING,
    ("tourism", "motel"): PlaceKind.LODGING,
    ("tourism", "hostel"): PlaceKind.LODGING,
    ("tourism", "guest_house"): PlaceKind.LODGING,
    ("tourism", "camp_site"): PlaceKind.LODGING,
}


@dataclass(frozen=True, slots=True)
class OsmPlace:
    name: str
    kind: PlaceKind
    lat: float
    lon: float
    other_names: tuple[str, ...] = ()


def list_other_names(tags: TagList) -> tuple[str, ...]:
    values = [value for key, value in tags if key == "alt_name" or key.startswith("name:")]
    return tuple(name for value in values for name in value.split(";"))


def read_named_features(osm_file: Path) -> Iterator[OsmPlace]:
    features = (
        osmium.FileProcessor(osm_file, osmium.osm.NODE | osmium.osm.WAY)
        .with_locations()
        .with_filter(osmium.filter.KeyFilter("name"))
        .with_filter(osmium.filter.TagFilter(*KIND_BY_TAG))
    )
    for feature in features:
        assert isinstance(feature, Node | Way)
        nodes = [feature] if isinstance(feature, Node) else list(feature.nodes)
        # An extract can omit the nodes of a way that lie outside its boundary.
        locations = [node.location for node in nodes if node.location.valid()]
        if not locations:
            continue
        tags = feature.tags
        yield OsmPlace(
            name=tags["name"],
            kind=next(kind for (key, value), kind in KIND_BY_TAG.items() if tags.get(key) == value),
            lat=round(fmean(location.lat for location in locations), 6),
            lon=round(fmean(location.lon for location in locations), 6),
            other_names=list_other_names(tags),
        )


def extract_places(osm_file: Path) -> list[OsmPlace]:
    """OSM often maps one place several times, so namesakes within about 1 km are kept once."""
    places: dict[tuple[str, PlaceKind, float, float], OsmPlace] = {}
    for place in read_named_features(osm_file):
        places.setdefault((place.name, place.kind, round(place.lat, 2), round(place.lon, 2)), place)
    return list(places.values())
