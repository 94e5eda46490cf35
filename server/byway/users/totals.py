from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from byway.courses.models import Course
from byway.tours.access import has_member
from byway.tours.models import MemberStatus, Tour, TourStatus
from byway.users.schemas import RidingTotalsResponse


def select_finished_tour_count(user_id: UUID) -> Select[int]:
    return select(func.count(Tour.id)).where(
        Tour.status == TourStatus.FINISHED, has_member(user_id, MemberStatus.JOINED)
    )


async def calculate_riding_totals(session: AsyncSession, user_id: UUID) -> RidingTotalsResponse:
    totals = await session.execute(
        select(
            func.coalesce(func.sum(Course.distance_m), 0).label("distance_m"),
            func.coalesce(func.sum(Course.moving_time_s), 0).label("moving_time_s"),
            func.count(Course.id).label("course_count"),
            select_finished_tour_count(user_id).label("tour_count"),
        )
        # An imported file without timestamps is a plan, not a ride.
        .where(Course.owner_id == user_id, Course.started_at.is_not(None))
    )
    return RidingTotalsResponse.model_validate(totals.one())
