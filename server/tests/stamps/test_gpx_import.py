import pytest

from byway.common.errors import ApiError
from byway.stamps.gpx_import import parse_stamp_tour
from tests.gpx.documents import build_gpx

METADATA = "<metadata><name>Hill towns</name><desc>Two squares.</desc></metadata>"
WAYPOINT = '<wpt lat="41.306" lon="2.001"><name> Gavà </name></wpt>'
TRACK = '<trk><trkseg><trkpt lat="41" lon="2"/></trkseg></trk>'


def test_only_waypoints_become_spots():
    draft = parse_stamp_tour(build_gpx(METADATA + WAYPOINT + TRACK))

    assert [(spot.name, spot.lat, spot.lon) for spot in draft.spots] == [("Gavà", 41.306, 2.001)]


def test_title_and_description_default_to_metadata():
    draft = parse_stamp_tour(build_gpx(METADATA + WAYPOINT))

    assert (draft.title, draft.description) == ("Hill towns", "Two squares.")


def test_options_replace_defaults():
    draft = parse_stamp_tour(
        build_gpx(METADATA + WAYPOINT), title="Passes", description="High up.", radius_m=250
    )

    assert (draft.title, draft.description, draft.radius_m) == ("Passes", "High up.", 250)


@pytest.mark.parametrize(
    ("children", "expected_message"),
    [
        pytest.param(METADATA + TRACK, "no <wpt> elements", id="no waypoints"),
        pytest.param(WAYPOINT, "pass --title", id="no title"),
        pytest.param(METADATA + '<wpt lat="41" lon="2"/>', "lat=41.0, lon=2.0: name", id="no name"),
        pytest.param(METADATA + WAYPOINT * 51, "spots: .* at most 50", id="51 waypoints"),
    ],
)
def test_error_names_cause(children, expected_message):
    with pytest.raises(ApiError, match=expected_message):
        parse_stamp_tour(build_gpx(children))
