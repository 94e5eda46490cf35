from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index, false, text
from sqlalchemy.orm import Mapped, mapped_column, query_expression, relationship

from byway.common.orm import Base, CreationTime, PrimaryKey, UserReference
from byway.users.models import User


class NotificationType(StrEnum):
    FRIEND_REQUEST = auto()
    FRIEND_ACCEPTED = auto()
    JOIN_REQUEST = auto()
    JOIN_APPROVED = auto()
    INVITATION = auto()
    CHAT = auto()
    TOUR_STARTED = auto()
    TOUR_CANCELLED = auto()


# A rider has one entry per type and target, except that a host has one per join request.
ENTRY_KEY_COLUMNS = ("user_id", "type", "target_id")
ENTRY_KEY_PREDICATE = text(f"type <> '{NotificationType.JOIN_REQUEST}'")


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index(None, *ENTRY_KEY_COLUMNS, unique=True, postgresql_where=ENTRY_KEY_PREDICATE),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserReference]
    actor_id: Mapped[UserReference] = mapped_column(index=True)
    type: Mapped[NotificationType]
    # The actor's id for the two friend types, and a tour's id for all others.
    target_id: Mapped[UUID] = mapped_column(index=True)
    read: Mapped[bool] = mapped_column(server_default=false())
    created_at: Mapped[CreationTime]

    actor: Mapped[User] = relationship(foreign_keys="Notification.actor_id", lazy="raise")
    # Loaded by select_detailed_notifications.
    tour_title: Mapped[str | None] = query_expression()
    tour_start_at: Mapped[datetime | None] = query_expression()
    message_text: Mapped[str | None] = query_expression()

    @property
    def active_actor(self) -> User | None:
        return self.actor if self.actor.deletion_requested_at is None else None
