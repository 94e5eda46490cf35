import numpy as np

from byway.common.simplification import Resolution, SegmentRange, encode_simplified_segments
from byway.courses.track import Track, calculate_offsets_m, find_segment_gaps, get_path


def encode_track(track: Track, resolution: Resolution) -> list[str]:
    """Encode the longest segments, in the track's order."""
    segment_ranges = find_longest_segments(track, resolution.max_segment_count)
    return encode_simplified_segments(get_path(track), segment_ranges, resolution)


def find_longest_segments(track: Track, max_count: int) -> list[SegmentRange]:
    ends = np.append(np.flatnonzero(find_segment_gaps(track)), len(track) - 1)
    starts = np.append(0, ends[:-1] + 1)
    offsets_m = calculate_offsets_m(track)
    lengths_m = offsets_m[ends] - offsets_m[starts]
    indexes = sorted(np.argsort(lengths_m)[-max_count:])
    return [(starts[index], ends[index]) for index in indexes if lengths_m[index] > 0]
