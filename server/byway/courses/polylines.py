"""Simplified drawings of a track, whose size is bounded whatever the track's size."""

from dataclasses import dataclass

import numpy as np

from byway.common.geometry import (
    MAX_THUMBNAIL_POINT_COUNT,
    THUMBNAIL_TOLERANCE_RATIO,
    calculate_step_distances_m,
    encode_polyline,
    simplify_path,
)
from byway.courses.track import Track, get_path, split_segments

# Douglas-Peucker needs three points to keep any of a loop.
MIN_SEGMENT_POINT_COUNT = 3


@dataclass(frozen=True)
class Resolution:
    # The permitted deviation, as a ratio of the track's extent.
    tolerance_ratio: float
    max_point_count: int
    max_segment_count: int


THUMBNAIL_RESOLUTION = Resolution(
    THUMBNAIL_TOLERANCE_RATIO, MAX_THUMBNAIL_POINT_COUNT, max_segment_count=12
)
MAP_RESOLUTION = Resolution(tolerance_ratio=1 / 20_000, max_point_count=4000, max_segment_count=100)


def encode_track(track: Track, resolution: Resolution) -> list[str]:
    """Encode the longest segments in their order, each with a share of the points by length."""
    paths = [get_path(segment) for segment in split_segments(track) if len(segment) > 1]
    lengths_m = np.array([calculate_step_distances_m(path).sum() for path in paths])
    point_counts = resolution.max_point_count * lengths_m / lengths_m.sum()
    extent_degrees = float(np.ptp(get_path(track), axis=0).max())
    return [
        encode_polyline(
            simplify_path(
                paths[index],
                tolerance_degrees=extent_degrees * resolution.tolerance_ratio,
                max_point_count=max(int(point_counts[index]), MIN_SEGMENT_POINT_COUNT),
            )
        )
        for index in sorted(np.argsort(lengths_m)[-resolution.max_segment_count :])
    ]
