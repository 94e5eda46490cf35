import pytest
from arq import Worker

from byway.common.jobs import build_queue_name
from byway.push.jobs import send_pushes


@pytest.fixture
def deliver_pushes(resources, push_sender):
    """Run the queued push jobs, and list all pushes so far as (user id, type, target id)."""

    async def run_queued_jobs():
        worker = Worker(
            functions=[send_pushes],
            redis_pool=resources.redis,
            queue_name=build_queue_name(resources),
            ctx={"resources": resources},
            handle_signals=False,
            keep_result=0,
            poll_delay=0,
            burst=True,
            # Without a limit, the worker would wait for the delayed retries of failed pushes.
            max_burst_jobs=await resources.redis.zcard(build_queue_name(resources)),
        )
        await worker.async_run()
        return [
            (str(push.user_id), push.type.value, str(push.target_id)) for push in push_sender.pushes
        ]

    return run_queued_jobs
