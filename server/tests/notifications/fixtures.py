import pytest
from sqlalchemy import select

from byway.notifications.models import Notification


@pytest.fixture
def list_notifications(resources):
    """List a rider's entries as (type, target id, read), newest first."""

    async def select_entries(rider):
        async with resources.database.open_transaction() as session:
            entries = await session.scalars(
                select(Notification)
                .filter_by(user_id=rider.user.id)
                .order_by(Notification.created_at.desc())
            )
            return [(entry.type.value, str(entry.target_id), entry.read) for entry in entries]

    return select_entries
