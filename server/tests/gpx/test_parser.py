from datetime import UTC, datetime

import pytest

from byway.gpx.errors import GpxCoordinateInvalidError
from byway.gpx.parser import parse_gpx
from tests.gpx.documents import build_gpx, build_points, build_track


def parse_waypoint(children):
    (waypoint,) = parse_gpx(build_gpx(f'<wpt lat="41" lon="2">{children}</wpt>')).waypoints
    return waypoint


@pytest.mark.parametrize(
    ("encoding", "name"),
    [("ISO-8859-1", "Gavà"), ("windows-1252", "L’Ordal"), ("UTF-16", "峠"), ("Shift_JIS", "箱根")],
)
def test_declared_encoding_is_honoured(encoding, name):
    content = build_gpx(f"<metadata><name>{name}</name></metadata>", encoding=encoding)

    assert parse_gpx(content).name == name


@pytest.mark.parametrize("attribute", ["", 'xmlns="http://www.topografix.com/GPX/1/0"'])
def test_any_namespace_is_accepted(attribute):
    content = f"<gpx {attribute}>{build_points('wpt', 41)}</gpx>".encode()

    assert [waypoint.lat for waypoint in parse_gpx(content).waypoints] == [41]


def test_blank_line_before_xml_declaration_is_accepted():
    assert parse_gpx(b"\r\n" + build_gpx("<name>Ordal</name>")).name == "Ordal"


def test_entity_is_not_expanded():
    content = b'<!DOCTYPE gpx [<!ENTITY town "Begues">]><gpx><name>To &town;</name></gpx>'

    assert parse_gpx(content).name == "To"


def test_garmin_road_geometry_follows_its_route_point():
    content = build_gpx(
        '<rte xmlns:gpxx="http://www.garmin.com/xmlschemas/GpxExtensions/v3">'
        '<rtept lat="1" lon="2"><extensions><gpxx:RoutePointExtension>'
        f"{build_points('gpxx:rpt', 2, 3)}"
        "</gpxx:RoutePointExtension></extensions></rtept>"
        '<rtept lat="4" lon="2"/></rte>'
    )

    (route,) = parse_gpx(content).routes
    assert [point.lat for point in route] == [1, 2, 3, 4]


def test_empty_segment_is_skipped():
    content = build_gpx(build_track("", build_points("trkpt", 41)))

    assert len(parse_gpx(content).track_segments) == 1


@pytest.mark.parametrize(
    "text",
    ["2026-05-28T08:00:00Z", "2026-05-28T10:00:00+02:00", " 2026-05-28T08:00:00.0000000 "],
)
def test_time_notations_denote_same_instant(text):
    assert parse_waypoint(f"<time>{text}</time>").time == datetime(2026, 5, 28, 8, tzinfo=UTC)


@pytest.mark.parametrize("text", ["", "yesterday", "0000-00-00T00:00:00Z"])
def test_unreadable_time_is_none(text):
    assert parse_waypoint(f"<time>{text}</time>").time is None


@pytest.mark.parametrize("text", ["", "NaN", "high"])
def test_unreadable_elevation_is_none(text):
    assert parse_waypoint(f"<ele>{text}</ele>").elevation_m is None


@pytest.mark.parametrize("lat", ["", "41,5", "90.1", "NaN"])
def test_invalid_coordinate_error_names_line_and_value(lat):
    with pytest.raises(GpxCoordinateInvalidError, match=f"line 2: lat='{lat}'"):
        parse_gpx(build_gpx("\n" + build_points("wpt", lat)))
