import logging

import pytest
from structlog.testing import capture_logs

from byway.realtime.positions import load_positions

DAY_MS = 86_400_000


async def test_position_reaches_other_member(
    host_socket, member_socket, send_position, rider, live_tour, now_ms
):
    await send_position(host_socket, lat=41.31, lon=1.99, heading=270, speedMps=17.5)

    frame = await member_socket.receive_frame("position")

    assert frame["positions"] == [
        {
            "userId": rider.id,
            "tourId": str(live_tour.id),
            "lat": 41.31,
            "lon": 1.99,
            "heading": 270,
            "speedMps": 17.5,
            "ts": now_ms,
        }
    ]


async def test_position_reaches_member_on_other_process(
    start_app, open_live_socket, host_socket, send_position, other_rider
):
    remote_socket = await open_live_socket(other_rider, app=await start_app())

    await send_position(host_socket, lat=41.31)

    assert (await remote_socket.receive_frame("position"))["positions"][0]["lat"] == 41.31


async def test_position_does_not_reach_other_tour(
    open_socket, insert_tour, host_socket, share_position, other_rider
):
    other_tour = await insert_tour(other_rider, status="live")
    other_socket = await open_socket(other_rider, other_tour.id)
    await other_socket.receive_frame("position")

    await share_position(host_socket)
    await other_socket.send_frame(type="ping")

    assert (await other_socket.receive_next_frame())["type"] == "pong"


async def test_position_ignores_user_id_in_frame(host_socket, send_position, rider, other_rider):
    await send_position(host_socket, userId=other_rider.id)

    assert (await host_socket.receive_frame("position"))["positions"][0]["userId"] == rider.id


async def test_future_timestamp_is_clamped_to_server_time(host_socket, send_position, now_ms):
    await send_position(host_socket, ts=now_ms + DAY_MS)

    assert (await host_socket.receive_frame("position"))["positions"][0]["ts"] == now_ms


async def test_position_runs_no_sql(host_socket, share_position, executed_statements):
    executed_statements.clear()

    await share_position(host_socket)

    assert executed_statements == []


async def test_position_is_not_logged(host_socket, share_position, caplog):
    with caplog.at_level(logging.INFO), capture_logs() as own_logs:
        await share_position(host_socket)

    assert (own_logs, caplog.messages) == ([], [])


@pytest.mark.parametrize("status", ["planned", "finished", "cancelled"])
async def test_position_requires_live_tour(open_socket, insert_tour, send_position, rider, status):
    tour = await insert_tour(rider, status=status)
    tour_socket = await open_socket(rider, tour.id)

    await send_position(tour_socket)

    assert (await tour_socket.receive_next_frame())["code"] == "tour_not_live"


async def test_open_socket_accepts_positions_once_ride_starts(
    open_socket, insert_tour, send_position, rider
):
    tour = await insert_tour(rider, status="planned")
    tour_socket = await open_socket(rider, tour.id)
    await rider.post(f"/tours/{tour.id}/start")
    await tour_socket.receive_frame("tour_status")

    await send_position(tour_socket, lat=41.31)

    assert (await tour_socket.receive_frame("position"))["positions"][0]["lat"] == 41.31


async def test_snapshot_has_latest_position_only(member_socket, share_position, fetch_snapshot):
    await share_position(member_socket, lat=41.31)
    await share_position(member_socket, lat=41.32)

    assert [position["lat"] for position in await fetch_snapshot()] == [41.32]


async def test_snapshot_keeps_rider_who_lost_connection(
    member_socket, share_position, fetch_snapshot, other_rider
):
    await share_position(member_socket)

    await member_socket.close()

    assert [position["userId"] for position in await fetch_snapshot()] == [other_rider.id]


async def test_leaving_ride_removes_position_for_members(
    host_socket, member_socket, share_position, other_rider
):
    await share_position(member_socket)

    await member_socket.send_frame(type="leave_ride")

    assert (await host_socket.receive_frame("position_removed"))["userId"] == other_rider.id


async def test_leaving_ride_removes_position_from_snapshot(
    member_socket, share_position, fetch_snapshot
):
    await share_position(member_socket)

    await member_socket.send_frame(type="leave_ride")
    await member_socket.receive_frame("position_removed")

    assert await fetch_snapshot() == []


@pytest.mark.parametrize(
    "route", ["POST /tours/{tour_id}/leave", "DELETE /auth/sessions/current", "DELETE /users/me"]
)
async def test_request_removes_position_of_disconnected_rider(
    member_socket, share_position, fetch_snapshot, other_rider, live_tour, route
):
    await share_position(member_socket)
    await member_socket.close()

    await other_rider.request(*route.format(tour_id=live_tour.id).split())

    assert await fetch_snapshot() == []


async def test_removal_by_host_removes_position(
    member_socket, share_position, fetch_snapshot, rider, other_rider, live_tour
):
    await share_position(member_socket)

    await rider.delete(f"/tours/{live_tour.id}/members/{other_rider.id}")

    assert await fetch_snapshot() == []


async def test_sign_out_removes_position(host_socket, member_socket, share_position, other_rider):
    await share_position(member_socket)

    await other_rider.delete("/auth/sessions/current")

    assert (await host_socket.receive_frame("position_removed"))["userId"] == other_rider.id


async def test_finishing_ride_notifies_members(member_socket, rider, live_tour):
    await rider.post(f"/tours/{live_tour.id}/finish")

    assert (await member_socket.receive_frame("tour_status"))["status"] == "finished"


async def test_finishing_ride_deletes_positions_from_redis(
    resources, member_socket, share_position, rider, live_tour
):
    await share_position(member_socket)

    await rider.post(f"/tours/{live_tour.id}/finish")

    assert await load_positions(resources, live_tour.id) == []
