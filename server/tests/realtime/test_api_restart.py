"""The production API process is killed during a ride, and the rider reconnects to another."""

import asyncio
import os
import sys
from pathlib import Path
from uuid import uuid4

import pytest
from websockets.asyncio.client import connect

from tests.realtime.fixtures import TourSocket
from tests.support.network import find_free_port

STARTUP_TIMEOUT_S = 60


@pytest.fixture
def api_port():
    return find_free_port()


@pytest.fixture
async def api_process(settings, api_port):
    environment = {
        "DATABASE_URL": str(settings.database_url),
        "REDIS_URL": str(settings.redis_url),
        "REDIS_NAMESPACE": settings.redis_namespace,
        "DATA_DIRECTORY": str(settings.data_directory),
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "SMTP_HOST": settings.smtp_host,
        "EMAIL_FROM": settings.email_from,
    }
    process = await asyncio.create_subprocess_exec(
        *(Path(sys.executable).with_name("byway"), "api", "--port", str(api_port)),
        env=os.environ | environment,
        stderr=asyncio.subprocess.PIPE,
    )
    try:
        async with asyncio.timeout(STARTUP_TIMEOUT_S):
            await process.stderr.readuntil(b"Uvicorn running")
        yield process
    finally:
        if process.returncode is None:
            process.kill()
        await process.wait()


@pytest.fixture
async def process_socket(api_process, api_port, live_tour, rider):
    url = f"ws://127.0.0.1:{api_port}/tours/{live_tour.id}/socket"
    async with connect(url, proxy=None) as websocket:
        tour_socket = TourSocket(websocket)
        await tour_socket.send_frame(type="auth", token=rider.token)
        await tour_socket.receive_frame("position")
        yield tour_socket


async def test_position_survives_api_process(
    api_process, process_socket, share_position, fetch_snapshot
):
    await share_position(process_socket, lat=41.31)

    api_process.kill()
    await api_process.wait()

    assert [position["lat"] for position in await fetch_snapshot()] == [41.31]


async def test_acknowledged_message_survives_api_process(
    api_process, process_socket, rider, live_tour
):
    await process_socket.send_frame(type="chat", text="Fuel stop", clientId=str(uuid4()))
    acknowledged_message = (await process_socket.receive_frame("chat"))["message"]

    api_process.kill()
    await api_process.wait()

    response = await rider.get(f"/tours/{live_tour.id}/messages")
    assert response.json()["items"] == [acknowledged_message]
