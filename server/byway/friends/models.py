from enum import StrEnum, auto

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from byway.common.orm import Base, CreationTime, PrimaryKey, UserReference


class FriendshipStatus(StrEnum):
    PENDING = auto()
    ACCEPTED = auto()
    DECLINED = auto()


class Friendship(Base):
    __tablename__ = "friendships"
    __table_args__ = (
        Index(
            "ix_friendships_unordered_pair",
            text("LEAST(requester_id, addressee_id)"),
            text("GREATEST(requester_id, addressee_id)"),
            unique=True,
        ),
    )

    id: Mapped[PrimaryKey]
    requester_id: Mapped[UserReference] = mapped_column(index=True)
    addressee_id: Mapped[UserReference] = mapped_column(index=True)
    status: Mapped[FriendshipStatus]
    created_at: Mapped[CreationTime]
