"""Distances and encoded polylines. A path is an array of (lat, lon) rows in degrees."""

import math

import numpy as np
import polyline
from numpy.typing import ArrayLike, NDArray

EARTH_RADIUS_M = 6_371_000
METERS_PER_DEGREE = math.radians(EARTH_RADIUS_M)
POLYLINE_PRECISION = 6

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
