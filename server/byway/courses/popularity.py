"""The counts that make up a course's score are stored, so that an index can order the top 50."""

from collections import Counter
from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from byway.courses.models import Course
from byway.courses.queries import build_course_summary, select_visible_courses
from byway.courses.schemas import CourseSummary

POPULAR_COURSE_COUNT = 50


async def record_course_use(session: AsyncSession, course_id: UUID, user_id: UUID) -> bool:
    """Count a tour saved from the course. Return false if `user_id` can no longer see it."""
    visible_course_id = (
        select_visible_courses(user_id).with_only_columns(Course.id).where(Course.id == course_id)
    )
    counted_id = await session.scalar(
        update(Course)
        .where(Course.id.in_(visible_course_id))
        .values(use_count=Course.use_count + 1)
        .returning(Course.id)
    )
    return counted_id is not None


async def adjust_post_reference_counts(
    session: AsyncSession,
    *,
    linked_ids: Iterable[UUID | None] = (),
    unlinked_ids: Iterable[UUID | None],
) -> None:
    """Each id is the `course_id` of one post, which is None for a post without a course."""
    delta_by_course_id = Counter(filter(None, linked_ids))
    delta_by_course_id.subtract(filter(None, unlinked_ids))
    # In id order, which prevents deadlocks.
    for course_id, delta in sorted(delta_by_course_id.items()):
        await session.execute(
            update(Course)
            .where(Course.id == course_id)
            .values(post_reference_count=Course.post_reference_count + delta)
        )


async def list_popular_courses(session: AsyncSession, viewer_id: UUID) -> list[CourseSummary]:
    courses = await session.scalars(
        select_visible_courses(viewer_id)
        .where(Course.is_public)
        .order_by(Course.score.desc(), Course.created_at.desc())
        .limit(POPULAR_COURSE_COUNT)
    )
    return [build_course_summary(course, viewer_id) for course in courses]
