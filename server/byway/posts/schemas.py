from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field

from byway.common.pagination import Page
from byway.common.schemas import MULTI_LINE, ApiModel
from byway.courses.schemas import CourseSummary
from byway.media.schemas import PhotoUrl
from byway.tours.schemas import TourSummary
from byway.users.schemas import UserSummary

MAX_POST_TEXT_LENGTH = 2000
MAX_POST_PHOTO_COUNT = 5


def remove_duplicates(urls: list[str]) -> list[str]:
    return list(dict.fromkeys(urls))


PostText = Annotated[str, Field(max_length=MAX_POST_TEXT_LENGTH), MULTI_LINE]
PostPhotoUrls = Annotated[
    list[PhotoUrl], Field(max_length=MAX_POST_PHOTO_COUNT), AfterValidator(remove_duplicates)
]


class PostUpdateRequest(ApiModel):
    """An omitted field is unchanged. The result needs text or a photo, and at most one link."""

    text: PostText = ""
    photo_urls: PostPhotoUrls = Field(default_factory=list)
    tour_id: UUID | None = None
    course_id: UUID | None = None


class PostCreateRequest(PostUpdateRequest):
    """Repeating an `id` updates that post, so a retry creates no duplicate."""

    id: UUID = Field(default_factory=uuid4)


class PostResponse(ApiModel):
    """The linked tour or course, and its id, are null for a viewer who may not see it."""

    id: UUID
    author_id: UUID
    author: UserSummary
    text: str
    photo_urls: list[str]
    tour_id: UUID | None
    tour: TourSummary | None
    course_id: UUID | None
    course: CourseSummary | None
    has_hidden_link: bool = Field(
        description="True only for the author, if they can no longer see what the post links"
    )
    created_at: datetime


class PostPage(Page[PostResponse]):
    pass
