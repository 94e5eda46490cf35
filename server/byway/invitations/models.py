from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from byway.common.orm import Base, CreationTime, PrimaryKey, UserReference


class InvitationStatus(StrEnum):
    PENDING = auto()
    ACCEPTED = auto()
    DECLINED = auto()
    EXPIRED = auto()


class Invitation(Base):
    """Pending exactly while its addressee's `TourMember.status` is `invited`."""

    __tablename__ = "invitations"
    __table_args__ = (Index(None, "tour_id", "to_id"),)

    id: Mapped[PrimaryKey]
    tour_id: Mapped[UUID] = mapped_column(ForeignKey("tours.id", ondelete="CASCADE"))
    from_id: Mapped[UserReference] = mapped_column(index=True)
    to_id: Mapped[UserReference] = mapped_column(index=True)
    status: Mapped[InvitationStatus]
    created_at: Mapped[CreationTime]
