"""Builds a viewer's responses from posts, with a constant number of queries."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from byway.courses.queries import load_course_summaries
from byway.posts.models import Post
from byway.posts.schemas import PostResponse
from byway.tours.summaries import load_tour_summaries
from byway.users.schemas import UserSummary


async def build_post_responses(
    session: AsyncSession, posts: Sequence[Post], viewer_id: UUID
) -> list[PostResponse]:
    tour_ids = {post.tour_id for post in posts if post.tour_id}
    course_ids = {post.course_id for post in posts if post.course_id}
    tours_by_id = await load_tour_summaries(session, tour_ids, viewer_id)
    courses_by_id = await load_course_summaries(session, course_ids, viewer_id)

    def build_response(post: Post) -> PostResponse:
        tour = tours_by_id.get(post.tour_id) if post.tour_id else None
        course = courses_by_id.get(post.course_id) if post.course_id else None
        is_link_hidden = bool(post.tour_id or post.course_id) and not (tour or course)
        return PostResponse(
            id=post.id,
            author_id=post.author_id,
            author=UserSummary.model_validate(post.author),
            text=post.text,
            photo_urls=post.photo_urls,
            tour_id=tour.id if tour else None,
            tour=tour,
            course_id=course.id if course else None,
            course=course,
            has_hidden_link=is_link_hidden and post.author_id == viewer_id,
            created_at=post.created_at,
        )

    return [build_response(post) for post in posts]
