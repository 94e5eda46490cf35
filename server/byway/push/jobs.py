"""Push delivery through the job queue, so that a provider never delays a request."""

import asyncio
import random
from collections.abc import Iterable, Sequence
from datetime import timedelta
from itertools import batched
from uuid import UUID

import structlog

from byway.common.jobs import JobContext, enqueue_job, get_job_resources
from byway.notifications.models import NotificationType
from byway.push.provider import TransientPushError
from byway.resources import Resources

RECIPIENTS_PER_JOB = 50
# At its own timeout of 300 s, arq would drop the job without a retry.
SEND_TIMEOUT_S = 60
RETRY_DELAYS = (
    timedelta(seconds=10),
    timedelta(minutes=1),
    timedelta(minutes=6),
    timedelta(minutes=36),
)
# Firebase asks for jitter, so that the retries after an outage do not arrive together.
MAX_JITTER_FACTOR = 1.2

logger = structlog.get_logger()


async def enqueue_pushes(
    resources: Resources, user_ids: Sequence[UUID], type: NotificationType, target_id: UUID
) -> None:
    for batch in batched(user_ids, RECIPIENTS_PER_JOB):
        await enqueue_job(resources, send_pushes.__name__, batch, type, target_id)


def calculate_retry_delay(retry_count: int, errors: Iterable[BaseException]) -> timedelta:
    provider_delays = [
        error.min_retry_delay for error in errors if isinstance(error, TransientPushError)
    ]
    min_delay = max([RETRY_DELAYS[retry_count], *provider_delays])
    return min_delay * random.uniform(1, MAX_JITTER_FACTOR)


async def send_pushes(
    ctx: JobContext,
    user_ids: Sequence[UUID],
    type: NotificationType,
    target_id: UUID,
    retry_count: int = 0,
    send_timeout_s: float = SEND_TIMEOUT_S,
) -> None:
    resources = get_job_resources(ctx)
    push_sender = resources.adapters.push_sender
    deliveries = [
        asyncio.wait_for(push_sender.send(user_id, type, target_id), send_timeout_s)
        for user_id in user_ids
    ]
    results = await asyncio.gather(*deliveries, return_exceptions=True)
    errors = {user_id: error for user_id, error in zip(user_ids, results, strict=True) if error}
    for user_id, error in errors.items():
        logger.warning(
            "push_failed", user_id=str(user_id), retry_count=retry_count, error=repr(error)
        )
    # arq's own Retry would repeat the push for the recipients who already have it.
    if errors and retry_count < len(RETRY_DELAYS):
        await enqueue_job(
            resources,
            send_pushes.__name__,
            list(errors),
            type,
            target_id,
            retry_count + 1,
            delay=calculate_retry_delay(retry_count, errors.values()),
        )
