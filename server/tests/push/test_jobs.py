import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from byway.common.jobs import build_queue_name
from byway.notifications.models import NotificationType
from byway.push.jobs import enqueue_pushes, send_pushes
from byway.push.provider import TransientPushError
from dev.server.fakes import RecordingPushSender

TOUR_ID = uuid4()
USER_ID = uuid4()


class FailingPushSender(RecordingPushSender):
    def __init__(self):
        super().__init__()
        self.error_by_user_id = {}
        self.stalled_user_ids = set()

    async def send(self, user_id, type, target_id):
        if user_id in self.stalled_user_ids:
            await asyncio.Event().wait()
        if user_id in self.error_by_user_id:
            raise self.error_by_user_id[user_id]
        await super().send(user_id, type, target_id)


@pytest.fixture
def push_sender():
    return FailingPushSender()


@pytest.fixture
def run_job(resources):
    async def run_and_list_retries(user_ids, retry_count=0, **options):
        context = {"resources": resources}
        await send_pushes(context, user_ids, NotificationType.CHAT, TOUR_ID, retry_count, **options)
        return await resources.redis.queued_jobs(queue_name=build_queue_name(resources))

    return run_and_list_retries


async def test_every_recipient_of_large_tour_gets_one_push(resources, deliver_pushes):
    user_ids = [uuid4() for _ in range(120)]

    await enqueue_pushes(resources, user_ids, NotificationType.CHAT, TOUR_ID)

    assert sorted(push[0] for push in await deliver_pushes()) == sorted(map(str, user_ids))


async def test_only_failed_recipient_is_retried(run_job, push_sender):
    push_sender.error_by_user_id[USER_ID] = TransientPushError("unavailable")

    [retry] = await run_job([uuid4(), USER_ID])

    assert retry.args == ([USER_ID], "chat", TOUR_ID, 1)


@pytest.mark.parametrize(
    ("error", "retry_count", "delay_s"),
    [
        (TransientPushError("unavailable"), 0, 10),
        (TransientPushError("unavailable"), 2, 360),
        (TransientPushError("unavailable", timedelta(minutes=15)), 0, 900),
        (ConnectionError("PostgreSQL is unreachable"), 0, 10),
    ],
)
async def test_retry_is_delayed_with_up_to_20_percent_jitter(
    run_job, push_sender, error, retry_count, delay_s
):
    push_sender.error_by_user_id[USER_ID] = error

    [retry] = await run_job([USER_ID], retry_count)

    assert delay_s <= round(retry.score / 1000 - retry.enqueue_time.timestamp()) <= delay_s * 1.2


async def test_stalled_push_is_retried(run_job, push_sender):
    push_sender.stalled_user_ids.add(USER_ID)

    [retry] = await run_job([USER_ID], send_timeout_s=0.01)

    assert retry.args == ([USER_ID], "chat", TOUR_ID, 1)


async def test_retries_end_after_the_fourth(run_job, push_sender):
    push_sender.error_by_user_id[USER_ID] = TransientPushError("unavailable")

    assert await run_job([USER_ID], retry_count=4) == []


async def test_entry_exists_when_push_fails(
    rider, other_rider, push_sender, deliver_pushes, list_notifications
):
    push_sender.error_by_user_id[rider.user.id] = TransientPushError("unavailable")
    await other_rider.put(f"/friend-requests/{rider.id}")

    await deliver_pushes()

    assert await list_notifications(rider) == [("friend_request", other_rider.id, False)]
