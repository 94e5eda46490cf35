import pytest


async def list_member_nicknames(rider, tour, **params):
    page = (await rider.get(f"/tours/{tour.id}/members", params=params)).json()
    return [member["user"]["nickname"] for member in page["items"]]


async def test_block_hides_listed_tours_in_both_directions(
    rider, other_rider, insert_tour, create_block
):
    await insert_tour(rider)
    await insert_tour(other_rider)

    await create_block(rider, other_rider)

    tours_of_blocker = (await rider.get("/tours/popular")).json()
    tours_of_blocked = (await other_rider.get("/tours/popular")).json()
    assert [tour["hostId"] for tour in tours_of_blocker] == [rider.id]
    assert [tour["hostId"] for tour in tours_of_blocked] == [other_rider.id]


async def test_joined_tour_stays_listed_despite_block_of_host(
    rider, other_rider, insert_tour, create_block
):
    tour = await insert_tour(other_rider, members=[rider])

    await create_block(rider, other_rider)

    page = (await rider.get("/tours/upcoming")).json()
    assert [summary["id"] for summary in page["items"]] == [str(tour.id)]


@pytest.mark.parametrize("visibility", ["public", "invite_only"])
async def test_blocked_rider_cannot_join(rider, other_rider, insert_tour, create_block, visibility):
    tour = await insert_tour(rider, visibility=visibility)
    await create_block(rider, other_rider)

    assert (await other_rider.post(f"/tours/{tour.id}/join")).status_code == 404


async def test_block_hides_member_from_non_member(
    rider, other_rider, create_rider, insert_tour, create_block
):
    tour = await insert_tour(await create_rider("Neus"), members=[rider])

    await create_block(rider, other_rider)

    assert await list_member_nicknames(other_rider, tour) == ["Neus"]


async def test_joined_riders_see_each_other_despite_block(
    rider, other_rider, insert_tour, create_block
):
    tour = await insert_tour(rider, members=[other_rider])

    await create_block(rider, other_rider)

    assert await list_member_nicknames(other_rider, tour) == ["Marta", "Jordi"]


async def test_block_hides_invited_rider_from_member(
    rider, other_rider, create_rider, insert_tour, create_block
):
    host = await create_rider("Neus")
    tour = await insert_tour(host, members=[other_rider], status_by_rider={rider: "invited"})

    await create_block(rider, other_rider)

    assert await list_member_nicknames(other_rider, tour, status="invited") == []
