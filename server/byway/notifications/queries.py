from uuid import UUID

from sqlalchemy import Select, func, or_, select
from sqlalchemy.orm import contains_eager, with_expression

from byway.chat.models import ChatMessage
from byway.notifications.models import Notification, NotificationType
from byway.tours.models import Tour
from byway.users.visibility import is_user_visible_to

# The app's badge shows "99+" from here on. Each push counts too, so the work has to be bounded.
MAX_UNREAD_COUNT = 100


def select_visible_notifications(user_id: UUID) -> Select[Notification]:
    # Deleting an account cancels its tours, and their members still have to learn of it.
    is_cancellation = Notification.type == NotificationType.TOUR_CANCELLED
    return (
        select(Notification)
        .join(Notification.actor)
        .where(Notification.user_id == user_id, or_(is_user_visible_to(user_id), is_cancellation))
    )


def select_detailed_notifications(user_id: UUID) -> Select[Notification]:
    """Select the entries with their `actor`, `tour_title`, `tour_start_at` and `message_text`."""
    tour_title = select(Tour.title).where(Tour.id == Notification.target_id)
    tour_start_at = select(Tour.start_at).where(Tour.id == Notification.target_id)
    message_text = (
        select(ChatMessage.text)
        .where(
            Notification.type == NotificationType.CHAT,
            ChatMessage.tour_id == Notification.target_id,
            ChatMessage.sender_id == Notification.actor_id,
        )
        .order_by(ChatMessage.created_at.desc())
        .limit(1)
    )
    return select_visible_notifications(user_id).options(
        contains_eager(Notification.actor),
        with_expression(Notification.tour_title, tour_title.scalar_subquery()),
        with_expression(Notification.tour_start_at, tour_start_at.scalar_subquery()),
        with_expression(Notification.message_text, message_text.scalar_subquery()),
    )


def select_unread_count(user_id: UUID) -> Select[int]:
    unread_ids = (
        select_visible_notifications(user_id)
        .with_only_columns(Notification.id)
        .where(~Notification.read)
        .limit(MAX_UNREAD_COUNT)
    )
    return select(func.count()).select_from(unread_ids.subquery())
