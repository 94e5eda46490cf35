import pytest

from byway.common.geometry import encode_polyline
from byway.gpx.parser import parse_gpx
from byway.tours.models import Waypoint


@pytest.fixture
async def tour_document(rider, insert_tour):
    tour = await insert_tour(
        rider,
        route_polyline=encode_polyline([(41.3, 2.0), (41.35, 1.9), (41.4, 1.8)]),
        waypoints=[
            Waypoint(order=0, kind="start", name="Gavà", lat=41.3, lon=2.0),
            Waypoint(order=1, kind="end", name="Gelida", lat=41.4, lon=1.8),
        ],
    )
    return parse_gpx((await rider.get(f"/tours/{tour.id}/gpx")).content)


def test_tour_waypoints_become_named_route_points(tour_document):
    (route,) = tour_document.routes

    assert [point.name for point in route] == ["Gavà", "Gelida"]


def test_tour_route_becomes_track(tour_document):
    (segment,) = tour_document.track_segments

    assert [point.lat for point in segment] == [41.3, 41.35, 41.4]
