import pytest
from arq import Worker
from sqlalchemy import select

from byway.common.jobs import get_queue_name
from byway.friends.models import Friendship, FriendshipStatus
from byway.moderation.models import Block
from byway.notifications.models import Notification
from byway.push.jobs import send_pushes


@pytest.fixture
def create_friendship(insert_rows):
    """Make two riders friends, without the notifications that the API would create."""

    async def insert_friendship(requester, addressee):
        await insert_rows(
            Friendship(
                requester_id=requester.user.id,
                addressee_id=addressee.user.id,
                status=FriendshipStatus.ACCEPTED,
            )
        )

    return insert_friendship


@pytest.fixture
def create_block(insert_rows):
    async def insert_block(blocker, blocked):
        await insert_rows(Block(blocker_id=blocker.user.id, blocked_id=blocked.user.id))

    return insert_block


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


@pytest.fixture
def deliver_pushes(resources, push_sender):
    """Run the queued push jobs, and list all pushes so far as (user id, type, target id)."""

    async def run_queued_jobs():
        worker = Worker(
            functions=[send_pushes],
            redis_pool=resources.redis,
            queue_name=get_queue_name(resources),
            ctx={"resources": resources},
            handle_signals=False,
            keep_result=0,
            poll_delay=0,
            burst=True,
            # Without a limit, the worker would wait for the delayed retries of failed pushes.
            max_burst_jobs=await resources.redis.zcard(get_queue_name(resources)),
        )
        await worker.async_run()
        return [
            (str(push.user_id), push.type.value, str(push.target_id)) for push in push_sender.pushes
        ]

    return run_queued_jobs
