"""The arq worker: queued jobs, and idempotent sweeps over PostgreSQL."""

import asyncio
from collections.abc import Awaitable, Callable

import structlog
from arq import Worker, cron
from arq.cron import CronJob
from redis.exceptions import RedisError

from byway.auth.jobs import delete_expired_credentials
from byway.common.jobs import JobContext, build_queue_name
from byway.media.jobs import delete_expired_photos
from byway.push.jobs import send_pushes
from byway.resources import Resources
from byway.tours.jobs import finish_overdue_tours, refresh_popularity_scores
from byway.users.jobs import purge_deleted_users

RECONNECT_DELAY_S = 1
JOB_COMPLETION_TIMEOUT_S = 10

logger = structlog.get_logger()

type Sweep = Callable[[Resources], Awaitable[None]]


def schedule_sweep(resources: Resources, sweep: Sweep, *, interval_minutes: int) -> CronJob:
    async def run_sweep(ctx: JobContext, *_args: object, **_kwargs: object) -> None:
        await sweep(resources)

    return cron(
        run_sweep,
        # arq derives the job's Redis key from this name, so it has to carry the namespace.
        name=resources.build_redis_key(sweep.__name__),
        minute=set(range(0, 60, interval_minutes)),
        run_at_startup=True,
    )


def create_worker(resources: Resources) -> Worker:
    return Worker(
        functions=[send_pushes],
        cron_jobs=[
            schedule_sweep(resources, finish_overdue_tours, interval_minutes=1),
            schedule_sweep(resources, refresh_popularity_scores, interval_minutes=10),
            schedule_sweep(resources, delete_expired_credentials, interval_minutes=60),
            schedule_sweep(resources, delete_expired_photos, interval_minutes=60),
            schedule_sweep(resources, purge_deleted_users, interval_minutes=60),
        ],
        redis_pool=resources.redis,
        queue_name=build_queue_name(resources),
        ctx={"resources": resources},
        handle_signals=False,
        keep_result=0,
    )


async def finish_running_jobs(worker: Worker) -> None:
    """Wait for the running jobs, then cancel the rest, which arq returns to the queue.

    `Worker.close` would cancel them at once, which repeats the pushes that they have sent, and
    would close the Redis pool that the process shares.
    """
    try:
        async with asyncio.timeout(JOB_COMPLETION_TIMEOUT_S):
            results = await asyncio.gather(*worker.tasks.values(), return_exceptions=True)
    except TimeoutError:
        logger.warning("running_jobs_cancelled", timeout_s=JOB_COMPLETION_TIMEOUT_S)
    else:
        for error in filter(None, results):
            logger.warning("job_state_not_saved", error=repr(error))


async def run_worker(resources: Resources) -> None:
    """Process jobs until cancelled."""
    while True:
        # arq stops at the first Redis error, possibly with a job slot taken, so it is not reused.
        worker = create_worker(resources)
        try:
            await worker.async_run()
        except RedisError as error:
            logger.warning("backing_service_unreachable", error=repr(error))
        finally:
            await finish_running_jobs(worker)
        await asyncio.sleep(RECONNECT_DELAY_S)
