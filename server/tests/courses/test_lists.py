from datetime import UTC, datetime

import pytest

from byway.courses.models import Course
from byway.courses.popularity import record_course_use


def build_course(owner, name="Course", *, is_public=True, **columns):
    return Course(
        owner_id=owner.user.id,
        name=name,
        is_public=is_public,
        distance_m=1000,
        thumbnail_polylines=[],
        shared_thumbnail_polylines=[],
        **columns,
    )


def build_date(day):
    return datetime(2026, 5, day, tzinfo=UTC)


def list_names(courses):
    return [course["name"] for course in courses]


async def test_own_courses_are_newest_first_by_ride_date_else_import_date(rider, insert_rows):
    await insert_rows(
        build_course(rider, "Ridden on 1st", started_at=build_date(1), created_at=build_date(9)),
        build_course(rider, "Ridden on 3rd", started_at=build_date(3), created_at=build_date(3)),
        build_course(rider, "Imported on 2nd", created_at=build_date(2)),
    )

    page = (await rider.get("/courses/mine")).json()

    assert list_names(page["items"]) == ["Ridden on 3rd", "Imported on 2nd", "Ridden on 1st"]


async def test_own_courses_continue_from_cursor(rider, insert_rows):
    await insert_rows(
        *(build_course(rider, str(day), started_at=build_date(day)) for day in (1, 2))
    )
    cursor = (await rider.get("/courses/mine", params={"limit": 1})).json()["nextCursor"]

    page = (await rider.get("/courses/mine", params={"cursor": cursor})).json()

    assert (list_names(page["items"]), page["nextCursor"]) == (["1"], None)


async def test_own_courses_exclude_public_courses_of_others(rider, other_rider, insert_rows):
    await insert_rows(build_course(other_rider))

    assert (await rider.get("/courses/mine")).json()["items"] == []


async def test_popular_courses_rank_by_uses_plus_post_references(rider, insert_rows):
    await insert_rows(
        build_course(rider, "Three uses", use_count=3),
        build_course(rider, "Two of each", use_count=2, post_reference_count=2),
        build_course(rider, "One post", post_reference_count=1),
    )

    courses = (await rider.get("/courses/popular")).json()

    assert list_names(courses) == ["Two of each", "Three uses", "One post"]


async def test_popular_courses_exclude_own_private_courses(rider, insert_rows):
    await insert_rows(build_course(rider, is_public=False))

    assert (await rider.get("/courses/popular")).json() == []


async def test_popular_courses_end_at_50(rider, insert_rows):
    await insert_rows(*(build_course(rider) for _ in range(51)))

    assert len((await rider.get("/courses/popular")).json()) == 50


@pytest.mark.parametrize(("is_public", "expected_count"), [(True, 1), (False, 0)])
async def test_use_counts_only_for_visible_course(
    rider, other_rider, resources, insert_rows, is_public, expected_count
):
    course = build_course(rider, is_public=is_public)
    await insert_rows(course)

    async with resources.database.open_transaction() as session:
        await record_course_use(session, course.id, other_rider.user.id)

    assert (await rider.get("/courses/mine")).json()["items"][0]["useCount"] == expected_count
