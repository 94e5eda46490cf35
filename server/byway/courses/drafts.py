"""Everything that is computed once from a new course's points."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from pydantic import ValidationError

from byway.common.errors import InvalidInputError
from byway.common.simplification import MAP_RESOLUTION, THUMBNAIL_RESOLUTION
from byway.courses.errors import CoursePointLimitExceededError, CourseTooShortError
from byway.courses.polylines import encode_track
from byway.courses.schemas import MAX_POINT_COUNT, CourseUploadRequest
from byway.courses.statistics import (
    TrackStatistics,
    calculate_elevation_profile_m,
    calculate_statistics,
)
from byway.courses.track import Track, create_track, trim_track

MIN_DISTANCE_M = 100


@dataclass(frozen=True)
class TrackRendering:
    thumbnail_polylines: list[str]
    polylines: list[str]
    elevation_profile_m: list[int]


@dataclass(frozen=True)
class CourseDraft:
    id: UUID
    name: str
    started_at: datetime | None
    packed_points: bytes
    statistics: TrackStatistics
    rendering: TrackRendering
    shared_rendering: TrackRendering


def render_track(track: Track) -> TrackRendering:
    return TrackRendering(
        thumbnail_polylines=encode_track(track, THUMBNAIL_RESOLUTION),
        polylines=encode_track(track, MAP_RESOLUTION),
        elevation_profile_m=calculate_elevation_profile_m(track),
    )


def build_draft(
    course_id: UUID, name: str, started_at: datetime | None, track: Track
) -> CourseDraft:
    statistics = calculate_statistics(track)
    if statistics.distance_m < MIN_DISTANCE_M:
        raise CourseTooShortError(f"distance_m={statistics.distance_m} is below {MIN_DISTANCE_M=}")
    return CourseDraft(
        id=course_id,
        name=name,
        started_at=started_at,
        packed_points=track.tobytes(),
        statistics=statistics,
        rendering=render_track(track),
        shared_rendering=render_track(trim_track(track)),
    )


def build_draft_from_json(body: bytes) -> CourseDraft:
    upload = parse_upload(body)
    track = create_track(
        [
            (point.lat, point.lon, point.ts, point.alt, point.segment_index)
            for point in upload.points
        ]
    )
    return build_draft(upload.id, upload.name, upload.started_at, track)


def parse_upload(body: bytes) -> CourseUploadRequest:
    try:
        return CourseUploadRequest.model_validate_json(body)
    except ValidationError as error:
        problem = error.errors(include_input=False)[0]
        field = ".".join(map(str, problem["loc"])) or "body"
        if (field, problem["type"]) == ("points", "too_long"):
            raise CoursePointLimitExceededError(f"points exceeds {MAX_POINT_COUNT=}") from error
        raise InvalidInputError(f"{field}: {problem['msg']}", field=field) from error
