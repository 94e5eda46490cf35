"""Imports the files of GPX_TEST_DATA_DIRECTORY, whose SOURCES.tsv lists their lengths."""

import csv
import os
from pathlib import Path

import pytest

GPX_DIRECTORY = Path(os.environ["GPX_TEST_DATA_DIRECTORY"])
# SOURCES.tsv measures neither Garmin's gpxx:rpt points nor waypoints.
CORRECTED_LENGTHS_M = {"gpsbabel_garmin_rpt.gpx": 30_225, "kurviger_waypoints.gpx": 511_355}


def read_lengths_m():
    with (GPX_DIRECTORY / "SOURCES.tsv").open(encoding="utf-8") as sources_file:
        return {
            row["file"]: float(row["track_length_m"]) or float(row["route_length_m"])
            for row in csv.DictReader(sources_file, delimiter="\t")
        }


LENGTHS_M = read_lengths_m() | CORRECTED_LENGTHS_M
SHORT_FILE_NAMES = [name for name, length_m in LENGTHS_M.items() if length_m < 100]
LONG_FILE_NAMES = [name for name, length_m in LENGTHS_M.items() if length_m >= 100]


@pytest.mark.parametrize("file_name", LONG_FILE_NAMES)
async def test_file_imports_within_1_percent_of_its_length(import_gpx, file_name):
    course = await import_gpx((GPX_DIRECTORY / file_name).read_bytes())

    assert course["distanceM"] == pytest.approx(LENGTHS_M[file_name], rel=0.01)


@pytest.mark.parametrize("file_name", SHORT_FILE_NAMES)
async def test_short_file_is_refused(import_gpx, file_name):
    error = await import_gpx((GPX_DIRECTORY / file_name).read_bytes())

    assert error["code"] == "course_too_short"


@pytest.mark.parametrize("file_name", LONG_FILE_NAMES)
async def test_exported_course_imports_with_same_distance(rider, import_gpx, file_name):
    course = await import_gpx((GPX_DIRECTORY / file_name).read_bytes())
    export = await rider.get(f"/courses/{course['id']}/gpx")

    assert (await import_gpx(export.content))["distanceM"] == course["distanceM"]
