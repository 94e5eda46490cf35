from datetime import UTC, datetime

import numpy as np
import pytest
from hypothesis import assume, given, settings
from hypothesis import strategies as st

from byway.common.geometry import decode_polyline, encode_polyline
from byway.common.simplification import THUMBNAIL_RESOLUTION
from byway.courses.drafts import MIN_DISTANCE_M
from byway.courses.exports import write_course_gpx
from byway.courses.gpx_import import build_draft_from_gpx
from byway.courses.polylines import encode_track
from byway.courses.statistics import calculate_statistics
from byway.courses.track import PackedTrack, calculate_offsets_m, create_track, trim_track
from tests.courses.uploads import START_TS

CURRENT_TIME = datetime(2027, 1, 1, tzinfo=UTC)

seeded = settings(derandomize=True, database=None, deadline=None, max_examples=60)


def calculate_length_m(track):
    return calculate_offsets_m(track)[-1]


@st.composite
def generate_tracks(draw):
    """Generate random walks anywhere on Earth, with stops, pauses and missing altitudes."""
    step_degrees = st.floats(-0.01, 0.01)
    steps = st.tuples(
        step_degrees, step_degrees, st.none() | st.integers(-400, 6000), st.booleans()
    )
    lat, lon, segment_index = draw(st.floats(-85, 85)), draw(st.floats(-180, 180)), 0
    rows = []
    for lat_step, lon_step, alt, is_after_pause in draw(st.lists(steps, min_size=2, max_size=200)):
        lat, lon = lat + lat_step, (lon + lon_step + 180) % 360 - 180
        segment_index += is_after_pause
        rows.append((lat, lon, START_TS + len(rows) * 60_001, alt, segment_index))
    track = create_track(rows)
    assume(calculate_length_m(track) >= MIN_DISTANCE_M)
    return track


@seeded
@given(generate_tracks())
def test_exported_course_imports_with_same_statistics(track):
    content = write_course_gpx("Course", PackedTrack(track.tobytes(), is_viewer_owner=True))

    draft = build_draft_from_gpx(content, "course.gpx", CURRENT_TIME)

    assert draft.statistics == calculate_statistics(track)


@seeded
@given(generate_tracks())
def test_trimming_removes_at_least_1000_m_but_at_most_half(track):
    length_m = calculate_length_m(track)

    trimmed_length_m = calculate_length_m(trim_track(track))

    assert length_m / 2 - 0.5 <= trimmed_length_m <= max(length_m - 1000, length_m / 2) + 0.5


@seeded
@given(generate_tracks())
def test_reversed_track_has_same_length(track):
    assert calculate_length_m(track[::-1]) == pytest.approx(calculate_length_m(track))


@seeded
@given(generate_tracks())
def test_trimmed_thumbnail_has_2_to_120_points(track):
    polylines = encode_track(trim_track(track), THUMBNAIL_RESOLUTION)

    assert 2 <= sum(len(decode_polyline(polyline)) for polyline in polylines) <= 120


@seeded
@given(st.lists(st.tuples(st.floats(-90, 90), st.floats(-180, 180)), min_size=1))
def test_encoded_polyline_decodes_to_same_path(path):
    assert decode_polyline(encode_polyline(path)) == pytest.approx(np.array(path), abs=1e-6)
