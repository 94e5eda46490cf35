from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from byway.courses.models import Course
from byway.courses.service import get_own_course
from byway.posts.models import Post
from byway.tours.access import lock_tours
from byway.tours.models import Tour


async def delete_course(session: AsyncSession, course_id: UUID, user_id: UUID) -> None:
    await get_own_course(session, course_id, user_id)
    # Every request locks tours, then posts, then courses. ON DELETE SET NULL alone would lock the
    # course first, and could deadlock with a request that changes one of its tours or posts.
    await lock_tours(session, Tour.source_course_id == course_id)
    await session.execute(
        select(Post.id).filter_by(course_id=course_id).order_by(Post.id).with_for_update()
    )
    await session.execute(delete(Course).filter_by(id=course_id))
