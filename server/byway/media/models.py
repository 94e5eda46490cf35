from datetime import datetime

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from byway.common.orm import Base, UserReference


class Photo(Base):
    """One upload. Its row outlives its files, so the sweep can finish an interrupted deletion."""

    __tablename__ = "photos"
    __table_args__ = (Index(None, "expires_at", postgresql_where=text("reference_count = 0")),)

    url: Mapped[str] = mapped_column(primary_key=True)
    owner_id: Mapped[UserReference] = mapped_column(index=True)
    # The number of posts and profiles that show the photo.
    reference_count: Mapped[int] = mapped_column(default=0)
    # Applies only while reference_count is 0.
    expires_at: Mapped[datetime]
