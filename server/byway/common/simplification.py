"""Simplified polylines, whose size and cost are bounded whatever the path's shape.

This is Douglas-Peucker in order of deviation, so it can stop at a point count. Shapely's version
takes only a tolerance: it erases a circuit with many laps, and takes minutes on a long spiral.
"""

import heapq
from dataclasses import dataclass
from typing import NamedTuple

import numpy as np

from byway.common.geometry import FloatArray, encode_polyline

MAX_CANDIDATE_COUNT_PER_SPAN = 1000

# The indexes of a segment's first and last point.
type SegmentRange = tuple[int, int]


@dataclass(frozen=True)
class Resolution:
    # The deviation that is invisible, as a ratio of the path's extent.
    tolerance_ratio: float
    max_point_count: int
    max_segment_count: int


THUMBNAIL_RESOLUTION = Resolution(
    tolerance_ratio=1 / 400, max_point_count=120, max_segment_count=12
)
MAP_RESOLUTION = Resolution(tolerance_ratio=1 / 20_000, max_point_count=4000, max_segment_count=100)


class Span(NamedTuple):
    """The points between two kept points. The span that deviates most sorts first."""

    negative_deviation: float
    start_index: int
    farthest_index: int
    end_index: int


def encode_simplified_segments(
    path: FloatArray, segment_ranges: list[SegmentRange], resolution: Resolution
) -> list[str]:
    tolerance = np.ptp(path, axis=0).max() * resolution.tolerance_ratio
    is_kept = np.zeros(len(path), dtype=bool)
    is_kept[np.ravel(segment_ranges)] = True

    spans = sorted(measure_span(path, start, end) for start, end in segment_ranges)
    for _ in range(resolution.max_point_count - is_kept.sum()):
        span = heapq.heappop(spans)
        if -span.negative_deviation <= tolerance:
            break
        is_kept[span.farthest_index] = True
        heapq.heappush(spans, measure_span(path, span.start_index, span.farthest_index))
        heapq.heappush(spans, measure_span(path, span.farthest_index, span.end_index))
    return [
        encode_polyline(path[start : end + 1][is_kept[start : end + 1]])
        for start, end in segment_ranges
    ]


def measure_span(path: FloatArray, start_index: int, end_index: int) -> Span:
    stride = (end_index - start_index) // MAX_CANDIDATE_COUNT_PER_SPAN + 1
    vectors = path[start_index : end_index + 1 : stride] - path[start_index]
    chord = path[end_index] - path[start_index]
    # The chord of a closed loop has no length.
    chord_ratios = np.clip(vectors @ chord / (chord @ chord or 1), 0, 1)
    deviations = np.linalg.norm(vectors - np.outer(chord_ratios, chord), axis=1)
    farthest_index = start_index + int(deviations.argmax()) * stride
    return Span(-float(deviations.max()), start_index, farthest_index, end_index)
