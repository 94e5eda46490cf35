"""Serializes every point of a course or a tour, as JSON or GPX."""

import math
from datetime import UTC, datetime

from byway.courses.schemas import CoursePoint, CourseResponse
from byway.courses.track import PackedTrack, split_segments
from byway.gpx.document import GpxDocument, GpxPoint
from byway.gpx.writer import write_gpx


def write_course_json(response: CourseResponse, packed_track: PackedTrack) -> bytes:
    points = [
        CoursePoint(
            lat=lat,
            lon=lon,
            ts=None if math.isnan(ts) else ts,
            alt=None if math.isnan(alt) else alt,
            segment_index=segment_index,
        )
        for lat, lon, ts, alt, segment_index in packed_track.unpack_points().tolist()
    ]
    return response.model_copy(update={"points": points}).model_dump_json().encode()


def write_course_gpx(name: str, packed_track: PackedTrack) -> bytes:
    track_segments = [
        [build_gpx_point(lat, lon, ts, alt) for lat, lon, ts, alt, _ in segment.tolist()]
        for segment in split_segments(packed_track.unpack_points())
    ]
    return write_gpx(GpxDocument(name=name, track_segments=track_segments))


def build_gpx_point(lat: float, lon: float, ts: float, alt: float) -> GpxPoint:
    return GpxPoint(
        lat,
        lon,
        elevation_m=None if math.isnan(alt) else alt,
        time=None if math.isnan(ts) else datetime.fromtimestamp(ts / 1000, UTC),
    )
