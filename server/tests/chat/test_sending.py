import asyncio

import pytest

from tests.chat.requests import list_message_texts, post_message

CLIENT_ID = "0b9f6f0c-5c1e-4a53-9d0e-7f6c1f1f7a01"


@pytest.mark.parametrize("status", ["planned", "live", "finished", "cancelled"])
async def test_member_can_send_in_every_tour_status(rider, insert_tour, status):
    tour = await insert_tour(rider, status=status)

    await post_message(rider, tour, "Full tanks")

    assert await list_message_texts(rider, tour) == ["Full tanks"]


@pytest.mark.parametrize("status", ["planned", "live", "finished", "cancelled"])
async def test_socket_carries_chat_in_every_tour_status(rider, insert_tour, open_socket, status):
    socket = await open_socket(rider, (await insert_tour(rider, status=status)).id)

    await socket.send_frame(type="chat", text="Full tanks", clientId=CLIENT_ID)

    assert (await socket.receive_frame("chat"))["message"]["text"] == "Full tanks"


async def test_message_is_pushed_to_other_members(rider, other_rider, live_tour, deliver_pushes):
    await post_message(rider, live_tour)

    assert await deliver_pushes() == [(other_rider.id, "chat", str(live_tour.id))]


async def test_posted_message_reaches_open_socket(rider, other_rider, live_tour, open_socket):
    socket = await open_socket(other_rider, live_tour.id)

    response = await post_message(rider, live_tour)

    assert (await socket.receive_frame("chat"))["message"] == response.json()


async def test_socket_and_rest_share_client_ids(rider, live_tour, open_socket):
    socket = await open_socket(rider, live_tour.id)
    await socket.send_frame(type="chat", text="By socket", clientId=CLIENT_ID)
    await socket.receive_frame("chat")

    await post_message(rider, live_tour, "By REST", clientId=CLIENT_ID)

    assert await list_message_texts(rider, live_tour) == ["By socket"]


async def test_repeated_client_id_returns_stored_message(rider, live_tour):
    first_response = await post_message(rider, live_tour, clientId=CLIENT_ID)

    second_response = await post_message(rider, live_tour, clientId=CLIENT_ID)

    assert (second_response.status_code, second_response.json()) == (200, first_response.json())


async def test_repeated_client_id_is_not_published_again(
    rider, other_rider, live_tour, open_socket
):
    await post_message(rider, live_tour, "Repeated", clientId=CLIENT_ID)
    socket = await open_socket(other_rider, live_tour.id)

    await post_message(rider, live_tour, "Repeated", clientId=CLIENT_ID)
    await post_message(rider, live_tour, "New")

    assert (await socket.receive_frame("chat"))["message"]["text"] == "New"


async def test_concurrent_duplicates_take_effect_once(rider, live_tour):
    requests = [post_message(rider, live_tour, clientId=CLIENT_ID) for _ in range(5)]

    responses = await asyncio.gather(*requests)

    assert len({response.json()["id"] for response in responses}) == 1


async def test_client_id_is_scoped_to_sender(rider, other_rider, live_tour):
    await post_message(rider, live_tour, "From Marta", clientId=CLIENT_ID)

    await post_message(other_rider, live_tour, "From Jordi", clientId=CLIENT_ID)

    assert await list_message_texts(rider, live_tour) == ["From Jordi", "From Marta"]


async def test_unread_messages_share_one_notification(
    rider, other_rider, live_tour, list_notifications
):
    await post_message(rider, live_tour)
    await post_message(rider, live_tour)

    assert await list_notifications(other_rider) == [("chat", str(live_tour.id), False)]


@pytest.mark.parametrize("text", ["🏍" * 500, "峠で待ってます", "One\nTwo"], ids=len)
async def test_valid_text_is_stored_unchanged(rider, live_tour, text):
    await post_message(rider, live_tour, text)

    assert await list_message_texts(rider, live_tour) == [text]


@pytest.mark.parametrize("text", ["", " \n", "a\x00b", "a" * 501], ids=len)
async def test_invalid_text_is_rejected(rider, live_tour, text):
    response = await post_message(rider, live_tour, text)

    assert (response.status_code, response.json()["field"]) == (422, "text")
