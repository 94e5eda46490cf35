"""Requests that lock both posts and courses must not deadlock."""

import asyncio

import pytest
from sqlalchemy import select

from byway.courses.models import Course
from tests.support.waiting import wait_for_blocked_statements


async def send_overlapping_requests(database, *requests):
    """Run each request in turn until it waits for a lock, then let all of them continue."""
    tasks = []
    async with database.open_transaction() as session:
        await session.execute(select(Course.id).with_for_update())
        for request in requests:
            tasks.append(asyncio.create_task(request))
            await wait_for_blocked_statements(database, len(tasks))
    return await asyncio.gather(*tasks)


@pytest.mark.parametrize(("method", "expected_status"), [("PATCH", 200), ("DELETE", 204)])
async def test_post_changes_while_its_course_is_deleted(
    database, rider, other_rider, create_course, publish_post, method, expected_status
):
    course = await create_course(rider, is_public=True)
    post = await publish_post(other_rider, courseId=course["id"])

    responses = await send_overlapping_requests(
        database,
        rider.delete(f"/courses/{course['id']}"),
        other_rider.request(method, f"/posts/{post['id']}", json={"courseId": None}),
    )

    assert [response.status_code for response in responses] == [204, expected_status]


async def test_author_deletes_account_while_linked_course_is_deleted(
    database, rider, other_rider, create_course, publish_post, insert_tour
):
    course = await create_course(rider, is_public=True)
    await publish_post(other_rider, courseId=course["id"])
    await insert_tour(other_rider, source_course_id=course["id"])

    responses = await send_overlapping_requests(
        database, rider.delete(f"/courses/{course['id']}"), other_rider.delete("/users/me")
    )

    assert [response.status_code for response in responses] == [204, 200]


async def test_two_posts_exchange_their_courses(database, rider, create_course, publish_post):
    first_course, second_course = await create_course(rider), await create_course(rider)
    first_post = await publish_post(rider, courseId=first_course["id"])
    second_post = await publish_post(rider, courseId=second_course["id"])

    responses = await send_overlapping_requests(
        database,
        rider.patch(f"/posts/{first_post['id']}", json={"courseId": second_course["id"]}),
        rider.patch(f"/posts/{second_post['id']}", json={"courseId": first_course["id"]}),
    )

    assert [response.status_code for response in responses] == [200, 200]
