"""Waypoints of the sample region, as request bodies take them."""

from dev.server.sample_region.geography import (
    POSITION_BY_NAME,
    SERVICE_AREA_NAME,
    SERVICE_AREA_POSITION,
)


def build_waypoint(name, position=None):
    lat, lon = position or POSITION_BY_NAME[name]
    return {"name": name, "lat": lat, "lon": lon}


BEGUES = build_waypoint("Begues")
CASTELLDEFELS = build_waypoint("Castelldefels")
GAVA = build_waypoint("Gavà")
GELIDA = build_waypoint("Gelida")
SITGES = build_waypoint("Sitges")
VALLIRANA = build_waypoint("Vallirana")
MOTORWAY_SERVICE_AREA = build_waypoint(SERVICE_AREA_NAME, SERVICE_AREA_POSITION)
OPEN_SEA = build_waypoint("Open sea", (41.15, 2.0))
