import asyncio
from uuid import uuid4

import pytest
from structlog.testing import capture_logs

from byway.common.jobs import build_queue_name
from byway.notifications.models import NotificationType
from byway.push.jobs import enqueue_pushes
from byway.worker import run_worker
from dev.server.fakes import RecordingPushSender
from tests.support.waiting import wait_until

USER_ID = uuid4()


class PausablePushSender(RecordingPushSender):
    """Records a push at once, and returns only while `is_responding` is set."""

    def __init__(self):
        super().__init__()
        self.is_responding = asyncio.Event()
        self.is_responding.set()

    async def send(self, user_id, type, target_id):
        await super().send(user_id, type, target_id)
        await self.is_responding.wait()


@pytest.fixture
def push_sender():
    return PausablePushSender()


@pytest.fixture
async def app(redis_server, start_app):
    return await start_app(redis_url=redis_server.url)


@pytest.fixture
async def worker_task(resources):
    task = asyncio.create_task(run_worker(resources))
    yield task
    task.cancel()
    await asyncio.wait([task])


@pytest.mark.usefixtures("worker_task")
async def test_worker_sends_pushes_after_redis_outage(redis_server, resources, push_sender):
    with capture_logs() as logs:
        await redis_server.kill_process()
        await wait_until(lambda: "backing_service_unreachable" in [log["event"] for log in logs])
    await redis_server.start_process()

    await enqueue_pushes(resources, [USER_ID], NotificationType.CHAT, uuid4())

    await wait_until(lambda: push_sender.pushes)
    assert [push.user_id for push in push_sender.pushes] == [USER_ID]


async def test_stopping_worker_completes_running_job(worker_task, resources, push_sender):
    push_sender.is_responding.clear()
    await enqueue_pushes(resources, [USER_ID], NotificationType.CHAT, uuid4())
    await wait_until(lambda: push_sender.pushes)

    worker_task.cancel()
    asyncio.get_running_loop().call_later(0.1, push_sender.is_responding.set)
    await asyncio.wait([worker_task])

    jobs = await resources.redis.queued_jobs(queue_name=build_queue_name(resources))
    assert "send_pushes" not in [job.function for job in jobs]
