from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from byway.common.orm import Base, CreationTime, PrimaryKey, UserReference
from byway.courses.models import Course
from byway.tours.models import Tour
from byway.users.models import User


class Post(Base):
    __tablename__ = "posts"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index(None, "author_id", "created_at", "id"),
    )

    id: Mapped[PrimaryKey]
    author_id: Mapped[UserReference]
    text: Mapped[str]
    photo_urls: Mapped[list[str]] = mapped_column(ARRAY(Text))
    tour_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Tour.id, ondelete="SET NULL"), index=True
    )
    course_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Course.id, ondelete="SET NULL"), index=True
    )
    created_at: Mapped[CreationTime]

    author: Mapped[User] = relationship(lazy="raise")
