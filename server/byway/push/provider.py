"""What APNs and FCM have in common: the message, and the outcomes that need different handling."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Protocol

# How long a provider keeps a message for a device that is offline.
MESSAGE_TIME_TO_LIVE = timedelta(days=1)


@dataclass(frozen=True)
class PushMessage:
    title: str
    body: str
    data: dict[str, str]
    # A device replaces the displayed message that has the same id, so a retry adds no duplicate.
    collapse_id: str
    unread_count: int


class PushProvider(Protocol):
    async def send_message(self, device_token: str, message: PushMessage) -> None: ...


class UnregisteredTokenError(Exception):
    """The device token will never work again."""


class RejectedPushError(Exception):
    """The credentials or the request are invalid, so a retry would fail too."""


class TransientPushError(Exception):
    """The same request can succeed later, though not before `min_retry_delay`."""

    def __init__(self, message: str, min_retry_delay: timedelta = timedelta(0)) -> None:
        super().__init__(message)
        self.min_retry_delay = min_retry_delay
