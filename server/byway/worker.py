"""The arq worker: queued jobs, and idempotent sweeps over PostgreSQL."""

from collections.abc import Awaitable, Callable

from arq import Worker, cron
from arq.cron import CronJob

from byway.auth.jobs import delete_expired_credentials
from byway.common.jobs import JobContext, get_queue_name
from byway.media.jobs import delete_expired_photos
from byway.push.jobs import send_pushes
from byway.resources import Resources
from byway.tours.jobs import finish_overdue_tours, refresh_popularity_scores
from byway.users.jobs import purge_deleted_users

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


async def run_worker(resources: Resources) -> None:
    """Process jobs until cancelled."""
    worker = Worker(
        functions=[send_pushes],
        cron_jobs=[
            schedule_sweep(resources, finish_overdue_tours, interval_minutes=1),
            schedule_sweep(resources, refresh_popularity_scores, interval_minutes=10),
            schedule_sweep(resources, delete_expired_credentials, interval_minutes=60),
            schedule_sweep(resources, delete_expired_photos, interval_minutes=60),
            schedule_sweep(resources, purge_deleted_users, interval_minutes=60),
        ],
        redis_pool=resources.redis,
        queue_name=get_queue_name(resources),
        ctx={"resources": resources},
        handle_signals=False,
        keep_result=0,
    )
    await worker.async_run()
