from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Row, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from byway.common.errors import InvalidInputError
from byway.moderation.blocks import get_active_rider
from byway.moderation.models import Report
from byway.moderation.schemas import ReportRequest
from byway.posts.models import Post
from byway.posts.queries import get_visible_post
from byway.users.models import User


async def get_reported_rider_id(
    session: AsyncSession, reporter_id: UUID, request: ReportRequest
) -> UUID:
    if request.target_type == "rider":
        return (await get_active_rider(session, request.target_id)).id
    return (await get_visible_post(session, request.target_id, reporter_id)).author_id


async def save_report(session: AsyncSession, reporter_id: UUID, request: ReportRequest) -> None:
    """Create the report, or replace the reporter's open one about the same target."""
    rider_id = await get_reported_rider_id(session, reporter_id, request)
    if rider_id == reporter_id:
        raise InvalidInputError(
            f"targetId={request.target_id} belongs to the current user", field="targetId"
        )
    key = {
        "reporter_id": reporter_id,
        "rider_id": rider_id,
        "post_id": request.target_id if request.target_type == "post" else None,
    }
    content = {"reason": request.reason, "details": request.details}
    await session.execute(
        insert(Report)
        .values(**key, **content)
        .on_conflict_do_update(index_elements=list(key), set_=content)
    )


async def list_open_reports(session: AsyncSession) -> Sequence[Row[Report, User, User, Post]]:
    """Return each report with its reporter, its rider and its post if any, oldest first."""
    reporter, rider = aliased(User), aliased(User)
    rows = await session.execute(
        select(Report, reporter, rider, Post)
        .join(reporter, reporter.id == Report.reporter_id)
        .join(rider, rider.id == Report.rider_id)
        .outerjoin(Post, Post.id == Report.post_id)
        .order_by(Report.created_at)
    )
    return rows.all()
