"""The connections and configuration that one process shares between its requests and jobs."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime

from arq import ArqRedis

from byway.common.database import Database
from byway.common.rate_limits import RateLimiter
from byway.common.redis import create_redis_client
from byway.ports import Adapters
from byway.settings import Settings


@dataclass(frozen=True)
class Resources:
    settings: Settings
    adapters: Adapters
    database: Database
    redis: ArqRedis
    rate_limiter: RateLimiter

    def get_current_time(self) -> datetime:
        return self.adapters.get_current_time()

    def build_redis_key(self, *parts: object) -> str:
        """Return a key or channel name inside this deployment's namespace."""
        return ":".join([self.settings.redis_namespace, *map(str, parts)])


@asynccontextmanager
async def open_resources(
    settings: Settings, adapters: Adapters, *, query_timeout_s: float | None = None
) -> AsyncIterator[Resources]:
    """Both pools connect on first use, so a process starts while a server is unreachable."""
    database = Database(str(settings.database_url), query_timeout_s=query_timeout_s)
    redis = create_redis_client(str(settings.redis_url))
    rate_limiter = RateLimiter(redis, settings.redis_namespace)
    try:
        yield Resources(settings, adapters, database, redis, rate_limiter)
    finally:
        await redis.aclose(close_connection_pool=True)
        await database.close()
