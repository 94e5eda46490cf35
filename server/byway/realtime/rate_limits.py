import itertools
import math
from collections.abc import Iterator
from uuid import UUID

import limits
from cachetools import TTLCache

from byway.common.errors import RateLimitExceededError
from byway.resources import Resources


class FrameRateLimiter:
    """Counts each rider's frames in this process, which saves a Redis round trip per position."""

    def __init__(self, resources: Resources) -> None:
        self._rate_limit = limits.parse(resources.settings.rate_limit_socket_frames)
        # A counter expires one window after the rider's first frame.
        self._counters = TTLCache[UUID, Iterator[int]](
            maxsize=math.inf,
            ttl=self._rate_limit.get_expiry(),
            timer=lambda: resources.get_current_time().timestamp(),
        )

    def record_frame(self, user_id: UUID) -> None:
        frame_count = next(self._counters.setdefault(user_id, itertools.count(1)))
        if frame_count > self._rate_limit.amount:
            raise RateLimitExceededError(
                f"socket_frames exceeds the rate limit of {self._rate_limit}",
                retry_after_s=self._rate_limit.get_expiry(),
            )
