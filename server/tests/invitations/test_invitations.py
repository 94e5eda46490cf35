import asyncio

import pytest
from sqlalchemy import select

from byway.invitations.models import Invitation


@pytest.fixture
async def friend(rider, other_rider, create_friendship):
    await create_friendship(rider, other_rider)
    return other_rider


@pytest.fixture
async def tour(rider, insert_tour):
    return await insert_tour(rider, visibility="invite_only")


async def invite_rider(host, tour, invitee):
    return await host.post(f"/tours/{tour.id}/invitations", json={"userIds": [invitee.id]})


async def get_viewer_status(rider, tour):
    return (await rider.get(f"/tours/{tour.id}")).json()["viewerStatus"]


async def list_invitation_statuses(resources):
    async with resources.database.open_transaction() as session:
        statement = select(Invitation.status).order_by(Invitation.created_at)
        return list(await session.scalars(statement))


async def test_invite_returns_pending_invitation(rider, friend, tour):
    invitations = (await invite_rider(rider, tour, friend)).json()

    assert [(item["fromId"], item["toId"], item["status"]) for item in invitations] == [
        (rider.id, friend.id, "pending")
    ]


async def test_invite_creates_notification(rider, friend, tour, list_notifications):
    await invite_rider(rider, tour, friend)

    assert await list_notifications(friend) == [("invitation", str(tour.id), False)]


async def test_concurrent_invites_push_once(rider, friend, tour, deliver_pushes):
    await asyncio.gather(*(invite_rider(rider, tour, friend) for _ in range(3)))

    assert await deliver_pushes() == [(friend.id, "invitation", str(tour.id))]


async def test_invite_rejects_non_friend(rider, other_rider, tour):
    response = await invite_rider(rider, tour, other_rider)

    assert (response.status_code, response.json()["code"]) == (403, "invitee_not_friend")


async def test_invite_rejects_ended_tour(rider, friend, insert_tour):
    tour = await insert_tour(rider, status="finished")

    assert (await invite_rider(rider, tour, friend)).json()["code"] == "tour_ended"


@pytest.mark.parametrize(
    ("member_status", "expected_status"),
    [("joined", "joined"), ("requested", "joined"), ("left", "invited"), ("removed", "invited")],
)
async def test_invite_takes_existing_membership_into_account(
    rider, friend, tour, insert_member, member_status, expected_status
):
    await insert_member(tour, friend, member_status)

    await invite_rider(rider, tour, friend)

    assert await get_viewer_status(friend, tour) == expected_status


async def test_accepting_joins_invite_only_tour(rider, friend, tour):
    await invite_rider(rider, tour, friend)

    await friend.post(f"/tours/{tour.id}/join")

    assert await get_viewer_status(friend, tour) == "joined"


async def test_concurrent_accepts_join_once(rider, friend, tour):
    await invite_rider(rider, tour, friend)

    responses = await asyncio.gather(*(friend.post(f"/tours/{tour.id}/join") for _ in range(3)))

    assert [response.json()["memberCount"] for response in responses] == [2, 2, 2]


@pytest.mark.parametrize(
    ("action", "expected_status"), [("join", "accepted"), ("leave", "declined")]
)
async def test_answer_is_stored(rider, friend, tour, resources, action, expected_status):
    await invite_rider(rider, tour, friend)

    await friend.post(f"/tours/{tour.id}/{action}")

    assert await list_invitation_statuses(resources) == [expected_status]


@pytest.mark.parametrize("action", ["join", "leave"])
async def test_answer_deletes_notification(rider, friend, tour, list_notifications, action):
    await invite_rider(rider, tour, friend)

    await friend.post(f"/tours/{tour.id}/{action}")

    assert await list_notifications(friend) == []


async def test_answer_leaves_other_invitations_pending(
    rider, friend, tour, create_rider, insert_member, resources
):
    await invite_rider(rider, tour, friend)
    await insert_member(tour, await create_rider("Neus"), "invited")

    await friend.post(f"/tours/{tour.id}/join")

    assert await list_invitation_statuses(resources) == ["accepted", "pending"]


@pytest.mark.parametrize(("status", "action"), [("planned", "cancel"), ("live", "finish")])
async def test_invitation_expires_when_tour_ends(
    rider, friend, insert_tour, resources, status, action
):
    tour = await insert_tour(rider, status=status)
    await invite_rider(rider, tour, friend)

    await rider.post(f"/tours/{tour.id}/{action}")

    assert await list_invitation_statuses(resources) == ["expired"]


async def test_withdrawn_invitation_grants_no_access(rider, friend, tour):
    await invite_rider(rider, tour, friend)

    await rider.delete(f"/tours/{tour.id}/invitations/{friend.id}")

    assert (await friend.get(f"/tours/{tour.id}")).json()["access"] == "preview"
