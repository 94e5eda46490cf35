"""Reads GPX 1.0 and 1.1. Paths match any namespace, because files often declare a wrong one."""

import math
from datetime import UTC, datetime

from lxml import etree

from byway.gpx.document import GpxDocument, GpxPoint
from byway.gpx.errors import GpxCoordinateInvalidError, GpxFormatUnsupportedError, GpxMalformedError

# In order of preference. GPX 1.0 has no metadata element.
NAME_PATHS = ("{*}metadata/{*}name", "{*}name", "{*}trk/{*}name", "{*}rte/{*}name")
DESCRIPTION_PATHS = ("{*}metadata/{*}desc", "{*}desc")


def parse_gpx(content: bytes) -> GpxDocument:
    """Return the file's points in order, without empty routes and segments."""
    root = parse_root(content)
    # Garmin nests the road geometry after each rtept as gpxx:rpt elements.
    routes = [read_points(route, "{*}rtept", "{*}rpt") for route in root.iterfind("{*}rte")]
    segments = [read_points(segment, "{*}trkpt") for segment in root.iterfind("{*}trk/{*}trkseg")]
    return GpxDocument(
        name=find_first_text(root, NAME_PATHS),
        description=find_first_text(root, DESCRIPTION_PATHS),
        waypoints=[read_point(waypoint) for waypoint in root.iterfind("{*}wpt")],
        routes=[route for route in routes if route],
        track_segments=[segment for segment in segments if segment],
    )


def parse_root(content: bytes) -> etree.Element:
    parser = etree.XMLParser(resolve_entities=False, no_network=True, remove_comments=True)
    try:
        # Some websites put a blank line before the XML declaration.
        root = etree.fromstring(content.lstrip(), parser)
    except etree.XMLSyntaxError as error:
        raise GpxMalformedError(f"file is not well-formed XML: {error.msg}") from error
    root_name = get_local_name(root)
    if root_name != "gpx":
        raise GpxFormatUnsupportedError(f"root element is <{root_name}>, expected <gpx>")
    return root


def get_local_name(element: etree.Element) -> str:
    return str(element.tag).rpartition("}")[2]


def find_first_text(root: etree.Element, paths: tuple[str, ...]) -> str | None:
    texts = (root.findtext(path, "").strip() for path in paths)
    return next((text for text in texts if text), None)


def read_points(parent: etree.Element, *tags: str) -> list[GpxPoint]:
    return [read_point(element) for element in parent.iter(*tags)]


def read_point(element: etree.Element) -> GpxPoint:
    texts = {get_local_name(child): (child.text or "").strip() for child in element}
    return GpxPoint(
        lat=read_degrees(element, "lat", max_degrees=90),
        lon=read_degrees(element, "lon", max_degrees=180),
        elevation_m=parse_number(texts.get("ele", "")),
        time=parse_time(texts.get("time", "")),
        name=texts.get("name") or None,
    )


def read_degrees(element: etree.Element, attribute: str, *, max_degrees: int) -> float:
    text = element.get(attribute, "")
    degrees = parse_number(text)
    if degrees is None or abs(degrees) > max_degrees:
        raise GpxCoordinateInvalidError(
            f"line {element.sourceline}: {attribute}={text!r:.40} is not a decimal number "
            f"from -{max_degrees} to {max_degrees}"
        )
    return degrees


def parse_number(text: str) -> float | None:
    try:
        number = float(text)
    except ValueError:
        return None
    return number if math.isfinite(number) else None


def parse_time(text: str) -> datetime | None:
    try:
        time = datetime.fromisoformat(text)
    except ValueError:
        return None
    # GPX defines its times as UTC.
    return time if time.tzinfo else time.replace(tzinfo=UTC)
