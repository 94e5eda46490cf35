from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field

from byway.common.pagination import Page
from byway.common.schemas import MULTI_LINE, SINGLE_LINE, ApiModel, Coordinate

DEFAULT_SPOT_RADIUS_M = 100


class StampSpotDraft(Coordinate):
    name: Annotated[str, Field(min_length=1, max_length=60), SINGLE_LINE]


class StampTourDraft(ApiModel):
    """What an operator supplies to create a stamp tour."""

    title: Annotated[str, Field(min_length=1, max_length=60), SINGLE_LINE]
    description: Annotated[str, Field(max_length=1000), MULTI_LINE]
    radius_m: Annotated[int, Field(ge=10, le=5000)] = DEFAULT_SPOT_RADIUS_M
    spots: Annotated[list[StampSpotDraft], Field(min_length=1, max_length=50)]


class StampSpotResponse(ApiModel):
    id: UUID
    stamp_tour_id: UUID
    order: int
    name: str
    lat: float
    lon: float
    radius_m: int


class CheckInRequest(Coordinate):
    accuracy_m: Annotated[float, Field(ge=0)]
    created_at: AwareDatetime | None = Field(
        default=None, description="When the rider checked in, if earlier than this request"
    )


class CheckInResponse(ApiModel):
    id: UUID
    spot_id: UUID
    created_at: datetime


class CollectedStamp(CheckInResponse):
    spot: StampSpotResponse


class CollectedStampPage(Page[CollectedStamp]):
    pass


class StampTourResponse(ApiModel):
    id: UUID
    title: str
    description: str
    spots: list[StampSpotResponse]
    check_ins: list[CheckInResponse] = Field(description="The current rider's check-ins")


class StampTourSummary(ApiModel):
    id: UUID
    title: str
    description: str
    spot_count: int
    spots_polyline: str = Field(description="The spots' coordinates, in order")
    stamped_spot_orders: list[int] = Field(description="`order` of the current rider's stamps")


class StampTourPage(Page[StampTourSummary]):
    pass
