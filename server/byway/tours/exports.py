from byway.common.geometry import decode_polyline
from byway.gpx.document import GpxDocument, GpxPoint
from byway.gpx.writer import write_gpx


def write_tour_gpx(title: str, waypoints: list[GpxPoint], route_polyline: str) -> bytes:
    """Write the route as a track too, because a navigation unit recalculates an `rte` itself."""
    track_points = [GpxPoint(lat, lon) for lat, lon in decode_polyline(route_polyline).tolist()]
    return write_gpx(
        GpxDocument(
            name=title, waypoints=waypoints, routes=[waypoints], track_segments=[track_points]
        )
    )
