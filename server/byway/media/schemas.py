from typing import Annotated

from pydantic import Field

from byway.common.schemas import SINGLE_LINE, ApiModel

PhotoUrl = Annotated[str, Field(max_length=200), SINGLE_LINE]


class PhotoResponse(ApiModel):
    """`url` is `/media/NAME.jpg`, and its thumbnail is at `/media/NAME-thumbnail.jpg`."""

    url: str
