import asyncio
from uuid import uuid4

import numpy as np
import pytest

from byway.common.geometry import decode_polyline
from tests.routing.waypoints import BEGUES, GAVA, MOTORWAY_SERVICE_AREA, VALLIRANA

pytestmark = pytest.mark.usefixtures("road_data")


def build_tour_body(**overrides):
    return {
        "title": "Garraf bends",
        "startAt": "2040-05-05T07:00:00Z",
        "waypoints": [GAVA, BEGUES, VALLIRANA],
    } | overrides


async def test_create_makes_host_the_only_member(rider):
    tour = (await rider.post("/tours", json=build_tour_body())).json()

    assert (tour["hostId"], tour["viewerStatus"], tour["memberCount"]) == (rider.id, "joined", 1)


async def test_create_joins_host_of_invite_only_tour(rider):
    response = await rider.post("/tours", json=build_tour_body(visibility="invite_only"))

    assert response.json()["viewerStatus"] == "joined"


async def test_create_defaults_to_planned_friends_tour(rider):
    tour = (await rider.post("/tours", json=build_tour_body())).json()

    assert (tour["status"], tour["visibility"]) == ("planned", "friends")


async def test_create_orders_waypoints_from_start_to_end(rider):
    tour = (await rider.post("/tours", json=build_tour_body())).json()

    assert [(point["order"], point["kind"], point["name"]) for point in tour["waypoints"]] == [
        (0, "start", "Gavà"),
        (1, "via", "Begues"),
        (2, "end", "Vallirana"),
    ]


async def test_create_stores_route_that_editor_showed(rider):
    route = (await rider.post("/route", json={"points": [GAVA, BEGUES, VALLIRANA]})).json()

    tour = (await rider.post("/tours", json=build_tour_body())).json()

    assert route == {
        "polyline": tour["routePolyline"],
        "distanceM": tour["distanceM"],
        "durationS": tour["durationS"],
        "legs": tour["legs"],
    }


@pytest.mark.parametrize("waypoints", [[GAVA, BEGUES], [GAVA, BEGUES, GAVA]], ids=["open", "loop"])
async def test_thumbnail_covers_extent_of_route(rider, waypoints):
    tour = (await rider.post("/tours", json=build_tour_body(waypoints=waypoints))).json()

    route_extent = np.ptp(decode_polyline(tour["routePolyline"]), axis=0)
    thumbnail_extent = np.ptp(decode_polyline(tour["thumbnailPolyline"]), axis=0)
    assert thumbnail_extent == pytest.approx(route_extent, rel=0.02)


async def test_create_accepts_route_without_length(rider):
    tour = (await rider.post("/tours", json=build_tour_body(waypoints=[GAVA, GAVA]))).json()

    assert tour["distanceM"] == 0


@pytest.mark.parametrize(("field", "length"), [("title", 60), ("description", 1000)])
async def test_create_accepts_text_of_maximum_length(rider, field, length):
    tour = (await rider.post("/tours", json=build_tour_body(**{field: "à" * length}))).json()

    assert tour[field] == "à" * length


async def test_create_accepts_10_via_points(rider):
    waypoints = [GAVA, BEGUES] * 6

    response = await rider.post("/tours", json=build_tour_body(waypoints=waypoints))

    assert response.status_code == 201


async def test_create_rejects_11_via_points(rider):
    waypoints = [GAVA, BEGUES] * 6 + [VALLIRANA]

    response = await rider.post("/tours", json=build_tour_body(waypoints=waypoints))

    assert (response.status_code, response.json()["code"]) == (422, "waypoint_limit_exceeded")


async def test_create_names_leg_without_highway_free_route(rider):
    waypoints = [GAVA, BEGUES, MOTORWAY_SERVICE_AREA]

    error = (await rider.post("/tours", json=build_tour_body(waypoints=waypoints))).json()

    assert (error["code"], error["legIndex"]) == ("no_highway_free_route", 1)


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("title", "  "),
        ("title", "a" * 61),
        ("description", "a" * 1001),
        ("startAt", "2040-05-05T07:00:00"),
        ("startAt", "0001-01-01T00:00:00+14:00"),
        ("waypoints", [GAVA]),
    ],
)
async def test_create_names_invalid_field(rider, field, value):
    response = await rider.post("/tours", json=build_tour_body(**{field: value}))

    assert (response.status_code, response.json()["field"]) == (422, field)


async def test_create_from_course_counts_one_use(rider, other_rider, create_course):
    course = await create_course(other_rider, is_public=True)

    await rider.post("/tours", json=build_tour_body(courseId=course["id"]))

    assert (await rider.get(f"/courses/{course['id']}")).json()["useCount"] == 1


async def test_create_from_deleted_course_succeeds(rider):
    response = await rider.post("/tours", json=build_tour_body(courseId=str(uuid4())))

    assert response.status_code == 201


async def test_concurrent_retries_create_one_tour(rider):
    body = build_tour_body(id=str(uuid4()))

    responses = await asyncio.gather(*(rider.post("/tours", json=body) for _ in range(3)))

    assert [response.json()["id"] for response in responses] == [body["id"]] * 3


async def test_retry_saves_title_changed_since_first_attempt(rider):
    tour_id = str(uuid4())
    await rider.post("/tours", json=build_tour_body(id=tour_id, title="First attempt"))

    await rider.post("/tours", json=build_tour_body(id=tour_id, title="Second attempt"))

    assert (await rider.get(f"/tours/{tour_id}")).json()["title"] == "Second attempt"


async def test_retry_counts_no_second_use_of_course(rider, create_course):
    course = await create_course(rider)
    body = build_tour_body(id=str(uuid4()), courseId=course["id"])
    await rider.post("/tours", json=body)

    await rider.post("/tours", json=body)

    assert (await rider.get(f"/courses/{course['id']}")).json()["useCount"] == 1


@pytest.mark.parametrize(("visibility", "expected_status"), [("public", 403), ("friends", 404)])
async def test_id_of_another_riders_tour_is_rejected(
    rider, other_rider, insert_tour, visibility, expected_status
):
    tour = await insert_tour(other_rider, visibility=visibility)

    response = await rider.post("/tours", json=build_tour_body(id=str(tour.id)))

    assert response.status_code == expected_status
