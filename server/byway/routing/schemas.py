from enum import StrEnum, auto
from typing import Annotated

from pydantic import Field

from byway.common.schemas import ApiModel, Coordinate


class ManeuverKind(StrEnum):
    DEPART = auto()
    STRAIGHT = auto()
    SLIGHT_LEFT = auto()
    LEFT = auto()
    SHARP_LEFT = auto()
    SLIGHT_RIGHT = auto()
    RIGHT = auto()
    SHARP_RIGHT = auto()
    U_TURN = auto()
    MERGE = auto()
    ROUNDABOUT = auto()
    FERRY = auto()
    ARRIVE = auto()


class RouteManeuver(ApiModel):
    kind: ManeuverKind
    instruction: str
    street_name: str | None
    point_index: int = Field(description="Where it happens, in the whole route's polyline")


class RouteLegResponse(ApiModel):
    """The way between two waypoints. Its first maneuver is `depart` and its last is `arrive`."""

    distance_m: int
    duration_s: int
    maneuvers: list[RouteManeuver]


class RouteResponse(ApiModel):
    polyline: str = Field(description="Encoded with precision 6, unsimplified")
    distance_m: int
    duration_s: int
    legs: list[RouteLegResponse]


class RouteRequest(ApiModel):
    # The service checks the maximum, so that exceeding it has its own error code.
    points: Annotated[list[Coordinate], Field(min_length=2)]


class CoveredRegionResponse(ApiModel):
    """The bounding box of the imported road data."""

    min_lat: float
    min_lon: float
    max_lat: float
    max_lon: float
