"""What an operator can do about a report. Each action closes the reports that it settles."""

from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from byway.common.errors import NotFoundError
from byway.moderation.blocks import get_active_rider
from byway.moderation.models import Report
from byway.posts.models import Post
from byway.posts.service import remove_post
from byway.resources import Resources
from byway.users.deletion import delete_account


async def dismiss_report(session: AsyncSession, report_id: UUID) -> None:
    report = await session.get(Report, report_id)
    if report is None:
        raise NotFoundError(f"report_id={report_id} does not exist")
    await session.delete(report)


async def remove_reported_post(session: AsyncSession, resources: Resources, post_id: UUID) -> None:
    post = await session.get(Post, post_id)
    if post is None:
        raise NotFoundError(f"post_id={post_id} does not exist")
    await remove_post(session, resources, post)


async def remove_reported_rider(
    session: AsyncSession, resources: Resources, rider_id: UUID
) -> None:
    await delete_account(session, resources, await get_active_rider(session, rider_id))
    await session.execute(delete(Report).filter_by(rider_id=rider_id))
