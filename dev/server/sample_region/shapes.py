"""Irregular lines and areas on a plane whose unit is the kilometre."""

import math
from collections.abc import Sequence
from itertools import pairwise

import numpy as np
import shapely
from numpy.random import Generator
from shapely import LineString, Point, Polygon, affinity
from shapely.geometry.base import BaseGeometry

from byway.common.geometry import METERS_PER_DEGREE, FloatArray
from byway.routing.legs import LatLon

REGION_LATITUDE = 41.4
KM_PER_DEGREE_LAT = METERS_PER_DEGREE / 1000
KM_PER_DEGREE_LON = KM_PER_DEGREE_LAT * math.cos(math.radians(REGION_LATITUDE))
STEP_KM = 0.03
# How far a road turns, in radians, by the length of the bend: valleys, hillsides and corners.
TURN_BY_WAVELENGTH_KM = {4.5: 0.3, 1.9: 0.45, 0.8: 0.55, 0.35: 0.45}
BLOCK_KM = 0.14


def project_position(position: LatLon) -> Point:
    lat, lon = position
    return Point(lon * KM_PER_DEGREE_LON, lat * KM_PER_DEGREE_LAT)


def build_wave(rng: Generator, sample_count: int, wavelength_km: float) -> FloatArray:
    """A sine wave whose wavelength varies at random."""
    phase_steps = rng.exponential(math.tau * STEP_KM / wavelength_km, sample_count)
    return np.sin(rng.uniform(0, math.tau) + np.cumsum(phase_steps))


def build_winding_line(rng: Generator, points: Sequence[Point], curviness: float) -> LineString:
    """Between each two `points`, walk with a swinging heading, then fit that walk to both ends."""
    # A position is a complex number, so that one multiplication both rotates and scales a walk.
    positions = [complex(point.x, point.y) for point in points]
    path = positions[:1]
    for start, end in pairwise(positions):
        step_count = math.ceil(abs(end - start) / STEP_KM)
        headings = curviness * sum(
            turn * build_wave(rng, step_count, wavelength_km)
            for wavelength_km, turn in TURN_BY_WAVELENGTH_KM.items()
        )
        walk = np.cumsum(np.exp(1j * headings))
        path.extend(start + walk * (end - start) / walk[-1])
    return LineString([(position.real, position.imag) for position in path])


def build_irregular_area(rng: Generator, center: Point, radius_km: float) -> Polygon:
    angles = np.linspace(0, math.tau, 90, endpoint=False)
    ripples = sum(
        np.sin(frequency * angles + rng.uniform(0, math.tau)) / frequency
        for frequency in range(2, 14)
    )
    radii = radius_km * (1 + 0.35 * ripples)
    return Polygon(np.c_[center.x + radii * np.cos(angles), center.y + radii * np.sin(angles)])


def build_street_grid(
    rng: Generator, area: BaseGeometry, block_km: float = BLOCK_KM
) -> list[LineString]:
    radius_km = shapely.minimum_bounding_radius(area)
    offsets = np.arange(-radius_km, radius_km, block_km)
    grid = shapely.MultiLineString(
        [[(offset, -radius_km), (offset, radius_km)] for offset in offsets]
        + [[(-radius_km, offset), (radius_km, offset)] for offset in offsets]
    )
    grid = affinity.rotate(grid, rng.uniform(0, 90), origin=(0, 0))
    grid = affinity.translate(grid, area.centroid.x, area.centroid.y)
    return list(shapely.get_parts(grid.intersection(area)))
