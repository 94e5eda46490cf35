"""Decides which ways a tour may not use, and closes them in a copy of the OSM file.

Valhalla's own `exclude_highways` still routes over motorroads, private roads and roads with a
weekend ban, and lets a route start or end on a motorway.
"""

import re
from collections.abc import Mapping
from pathlib import Path

import osmium

FORBIDDEN_HIGHWAY_VALUES = {"motorway", "motorway_link", "track"}
# From the most specific to the most general.
ACCESS_KEYS = ["motorcycle", "motor_vehicle", "vehicle", "access"]
CLOSED_ACCESS_VALUES = {
    "no",
    "private",
    "agricultural",
    "forestry",
    "emergency",
    "psv",
    "bus",
    "military",
}
# The value of each rule in a tag such as "no @ (Sa,Su); yes @ (Mo-Fr)".
CONDITIONAL_VALUE_PATTERN = re.compile(r"(\w+)\s*@")


def is_closed_to_motorcycles(tags: Mapping[str, str]) -> bool:
    access = next((tags[key] for key in ACCESS_KEYS if key in tags), "yes")
    return {value.strip() for value in access.split(";")} <= CLOSED_ACCESS_VALUES


def has_timed_motorcycle_ban(tags: Mapping[str, str]) -> bool:
    values = CONDITIONAL_VALUE_PATTERN.findall(tags.get("motorcycle:conditional", ""))
    return not CLOSED_ACCESS_VALUES.isdisjoint(values)


def is_way_forbidden(tags: Mapping[str, str]) -> bool:
    return (
        tags.get("highway") in FORBIDDEN_HIGHWAY_VALUES
        or tags.get("motorroad") == "yes"
        or is_closed_to_motorcycles(tags)
        or has_timed_motorcycle_ban(tags)
    )


def build_closed_tags(tags: Mapping[str, str]) -> dict[str, str]:
    """Also drop the tags that would reopen the way in one direction or at some times."""
    kept_tags = {
        key: value
        for key, value in tags.items()
        if not key.startswith("motorcycle") and not key.endswith(":conditional")
    }
    return {**kept_tags, "motorcycle": "no"}


def close_forbidden_ways(osm_file: Path, output_file: Path) -> int:
    """Copy `osm_file` with its forbidden ways closed, and return the number of open ways."""
    open_way_count = 0
    with osmium.SimpleWriter(output_file) as writer:
        ways = (
            osmium.FileProcessor(osm_file)
            .with_filter(osmium.filter.EntityFilter(osmium.osm.WAY))
            .with_filter(osmium.filter.KeyFilter("highway"))
            .handler_for_filtered(writer)
        )
        for way in ways:
            assert isinstance(way, osmium.osm.Way)
            tags = dict(way.tags)
            if is_way_forbidden(tags):
                writer.add_way(way.replace(tags=build_closed_tags(tags)))
            else:
                writer.add_way(way)
                open_way_count += 1
    return open_way_count
