"""Writes GPX 1.1, with elements in the order that its schema requires."""

from datetime import UTC

from lxml import etree

from byway.gpx.document import GpxDocument, GpxPoint

GPX_NAMESPACE = "http://www.topografix.com/GPX/1/1"
# Fewer decimals would add rounding noise to the distance of a track with close points.
COORDINATE_DECIMAL_COUNT = 9


def write_gpx(document: GpxDocument) -> bytes:
    root = etree.Element(
        f"{{{GPX_NAMESPACE}}}gpx", nsmap={None: GPX_NAMESPACE}, version="1.1", creator="Byway"
    )
    metadata = append_element(root, "metadata")
    append_text(metadata, "name", document.name)
    append_text(metadata, "desc", document.description)
    append_points(root, "wpt", document.waypoints)
    for route_points in document.routes:
        route = append_element(root, "rte")
        append_text(route, "name", document.name)
        append_points(route, "rtept", route_points)
    if document.track_segments:
        track = append_element(root, "trk")
        append_text(track, "name", document.name)
        for segment_points in document.track_segments:
            append_points(append_element(track, "trkseg"), "trkpt", segment_points)
    return etree.tostring(root, encoding="UTF-8", xml_declaration=True)


def append_element(parent: etree.Element, name: str) -> etree.Element:
    return etree.SubElement(parent, f"{{{GPX_NAMESPACE}}}{name}")


def append_text(parent: etree.Element, name: str, text: str | None) -> None:
    if text:
        append_element(parent, name).text = text


def append_points(parent: etree.Element, name: str, points: list[GpxPoint]) -> None:
    for point in points:
        element = append_element(parent, name)
        element.set("lat", f"{point.lat:.{COORDINATE_DECIMAL_COUNT}f}")
        element.set("lon", f"{point.lon:.{COORDINATE_DECIMAL_COUNT}f}")
        element.tail = "\n"
        if point.elevation_m is not None:
            append_text(element, "ele", f"{point.elevation_m:.1f}")
        if point.time is not None:
            utc_time = point.time.astimezone(UTC).isoformat().replace("+00:00", "Z")
            append_text(element, "time", utc_time)
        append_text(element, "name", point.name)
