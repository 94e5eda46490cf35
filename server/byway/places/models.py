from enum import StrEnum, auto

from sqlalchemy import Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from byway.common.orm import Base


class PlaceKind(StrEnum):
    CITY = auto()
    TOWN = auto()
    VILLAGE = auto()
    HAMLET = auto()
    DISTRICT = auto()
    PASS = auto()
    VIEWPOINT = auto()
    ATTRACTION = auto()
    STATION = auto()
    REST_AREA = auto()
    FUEL = auto()
    CAFE = auto()
    RESTAURANT = auto()
    LODGING = auto()


class Place(Base):
    __tablename__ = "places"
    __table_args__ = (Index(None, "lat", "lon"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    name: Mapped[str]
    kind: Mapped[PlaceKind]
    # The nearest city, town or village. Null for those kinds themselves.
    locality: Mapped[str | None]
    lat: Mapped[float]
    lon: Mapped[float]


class PlaceTerm(Base):
    """One spelling under which a place is found.

    It repeats the place's position, so that a search ranks its matches from the index alone. An
    import replaces both tables together, which is why no foreign key is checked for each row.
    """

    __tablename__ = "place_terms"
    __table_args__ = (
        Index(None, "is_locality", "term", postgresql_include=["place_id", "weight", "lat", "lon"]),
    )

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    # The C collation sorts by code point, which makes the terms with one prefix an index range.
    term: Mapped[str] = mapped_column(Text(collation="C"))
    place_id: Mapped[int]
    # Whether the place is a city, town or village.
    is_locality: Mapped[bool]
    weight: Mapped[float]
    lat: Mapped[float]
    lon: Mapped[float]
