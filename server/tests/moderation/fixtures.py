import pytest

from byway.moderation.models import Block


@pytest.fixture
def create_block(insert_rows):
    async def insert_block(blocker, blocked):
        await insert_rows(Block(blocker_id=blocker.user.id, blocked_id=blocked.user.id))

    return insert_block
