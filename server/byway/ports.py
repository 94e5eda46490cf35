"""Interfaces to the world outside PostgreSQL and Redis. Each entry point supplies its own set."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID

from byway.notifications.models import NotificationType


@dataclass(frozen=True)
class Email:
    to: str
    subject: str
    body: str


class EmailSender(Protocol):
    async def send(self, email: Email) -> None: ...


class PushSender(Protocol):
    async def send(self, user_id: UUID, type: NotificationType, target_id: UUID) -> None: ...


@dataclass(frozen=True)
class Adapters:
    email_sender: EmailSender
    push_sender: PushSender
    get_current_time: Callable[[], datetime]
