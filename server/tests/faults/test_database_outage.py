"""The application reaches PostgreSQL through a proxy, which each test stops or pauses."""

import asyncio

import pytest
from sqlalchemy import make_url, text

from byway.common.database import CONNECT_TIMEOUT_S, POOL_TIMEOUT_S
from dev.server.riders import Rider
from tests.support.tcp_proxy import TcpProxy
from tests.support.waiting import wait_for_blocked_statements

# The factor is a margin for a busy machine.
RESPONSE_TIMEOUT_S = 3 * (POOL_TIMEOUT_S + CONNECT_TIMEOUT_S)
UNAVAILABLE = (503, "service_unavailable")


@pytest.fixture
async def proxy(dev_settings):
    url = make_url(dev_settings.database_url)
    proxy = TcpProxy(url.host, url.port or 5432)
    await proxy.start_forwarding()
    yield proxy
    await proxy.stop_forwarding()


@pytest.fixture
async def proxied_app(proxy, start_app, dev_settings):
    url = make_url(dev_settings.database_url).set(host="127.0.0.1", port=proxy.port)
    return await start_app(database_url=url.render_as_string(hide_password=False))


@pytest.fixture
async def request_profile(proxied_app, rider):
    """Return a request's status and error code. The pool already holds a connection."""
    client = Rider(proxied_app, rider.user, rider.token)
    await client.get("/users/me")

    async def request_with_timeout():
        async with asyncio.timeout(RESPONSE_TIMEOUT_S):
            response = await client.get("/users/me")
        return response.status_code, response.json().get("code")

    return request_with_timeout


@pytest.fixture
async def blocked_request(request_profile, resources):
    """A request whose query PostgreSQL has received, and which waits for a lock."""
    async with resources.database.open_transaction() as session:
        await session.execute(text("LOCK TABLE users"))
        request = asyncio.create_task(request_profile())
        await wait_for_blocked_statements(resources.database, 1)
        yield request


async def test_refused_connection_is_503(proxy, request_profile):
    await proxy.stop_forwarding()

    assert await request_profile() == UNAVAILABLE


async def test_connection_dropped_during_query_is_503(proxy, blocked_request):
    await proxy.stop_forwarding()

    assert await blocked_request == UNAVAILABLE


async def test_query_terminated_by_database_shutdown_is_503(blocked_request, resources):
    async with resources.database.open_transaction() as session:
        await session.execute(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
                "WHERE datname = current_database() AND wait_event_type = 'Lock'"
            )
        )

    assert await blocked_request == UNAVAILABLE


async def test_unresponsive_database_is_503_for_more_requests_than_connections(
    proxy, request_profile
):
    proxy.pause_forwarding()

    results = await asyncio.gather(*(request_profile() for _ in range(25)))

    assert set(results) == {UNAVAILABLE}


async def test_first_request_after_database_restart_succeeds(proxy, request_profile):
    await proxy.stop_forwarding()
    await proxy.start_forwarding()

    assert await request_profile() == (200, None)


async def test_new_socket_is_told_to_try_again_later(
    proxy, proxied_app, open_socket, insert_tour, rider
):
    tour = await insert_tour(rider, status="live")
    await proxy.stop_forwarding()

    tour_socket = await open_socket(rider, tour.id, proxied_app)

    assert await tour_socket.receive_close_code() == 1013


async def test_open_socket_keeps_delivering_positions(
    proxy, proxied_app, open_socket, insert_tour, rider, clock
):
    tour = await insert_tour(rider, status="live")
    tour_socket = await open_socket(rider, tour.id, proxied_app)
    await tour_socket.receive_frame("position")
    await proxy.stop_forwarding()

    await tour_socket.send_frame(
        type="position", lat=41.31, lon=2, ts=int(clock.now.timestamp() * 1000)
    )

    assert (await tour_socket.receive_frame("position"))["positions"][0]["lat"] == 41.31
