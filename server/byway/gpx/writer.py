"""Writes GPX 1.1, with elements in the order that its schema requires.

Formatting text is several times faster than building an element tree of 200,000 points.
"""

from datetime import UTC
from xml.sax.saxutils import escape

from byway.gpx.document import GpxDocument, GpxPoint

XML_DECLARATION = "<?xml version='1.0' encoding='UTF-8'?>\n"
ROOT_ATTRIBUTES = 'xmlns="http://www.topografix.com/GPX/1/1" version="1.1" creator="Byway"'


def write_gpx(document: GpxDocument) -> bytes:
    name = format_text("name", document.name)
    description = format_text("desc", document.description)
    metadata = f"<metadata>{name}{description}</metadata>"
    waypoints = format_points("wpt", document.waypoints)
    routes = "".join(
        f"<rte>{name}{format_points('rtept', points)}</rte>" for points in document.routes
    )
    segments = "".join(
        f"<trkseg>{format_points('trkpt', points)}</trkseg>" for points in document.track_segments
    )
    track = f"<trk>{name}{segments}</trk>" if segments else ""
    root = f"<gpx {ROOT_ATTRIBUTES}>{metadata}{waypoints}{routes}{track}</gpx>"
    return (XML_DECLARATION + root).encode()


def format_text(tag: str, text: str | None) -> str:
    return f"<{tag}>{escape(text)}</{tag}>" if text else ""


def format_points(tag: str, points: list[GpxPoint]) -> str:
    return "".join(format_point(tag, point) for point in points)


def format_point(tag: str, point: GpxPoint) -> str:
    children = ""
    if point.elevation_m is not None:
        children += f"<ele>{point.elevation_m:.1f}</ele>"
    if point.time is not None:
        children += f"<time>{point.time.astimezone(UTC).isoformat().replace('+00:00', 'Z')}</time>"
    children += format_text("name", point.name)
    # Fewer decimals would add rounding noise to the distance of a track with close points.
    return f'<{tag} lat="{point.lat:.9f}" lon="{point.lon:.9f}">{children}</{tag}>\n'
