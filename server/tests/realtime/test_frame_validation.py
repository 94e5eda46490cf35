import pytest


@pytest.mark.parametrize(
    ("frame", "expected_field"),
    [
        ("", "frame"),
        ("not json", "frame"),
        ("[]", "frame"),
        ('{"type": "unknown"}', "frame"),
        (b"\xff\x00", "frame"),
        ('{"type": "chat", "text": "\\ud800"}', "frame"),
        ('{"type": "auth", "token": "again"}', "type"),
        ('{"type": "position", "lat": NaN, "lon": 2, "ts": 1}', "lat"),
        ('{"type": "position", "lat": 91, "lon": 2, "ts": 1}', "lat"),
        ('{"type": "position", "lat": 41, "lon": 2, "ts": 1, "speedMps": -1}', "speedMps"),
        ('{"type": "position", "lat": 41, "lon": 2}', "ts"),
    ],
)
async def test_malformed_frame_gets_error_that_names_field(host_socket, frame, expected_field):
    await host_socket.websocket.send(frame)

    error = await host_socket.receive_frame("error")

    assert (error["code"], error["field"]) == ("invalid_input", expected_field)


async def test_socket_stays_open_after_malformed_frame(host_socket, now_ms):
    await host_socket.websocket.send("not json")

    await host_socket.send_frame(type="ping")

    assert await host_socket.receive_frame("pong") == {"type": "pong", "serverTime": now_ms}


async def test_frame_over_64_kb_closes_socket(host_socket):
    await host_socket.send_frame(type="ping", padding="x" * 65_536)

    assert await host_socket.receive_close_code() == 1009


@pytest.fixture
async def socket_at_rate_limit(start_app, open_live_socket, rider):
    app = await start_app(rate_limit_socket_frames="1 per minute")
    tour_socket = await open_live_socket(rider, app=app)
    await tour_socket.send_frame(type="ping")
    await tour_socket.receive_frame("pong")
    return tour_socket


async def test_frame_over_rate_limit_is_refused(socket_at_rate_limit):
    await socket_at_rate_limit.send_frame(type="ping")

    assert (await socket_at_rate_limit.receive_next_frame())["code"] == "rate_limit_exceeded"


async def test_rate_limit_resets_after_its_window(socket_at_rate_limit, clock):
    clock.advance_time(seconds=61)

    await socket_at_rate_limit.send_frame(type="ping")

    assert (await socket_at_rate_limit.receive_next_frame())["type"] == "pong"
