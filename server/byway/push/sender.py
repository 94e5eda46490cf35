"""The production `PushSender`, which reaches each of a rider's devices through APNs or FCM."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC, datetime
from uuid import UUID

import httpx
import structlog
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from byway.auth.models import AuthSession
from byway.common.database import Database
from byway.notifications.models import Notification, NotificationType
from byway.notifications.queries import select_detailed_notifications, select_unread_count
from byway.push.credentials import create_providers
from byway.push.messages import build_push_message
from byway.push.models import PushPlatform, PushToken
from byway.push.provider import (
    PushMessage,
    PushProvider,
    RejectedPushError,
    TransientPushError,
    UnregisteredTokenError,
)
from byway.settings import Settings

REQUEST_TIMEOUT_S = 10
# Apple asks providers to keep a connection open instead of reconnecting for each message.
KEEPALIVE_TIMEOUT_S = 600

logger = structlog.get_logger()


async def load_push_message(
    session: AsyncSession, user_id: UUID, type: NotificationType, target_id: UUID
) -> PushMessage | None:
    """Return None if the entry was read or deleted while its push was in the queue."""
    notification = await session.scalar(
        select_detailed_notifications(user_id)
        .where(Notification.type == type, Notification.target_id == target_id, ~Notification.read)
        .order_by(Notification.created_at.desc())
        .limit(1)
    )
    if notification is None:
        return None
    unread_count = (await session.scalars(select_unread_count(user_id))).one()
    return build_push_message(notification, unread_count)


class DevicePushSender:
    def __init__(self, database: Database, providers: dict[PushPlatform, PushProvider]) -> None:
        self._database = database
        self._providers = providers

    async def send(self, user_id: UUID, type: NotificationType, target_id: UUID) -> None:
        """Try every device, and then raise TransientPushError if any of them needs a retry."""
        async with self._database.open_transaction() as session:
            push_tokens = (
                await session.scalars(
                    select(PushToken)
                    .join(AuthSession)
                    .where(AuthSession.user_id == user_id, PushToken.platform.in_(self._providers))
                )
            ).all()
            if not push_tokens:
                return
            message = await load_push_message(session, user_id, type, target_id)
        if message is None:
            return

        errors = []
        for push_token in push_tokens:
            try:
                await self._send_to_device(push_token, message)
            except TransientPushError as error:
                errors.append(error)
        if errors:
            raise max(errors, key=lambda error: error.min_retry_delay)

    async def _send_to_device(self, push_token: PushToken, message: PushMessage) -> None:
        try:
            await self._providers[push_token.platform].send_message(push_token.token, message)
        except UnregisteredTokenError:
            async with self._database.open_transaction() as session:
                await session.execute(delete(PushToken).filter_by(token=push_token.token))
        except RejectedPushError as error:
            logger.error("push_rejected", platform=push_token.platform, error=str(error))
        except httpx.TransportError as error:
            raise TransientPushError(f"platform={push_token.platform} failed: {error!r}") from error


@asynccontextmanager
async def open_push_sender(settings: Settings) -> AsyncIterator[DevicePushSender]:
    database = Database(str(settings.database_url))
    # APNs accepts only HTTP/2.
    http_client = httpx.AsyncClient(
        http2=True,
        timeout=REQUEST_TIMEOUT_S,
        limits=httpx.Limits(keepalive_expiry=KEEPALIVE_TIMEOUT_S),
    )
    try:
        providers = create_providers(settings, http_client, lambda: datetime.now(UTC))
        yield DevicePushSender(database, providers)
    finally:
        await http_client.aclose()
        await database.close()
