import pytest

from tests.chat.requests import list_message_texts, post_message


@pytest.fixture
async def blocked_rider(rider, other_rider, create_block):
    await create_block(rider, other_rider)
    return other_rider


async def post_text_and_signal(rider, tour):
    await post_message(rider, tour, "Hello")
    await post_message(rider, tour, "Need help", kind="need_help")


async def test_history_has_only_signals_of_blocked_rider(rider, blocked_rider, live_tour):
    await post_text_and_signal(blocked_rider, live_tour)

    assert await list_message_texts(rider, live_tour) == ["Need help"]


async def test_socket_gets_only_signals_of_blocked_rider(
    rider, blocked_rider, live_tour, open_socket
):
    socket = await open_socket(rider, live_tour.id)

    await post_text_and_signal(blocked_rider, live_tour)

    assert (await socket.receive_frame("chat"))["message"]["text"] == "Need help"
