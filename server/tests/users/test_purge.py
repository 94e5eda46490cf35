"""Walks the schema: a new column that references users fails here until the purge covers it."""

import pytest
from sqlalchemy import Text, cast, exists, select

from byway.stamps.models import StampCheckIn, StampSpot, StampTour
from byway.tables import load_metadata
from byway.users.jobs import purge_deleted_users
from byway.users.models import User
from tests.chat.requests import list_message_texts, post_message


def list_user_reference_columns():
    return [
        column
        for table in load_metadata().sorted_tables
        for column in table.columns
        if column.references(User.__table__.c.id)
    ]


async def find_columns_without_user(resources, user_id):
    async with resources.database.open_transaction() as session:
        return [
            str(column)
            for column in list_user_reference_columns()
            if not await session.scalar(select(exists().where(column == user_id)))
        ]


async def find_tables_containing(resources, value):
    """Search whole rows as text, which also finds a reference that has no foreign key."""
    async with resources.database.open_transaction() as session:
        return [
            table.name
            for table in load_metadata().sorted_tables
            if await session.scalar(
                select(exists().where(cast(table.table_valued(), Text).contains(value)))
            )
        ]


@pytest.fixture
async def rider_with_all_data(
    rider,
    other_rider,
    create_rider,
    insert_rows,
    insert_tour,
    insert_member,
    create_course,
    create_friendship,
    create_block,
    upload_photo,
    clock,
):
    """Give the rider a row in every column that references users. Extend it with the schema."""
    for actor, target in (rider, other_rider), (other_rider, rider):
        tour = await insert_tour(actor, members=[target])
        await post_message(actor, tour)
        await insert_member(await insert_tour(actor), target, "invited")
        report = {"targetType": "rider", "targetId": target.id, "reason": "spam"}
        await actor.post("/reports", json=report)
    third_rider, blocked_rider = await create_rider("Neus"), await create_rider("Pau")
    await create_friendship(other_rider, rider)
    await rider.put(f"/friend-requests/{third_rider.id}")
    await create_block(rider, blocked_rider)
    await create_block(blocked_rider, rider)
    await create_course(rider)
    await rider.post("/posts", json={"photoUrls": [await upload_photo(rider)]})
    stamp_tour = StampTour(title="Hill towns", description="")
    spot = StampSpot(stamp_tour=stamp_tour, order=0, name="Gavà", lat=41.3, lon=2.0, radius_m=100)
    await insert_rows(
        StampCheckIn(user_id=rider.user.id, spot=spot, lat=41.3, lon=2.0, created_at=clock.now)
    )
    await rider.post("/auth/codes", json={"email": rider.user.email})
    return rider


@pytest.fixture
def delete_and_purge(resources, clock):
    async def delete_account_and_run_sweep(rider, *, after_days=7):
        (await rider.delete("/users/me")).raise_for_status()
        clock.advance_time(days=after_days)
        await purge_deleted_users(resources)

    return delete_account_and_run_sweep


async def test_fixture_fills_every_user_reference(rider_with_all_data, resources):
    assert await find_columns_without_user(resources, rider_with_all_data.user.id) == []


@pytest.mark.parametrize("attribute_name", ["id", "email", "nickname"])
async def test_purge_leaves_no_row_that_identifies_rider(
    rider_with_all_data, resources, delete_and_purge, attribute_name
):
    identifier = str(getattr(rider_with_all_data.user, attribute_name))

    await delete_and_purge(rider_with_all_data)

    assert await find_tables_containing(resources, identifier) == []


async def test_purge_waits_seven_days(rider, resources, delete_and_purge):
    await delete_and_purge(rider, after_days=6)

    assert await find_tables_containing(resources, rider.id) == ["users"]


async def test_purge_keeps_messages_of_other_riders_in_hosted_tour(
    rider, other_rider, insert_tour, delete_and_purge
):
    tour = await insert_tour(rider, members=[other_rider])
    await post_message(other_rider, tour, "Hello")

    await delete_and_purge(rider)

    assert await list_message_texts(other_rider, tour) == ["Hello"]


async def test_purge_keeps_post_that_links_purged_course(
    rider, other_rider, create_course, delete_and_purge
):
    course = await create_course(rider, is_public=True)
    await other_rider.post("/posts", json={"text": "Hello", "courseId": course["id"]})

    await delete_and_purge(rider)

    assert [post["text"] for post in (await other_rider.get("/posts")).json()["items"]] == ["Hello"]


async def test_purge_keeps_tour_planned_from_purged_course(
    rider, other_rider, create_course, insert_tour, delete_and_purge
):
    course = await create_course(rider, is_public=True)
    tour = await insert_tour(other_rider, source_course_id=course["id"])

    await delete_and_purge(rider)

    assert (await other_rider.get(f"/tours/{tour.id}")).status_code == 200
