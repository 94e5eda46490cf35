import json
from dataclasses import asdict
from pathlib import Path

import pytest
from pydantic.alias_generators import to_camel

from byway.courses.statistics import calculate_elevation_profile_m, calculate_statistics
from byway.courses.track import create_track

VECTORS_FILE = Path(__file__).parents[3] / "test-vectors" / "track-statistics.json"
VECTORS = [
    pytest.param(vector, id=vector["name"]) for vector in json.loads(VECTORS_FILE.read_bytes())
]


def build_track(vector):
    return create_track(
        [
            (point["lat"], point["lon"], point["ts"], point["alt"], point["segmentIndex"])
            for point in vector["points"]
        ]
    )


@pytest.mark.parametrize("vector", VECTORS)
def test_statistics_match_shared_vector(vector):
    statistics = asdict(calculate_statistics(build_track(vector)))

    assert {to_camel(name): value for name, value in statistics.items()} == vector["statistics"]


@pytest.mark.parametrize("vector", VECTORS)
def test_elevation_profile_matches_shared_vector(vector):
    profile_m = calculate_elevation_profile_m(build_track(vector))

    assert profile_m[::25] == vector["altitudesAtQuartersM"]


def test_days_between_two_points_add_no_duration():
    track = create_track(
        [(41, 2, 0, None, 0), (41.01, 2, 60_000, None, 0), (41.01, 2, 83 * 86_400_000, None, 0)]
    )

    assert calculate_statistics(track).duration_s == 60
