"""A track's figures. The app computes the same ones offline; both pass the shared test vectors."""

from dataclasses import dataclass

import numpy as np

from byway.common.geometry import FloatArray
from byway.courses.track import (
    Track,
    calculate_offsets_m,
    calculate_ridden_steps_m,
    find_segment_gaps,
)

MIN_MOVING_SPEED_MPS = 1
# In an imported file, a longer step means that the logger was switched off.
MAX_STEP_DURATION_S = 6 * 3600
# Smaller changes of altitude are GPS noise.
ELEVATION_THRESHOLD_M = 10
ELEVATION_SAMPLE_COUNT = 101


@dataclass(frozen=True)
class TrackStatistics:
    distance_m: int
    duration_s: int | None
    moving_time_s: int | None
    elevation_gain_m: int | None


def calculate_step_durations_s(track: Track) -> FloatArray:
    """Return the duration of each step: zero between segments, and where it is implausible."""
    durations_s = np.diff(track["ts"]) / 1000
    is_plausible = (durations_s > 0) & (durations_s <= MAX_STEP_DURATION_S)
    return np.where(is_plausible & ~find_segment_gaps(track), durations_s, 0)


def calculate_statistics(track: Track) -> TrackStatistics:
    distances_m = calculate_ridden_steps_m(track)
    durations_s = calculate_step_durations_s(track)
    is_moving = distances_m >= durations_s * MIN_MOVING_SPEED_MPS
    has_timestamps = not np.isnan(track["ts"]).all()
    return TrackStatistics(
        distance_m=round(distances_m.sum()),
        duration_s=round(durations_s.sum()) if has_timestamps else None,
        moving_time_s=round(durations_s[is_moving].sum()) if has_timestamps else None,
        elevation_gain_m=calculate_elevation_gain_m(track),
    )


def calculate_elevation_gain_m(track: Track) -> int | None:
    points = track[~np.isnan(track["alt"])][["alt", "segment_index"]].tolist()
    if len(points) < 2:
        return None
    gain_m = 0.0
    reference_alt, reference_segment_index = points[0]
    for alt, segment_index in points:
        if segment_index != reference_segment_index:
            reference_alt, reference_segment_index = alt, segment_index
        elif abs(alt - reference_alt) >= ELEVATION_THRESHOLD_M:
            gain_m += max(alt - reference_alt, 0)
            reference_alt = alt
    return round(gain_m)


def calculate_elevation_profile_m(track: Track) -> list[int]:
    """Sample the altitude at equal distances from the start to the end."""
    has_altitude = ~np.isnan(track["alt"])
    if has_altitude.sum() < 2:
        return []
    offsets_m = calculate_offsets_m(track)
    sample_offsets_m = np.linspace(0, offsets_m[-1], ELEVATION_SAMPLE_COUNT)
    altitudes_m = np.interp(sample_offsets_m, offsets_m[has_altitude], track["alt"][has_altitude])
    return [round(altitude_m) for altitude_m in altitudes_m]
