"""A course's points as one structured array, and the operations on their geometry."""

import math
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from byway.common.geometry import FloatArray, calculate_distance_m, calculate_step_distances_m

# `ts` (epoch milliseconds) and `alt` are NaN where unknown.
POINT_DTYPE = np.dtype(
    [("lat", "<f8"), ("lon", "<f8"), ("ts", "<f8"), ("alt", "<f8"), ("segment_index", "<i4")]
)
TRIM_DISTANCE_M = 500
MIN_TRIM_RADIUS_M = 200
MAX_TRIM_RATIO = 1 / 4

type Track = NDArray[np.void]
type PointRow = tuple[float, float, float | None, float | None, int]


@dataclass(frozen=True)
class PackedTrack:
    """A stored track, which unpacks to the points that one viewer may see."""

    packed_points: bytes
    is_viewer_owner: bool

    def unpack_points(self) -> Track:
        track = np.frombuffer(self.packed_points, dtype=POINT_DTYPE)
        return track if self.is_viewer_owner else trim_track(track)


def create_track(rows: list[PointRow]) -> Track:
    return np.array(rows, dtype=POINT_DTYPE)


def get_path(track: Track) -> FloatArray:
    return np.column_stack([track["lat"], track["lon"]])


def find_segment_gaps(track: Track) -> NDArray[np.bool_]:
    """Return, for each step from one point to the next, whether it joins two segments."""
    return np.not_equal(np.diff(track["segment_index"]), 0)


def split_segments(track: Track) -> list[Track]:
    return np.split(track, np.flatnonzero(find_segment_gaps(track)) + 1)


def calculate_ridden_steps_m(track: Track) -> FloatArray:
    """Return the distance of each step, which is zero between segments."""
    return np.where(find_segment_gaps(track), 0, calculate_step_distances_m(get_path(track)))


def calculate_offsets_m(track: Track) -> FloatArray:
    """Return the distance ridden up to each point."""
    return np.concatenate([[0], np.cumsum(calculate_ridden_steps_m(track))])


def trim_track(track: Track) -> Track:
    """Return what other riders may see: no timestamps, and neither end of the ride."""
    offsets_m = calculate_offsets_m(track)
    start_m = calculate_trim_distance_m(track)
    end_m = offsets_m[-1] - calculate_trim_distance_m(track[::-1])
    trimmed_track = np.concatenate(
        [
            interpolate_point(track, offsets_m, start_m),
            track[(offsets_m > start_m) & (offsets_m < end_m)],
            interpolate_point(track, offsets_m, end_m),
        ]
    )
    trimmed_track["ts"] = np.nan
    return trimmed_track


def calculate_trim_distance_m(track: Track) -> float:
    """Return the distance to hide at the start of `track`.

    A logger that lies at home adds kilometres of GPS noise, so trimming repeats for as long as
    the track would start within MIN_TRIM_RADIUS_M of its first point.
    """
    offsets_m = calculate_offsets_m(track)
    max_distance_m = float(offsets_m[-1]) * MAX_TRIM_RATIO
    (start,) = get_path(track[:1])
    for distance_m in range(TRIM_DISTANCE_M, math.ceil(max_distance_m), TRIM_DISTANCE_M):
        (trimmed_start,) = get_path(interpolate_point(track, offsets_m, distance_m))
        if calculate_distance_m(start, trimmed_start) >= MIN_TRIM_RADIUS_M:
            return distance_m
    return max_distance_m


def interpolate_point(track: Track, offsets_m: FloatArray, offset_m: float) -> Track:
    """Return a track of the one point at `offset_m`, which is strictly between the two ends."""
    index = int(np.searchsorted(offsets_m, offset_m))
    step, step_offsets_m = track[index - 1 : index + 1], offsets_m[index - 1 : index + 1]
    point = step[1:].copy()
    point["lat"] = np.interp(offset_m, step_offsets_m, step["lat"])
    point["alt"] = np.interp(offset_m, step_offsets_m, step["alt"])
    # Unwrapped, so that a step across the antimeridian takes the short way.
    lon = np.interp(offset_m, step_offsets_m, np.unwrap(step["lon"], period=360))
    point["lon"] = (lon + 180) % 360 - 180
    return point
