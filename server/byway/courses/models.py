from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, Computed, ForeignKey, Index, Integer, Text, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from byway.common.orm import Base, CreationTime, PrimaryKey, UserReference
from byway.users.models import User


class Course(Base):
    """A recorded or imported ride. The `shared_` columns describe the trimmed track."""

    __tablename__ = "courses"
    __table_args__ = (
        Index(None, "owner_id", "sort_time", "id"),
        Index(None, "score", "created_at", postgresql_where=text("is_public")),
    )

    id: Mapped[PrimaryKey]
    owner_id: Mapped[UserReference]
    name: Mapped[str]
    is_public: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]
    # Null, like both durations, for a file without usable timestamps.
    started_at: Mapped[datetime | None]
    sort_time: Mapped[datetime] = mapped_column(
        Computed("coalesce(started_at, created_at)", persisted=True)
    )

    distance_m: Mapped[int] = mapped_column(BigInteger)
    duration_s: Mapped[int | None] = mapped_column(BigInteger)
    moving_time_s: Mapped[int | None] = mapped_column(BigInteger)
    elevation_gain_m: Mapped[int | None] = mapped_column(BigInteger)
    thumbnail_polylines: Mapped[list[str]] = mapped_column(ARRAY(Text))
    shared_thumbnail_polylines: Mapped[list[str]] = mapped_column(ARRAY(Text))

    use_count: Mapped[int] = mapped_column(default=0)
    post_reference_count: Mapped[int] = mapped_column(default=0)
    score: Mapped[int] = mapped_column(Computed("use_count + post_reference_count", persisted=True))

    owner: Mapped[User] = relationship(lazy="raise")


class CourseTrack(Base):
    """The large columns of a course, which lists never read."""

    __tablename__ = "course_tracks"

    course_id: Mapped[UUID] = mapped_column(
        ForeignKey("courses.id", ondelete="CASCADE"), primary_key=True
    )
    # The bytes of a `Track` array.
    packed_points: Mapped[bytes] = mapped_column(deferred=True, deferred_raiseload=True)
    polylines: Mapped[list[str]] = mapped_column(ARRAY(Text))
    shared_polylines: Mapped[list[str]] = mapped_column(ARRAY(Text))
    elevation_profile_m: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    shared_elevation_profile_m: Mapped[list[int]] = mapped_column(ARRAY(Integer))
