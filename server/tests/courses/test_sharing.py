from datetime import UTC, datetime

import pytest
from sqlalchemy import update

from byway.common.geometry import decode_polyline
from byway.courses.models import Course
from byway.gpx.parser import parse_gpx
from tests.courses.uploads import build_point, calculate_north_m


def decode_ends_m(polylines):
    (path,) = map(decode_polyline, polylines)
    return calculate_north_m(path[0][0]), calculate_north_m(path[-1][0])


@pytest.mark.parametrize("suffix", ["", "/gpx"])
async def test_private_course_is_hidden_from_others(rider, other_rider, create_course, suffix):
    course = await create_course(rider)

    response = await other_rider.get(f"/courses/{course['id']}{suffix}")

    assert response.status_code == 404


async def test_shared_course_opens_for_others(rider, other_rider, create_course):
    url = f"/courses/{(await create_course(rider, name='Ordal pass'))['id']}"

    await rider.patch(url, json={"isPublic": True})

    assert (await other_rider.get(url)).json()["name"] == "Ordal pass"


async def test_unshared_course_is_hidden_again(rider, other_rider, public_course_url):
    await rider.patch(public_course_url, json={"isPublic": False})

    assert (await other_rider.get(public_course_url)).status_code == 404


async def test_block_hides_public_course(rider, other_rider, public_course_url, create_block):
    await create_block(rider, other_rider)

    assert (await other_rider.get(public_course_url)).status_code == 404


async def test_others_get_points_without_first_and_last_500_m(other_rider, public_course_url):
    points = (await other_rider.get(public_course_url)).json()["points"]

    assert [calculate_north_m(points[index]["lat"]) for index in (0, -1)] == [500, 3500]


async def test_others_get_no_timestamps(other_rider, public_course_url):
    course = (await other_rider.get(public_course_url)).json()

    assert course["startedAt"] is None
    assert {point["ts"] for point in course["points"]} == {None}


async def test_others_get_day_but_not_time_of_upload(other_rider, public_course_url, resources):
    upload_time = datetime(2026, 5, 28, 20, 33, 21, 500, tzinfo=UTC)
    async with resources.database.open_transaction() as session:
        await session.execute(update(Course).values(created_at=upload_time))

    course = (await other_rider.get(public_course_url)).json()

    assert course["createdAt"] == "2026-05-28T12:00:00Z"


async def test_gps_noise_while_parked_does_not_reveal_ends(rider, create_course):
    noise_m = [0, 10] * 45 + [0]
    north_distances_m = [*noise_m, *(8000 - distance_m for distance_m in noise_m)]
    points = [build_point(north_m, index * 60) for index, north_m in enumerate(north_distances_m)]

    course = await create_course(rider, points=points)

    assert decode_ends_m(course["sharedPolylines"]) == (600, 7400)


@pytest.mark.parametrize("field", ["polylines", "sharedPolylines", "thumbnailPolylines"])
async def test_others_get_trimmed_polylines(other_rider, public_course_url, field):
    course = (await other_rider.get(public_course_url)).json()

    assert decode_ends_m(course[field]) == (500, 3500)


async def test_others_get_trimmed_elevation_profile(other_rider, public_course_url):
    profile_m = (await other_rider.get(public_course_url)).json()["elevationProfileM"]

    assert (profile_m[0], profile_m[-1]) == (125, 275)


@pytest.mark.usefixtures("public_course_url")
async def test_popular_list_has_trimmed_thumbnail(other_rider):
    (course,) = (await other_rider.get("/courses/popular")).json()

    assert decode_ends_m(course["thumbnailPolylines"]) == (500, 3500)


async def test_linking_post_has_trimmed_thumbnail(rider, other_rider, create_course):
    course = await create_course(rider, is_public=True)
    await rider.post("/posts", json={"text": "Dry roads today.", "courseId": course["id"]})

    [post] = (await other_rider.get("/posts")).json()["items"]

    assert decode_ends_m(post["course"]["thumbnailPolylines"]) == (500, 3500)


async def test_export_for_others_is_trimmed(other_rider, public_course_url):
    response = await other_rider.get(f"{public_course_url}/gpx")

    (points,) = parse_gpx(response.content).track_segments
    assert [calculate_north_m(points[index].lat) for index in (0, -1)] == [500, 3500]


async def test_export_for_others_has_no_timestamps(other_rider, public_course_url):
    response = await other_rider.get(f"{public_course_url}/gpx")

    assert response.status_code == 200
    assert "<time>" not in response.text


async def test_owner_sees_whole_and_trimmed_track_before_sharing(rider, create_course):
    course = await create_course(rider)

    assert decode_ends_m(course["polylines"]) == (0, 4000)
    assert decode_ends_m(course["sharedPolylines"]) == (500, 3500)


async def test_short_course_loses_quarter_at_each_end(rider, create_course):
    course = await create_course(rider, points=[build_point(0, 0), build_point(400, 40)])

    assert decode_ends_m(course["sharedPolylines"]) == (100, 300)
