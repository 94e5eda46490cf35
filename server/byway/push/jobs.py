"""Push delivery through the job queue, so that a provider never delays a request."""

import asyncio
from collections.abc import Sequence
from datetime import timedelta
from itertools import batched
from uuid import UUID

import structlog

from byway.common.jobs import JobContext, enqueue_job, get_job_resources
from byway.notifications.models import NotificationType
from byway.resources import Resources

RECIPIENTS_PER_JOB = 50
RETRY_DELAYS = (timedelta(seconds=10), timedelta(minutes=1), timedelta(minutes=15))

logger = structlog.get_logger()


async def enqueue_pushes(
    resources: Resources, user_ids: Sequence[UUID], type: NotificationType, target_id: UUID
) -> None:
    for batch in batched(user_ids, RECIPIENTS_PER_JOB):
        await enqueue_job(resources, send_pushes.__name__, batch, type, target_id)


async def send_pushes(
    context: JobContext, user_ids: Sequence[UUID], type: NotificationType, target_id: UUID
) -> None:
    push_sender = get_job_resources(context).adapters.push_sender
    await asyncio.gather(*(push_sender.send(user_id, type, target_id) for user_id in user_ids))
