from sqlalchemy.orm import Mapped

from byway.common.orm import Base, PrimaryKey


class RoadData(Base):
    """The current import. The table has at most one row, and its id names the tile directory."""

    __tablename__ = "road_data"

    id: Mapped[PrimaryKey]
    osm_file_sha256: Mapped[str]
    min_lat: Mapped[float]
    min_lon: Mapped[float]
    max_lat: Mapped[float]
    max_lon: Mapped[float]
