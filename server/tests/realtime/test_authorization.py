from uuid import uuid4

import pytest

from dev.server.riders import create_signed_in_rider


async def test_member_receives_tour_status_and_server_time(open_socket, insert_tour, rider, now_ms):
    tour = await insert_tour(rider, status="planned")

    tour_socket = await open_socket(rider, tour.id)

    assert tour_socket.first_frame == {"type": "ready", "status": "planned", "serverTime": now_ms}


@pytest.mark.parametrize(
    "first_frame", [{"type": "auth", "token": "invalid"}, {"type": "auth"}, {"type": "ping"}]
)
async def test_socket_without_valid_token_is_closed(connect_socket, live_tour, first_frame):
    tour_socket = await connect_socket(live_tour.id)

    await tour_socket.send_frame(**first_frame)

    assert await tour_socket.receive_close_code() == 4401


async def test_socket_of_unknown_tour_is_told_not_found(open_socket, rider):
    tour_socket = await open_socket(rider, uuid4())

    assert tour_socket.first_frame["code"] == "not_found"


async def test_socket_of_non_member_is_closed(open_socket, insert_tour, rider, other_rider):
    tour = await insert_tour(rider, status="live", visibility="public")

    tour_socket = await open_socket(other_rider, tour.id)

    assert await tour_socket.receive_close_code() == 4404


async def test_leaving_tour_closes_socket(member_socket, other_rider, live_tour):
    await other_rider.post(f"/tours/{live_tour.id}/leave")

    assert await member_socket.receive_close_code() == 4404


async def test_leaving_tour_notifies_other_members(host_socket, other_rider, live_tour):
    await other_rider.post(f"/tours/{live_tour.id}/leave")

    assert await host_socket.receive_frame("members_changed") == {"type": "members_changed"}


async def test_sign_out_closes_socket(member_socket, other_rider):
    await other_rider.delete("/auth/sessions/current")

    assert await member_socket.receive_close_code() == 4401


async def test_sign_out_keeps_socket_of_other_device(app, member_socket, other_rider):
    other_device = await create_signed_in_rider(app, "Jordi", other_rider.user.email)

    await other_device.delete("/auth/sessions/current")
    await member_socket.send_frame(type="ping")

    assert (await member_socket.receive_frame("pong"))["type"] == "pong"
