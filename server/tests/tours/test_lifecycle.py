import asyncio
from datetime import timedelta

import pytest

from byway.tours.jobs import finish_overdue_tours


@pytest.mark.parametrize(
    ("status", "action", "expected_status"),
    [
        ("planned", "start", "live"),
        ("planned", "cancel", "cancelled"),
        ("live", "finish", "finished"),
        ("live", "start", "live"),
        ("cancelled", "cancel", "cancelled"),
        ("finished", "finish", "finished"),
    ],
)
async def test_valid_transition_sets_status(rider, insert_tour, status, action, expected_status):
    tour = await insert_tour(rider, status=status)

    response = await rider.post(f"/tours/{tour.id}/{action}")

    assert response.json()["status"] == expected_status


@pytest.mark.parametrize(
    ("status", "action", "expected_code"),
    [
        ("planned", "finish", "tour_not_live"),
        ("live", "cancel", "tour_not_planned"),
        ("finished", "start", "tour_not_planned"),
        ("finished", "cancel", "tour_not_planned"),
        ("cancelled", "start", "tour_not_planned"),
        ("cancelled", "finish", "tour_not_live"),
    ],
)
async def test_invalid_transition_is_409(rider, insert_tour, status, action, expected_code):
    tour = await insert_tour(rider, status=status)

    response = await rider.post(f"/tours/{tour.id}/{action}")

    assert (response.status_code, response.json()["code"]) == (409, expected_code)


@pytest.mark.parametrize("hours_until_start", [2, -30])
async def test_start_succeeds_from_2_hours_before(rider, insert_tour, clock, hours_until_start):
    tour = await insert_tour(rider, start_at=clock.now + timedelta(hours=hours_until_start))

    assert (await rider.post(f"/tours/{tour.id}/start")).status_code == 200


async def test_start_fails_more_than_2_hours_before(rider, insert_tour, clock):
    tour = await insert_tour(rider, start_at=clock.now + timedelta(hours=2, seconds=1))

    response = await rider.post(f"/tours/{tour.id}/start")

    assert (response.status_code, response.json()["code"]) == (409, "start_too_early")


@pytest.mark.parametrize(
    ("action", "expected_type"), [("start", "tour_started"), ("cancel", "tour_cancelled")]
)
async def test_concurrent_duplicates_notify_members_once(
    rider, other_rider, insert_tour, deliver_pushes, action, expected_type
):
    tour = await insert_tour(rider, members=[other_rider])

    await asyncio.gather(*(rider.post(f"/tours/{tour.id}/{action}") for _ in range(4)))

    assert await deliver_pushes() == [(other_rider.id, expected_type, str(tour.id))]


async def test_start_reaches_socket_of_member(rider, other_rider, insert_tour, open_socket):
    tour = await insert_tour(rider, members=[other_rider])
    socket = await open_socket(other_rider, tour.id)

    await rider.post(f"/tours/{tour.id}/start")

    assert (await socket.receive_frame("tour_status"))["status"] == "live"


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(719, "live"), (720, "finished")])
async def test_sweep_finishes_ride_12_hours_after_start(
    rider, insert_tour, resources, clock, elapsed_minutes, expected_status
):
    tour = await insert_tour(rider)
    await rider.post(f"/tours/{tour.id}/start")
    clock.advance_time(minutes=elapsed_minutes)

    await finish_overdue_tours(resources)

    assert (await rider.get(f"/tours/{tour.id}")).json()["status"] == expected_status


@pytest.mark.parametrize("status", ["planned", "finished", "cancelled"])
async def test_sweep_changes_only_live_tours(rider, insert_tour, resources, clock, status):
    tour = await insert_tour(rider, status=status, started_at=clock.now)
    clock.advance_time(days=1)

    await finish_overdue_tours(resources)

    assert (await rider.get(f"/tours/{tour.id}")).json()["status"] == status
