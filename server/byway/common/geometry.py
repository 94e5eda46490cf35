"""Distances and encoded polylines. A path is an array of (lat, lon) rows in degrees."""

import math

import numpy as np
import polyline
import shapely
from numpy.typing import ArrayLike, NDArray

EARTH_RADIUS_M = 6_371_000
METERS_PER_DEGREE = math.radians(EARTH_RADIUS_M)
POLYLINE_PRECISION = 6
MAX_THUMBNAIL_POINT_COUNT = 120
# A thumbnail is about 120 points wide, so smaller deviations are invisible.
THUMBNAIL_TOLERANCE_RATIO = 1 / 400

type FloatArray = NDArray[np.float64]


def calculate_step_distances_m(path: ArrayLike) -> FloatArray:
    """Return the haversine distance from each point of `path` to the next."""
    lat, lon = np.radians(np.asarray(path, dtype=np.float64).reshape(-1, 2)).T
    haversine = (
        np.sin(np.diff(lat) / 2) ** 2
        + np.cos(lat[:-1]) * np.cos(lat[1:]) * np.sin(np.diff(lon) / 2) ** 2
    )
    distances_m: FloatArray = 2 * EARTH_RADIUS_M * np.arcsin(np.sqrt(np.clip(haversine, 0, 1)))
    return distances_m


def calculate_distance_m(start: tuple[float, float], end: tuple[float, float]) -> float:
    return float(calculate_step_distances_m([start, end])[0])


def encode_polyline(path: ArrayLike) -> str:
    return polyline.encode(np.asarray(path).tolist(), POLYLINE_PRECISION)


def decode_polyline(encoded_path: str) -> FloatArray:
    return np.array(polyline.decode(encoded_path, POLYLINE_PRECISION))


def simplify_path(
    path: FloatArray, *, tolerance_degrees: float, max_point_count: int
) -> FloatArray:
    """Apply Douglas-Peucker, doubling the tolerance until `max_point_count` is met."""
    if len(path) <= 2:
        return path
    line = shapely.LineString(path)
    tolerance_degrees = max(tolerance_degrees, 10**-POLYLINE_PRECISION)
    while True:
        points = shapely.get_coordinates(line.simplify(tolerance_degrees, preserve_topology=False))
        if len(points) <= max_point_count:
            return points
        tolerance_degrees *= 2


def encode_thumbnail_polyline(path: FloatArray) -> str:
    tolerance_degrees = float(np.ptp(path, axis=0).max()) * THUMBNAIL_TOLERANCE_RATIO
    return encode_polyline(
        simplify_path(
            path, tolerance_degrees=tolerance_degrees, max_point_count=MAX_THUMBNAIL_POINT_COUNT
        )
    )
