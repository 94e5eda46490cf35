import asyncio
import json

import pytest

from tests.courses.uploads import build_point, build_upload


async def test_new_course_is_private(rider):
    response = await rider.post("/courses", json=build_upload())

    assert response.status_code == 201
    assert response.json()["isPublic"] is False


async def test_server_ignores_figures_sent_by_client(rider):
    response = await rider.post("/courses", json=build_upload(distanceM=1, durationS=1))

    assert (response.json()["distanceM"], response.json()["durationS"]) == (4000, 400)


async def test_owner_reads_uploaded_points_unchanged(rider, create_course):
    points = [
        {"lat": 41.3, "lon": 1.9, "ts": 1_780_000_000_123, "alt": 12.5, "segmentIndex": 0},
        {"lat": 41.4, "lon": 1.8, "ts": 1_780_000_900_000, "alt": None, "segmentIndex": 0},
        {"lat": 41.5, "lon": 1.7, "ts": 1_780_001_800_000, "alt": -3.0, "segmentIndex": 1},
    ]
    course = await create_course(rider, points=points)

    response = await rider.get(f"/courses/{course['id']}")

    assert response.json()["points"] == points


async def test_points_are_omitted_on_request(rider, create_course):
    course = await create_course(rider)

    response = await rider.get(f"/courses/{course['id']}", params={"includePoints": False})

    assert response.json()["points"] is None


async def test_repeated_upload_keeps_later_edits(rider):
    upload = build_upload()
    await rider.post("/courses", json=upload)
    await rider.patch(f"/courses/{upload['id']}", json={"name": "Renamed"})

    response = await rider.post("/courses", json=upload)

    assert response.json()["name"] == "Renamed"


async def test_concurrent_uploads_create_one_course(rider):
    upload = build_upload()

    responses = await asyncio.gather(*(rider.post("/courses", json=upload) for _ in range(3)))

    assert [response.status_code for response in responses] == [201, 201, 201]
    assert len((await rider.get("/courses/mine")).json()["items"]) == 1


async def test_upload_never_overwrites_course_of_another_rider(rider, other_rider, create_course):
    course = await create_course(rider, is_public=True, name="Original")

    response = await other_rider.post("/courses", json=build_upload(id=course["id"]))

    assert (response.status_code, response.json()["code"]) == (409, "course_id_taken")
    assert (await rider.get(f"/courses/{course['id']}")).json()["name"] == "Original"


@pytest.mark.parametrize(
    "points",
    [
        pytest.param([], id="no points"),
        pytest.param([build_point(0, 0)], id="one point"),
        pytest.param([build_point(0, 0), build_point(99, 10)], id="99 m"),
        pytest.param([build_point(0, 0), build_point(900, 90, segmentIndex=1)], id="only a pause"),
    ],
)
async def test_short_course_is_refused(rider, points):
    response = await rider.post("/courses", json=build_upload(points=points))

    assert (response.status_code, response.json()["code"]) == (422, "course_too_short")


async def test_two_points_100_m_apart_are_enough(rider, create_course):
    course = await create_course(rider, points=[build_point(0, 0), build_point(100, 10)])

    assert course["distanceM"] == 100


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"name": " "}, "name"),
        ({"name": "x" * 61}, "name"),
        ({"name": "a\x00b"}, "name"),
        ({"name": "\ud800"}, "body"),
        ({"startedAt": "2026-05-28T20:26:40"}, "startedAt"),
        ({"startedAt": "0001-01-01T00:00:00+14:00"}, "startedAt"),
        ({"points": [build_point(0, 0, lat=91)]}, "points.0.lat"),
        ({"points": [build_point(0, 0, lon=float("nan"))]}, "points.0.lon"),
        ({"points": [build_point(0, 0, ts=10**30)]}, "points.0.ts"),
    ],
)
async def test_invalid_upload_names_field(rider, fields, expected_field):
    response = await rider.post("/courses", content=json.dumps(build_upload(**fields)))

    assert (response.status_code, response.json()["field"]) == (422, expected_field)


async def test_upload_holds_no_database_connection_while_body_streams(rider, resources):
    connection_counts = []

    async def stream_body():
        connection_counts.append(resources.database.engine.pool.checkedout())
        yield json.dumps(build_upload()).encode()

    await rider.post("/courses", content=stream_body())

    assert connection_counts == [0]


async def test_200000_points_are_accepted(rider, create_course):
    points = [build_point(0, 0)] * 199_999 + [build_point(1000, 100)]

    assert (await create_course(rider, points=points))["distanceM"] == 1000


async def test_200001_points_exceed_limit(rider):
    response = await rider.post("/courses", json=build_upload(points=[build_point(0, 0)] * 200_001))

    assert response.json()["code"] == "course_point_limit_exceeded"
