"""Who sees which course, and what they see of it."""

from collections.abc import Collection
from datetime import UTC, datetime, time
from uuid import UUID

from sqlalchemy import Select, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from byway.common.errors import NotFoundError
from byway.courses.models import Course
from byway.courses.schemas import CourseSummary
from byway.users.visibility import is_user_visible_to

# Falls on the same date in nearly every time zone.
NOON_UTC = time(12, tzinfo=UTC)


def select_visible_courses(viewer_id: UUID) -> Select[Course]:
    return (
        select(Course)
        .join(Course.owner)
        .options(contains_eager(Course.owner))
        .where(or_(Course.is_public, Course.owner_id == viewer_id), is_user_visible_to(viewer_id))
    )


async def get_visible_course(
    session: AsyncSession, course_id: UUID, viewer_id: UUID, *, for_update: bool = False
) -> Course:
    statement = select_visible_courses(viewer_id).where(Course.id == course_id)
    course = await session.scalar(statement.with_for_update(of=Course) if for_update else statement)
    if course is None:
        raise NotFoundError(f"course_id={course_id} does not exist or is not accessible")
    return course


def build_course_summary(course: Course, viewer_id: UUID) -> CourseSummary:
    summary = CourseSummary.model_validate(course)
    if course.owner_id != viewer_id:
        summary.started_at = None
        # The app uploads a ride as it ends, so the time of the upload is a timestamp of the ride.
        summary.created_at = datetime.combine(course.created_at.astimezone(UTC), NOON_UTC)
        summary.thumbnail_polylines = course.shared_thumbnail_polylines
    return summary


async def load_course_summaries(
    session: AsyncSession, course_ids: Collection[UUID], viewer_id: UUID
) -> dict[UUID, CourseSummary]:
    """Return the summaries by id, without the courses that `viewer_id` may not see."""
    statement = select_visible_courses(viewer_id).where(Course.id.in_(course_ids))
    courses = await session.scalars(statement)
    return {course.id: build_course_summary(course, viewer_id) for course in courses}
