import pytest
from sqlalchemy import select

from byway.moderation.models import Block, Report


@pytest.fixture
def create_block(insert_rows):
    async def insert_block(blocker, blocked):
        await insert_rows(Block(blocker_id=blocker.user.id, blocked_id=blocked.user.id))

    return insert_block


@pytest.fixture
def list_reports(resources):
    async def select_reports():
        async with resources.database.open_transaction() as session:
            return list(await session.scalars(select(Report)))

    return select_reports
