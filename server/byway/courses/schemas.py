from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field

from byway.common.pagination import Page
from byway.common.schemas import SINGLE_LINE, ApiModel, Coordinate
from byway.users.schemas import UserSummary

MAX_COURSE_NAME_LENGTH = 60
MAX_POINT_COUNT = 200_000
MAX_ALTITUDE_M = 20_000
MIN_TIME = datetime(1970, 1, 1, tzinfo=UTC)
MAX_TIME = datetime(2100, 1, 1, tzinfo=UTC)

CourseName = Annotated[str, Field(min_length=1, max_length=MAX_COURSE_NAME_LENGTH), SINGLE_LINE]


class RecordedPoint(Coordinate):
    ts: Annotated[int, Field(ge=0, le=int(MAX_TIME.timestamp() * 1000))]
    alt: Annotated[float, Field(ge=-MAX_ALTITUDE_M, le=MAX_ALTITUDE_M)] | None = None
    segment_index: Annotated[int, Field(ge=0, le=MAX_POINT_COUNT)] = 0


class CourseUploadRequest(ApiModel):
    id: UUID
    name: CourseName
    started_at: Annotated[AwareDatetime, Field(ge=MIN_TIME, le=MAX_TIME)]
    points: Annotated[list[RecordedPoint], Field(max_length=MAX_POINT_COUNT, fail_fast=True)]


class CourseUpdateRequest(ApiModel):
    """An omitted field is unchanged."""

    name: CourseName | None = None
    is_public: bool | None = None


class CoursePoint(Coordinate):
    ts: int | None = Field(description="Epoch milliseconds; null for riders other than the owner")
    alt: float | None
    segment_index: int


class CourseSummary(ApiModel):
    """A course as a card shows it."""

    id: UUID
    owner_id: UUID
    owner: UserSummary
    name: str
    is_public: bool
    created_at: datetime = Field(description="Noon UTC of that day for riders other than the owner")
    started_at: datetime | None = Field(description="Null for riders other than the owner")
    distance_m: int
    duration_s: int | None
    moving_time_s: int | None
    elevation_gain_m: int | None
    use_count: int
    post_reference_count: int
    thumbnail_polylines: list[str] = Field(description="One polyline per segment")


class CoursePage(Page[CourseSummary]):
    pass


class CourseResponse(CourseSummary):
    polylines: list[str] = Field(description="The simplified track that the viewer may see")
    shared_polylines: list[str] = Field(description="The simplified track that other riders see")
    elevation_profile_m: list[int] = Field(description="Altitudes at equal distances, or empty")
    points: list[CoursePoint] | None = Field(description="Null when `includePoints` is false")
