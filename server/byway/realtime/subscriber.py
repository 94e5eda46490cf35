"""Shares one Redis connection between the channel subscriptions of a process."""

import asyncio
from collections.abc import Callable
from dataclasses import dataclass, field

import structlog
from redis.asyncio import Redis
from redis.exceptions import RedisError

from byway.common.redis import REDIS_TIMEOUT_S

# An idle connection is pinged, so that a Redis host that vanished without closing it is noticed.
PING_INTERVAL_S = 10

logger = structlog.get_logger()

type MessageHandler = Callable[[bytes], None]


@dataclass
class Subscription:
    handle_message: MessageHandler
    confirmation: asyncio.Event = field(default_factory=asyncio.Event)


class ChannelSubscriber:
    """Redis does not replay messages, so a lost connection ends every subscription.

    `handle_interruption` is then called, and the next `add_subscription` connects again.
    """

    def __init__(self, redis: Redis, handle_interruption: Callable[[], None]) -> None:
        self._pubsub = redis.pubsub()
        self._handle_interruption = handle_interruption
        self._subscriptions: dict[str, Subscription] = {}
        self._reader_task: asyncio.Task[None] | None = None
        self._command_lock = asyncio.Lock()

    async def add_subscription(self, channel: str, handle_message: MessageHandler) -> None:
        """Return once Redis has confirmed. A channel keeps the handler of its first call."""
        async with asyncio.timeout(REDIS_TIMEOUT_S):
            async with self._command_lock:
                if channel not in self._subscriptions:
                    await self._pubsub.connect()  # type: ignore[no-untyped-call]
                    if self._reader_task is None:
                        self._reader_task = asyncio.create_task(self._run_reader())
                    self._subscriptions[channel] = Subscription(handle_message)
                    await self._pubsub.subscribe(channel)
                confirmation = self._subscriptions[channel].confirmation
            await confirmation.wait()

    async def remove_subscription(self, channel: str) -> None:
        async with self._command_lock:
            if self._subscriptions.pop(channel, None):
                await self._pubsub.unsubscribe(channel)

    async def close(self) -> None:
        if self._reader_task is not None:
            self._reader_task.cancel()
            await asyncio.wait([self._reader_task])

    async def _run_reader(self) -> None:
        try:
            await self._dispatch_messages()
        except (RedisError, ConnectionError) as error:
            logger.warning("redis_subscriptions_interrupted", error=repr(error))
        finally:
            async with self._command_lock:
                self._reader_task = None
                self._subscriptions.clear()
                self._handle_interruption()
                await self._pubsub.aclose()  # type: ignore[no-untyped-call]

    async def _dispatch_messages(self) -> None:
        is_pong_pending = False
        while True:
            message = await self._pubsub.get_message(timeout=PING_INTERVAL_S)
            if message is None:
                if is_pong_pending:
                    raise ConnectionError(f"no reply to PING within {PING_INTERVAL_S=}")
                await self._pubsub.ping()
            elif message["type"] in ("subscribe", "message"):
                self._dispatch_message(
                    message["type"], message["channel"].decode(), message["data"]
                )
            is_pong_pending = message is None

    def _dispatch_message(self, message_type: str, channel: str, data: bytes) -> None:
        subscription = self._subscriptions.get(channel)
        if subscription is None:
            return
        if message_type == "message":
            subscription.handle_message(data)
        elif subscription.confirmation.is_set():
            # redis-py reconnects and resubscribes without raising. This is the only trace of it.
            raise ConnectionError(f"{channel=} was resubscribed and may have missed messages")
        else:
            subscription.confirmation.set()
