from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from byway.common.schemas import SINGLE_LINE, ApiModel

Nickname = Annotated[str, Field(min_length=2, max_length=20), SINGLE_LINE]
BikeModel = Annotated[str, Field(max_length=60), SINGLE_LINE]
PhotoUrl = Annotated[str, Field(max_length=200), SINGLE_LINE]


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


class ProfileUpdateRequest(ApiModel):
    """An omitted field is unchanged. Null clears `bikeModel` and `photoUrl`."""

    nickname: Nickname | None = None
    bike_model: BikeModel | None = None
    photo_url: PhotoUrl | None = None
