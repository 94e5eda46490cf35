"""Each production process, and Redis, gets SIGKILL during a live ride and is started again."""

import asyncio
import json
import time
from contextlib import AsyncExitStack
from datetime import timedelta
from uuid import uuid4

import pytest
from websockets.asyncio.client import connect

from byway.tours.models import Tour
from dev.server.settings import build_server_settings
from tests.courses.uploads import build_upload
from tests.faults.deployment import RECOVERY_TIMEOUT_S, Deployment, send_until_acknowledged
from tests.realtime.fixtures import TourSocket
from tests.voice.phone import Phone, RecordingVoiceClient


@pytest.fixture(scope="module")
async def deployment(dev_settings, tmp_path_factory):
    data_directory = tmp_path_factory.mktemp("deployment")
    deployment = Deployment(
        build_server_settings(dev_settings.model_copy(update={"data_directory": data_directory}))
    )
    try:
        await deployment.start_processes(*deployment.process_by_name)
        yield deployment
    finally:
        await deployment.kill_processes(*deployment.process_by_name)


@pytest.fixture
async def join_ride(deployment, live_tour):
    async with AsyncExitStack() as exit_stack:

        async def connect_socket_and_voice(rider):
            url = f"ws://127.0.0.1:{deployment.api_port}/tours/{live_tour.id}/socket"
            websocket = await exit_stack.enter_async_context(
                connect(url, proxy=None, max_queue=None)
            )
            phone = Phone(rider, TourSocket(websocket), RecordingVoiceClient())
            exit_stack.push_async_callback(phone.voice.connection.close)
            await phone.socket.send_frame(type="auth", token=rider.token)
            await phone.join_voice()
            return phone

        yield connect_socket_and_voice


async def relay_position(sender, recipient, *, lat):
    """Return the latitude that `recipient` receives."""
    await sender.socket.send_frame(type="position", lat=lat, lon=2, ts=int(time.time() * 1000))
    return (await recipient.socket.receive_frame("position"))["positions"][0]["lat"]


async def receive_tour_status(phone):
    """Waits longer than `receive_frame`, because a process has to start first."""
    async with asyncio.timeout(RECOVERY_TIMEOUT_S):
        while True:
            frame = json.loads(await phone.socket.websocket.recv())
            if frame["type"] == "tour_status":
                return frame["status"]


def start_writes(client, tour, spot):
    """Start the requests for a message, a course and a check-in."""
    body_by_path = {
        f"/tours/{tour.id}/messages": {"clientId": str(uuid4()), "text": "Fuel stop"},
        "/courses?includePoints=false": build_upload(),
        f"/stamp-spots/{spot.id}/check-ins": {"lat": spot.lat, "lon": spot.lon, "accuracyM": 5},
    }
    return [
        asyncio.create_task(send_until_acknowledged(client, "POST", path, body))
        for path, body in body_by_path.items()
    ]


@pytest.mark.parametrize("process_name", ["api", "voice", "redis"])
async def test_ride_continues_after_restart(
    deployment, join_ride, rider, other_rider, process_name
):
    host, member = await join_ride(rider), await join_ride(other_rider)
    await relay_position(member, host, lat=41.3)

    await deployment.kill_processes(process_name)
    await deployment.start_processes(process_name)
    host, member = await join_ride(rider), await join_ride(other_rider)

    assert await relay_position(member, host, lat=41.31) == 41.31
    assert await member.speak_to(host) == [b"speech"]


@pytest.mark.parametrize("process_name", ["api", "redis"])
async def test_acknowledged_writes_are_stored_once_across_restart(
    deployment, rider, live_tour, stamp_tour, process_name
):
    async with deployment.create_client(rider.headers) as client:
        earlier_writes = start_writes(client, live_tour, stamp_tour.spots[0])
        await asyncio.wait(earlier_writes)
        interrupted_writes = start_writes(client, live_tour, stamp_tour.spots[1])
        await asyncio.wait(interrupted_writes, return_when=asyncio.FIRST_COMPLETED)

        await deployment.kill_processes(process_name)
        await deployment.start_processes(process_name)
        acknowledgements = await asyncio.gather(*earlier_writes, *interrupted_writes)

    stored_ids = [
        item["id"]
        for path in (f"/tours/{live_tour.id}/messages", "/courses/mine", "/users/me/stamps")
        for item in (await rider.get(path)).json()["items"]
    ]
    assert sorted(stored_ids) == sorted(item["id"] for item in acknowledgements)


async def test_restarted_worker_finishes_ride_that_became_overdue(
    deployment, join_ride, rider, live_tour, resources
):
    host = await join_ride(rider)
    await deployment.kill_processes("worker")
    async with resources.database.open_transaction() as session:
        (await session.get_one(Tour, live_tour.id)).started_at -= timedelta(hours=13)

    await deployment.start_processes("worker")

    assert await receive_tour_status(host) == "finished"
