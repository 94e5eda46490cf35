"""Rate limits that all API processes share through Redis."""

import math
import time

import limits
from limits.aio.storage import RedisStorage
from limits.aio.strategies import MovingWindowRateLimiter
from redis.asyncio import Redis

from byway.common.errors import RateLimitExceededError


class RateLimiter:
    def __init__(self, redis: Redis, redis_namespace: str) -> None:
        storage = RedisStorage(
            "async+redis://",
            implementation="redispy",
            connection_pool=redis.connection_pool,  # type: ignore[arg-type]  # Documented option.
            key_prefix=f"{redis_namespace}:rate_limits",
        )
        self._strategy = MovingWindowRateLimiter(storage)

    async def record_request(self, rate_limit: str, *, action: str, subject: object) -> None:
        """Count one `action` by `subject`, or raise if that exceeds `rate_limit`."""
        item = limits.parse(rate_limit)
        if await self._strategy.hit(item, action, str(subject)):
            return
        window = await self._strategy.get_window_stats(item, action, str(subject))
        raise RateLimitExceededError(
            f"{action} exceeds the rate limit of {rate_limit}",
            retry_after_s=max(1, math.ceil(window.reset_time - time.time())),
        )
