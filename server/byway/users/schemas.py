from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, Field

from byway.common.schemas import SINGLE_LINE, ApiModel
from byway.media.schemas import PhotoUrl
from byway.users.nicknames import (
    MAX_NICKNAME_LENGTH,
    MIN_NICKNAME_LENGTH,
    remove_blank_characters,
    validate_visible_length,
)

Nickname = Annotated[
    str,
    Field(min_length=MIN_NICKNAME_LENGTH, max_length=MAX_NICKNAME_LENGTH),
    # Pydantic runs these two in reverse order.
    SINGLE_LINE,
    BeforeValidator(remove_blank_characters),
    AfterValidator(validate_visible_length),
]
BikeModel = Annotated[str, Field(max_length=60), SINGLE_LINE]


class UserSummary(ApiModel):
    """A rider as other riders see them."""

    id: UUID
    nickname: str
    bike_model: str | None
    photo_url: str | None


class CurrentUserResponse(ApiModel):
    """The only schema that contains an email address."""

    id: UUID
    email: str
    nickname: str | None
    bike_model: str | None
    photo_url: str | None
    created_at: datetime
    deletion_requested_at: datetime | None


class ProfileUpdateRequest(ApiModel):
    """An omitted field is unchanged. Null clears `bikeModel` and `photoUrl`."""

    nickname: Nickname | None = None
    bike_model: BikeModel | None = None
    photo_url: PhotoUrl | None = None


class RidingTotalsResponse(ApiModel):
    """The sums over a rider's recorded courses, and the finished tours that they had joined."""

    distance_m: int
    moving_time_s: int
    course_count: int
    tour_count: int
