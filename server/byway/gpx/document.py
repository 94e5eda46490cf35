"""The parts of a GPX file that Byway reads and writes."""

from dataclasses import dataclass, field
from datetime import datetime
from typing import NamedTuple


class GpxPoint(NamedTuple):
    lat: float
    lon: float
    elevation_m: float | None = None
    time: datetime | None = None
    name: str | None = None


@dataclass(frozen=True)
class GpxDocument:
    name: str | None = None
    description: str | None = None
    waypoints: list[GpxPoint] = field(default_factory=list)
    routes: list[list[GpxPoint]] = field(default_factory=list)
    track_segments: list[list[GpxPoint]] = field(default_factory=list)
