from datetime import datetime, timedelta
from enum import StrEnum, auto
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import ForeignKey, Index, func, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from byway.common.orm import Base, CreationTime, PrimaryKey, UserReference
from byway.users.models import User


class TourVisibility(StrEnum):
    PUBLIC = auto()
    FRIENDS = auto()
    INVITE_ONLY = auto()


class TourStatus(StrEnum):
    PLANNED = auto()
    LIVE = auto()
    FINISHED = auto()
    CANCELLED = auto()


class WaypointKind(StrEnum):
    START = auto()
    VIA = auto()
    END = auto()


class MemberRole(StrEnum):
    HOST = auto()
    RIDER = auto()


class MemberStatus(StrEnum):
    REQUESTED = auto()
    INVITED = auto()
    JOINED = auto()
    # Also the result of a request or an invitation that was declined or withdrawn.
    LEFT = auto()
    REMOVED = auto()


MAX_RIDE_DURATION = timedelta(hours=12)
ACTIVE_TOUR_STATUSES = (TourStatus.PLANNED, TourStatus.LIVE)

# Literal SQL, because PostgreSQL matches a partial index to constants but not to parameters.
IS_PUBLIC_AND_ACTIVE = text("tours.visibility = 'public' AND tours.status IN ('planned', 'live')")


class Tour(Base):
    __tablename__ = "tours"
    __table_args__ = (
        Index(None, "popularity_score", "created_at", postgresql_where=IS_PUBLIC_AND_ACTIVE),
        Index(None, "status", "started_at"),
    )

    id: Mapped[PrimaryKey]
    # Null once the host's account is deleted. The tour then remains for its members only.
    host_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    source_course_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("courses.id", ondelete="SET NULL"), index=True
    )
    title: Mapped[str]
    description: Mapped[str]
    start_at: Mapped[datetime]
    visibility: Mapped[TourVisibility]
    status: Mapped[TourStatus]
    started_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]

    # These two are large, so only `access.load_route` reads them.
    route_polyline: Mapped[str] = mapped_column(deferred=True, deferred_raiseload=True)
    legs: Mapped[list[JsonValue]] = mapped_column(JSONB, deferred=True, deferred_raiseload=True)
    distance_m: Mapped[int]
    duration_s: Mapped[int]

    # Derived from the route, the waypoints and the members, so that a list reads none of them.
    thumbnail_polyline: Mapped[str]
    start_name: Mapped[str]
    end_name: Mapped[str]
    member_count: Mapped[int] = mapped_column(default=0)
    popularity_score: Mapped[int] = mapped_column(default=0)

    host: Mapped[User | None] = relationship(lazy="raise")
    waypoints: Mapped[list["Waypoint"]] = relationship(
        lazy="raise", order_by="Waypoint.order", cascade="all, delete-orphan", passive_deletes=True
    )


class Waypoint(Base):
    __tablename__ = "waypoints"

    id: Mapped[PrimaryKey]
    tour_id: Mapped[UUID] = mapped_column(ForeignKey("tours.id", ondelete="CASCADE"), index=True)
    order: Mapped[int]
    kind: Mapped[WaypointKind]
    name: Mapped[str]
    lat: Mapped[float]
    lon: Mapped[float]


class TourMember(Base):
    __tablename__ = "tour_members"
    __table_args__ = (Index(None, "tour_id", "status", "updated_at", "user_id"),)

    tour_id: Mapped[UUID] = mapped_column(
        ForeignKey("tours.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UserReference] = mapped_column(primary_key=True, index=True)
    role: Mapped[MemberRole]
    status: Mapped[MemberStatus]
    joined_at: Mapped[datetime | None]
    # 0 for the host. Assigned at the first join and kept, so that a rider's colour never changes.
    join_order: Mapped[int | None]
    updated_at: Mapped[CreationTime] = mapped_column(onupdate=func.clock_timestamp())

    user: Mapped[User] = relationship(lazy="raise")
