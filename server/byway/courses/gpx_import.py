"""Turns a GPX file into a course."""

from datetime import UTC, datetime, timedelta
from pathlib import PurePath
from uuid import uuid4

import numpy as np

from byway.common.schemas import FORBIDDEN_CHARACTER_PATTERN, normalize_line
from byway.courses.drafts import CourseDraft, build_draft
from byway.courses.errors import CoursePointLimitExceededError
from byway.courses.schemas import MAX_ALTITUDE_M, MAX_COURSE_NAME_LENGTH, MAX_POINT_COUNT
from byway.courses.statistics import calculate_step_durations_s
from byway.courses.track import PointRow, Track, calculate_ridden_steps_m, create_track
from byway.gpx.document import GpxDocument, GpxPoint
from byway.gpx.errors import GpxEmptyError
from byway.gpx.parser import parse_gpx

DEFAULT_COURSE_NAME = "Imported course"
# Earlier times come from a clock that was never set.
MIN_PLAUSIBLE_TIME = datetime(1990, 1, 1, tzinfo=UTC)
# Some devices write local time as if it were UTC.
MAX_CLOCK_OFFSET = timedelta(days=1)
MIN_TIMED_POINT_RATIO = 0.9
MAX_AVERAGE_SPEED_MPS = 100


def build_draft_from_gpx(content: bytes, file_name: str, current_time: datetime) -> CourseDraft:
    document = parse_gpx(content)
    rows = [
        build_point_row(point, segment_index)
        for segment_index, segment in enumerate(select_segments(document))
        for point in segment
    ]
    if not rows:
        raise GpxEmptyError("file has no trkpt, rtept or wpt element")
    if len(rows) > MAX_POINT_COUNT:
        raise CoursePointLimitExceededError(f"point_count={len(rows)} exceeds {MAX_POINT_COUNT=}")

    track = create_track(rows)
    erase_implausible_values(track, max_time=current_time + MAX_CLOCK_OFFSET)
    # The times of route points and waypoints say when they were planned, not ridden.
    if document.track_segments and has_usable_timestamps(track):
        started_at = find_start_time(track)
    else:
        started_at = None
        track["ts"] = np.nan
    return build_draft(uuid4(), choose_course_name(document, file_name), started_at, track)


def select_segments(document: GpxDocument) -> list[list[GpxPoint]]:
    """Take one kind of geometry, because planners write the same trip as several kinds."""
    return document.track_segments or document.routes or [document.waypoints]


def build_point_row(point: GpxPoint, segment_index: int) -> PointRow:
    ts = None if point.time is None else round(point.time.timestamp() * 1000)
    return point.lat, point.lon, ts, point.elevation_m, segment_index


def erase_implausible_values(track: Track, *, max_time: datetime) -> None:
    times_s = track["ts"] / 1000
    is_time_plausible = (times_s >= MIN_PLAUSIBLE_TIME.timestamp()) & (
        times_s <= max_time.timestamp()
    )
    track["ts"][~is_time_plausible] = np.nan
    track["alt"][np.abs(track["alt"]) > MAX_ALTITUDE_M] = np.nan


def has_usable_timestamps(track: Track) -> bool:
    timed_point_ratio = np.isfinite(track["ts"]).mean()
    max_distance_m = calculate_step_durations_s(track).sum() * MAX_AVERAGE_SPEED_MPS
    distance_m = calculate_ridden_steps_m(track).sum()
    return bool(timed_point_ratio >= MIN_TIMED_POINT_RATIO and distance_m < max_distance_m)


def find_start_time(track: Track) -> datetime:
    """Ignore a time that the next point contradicts, as loggers write before their first fix."""
    step_start_times_ms = track["ts"][:-1][calculate_step_durations_s(track) > 0]
    return datetime.fromtimestamp(step_start_times_ms.min() / 1000, UTC)


def choose_course_name(document: GpxDocument, file_name: str) -> str:
    text = FORBIDDEN_CHARACTER_PATTERN.sub(" ", document.name or PurePath(file_name).stem)
    return str(normalize_line(text))[:MAX_COURSE_NAME_LENGTH].rstrip() or DEFAULT_COURSE_NAME
