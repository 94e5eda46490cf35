import math

from byway.common.geometry import decode_polyline
from byway.common.simplification import THUMBNAIL_RESOLUTION
from byway.courses.polylines import encode_track
from byway.courses.track import create_track


def draw_thumbnail(*segments):
    track = create_track(
        [(lat, lon, None, None, index) for index, path in enumerate(segments) for lat, lon in path]
    )
    return [decode_polyline(line).tolist() for line in encode_track(track, THUMBNAIL_RESOLUTION)]


def test_only_corners_are_kept():
    assert draw_thumbnail([[0, 0], [1, 0], [2, 0], [2, 1], [2, 2]]) == [[[0, 0], [2, 0], [2, 2]]]


def test_turning_point_of_out_and_back_ride_is_kept():
    assert draw_thumbnail([[0, 0], [1, 0], [2, 0], [1, 0], [0, 0]]) == [[[0, 0], [2, 0], [0, 0]]]


def test_no_line_crosses_pause():
    segments = [[[0, 0], [1, 0]], [[5, 0], [6, 0]]]

    assert draw_thumbnail(*segments) == segments


def test_segment_without_movement_is_not_drawn():
    assert draw_thumbnail([[0, 0], [0, 0]], [[5, 0], [6, 0]]) == [[[5, 0], [6, 0]]]


def test_circuit_of_300_laps_fills_point_limit():
    circuit = [[math.sin(step / 5), math.cos(step / 5)] for step in range(10_000)]

    (path,) = draw_thumbnail(circuit)

    assert len(path) == 120
