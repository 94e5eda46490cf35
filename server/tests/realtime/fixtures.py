"""Real WebSocket clients, connected to the test's application through uvicorn on loopback."""

import asyncio
import json
import socket
from contextlib import AsyncExitStack, asynccontextmanager

import pytest
from websockets.asyncio.client import connect

from byway.application import create_http_server

RECEIVE_TIMEOUT_S = 10


class TourSocket:
    def __init__(self, websocket):
        self.websocket = websocket
        # The server's reply to the auth frame: `ready`, or `error` if it refused the rider.
        self.first_frame = None

    async def send_frame(self, **frame):
        await self.websocket.send(json.dumps(frame))

    async def receive_next_frame(self):
        async with asyncio.timeout(RECEIVE_TIMEOUT_S):
            return json.loads(await self.websocket.recv())

    async def receive_frame(self, frame_type):
        """Return the next frame of `frame_type`, skipping frames of other types."""
        async with asyncio.timeout(RECEIVE_TIMEOUT_S):
            while True:
                frame = await self.receive_next_frame()
                if frame["type"] == frame_type:
                    return frame

    async def receive_close_code(self):
        async with asyncio.timeout(RECEIVE_TIMEOUT_S):
            await self.websocket.wait_closed()
        return self.websocket.close_code

    async def close(self):
        await self.websocket.close()


@asynccontextmanager
async def serve_app(app):
    """Serve an application whose lifespan has started, and yield its port."""
    server = create_http_server(app, host="127.0.0.1", port=0)
    server.config.lifespan = "off"
    with socket.create_server(("127.0.0.1", 0)) as listener:
        server_task = asyncio.create_task(server.serve([listener]))
        try:
            yield listener.getsockname()[1]
        finally:
            server.should_exit = True
            await server_task


@pytest.fixture
async def live_tour(insert_tour, rider, other_rider):
    return await insert_tour(rider, status="live", members=[other_rider])


@pytest.fixture
async def connect_socket(app):
    """Connect without authenticating. Another `app` stands for a second API process."""
    port_by_app = {}
    async with AsyncExitStack() as exit_stack:

        async def connect_to_tour(tour_id, app=app):
            if app not in port_by_app:
                port_by_app[app] = await exit_stack.enter_async_context(serve_app(app))
            url = f"ws://127.0.0.1:{port_by_app[app]}/tours/{tour_id}/socket"
            connection = connect(url, proxy=None, max_queue=None)
            return TourSocket(await exit_stack.enter_async_context(connection))

        yield connect_to_tour


@pytest.fixture
def open_socket(app, connect_socket):
    """Connect as a rider, and return once the server has accepted or refused them."""

    async def connect_and_authenticate(rider, tour_id, app=app):
        tour_socket = await connect_socket(tour_id, app)
        await tour_socket.send_frame(type="auth", token=rider.token)
        tour_socket.first_frame = await tour_socket.receive_next_frame()
        return tour_socket

    return connect_and_authenticate
