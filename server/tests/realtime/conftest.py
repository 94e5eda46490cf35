import pytest


@pytest.fixture
def open_live_socket(open_socket, live_tour):
    """Open a socket on the live tour and read past its snapshot."""

    async def open_past_snapshot(rider, **options):
        tour_socket = await open_socket(rider, live_tour.id, **options)
        await tour_socket.receive_frame("position")
        return tour_socket

    return open_past_snapshot


@pytest.fixture
async def host_socket(open_live_socket, rider):
    return await open_live_socket(rider)


@pytest.fixture
async def member_socket(open_live_socket, other_rider):
    return await open_live_socket(other_rider)


@pytest.fixture
def now_ms(clock):
    return int(clock.now.timestamp() * 1000)


@pytest.fixture
def send_position(now_ms):
    async def send_with_overrides(tour_socket, **overrides):
        fields = {"lat": 41.3, "lon": 2.0, "ts": now_ms} | overrides
        await tour_socket.send_frame(type="position", **fields)

    return send_with_overrides


@pytest.fixture
def share_position(send_position):
    """Send a position and wait until the server has stored and broadcast it."""

    async def send_and_await_broadcast(tour_socket, **overrides):
        await send_position(tour_socket, **overrides)
        await tour_socket.receive_frame("position")

    return send_and_await_broadcast


@pytest.fixture
def fetch_snapshot(open_socket, live_tour, rider):
    async def connect_and_read_snapshot():
        tour_socket = await open_socket(rider, live_tour.id)
        return (await tour_socket.receive_frame("position"))["positions"]

    return connect_and_read_snapshot
