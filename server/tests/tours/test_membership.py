import asyncio

import pytest

from byway.tours.models import TourMember
from byway.users.models import User


async def list_join_orders(rider, tour, **params):
    page = (await rider.get(f"/tours/{tour.id}/members", params=params)).json()
    return [(member["user"]["nickname"], member["joinOrder"]) for member in page["items"]]


async def test_join_adds_rider_to_public_tour(rider, other_rider, insert_tour):
    tour = await insert_tour(rider)

    body = (await other_rider.post(f"/tours/{tour.id}/join")).json()

    assert (body["viewerStatus"], body["memberCount"]) == ("joined", 2)


async def test_join_succeeds_on_live_tour(rider, other_rider, insert_tour):
    tour = await insert_tour(rider, status="live")

    assert (await other_rider.post(f"/tours/{tour.id}/join")).json()["viewerStatus"] == "joined"


@pytest.mark.parametrize("status", ["finished", "cancelled"])
async def test_join_rejects_ended_tour(rider, other_rider, insert_tour, status):
    tour = await insert_tour(rider, status=status)

    response = await other_rider.post(f"/tours/{tour.id}/join")

    assert (response.status_code, response.json()["code"]) == (409, "tour_ended")


async def test_tour_has_no_member_cap(rider, other_rider, insert_tour, insert_rows):
    tour = await insert_tour(rider)
    users = [User(nickname=f"Rider {number}") for number in range(999)]
    await insert_rows(
        *(TourMember(tour_id=tour.id, user=user, role="rider", status="joined") for user in users)
    )

    response = await other_rider.post(f"/tours/{tour.id}/join")

    assert response.json()["memberCount"] == 1001


async def test_member_list_has_role_and_status(rider, other_rider, insert_tour):
    tour = await insert_tour(rider)
    await other_rider.post(f"/tours/{tour.id}/join")

    page = (await rider.get(f"/tours/{tour.id}/members")).json()

    assert [(member["userId"], member["role"], member["status"]) for member in page["items"]] == [
        (rider.id, "host", "joined"),
        (other_rider.id, "rider", "joined"),
    ]


async def test_concurrent_joins_count_each_rider_once(rider, create_rider, insert_tour):
    tour = await insert_tour(rider)
    riders = [await create_rider(f"Rider {number}") for number in range(5)]

    await asyncio.gather(*(joiner.post(f"/tours/{tour.id}/join") for joiner in riders * 2))

    assert (await rider.get(f"/tours/{tour.id}")).json()["memberCount"] == 6


async def test_concurrent_joins_get_distinct_join_orders(rider, create_rider, insert_tour):
    tour = await insert_tour(rider)
    riders = [await create_rider(f"Rider {number}") for number in range(4)]

    await asyncio.gather(*(joiner.post(f"/tours/{tour.id}/join") for joiner in riders))

    assert [order for _, order in await list_join_orders(rider, tour)] == [0, 1, 2, 3, 4]


async def test_rejoining_keeps_join_order(rider, other_rider, create_rider, insert_tour):
    tour = await insert_tour(rider, members=[other_rider, await create_rider("Neus")])
    await other_rider.post(f"/tours/{tour.id}/leave")

    await other_rider.post(f"/tours/{tour.id}/join")

    assert await list_join_orders(rider, tour) == [("Marta", 0), ("Neus", 2), ("Jordi", 1)]


async def test_leave_lowers_member_count(rider, other_rider, insert_tour):
    tour = await insert_tour(rider, members=[other_rider])

    body = (await other_rider.post(f"/tours/{tour.id}/leave")).json()

    assert (body["viewerStatus"], body["memberCount"]) == ("left", 1)


async def test_host_cannot_leave(rider, insert_tour):
    tour = await insert_tour(rider)

    assert (await rider.post(f"/tours/{tour.id}/leave")).json()["code"] == "host_cannot_leave"


async def test_host_cannot_remove_self(rider, insert_tour):
    tour = await insert_tour(rider)

    response = await rider.delete(f"/tours/{tour.id}/members/{rider.id}")

    assert response.json()["code"] == "host_cannot_leave"


async def test_removal_lowers_member_count(rider, other_rider, insert_tour):
    tour = await insert_tour(rider, members=[other_rider])

    await rider.delete(f"/tours/{tour.id}/members/{other_rider.id}")

    assert (await rider.get(f"/tours/{tour.id}")).json()["memberCount"] == 1


async def test_removal_closes_socket(rider, other_rider, insert_tour, open_socket):
    tour = await insert_tour(rider, status="live", members=[other_rider])
    socket = await open_socket(other_rider, tour.id)

    await rider.delete(f"/tours/{tour.id}/members/{other_rider.id}")

    assert await socket.receive_close_code() == 4404


async def test_removed_rider_cannot_rejoin_by_leaving_first(rider, other_rider, insert_tour):
    tour = await insert_tour(rider, members=[other_rider])
    await rider.delete(f"/tours/{tour.id}/members/{other_rider.id}")
    await other_rider.post(f"/tours/{tour.id}/leave")

    response = await other_rider.post(f"/tours/{tour.id}/join")

    assert (response.status_code, response.json()["code"]) == (403, "removed_from_tour")


async def test_member_cursor_continues_after_previous_page(
    rider, other_rider, create_rider, insert_tour
):
    tour = await insert_tour(rider, members=[other_rider, await create_rider("Neus")])
    first_page = (await rider.get(f"/tours/{tour.id}/members", params={"limit": 2})).json()

    assert await list_join_orders(rider, tour, cursor=first_page["nextCursor"]) == [("Neus", 2)]
