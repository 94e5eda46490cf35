from sqlalchemy.orm import Mapped, mapped_column

from byway.common.orm import Base, CreationTime, UserReference


class Block(Base):
    __tablename__ = "blocks"

    blocker_id: Mapped[UserReference] = mapped_column(primary_key=True)
    blocked_id: Mapped[UserReference] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[CreationTime]
