from datetime import UTC, datetime
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import AwareDatetime, Field

from byway.common.pagination import Page
from byway.common.schemas import MULTI_LINE, SINGLE_LINE, ApiModel, Coordinate
from byway.routing.schemas import RouteLegResponse
from byway.tours.models import MemberRole, MemberStatus, TourStatus, TourVisibility, WaypointKind
from byway.users.schemas import UserSummary

MIN_START_TIME = datetime(2000, 1, 1, tzinfo=UTC)
MAX_START_TIME = datetime(2200, 1, 1, tzinfo=UTC)

TourTitle = Annotated[str, Field(min_length=1, max_length=60), SINGLE_LINE]
TourDescription = Annotated[str, Field(max_length=1000), MULTI_LINE]
StartTime = Annotated[AwareDatetime, Field(ge=MIN_START_TIME, le=MAX_START_TIME)]


class WaypointRequest(Coordinate):
    name: Annotated[str, Field(min_length=1, max_length=255), SINGLE_LINE]


# Routing checks the maximum, so that exceeding it has its own error code.
WaypointList = Annotated[list[WaypointRequest], Field(min_length=2)]


class TourCreateRequest(ApiModel):
    """Repeating an `id` updates that tour, so a retry creates no duplicate."""

    id: UUID = Field(default_factory=uuid4)
    title: TourTitle
    description: TourDescription = ""
    start_at: StartTime
    visibility: TourVisibility = TourVisibility.FRIENDS
    waypoints: WaypointList
    course_id: UUID | None = Field(default=None, description="The course it was planned from")


class TourUpdateRequest(ApiModel):
    """An omitted field is unchanged."""

    title: TourTitle | None = None
    description: TourDescription | None = None
    start_at: StartTime | None = None
    visibility: TourVisibility | None = None
    waypoints: WaypointList | None = None


class WaypointResponse(Coordinate):
    id: UUID
    order: int
    kind: WaypointKind
    name: str


class TourMemberSummary(ApiModel):
    user: UserSummary
    join_order: int | None = Field(description="0 for the host; null until the rider has joined")


class TourMemberResponse(TourMemberSummary):
    user_id: UUID
    role: MemberRole
    status: MemberStatus
    joined_at: datetime | None


class TourMemberPage(Page[TourMemberResponse]):
    pass


class TourBasics(ApiModel):
    id: UUID
    host_id: UUID | None = Field(description="Null once the host's account is deleted")
    host: UserSummary | None
    title: str
    start_at: datetime
    visibility: TourVisibility
    status: TourStatus
    distance_m: int
    viewer_status: MemberStatus | None = None


class TourPreviewResponse(TourBasics):
    """What the link of an invite-only tour shows to a rider without access."""

    access: Literal["preview"] = "preview"


class TourSummary(TourBasics):
    duration_s: int
    member_count: int
    thumbnail_polyline: str
    start_name: str
    end_name: str
    first_members: list[TourMemberSummary]


class TourPage(Page[TourSummary]):
    pass


class TourResponse(TourSummary):
    access: Literal["full"] = "full"
    description: str
    started_at: datetime | None
    created_at: datetime
    route_polyline: str
    legs: list[RouteLegResponse]
    waypoints: list[WaypointResponse]


type TourOrPreviewResponse = Annotated[
    TourResponse | TourPreviewResponse, Field(discriminator="access")
]
