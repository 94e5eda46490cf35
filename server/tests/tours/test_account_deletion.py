import pytest
from sqlalchemy import select

from byway.tours.models import Tour


async def list_stored_titles(resources):
    async with resources.database.open_transaction() as session:
        return list(await session.scalars(select(Tour.title)))


@pytest.mark.parametrize(
    ("status", "expected_status"),
    [("planned", "cancelled"), ("live", "cancelled"), ("finished", "finished")],
)
async def test_deletion_cancels_active_hosted_tours(
    rider, other_rider, insert_tour, status, expected_status
):
    tour = await insert_tour(rider, status=status, members=[other_rider])

    await rider.delete("/users/me")

    assert (await other_rider.get(f"/tours/{tour.id}")).json()["status"] == expected_status


async def test_deletion_notifies_members_of_cancelled_tour(
    rider, other_rider, insert_tour, deliver_pushes
):
    tour = await insert_tour(rider, members=[other_rider])

    await rider.delete("/users/me")

    assert await deliver_pushes() == [(other_rider.id, "tour_cancelled", str(tour.id))]


async def test_deletion_erases_host_and_description(rider, other_rider, insert_tour):
    tour = await insert_tour(rider, members=[other_rider])

    await rider.delete("/users/me")

    body = (await other_rider.get(f"/tours/{tour.id}")).json()
    assert (body["hostId"], body["host"], body["description"]) == (None, None, "")


async def test_tour_of_deleted_host_is_listed_without_them(rider, other_rider, insert_tour):
    await insert_tour(rider, members=[other_rider])

    await rider.delete("/users/me")

    [summary] = (await other_rider.get("/tours/past")).json()["items"]
    member_ids = [member["user"]["id"] for member in summary["firstMembers"]]
    assert (summary["host"], member_ids) == (None, [other_rider.id])


async def test_tour_of_deleted_host_is_hidden_from_non_members(
    rider, other_rider, create_rider, insert_tour
):
    tour = await insert_tour(rider, members=[await create_rider("Neus")])

    await rider.delete("/users/me")

    assert (await other_rider.get(f"/tours/{tour.id}")).status_code == 404


async def test_deletion_deletes_only_tours_that_nobody_else_joined(
    rider, other_rider, insert_tour, resources
):
    await insert_tour(rider, title="Solo")
    await insert_tour(rider, title="Group", members=[other_rider])

    await rider.delete("/users/me")

    assert await list_stored_titles(resources) == ["Group"]


async def test_deletion_lowers_member_count_of_joined_tour(rider, other_rider, insert_tour):
    tour = await insert_tour(other_rider, members=[rider])

    await rider.delete("/users/me")

    assert (await other_rider.get(f"/tours/{tour.id}")).json()["memberCount"] == 1


async def test_tour_of_deleted_host_is_deleted_with_its_last_member(
    rider, other_rider, insert_tour, resources
):
    await insert_tour(rider, members=[other_rider])
    await rider.delete("/users/me")

    await other_rider.delete("/users/me")

    assert await list_stored_titles(resources) == []


async def test_member_list_omits_rider_whose_join_overlapped_their_deletion(
    rider, other_rider, insert_tour, insert_member
):
    tour = await insert_tour(other_rider)
    await rider.delete("/users/me")
    await insert_member(tour, rider)

    page = (await other_rider.get(f"/tours/{tour.id}/members")).json()

    assert [member["userId"] for member in page["items"]] == [other_rider.id]
