import asyncio

import pytest


async def get_state(viewer, rider):
    return (await viewer.get(f"/riders/{rider.id}")).json()["friendshipState"]


async def list_friend_nicknames(rider):
    return [friend["nickname"] for friend in (await rider.get("/friends")).json()]


@pytest.fixture
async def requester(rider, other_rider):
    """Has a pending friend request to `rider`."""
    (await other_rider.put(f"/friend-requests/{rider.id}")).raise_for_status()
    return other_rider


async def test_request_is_pending_for_both_riders(rider, requester):
    assert await get_state(requester, rider) == "request_sent"
    assert await get_state(rider, requester) == "request_received"


async def test_requests_are_listed_by_direction(rider, requester, create_rider):
    addressee = await create_rider("Neus")
    await rider.put(f"/friend-requests/{addressee.id}")

    requests = (await rider.get("/friend-requests")).json()

    assert [user["id"] for user in requests["received"]] == [requester.id]
    assert [user["id"] for user in requests["sent"]] == [addressee.id]


async def test_request_notifies_addressee(rider, requester, list_notifications):
    assert await list_notifications(rider) == [("friend_request", requester.id, False)]


async def test_concurrent_duplicate_requests_push_once(rider, other_rider, deliver_pushes):
    await asyncio.gather(*(rider.put(f"/friend-requests/{other_rider.id}") for _ in range(5)))

    assert await deliver_pushes() == [(other_rider.id, "friend_request", rider.id)]


async def test_concurrent_mutual_requests_create_one_friendship(rider, other_rider):
    await asyncio.gather(
        rider.put(f"/friend-requests/{other_rider.id}"),
        other_rider.put(f"/friend-requests/{rider.id}"),
    )

    assert await list_friend_nicknames(rider) == ["Jordi"]
    assert await list_friend_nicknames(other_rider) == ["Marta"]


async def test_request_to_self_is_422(rider):
    assert (await rider.put(f"/friend-requests/{rider.id}")).status_code == 422


async def test_request_to_rider_without_profile_is_404(rider, create_rider):
    new_user = await create_rider(None)

    assert (await rider.put(f"/friend-requests/{new_user.id}")).status_code == 404


async def test_accept_makes_both_riders_friends(rider, requester):
    await rider.post(f"/friend-requests/{requester.id}/accept")

    assert await get_state(rider, requester) == "friends"
    assert await get_state(requester, rider) == "friends"


async def test_concurrent_accepts_push_once(rider, requester, deliver_pushes):
    await deliver_pushes()

    await asyncio.gather(*(rider.post(f"/friend-requests/{requester.id}/accept") for _ in range(5)))

    assert (await deliver_pushes())[1:] == [(requester.id, "friend_accepted", rider.id)]


async def test_requester_cannot_accept_own_request(rider, requester):
    response = await requester.post(f"/friend-requests/{rider.id}/accept")

    assert (response.status_code, response.json()["code"]) == (409, "friend_request_not_pending")


async def test_withdrawn_request_cannot_be_accepted(rider, requester):
    await requester.delete(f"/friend-requests/{rider.id}")

    assert (await rider.post(f"/friend-requests/{requester.id}/accept")).status_code == 409


async def test_withdraw_deletes_notification(rider, requester, list_notifications):
    await requester.delete(f"/friend-requests/{rider.id}")

    assert await list_notifications(rider) == []


async def test_withdraw_after_accept_keeps_friendship(rider, requester):
    await rider.post(f"/friend-requests/{requester.id}/accept")

    await requester.delete(f"/friend-requests/{rider.id}")

    assert await get_state(requester, rider) == "friends"


@pytest.mark.parametrize("answer", ["accept", "decline"])
async def test_answer_deletes_request_notification(rider, requester, list_notifications, answer):
    await rider.post(f"/friend-requests/{requester.id}/{answer}")

    assert await list_notifications(rider) == []


async def test_decline_ends_request(rider, requester):
    await rider.post(f"/friend-requests/{requester.id}/decline")

    assert await get_state(requester, rider) == "none"


async def test_rider_who_declined_can_send_request(rider, requester):
    await rider.post(f"/friend-requests/{requester.id}/decline")

    await rider.put(f"/friend-requests/{requester.id}")

    assert await get_state(rider, requester) == "request_sent"


async def test_remove_ends_friendship_for_both(rider, other_rider, create_friendship):
    await create_friendship(other_rider, rider)

    await rider.delete(f"/friends/{other_rider.id}")

    assert await list_friend_nicknames(rider) == []
    assert await list_friend_nicknames(other_rider) == []


async def test_friends_are_sorted_by_nickname_without_case(rider, create_rider, create_friendship):
    await create_friendship(rider, await create_rider("Pau"))
    await create_friendship(await create_rider("laia"), rider)

    assert await list_friend_nicknames(rider) == ["laia", "Pau"]
