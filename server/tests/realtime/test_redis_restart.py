import pytest


@pytest.fixture
async def app(redis_server, start_app):
    return await start_app(redis_url=redis_server.url)


async def test_redis_outage_asks_clients_to_reconnect(redis_server, host_socket):
    await redis_server.kill_process()

    assert await host_socket.receive_close_code() == 1013


async def test_dropped_subscription_asks_clients_to_reconnect(resources, host_socket):
    await resources.redis.client_kill_filter(_type="pubsub")

    assert await host_socket.receive_close_code() == 1013


async def test_socket_is_refused_during_redis_outage(redis_server, open_socket, rider, live_tour):
    await redis_server.kill_process()

    tour_socket = await open_socket(rider, live_tour.id)

    assert tour_socket.first_frame["code"] == "service_unavailable"


async def test_positions_are_delivered_after_redis_restart(
    redis_server, host_socket, open_live_socket, send_position, rider
):
    await redis_server.kill_process()
    await host_socket.receive_close_code()
    await redis_server.start_process()
    new_socket = await open_live_socket(rider)

    await send_position(new_socket, lat=41.31)

    assert (await new_socket.receive_frame("position"))["positions"][0]["lat"] == 41.31
