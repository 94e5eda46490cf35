from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from byway.common.orm import Base, CreationTime, PrimaryKey, UserReference
from byway.common.schemas import Coordinate
from byway.users.models import User


class MessageKind(StrEnum):
    """Every kind other than TEXT is a signal."""

    TEXT = auto()
    NEED_FUEL = auto()
    WAIT_FOR_ME = auto()
    STOPPING = auto()
    NEED_HELP = auto()


class ChatMessage(Base):
    __tablename__ = "chat_messages"
    __table_args__ = (
        UniqueConstraint("sender_id", "tour_id", "client_id"),
        Index(None, "tour_id", "created_at", "id"),
    )

    id: Mapped[PrimaryKey]
    tour_id: Mapped[UUID] = mapped_column(ForeignKey("tours.id", ondelete="CASCADE"))
    sender_id: Mapped[UserReference]
    client_id: Mapped[UUID]
    kind: Mapped[MessageKind]
    text: Mapped[str]
    # Set only on a signal, and only while the tour is live.
    lat: Mapped[float | None]
    lon: Mapped[float | None]
    created_at: Mapped[CreationTime]

    sender: Mapped[User] = relationship(lazy="raise")

    @property
    def position(self) -> Coordinate | None:
        if self.lat is None or self.lon is None:
            return None
        return Coordinate(lat=self.lat, lon=self.lon)
