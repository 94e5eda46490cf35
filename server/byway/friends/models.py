from enum import StrEnum, auto

from sqlalchemy.orm import Mapped, mapped_column

from byway.common.orm import Base, CreationTime, PrimaryKey, UserReference


class FriendshipStatus(StrEnum):
    PENDING = auto()
    ACCEPTED = auto()
    DECLINED = auto()


class Friendship(Base):
    __tablename__ = "friendships"

    id: Mapped[PrimaryKey]
    requester_id: Mapped[UserReference] = mapped_column(index=True)
    addressee_id: Mapped[UserReference] = mapped_column(index=True)
    status: Mapped[FriendshipStatus]
    created_at: Mapped[CreationTime]
