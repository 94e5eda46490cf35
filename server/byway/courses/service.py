from dataclasses import asdict
from uuid import UUID

from sqlalchemy import Select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from byway.common.errors import ForbiddenError
from byway.common.pagination import PageRequest, fetch_page
from byway.courses.drafts import CourseDraft
from byway.courses.errors import CourseIdTakenError
from byway.courses.models import Course, CourseTrack
from byway.courses.queries import build_course_summary, get_visible_course, select_visible_courses
from byway.courses.schemas import CoursePage, CourseUpdateRequest


async def store_course(session: AsyncSession, owner_id: UUID, draft: CourseDraft) -> Course:
    """Store the draft, unless its owner has stored a course with the same id before."""
    inserted_id = await session.scalar(
        insert(Course)
        .values(
            id=draft.id,
            owner_id=owner_id,
            name=draft.name,
            started_at=draft.started_at,
            thumbnail_polylines=draft.rendering.thumbnail_polylines,
            shared_thumbnail_polylines=draft.shared_rendering.thumbnail_polylines,
            **asdict(draft.statistics),
        )
        .on_conflict_do_nothing()
        .returning(Course.id)
    )
    if inserted_id is not None:
        await session.execute(
            insert(CourseTrack).values(
                course_id=draft.id,
                packed_points=draft.packed_points,
                polylines=draft.rendering.polylines,
                shared_polylines=draft.shared_rendering.polylines,
                elevation_profile_m=draft.rendering.elevation_profile_m,
                shared_elevation_profile_m=draft.shared_rendering.elevation_profile_m,
            )
        )
    course = await session.scalar(select_own_courses(owner_id).where(Course.id == draft.id))
    if course is None:
        raise CourseIdTakenError(f"id={draft.id} belongs to another rider's course")
    return course


def select_own_courses(owner_id: UUID) -> Select[Course]:
    return select_visible_courses(owner_id).where(Course.owner_id == owner_id)


async def get_own_course(
    session: AsyncSession, course_id: UUID, user_id: UUID, *, for_update: bool = False
) -> Course:
    course = await get_visible_course(session, course_id, user_id, for_update=for_update)
    if course.owner_id != user_id:
        raise ForbiddenError(f"user_id={user_id} does not own course_id={course_id}")
    return course


async def list_own_courses(
    session: AsyncSession, owner_id: UUID, page_request: PageRequest
) -> CoursePage:
    courses, next_cursor = await fetch_page(
        session,
        select_own_courses(owner_id),
        page_request,
        time_column=Course.sort_time,
        id_column=Course.id,
    )
    summaries = [build_course_summary(course, owner_id) for course in courses]
    return CoursePage(items=summaries, next_cursor=next_cursor)


def apply_update(course: Course, update: CourseUpdateRequest) -> None:
    if update.name is not None:
        course.name = update.name
    if update.is_public is not None:
        course.is_public = update.is_public
