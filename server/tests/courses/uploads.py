"""Factories for recorded rides along a meridian, where distances are easy to state."""

from uuid import uuid4

from byway.common.geometry import METERS_PER_DEGREE

START_LAT = 41.3
START_LON = 1.9
START_TS = 1_780_000_000_000


def build_point(north_m, time_s, **fields):
    lat = START_LAT + north_m / METERS_PER_DEGREE
    return {"lat": lat, "lon": START_LON, "ts": START_TS + time_s * 1000, **fields}


def calculate_north_m(lat):
    return round((lat - START_LAT) * METERS_PER_DEGREE)


def build_upload(**fields):
    points = [build_point(index * 200, index * 20, alt=100 + index * 10) for index in range(21)]
    return {
        "id": str(uuid4()),
        "name": "Ordal pass",
        "startedAt": "2026-05-28T20:26:40Z",
        "points": points,
        **fields,
    }
