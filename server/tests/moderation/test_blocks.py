import asyncio
from uuid import uuid4

import pytest

from byway.tours.models import TourMember


@pytest.fixture(params=["as_blocker", "as_blocked"])
def block_either_rider(request, rider, other_rider):
    """Runs a test once for each direction of a block between the two riders."""
    is_blocker = request.param == "as_blocker"
    blocker, blocked = (rider, other_rider) if is_blocker else (other_rider, rider)

    async def put_block():
        (await blocker.put(f"/blocks/{blocked.id}")).raise_for_status()

    return put_block


async def test_block_is_listed_only_for_blocker(rider, other_rider):
    await rider.put(f"/blocks/{other_rider.id}")

    assert [user["nickname"] for user in (await rider.get("/blocks")).json()] == ["Jordi"]
    assert (await other_rider.get("/blocks")).json() == []


async def test_block_succeeds_when_one_exists(rider, other_rider, block_either_rider):
    await block_either_rider()

    assert (await rider.put(f"/blocks/{other_rider.id}")).status_code == 204


async def test_block_hides_profile(rider, other_rider, block_either_rider):
    await block_either_rider()

    assert (await rider.get(f"/riders/{other_rider.id}")).status_code == 404


async def test_block_hides_rider_from_search(rider, block_either_rider):
    await block_either_rider()

    assert (await rider.get("/riders", params={"q": "Jordi"})).json() == []


async def test_block_prevents_friend_request(rider, other_rider, block_either_rider):
    await block_either_rider()

    assert (await rider.put(f"/friend-requests/{other_rider.id}")).status_code == 404


async def test_block_withdraws_friend_request(
    rider, other_rider, block_either_rider, list_notifications
):
    await other_rider.put(f"/friend-requests/{rider.id}")

    await block_either_rider()

    assert await list_notifications(rider) == []


@pytest.mark.parametrize("member_status", ["invited", "requested"])
async def test_block_ends_pending_tour_membership(
    rider, other_rider, block_either_rider, insert_tour, insert_member, resources, member_status
):
    tour = await insert_tour(rider, visibility="invite_only")
    await insert_member(tour, other_rider, member_status)

    await block_either_rider()

    async with resources.database.open_transaction() as session:
        member = await session.get_one(TourMember, (tour.id, other_rider.user.id))
    assert member.status == "left"


async def test_unblock_does_not_restore_friendship(rider, other_rider, create_friendship):
    await create_friendship(rider, other_rider)
    await rider.put(f"/blocks/{other_rider.id}")

    await rider.delete(f"/blocks/{other_rider.id}")

    assert (await rider.get(f"/riders/{other_rider.id}")).json()["friendshipState"] == "none"


async def test_request_concurrent_with_block_does_not_survive(rider, other_rider):
    await asyncio.gather(
        other_rider.put(f"/friend-requests/{rider.id}"), rider.put(f"/blocks/{other_rider.id}")
    )
    await rider.delete(f"/blocks/{other_rider.id}")

    assert (await rider.get("/friend-requests")).json()["received"] == []


async def test_blocked_rider_cannot_delete_block(rider, other_rider):
    await rider.put(f"/blocks/{other_rider.id}")

    await other_rider.delete(f"/blocks/{rider.id}")

    assert (await other_rider.get(f"/riders/{rider.id}")).status_code == 404


async def test_block_of_self_is_422(rider):
    assert (await rider.put(f"/blocks/{rider.id}")).status_code == 422


async def test_block_of_unknown_rider_is_404(rider):
    assert (await rider.put(f"/blocks/{uuid4()}")).status_code == 404
