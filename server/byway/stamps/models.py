from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from byway.common.orm import Base, CreationTime, PrimaryKey, UserReference


class StampTour(Base):
    __tablename__ = "stamp_tours"

    id: Mapped[PrimaryKey]
    title: Mapped[str]
    description: Mapped[str]
    created_at: Mapped[CreationTime] = mapped_column(index=True)

    spots: Mapped[list["StampSpot"]] = relationship(
        back_populates="stamp_tour", order_by="StampSpot.order", lazy="raise"
    )


class StampSpot(Base):
    __tablename__ = "stamp_spots"
    __table_args__ = (UniqueConstraint("stamp_tour_id", "order"),)

    id: Mapped[PrimaryKey]
    stamp_tour_id: Mapped[UUID] = mapped_column(ForeignKey("stamp_tours.id", ondelete="CASCADE"))
    order: Mapped[int]
    name: Mapped[str]
    lat: Mapped[float]
    lon: Mapped[float]
    radius_m: Mapped[int]

    stamp_tour: Mapped[StampTour] = relationship(back_populates="spots", lazy="raise")


class StampCheckIn(Base):
    __tablename__ = "stamp_check_ins"
    __table_args__ = (UniqueConstraint("user_id", "spot_id"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserReference]
    spot_id: Mapped[UUID] = mapped_column(
        ForeignKey("stamp_spots.id", ondelete="CASCADE"), index=True
    )
    lat: Mapped[float]
    lon: Mapped[float]
    # When the rider checked in, which precedes the request if the phone was offline.
    created_at: Mapped[datetime]

    spot: Mapped[StampSpot] = relationship(lazy="raise")
