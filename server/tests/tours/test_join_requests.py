import asyncio

import pytest


@pytest.fixture
async def tour(rider, other_rider, insert_tour):
    """An invite-only tour of `rider` that `other_rider` has asked to join."""
    tour = await insert_tour(rider, visibility="invite_only")
    await other_rider.post(f"/tours/{tour.id}/join")
    return tour


async def list_requester_nicknames(host, tour):
    page = (await host.get(f"/tours/{tour.id}/members", params={"status": "requested"})).json()
    return [member["user"]["nickname"] for member in page["items"]]


async def test_host_sees_request(rider, tour):
    assert await list_requester_nicknames(rider, tour) == ["Jordi"]


async def test_repeated_request_notifies_host_once(rider, other_rider, tour, deliver_pushes):
    await other_rider.post(f"/tours/{tour.id}/join")

    assert await deliver_pushes() == [(rider.id, "join_request", str(tour.id))]


async def test_approval_joins_requester(rider, other_rider, tour):
    await rider.post(f"/tours/{tour.id}/members/{other_rider.id}/approve")

    body = (await other_rider.get(f"/tours/{tour.id}")).json()
    assert (body["viewerStatus"], body["memberCount"]) == ("joined", 2)


async def test_concurrent_approvals_notify_requester_once(rider, other_rider, tour, deliver_pushes):
    path = f"/tours/{tour.id}/members/{other_rider.id}/approve"

    await asyncio.gather(rider.post(path), rider.post(path))

    assert (await deliver_pushes()).count((other_rider.id, "join_approved", str(tour.id))) == 1


async def test_decline_closes_request(rider, other_rider, tour):
    await rider.post(f"/tours/{tour.id}/members/{other_rider.id}/decline")

    assert (await other_rider.get(f"/tours/{tour.id}")).json()["viewerStatus"] == "left"


async def test_decline_after_approval_keeps_member(rider, other_rider, tour):
    await rider.post(f"/tours/{tour.id}/members/{other_rider.id}/approve")

    await rider.post(f"/tours/{tour.id}/members/{other_rider.id}/decline")

    assert (await other_rider.get(f"/tours/{tour.id}")).json()["viewerStatus"] == "joined"


@pytest.mark.parametrize("answer", ["approve", "decline"])
async def test_answer_deletes_notification_of_host(
    rider, other_rider, tour, list_notifications, answer
):
    await rider.post(f"/tours/{tour.id}/members/{other_rider.id}/{answer}")

    assert await list_notifications(rider) == []


async def test_withdrawn_request_cannot_be_approved(rider, other_rider, tour):
    await other_rider.post(f"/tours/{tour.id}/leave")

    response = await rider.post(f"/tours/{tour.id}/members/{other_rider.id}/approve")

    assert (response.status_code, response.json()["code"]) == (409, "join_request_not_pending")


async def test_cancelling_tour_closes_requests(rider, tour):
    await rider.post(f"/tours/{tour.id}/cancel")

    assert await list_requester_nicknames(rider, tour) == []
