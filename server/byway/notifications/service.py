from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, delete, func, literal, select, tuple_, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from byway.common.database import run_after_commit
from byway.common.pagination import PageRequest, fetch_page
from byway.notifications.models import (
    ENTRY_KEY_COLUMNS,
    ENTRY_KEY_PREDICATE,
    Notification,
    NotificationType,
)
from byway.notifications.queries import select_detailed_notifications
from byway.notifications.schemas import NotificationPage
from byway.push.jobs import enqueue_pushes
from byway.resources import Resources
from byway.users.models import User
from byway.users.visibility import is_user_visible_to


async def list_notifications(
    session: AsyncSession, user_id: UUID, page_request: PageRequest
) -> NotificationPage:
    notifications, next_cursor = await fetch_page(
        session,
        select_detailed_notifications(user_id),
        page_request,
        time_column=Notification.created_at,
        id_column=Notification.id,
    )
    return NotificationPage(items=notifications, next_cursor=next_cursor)


async def create_notifications(
    session: AsyncSession,
    resources: Resources,
    *,
    type: NotificationType,
    target_id: UUID,
    actor_id: UUID,
    recipient_ids: Sequence[UUID] | Select[UUID],
) -> None:
    """Notify `recipient_ids` in one statement, and enqueue their pushes after the commit.

    The actor, deleted accounts and riders with a block to or from the actor are skipped. An
    existing entry of the same `type` and `target_id` becomes the newest and unread again.
    """
    rows = (
        select(
            func.gen_random_uuid(),
            User.id,
            literal(actor_id),
            literal(type.value),
            literal(target_id),
        )
        .where(User.id.in_(recipient_ids), User.id != actor_id, is_user_visible_to(actor_id))
        # Concurrent calls lock the existing entries in the same order, and so cannot deadlock.
        .order_by(User.id)
    )
    statement = (
        insert(Notification)
        .from_select(["id", "user_id", "actor_id", "type", "target_id"], rows)
        .on_conflict_do_update(
            index_elements=ENTRY_KEY_COLUMNS,
            index_where=ENTRY_KEY_PREDICATE,
            set_={"actor_id": actor_id, "read": False, "created_at": func.clock_timestamp()},
        )
        .returning(Notification.user_id)
    )
    user_ids = (await session.scalars(statement)).all()
    run_after_commit(session, lambda: enqueue_pushes(resources, user_ids, type, target_id))


async def mark_notifications_read(
    session: AsyncSession, *, type: NotificationType, target_id: UUID, user_id: UUID
) -> None:
    await session.execute(
        update(Notification)
        .filter_by(user_id=user_id, type=type, target_id=target_id, read=False)
        .values(read=True)
    )


async def mark_all_notifications_read(session: AsyncSession, user_id: UUID) -> None:
    await session.execute(
        update(Notification).filter_by(user_id=user_id, read=False).values(read=True)
    )


async def delete_notifications(
    session: AsyncSession,
    *,
    types: Sequence[NotificationType],
    target_id: UUID,
    user_id: UUID | None = None,
    actor_id: UUID | None = None,
) -> None:
    """Delete the entries of `target_id`, optionally only those to `user_id` or by `actor_id`."""
    statement = delete(Notification).where(
        Notification.type.in_(types), Notification.target_id == target_id
    )
    if user_id is not None:
        statement = statement.where(Notification.user_id == user_id)
    if actor_id is not None:
        statement = statement.where(Notification.actor_id == actor_id)
    await session.execute(statement)


async def delete_notifications_between(
    session: AsyncSession, user_id: UUID, other_user_id: UUID, types: Sequence[NotificationType]
) -> None:
    pairs = [(user_id, other_user_id), (other_user_id, user_id)]
    await session.execute(
        delete(Notification).where(
            Notification.type.in_(types),
            tuple_(Notification.user_id, Notification.actor_id).in_(pairs),
        )
    )
