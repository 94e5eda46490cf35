import asyncio
from datetime import datetime
from uuid import uuid4

import pytest

from byway.notifications.models import Notification, NotificationType
from byway.notifications.service import create_notifications
from tests.chat.requests import post_message


@pytest.fixture
async def tour(rider, other_rider, insert_tour):
    return await insert_tour(other_rider, members=[rider], title="Garraf bends")


@pytest.fixture
def notify_riders(resources):
    async def create_and_commit(type, tour, *, actor, recipients):
        async with resources.database.open_transaction() as session:
            await create_notifications(
                session,
                resources,
                type=NotificationType(type),
                target_id=tour.id,
                actor_id=actor.user.id,
                recipient_ids=[recipient.user.id for recipient in recipients],
            )

    return create_and_commit


async def send_message(sender, tour, text):
    (await post_message(sender, tour, text)).raise_for_status()


async def list_entries(rider):
    return (await rider.get("/notifications")).json()["items"]


async def get_unread_count(rider):
    return (await rider.get("/notifications/unread-count")).json()["count"]


async def test_entry_names_actor_and_tour(rider, other_rider, tour, notify_riders):
    await notify_riders("tour_started", tour, actor=other_rider, recipients=[rider])

    [entry] = await list_entries(rider)

    assert (entry["type"], entry["targetId"]) == ("tour_started", str(tour.id))
    assert (entry["actor"]["nickname"], entry["tourTitle"]) == ("Jordi", "Garraf bends")


async def test_entry_has_start_time_of_tour(rider, other_rider, tour, notify_riders):
    await notify_riders("invitation", tour, actor=other_rider, recipients=[rider])

    [entry] = await list_entries(rider)

    assert datetime.fromisoformat(entry["tourStartAt"]) == tour.start_at


async def test_list_continues_at_cursor_with_older_entries(rider, other_rider, tour, notify_riders):
    await notify_riders("join_approved", tour, actor=other_rider, recipients=[rider])
    await notify_riders("tour_started", tour, actor=other_rider, recipients=[rider])
    cursor = (await rider.get("/notifications", params={"limit": 1})).json()["nextCursor"]

    page = (await rider.get("/notifications", params={"cursor": cursor})).json()

    assert [entry["type"] for entry in page["items"]] == ["join_approved"]


async def test_actor_is_not_notified(rider, tour, notify_riders):
    await notify_riders("tour_started", tour, actor=rider, recipients=[rider])

    assert await list_entries(rider) == []


async def test_blocked_actor_creates_no_entry(
    rider, other_rider, tour, notify_riders, create_block, list_notifications
):
    await create_block(rider, other_rider)

    await notify_riders("chat", tour, actor=other_rider, recipients=[rider])

    assert await list_notifications(rider) == []


async def test_block_hides_earlier_entries(rider, other_rider, tour, create_block):
    await send_message(other_rider, tour, "Hello")

    await create_block(rider, other_rider)

    assert await list_entries(rider) == []


async def test_hidden_entry_is_not_counted_as_unread(rider, other_rider, tour, create_block):
    await send_message(other_rider, tour, "Hello")

    await create_block(rider, other_rider)

    assert await get_unread_count(rider) == 0


async def test_cancellation_by_deleted_account_has_no_actor(rider, other_rider, tour):
    await other_rider.delete("/users/me")

    [entry] = await list_entries(rider)

    assert (entry["type"], entry["targetId"]) == ("tour_cancelled", str(tour.id))
    assert entry["actor"] is None


async def test_host_has_one_entry_per_join_request(
    rider, other_rider, create_rider, tour, notify_riders
):
    second_requester = await create_rider("Neus")

    await notify_riders("join_request", tour, actor=rider, recipients=[other_rider])
    await notify_riders("join_request", tour, actor=second_requester, recipients=[other_rider])

    entries = await list_entries(other_rider)
    assert [entry["actor"]["nickname"] for entry in entries] == ["Neus", "Marta"]


async def test_chat_entry_shows_latest_message(rider, other_rider, tour):
    await send_message(other_rider, tour, "Meet at nine")
    await send_message(other_rider, tour, "Make it ten")

    assert [entry["messageText"] for entry in await list_entries(rider)] == ["Make it ten"]


async def test_concurrent_messages_create_one_entry(rider, other_rider, tour):
    await asyncio.gather(*(send_message(other_rider, tour, "Hello") for _ in range(8)))

    assert await get_unread_count(rider) == 1


async def test_concurrent_events_with_opposite_recipient_orders_do_not_deadlock(
    rider, other_rider, create_rider, tour, notify_riders
):
    recipients = [rider, await create_rider("Neus"), await create_rider("Pau")]

    await asyncio.gather(
        *(
            notify_riders("chat", tour, actor=other_rider, recipients=order)
            for order in [recipients, recipients[::-1]] * 4
        )
    )

    assert [await get_unread_count(recipient) for recipient in recipients] == [1, 1, 1]


async def test_unread_count_stops_at_100(rider, other_rider, insert_rows):
    fields = {"user_id": rider.user.id, "actor_id": other_rider.user.id, "type": "tour_started"}
    await insert_rows(*(Notification(target_id=uuid4(), **fields) for _ in range(101)))

    assert await get_unread_count(rider) == 100


async def test_new_message_makes_read_entry_unread(rider, other_rider, tour):
    await send_message(other_rider, tour, "Meet at nine")
    await rider.post("/notifications/read-all")

    await send_message(other_rider, tour, "Make it ten")

    assert [entry["read"] for entry in await list_entries(rider)] == [False]


@pytest.mark.parametrize("type", ["chat", "join_approved", "tour_started"])
async def test_removed_rider_keeps_no_entry_of_the_tour(
    rider, other_rider, tour, notify_riders, type
):
    await notify_riders(type, tour, actor=other_rider, recipients=[rider])

    await other_rider.delete(f"/tours/{tour.id}/members/{rider.id}")

    assert await list_entries(rider) == []


async def test_mark_read_changes_only_its_target(rider, other_rider, tour, notify_riders):
    await notify_riders("tour_started", tour, actor=other_rider, recipients=[rider])
    await send_message(other_rider, tour, "Hello")

    await rider.post("/notifications/read", json={"type": "chat", "targetId": str(tour.id)})

    read_by_type = {entry["type"]: entry["read"] for entry in await list_entries(rider)}
    assert read_by_type == {"chat": True, "tour_started": False}


async def test_mark_all_read_changes_only_own_entries(rider, other_rider, tour, notify_riders):
    await notify_riders("tour_started", tour, actor=other_rider, recipients=[rider])
    await send_message(rider, tour, "Hello")

    await rider.post("/notifications/read-all")

    assert (await get_unread_count(rider), await get_unread_count(other_rider)) == (0, 1)
