"""What a domain needs to define and enqueue arq jobs."""

from datetime import timedelta
from typing import Any

from byway.resources import Resources

# arq's own type for the first argument of a job.
type JobContext = dict[Any, Any]


def build_queue_name(resources: Resources) -> str:
    return resources.build_redis_key("jobs")


def get_job_resources(context: JobContext) -> Resources:
    resources: Resources = context["resources"]
    return resources


async def enqueue_job(
    resources: Resources, job_name: str, *arguments: object, delay: timedelta | None = None
) -> None:
    await resources.redis.enqueue_job(
        job_name, *arguments, _queue_name=build_queue_name(resources), _defer_by=delay
    )
