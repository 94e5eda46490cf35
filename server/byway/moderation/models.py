from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from byway.common.orm import Base, CreationTime, PrimaryKey, UserReference


class ReportReason(StrEnum):
    SPAM = auto()
    HARASSMENT = auto()
    EXPLICIT_CONTENT = auto()
    DANGEROUS_RIDING = auto()
    IMPERSONATION = auto()
    OTHER = auto()


class Block(Base):
    __tablename__ = "blocks"

    blocker_id: Mapped[UserReference] = mapped_column(primary_key=True)
    blocked_id: Mapped[UserReference] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[CreationTime]


class Report(Base):
    """An open report. Dismissing it or removing its post deletes the row."""

    __tablename__ = "reports"
    __table_args__ = (
        UniqueConstraint("reporter_id", "rider_id", "post_id", postgresql_nulls_not_distinct=True),
    )

    id: Mapped[PrimaryKey]
    reporter_id: Mapped[UserReference]
    # The reported rider, or the author of the reported post.
    rider_id: Mapped[UserReference] = mapped_column(index=True)
    post_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("posts.id", ondelete="CASCADE"), index=True
    )
    reason: Mapped[ReportReason]
    details: Mapped[str]
    created_at: Mapped[CreationTime]
