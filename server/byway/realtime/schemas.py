"""The socket's frames for the connection itself and for positions. Times are epoch milliseconds."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from byway.common.error_schema import ErrorResponse
from byway.common.schemas import ApiModel, Coordinate
from byway.tours.models import TourStatus

MAX_SAFE_JSON_INTEGER = 2**53 - 1


class AuthFrame(ApiModel):
    type: Literal["auth"]
    token: str


class PingFrame(ApiModel):
    type: Literal["ping"]


class PositionReportFrame(Coordinate):
    type: Literal["position"]
    heading: Annotated[float, Field(ge=0, le=360)] | None = None
    speed_mps: Annotated[float, Field(ge=0)] | None = None
    ts: Annotated[int, Field(ge=0, le=MAX_SAFE_JSON_INTEGER)]


class LeaveRideFrame(ApiModel):
    """Removes the sender's position. The socket stays open for chat."""

    type: Literal["leave_ride"]


class ReadyFrame(ApiModel):
    """The first frame of an authorized connection."""

    type: Literal["ready"] = "ready"
    status: TourStatus
    server_time: int


class PongFrame(ApiModel):
    type: Literal["pong"] = "pong"
    server_time: int


class LivePosition(Coordinate):
    user_id: UUID
    tour_id: UUID
    heading: float | None
    speed_mps: float | None
    ts: int


class PositionFrame(ApiModel):
    """A snapshot replaces all known positions. Any other frame updates those that it lists."""

    type: Literal["position"] = "position"
    is_snapshot: bool
    positions: list[LivePosition]


class PositionRemovedFrame(ApiModel):
    type: Literal["position_removed"] = "position_removed"
    user_id: UUID


class TourStatusFrame(ApiModel):
    type: Literal["tour_status"] = "tour_status"
    status: TourStatus


class MembersChangedFrame(ApiModel):
    type: Literal["members_changed"] = "members_changed"


class ErrorFrame(ErrorResponse):
    type: Literal["error"] = "error"
