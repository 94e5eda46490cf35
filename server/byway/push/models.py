from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from byway.common.orm import Base


class PushPlatform(StrEnum):
    IOS = auto()
    ANDROID = auto()


class PushToken(Base):
    """Belongs to a session, so that a signed-out device receives nothing."""

    __tablename__ = "push_tokens"

    token: Mapped[str] = mapped_column(primary_key=True)
    platform: Mapped[PushPlatform]
    auth_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), index=True
    )
