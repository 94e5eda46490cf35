import json

import httpx
import pytest
from sqlalchemy import select

from byway.auth.jobs import delete_expired_credentials
from byway.notifications.models import NotificationType
from byway.push.messages import TITLE_AND_BODY_TEMPLATES
from byway.push.models import PushToken
from byway.push.provider import TransientPushError
from byway.push.sender import open_push_sender
from dev.server.riders import create_signed_in_rider
from tests.chat.requests import post_message


def list_apns_paths(provider_servers):
    return [request.url.path for request in provider_servers.requests["apns.test"]]


@pytest.fixture
def send_chat_push(
    device_push_sender, provider_servers, rider, other_rider, register_token, insert_tour
):
    async def send_and_get_payload(text):
        await register_token(rider, "ios")
        tour = await insert_tour(other_rider, members=[rider], title="Garraf bends")
        await post_message(other_rider, tour, text)
        await device_push_sender.send(rider.user.id, NotificationType.CHAT, tour.id)
        return provider_servers.requests["apns.test"][0].content

    return send_and_get_payload


async def test_chat_push_shows_tour_sender_and_text(send_chat_push):
    payload = await send_chat_push("Meet at {nine}")

    alert = json.loads(payload)["aps"]["alert"]
    assert alert == {"title": "Garraf bends", "body": "Jordi: Meet at {nine}"}


def test_every_notification_type_has_a_text():
    assert set(TITLE_AND_BODY_TEMPLATES) == set(NotificationType)


async def test_longest_message_fits_payload_limit(send_chat_push):
    assert len(await send_chat_push("🏍" * 500)) <= 4096


async def test_new_token_replaces_token_of_session(
    send_push, provider_servers, rider, register_token
):
    await register_token(rider, "ios", "old-token")
    await register_token(rider, "ios", "new-token")

    await send_push()

    assert list_apns_paths(provider_servers) == ["/3/device/new-token"]


async def test_signed_out_device_gets_no_push(send_push, provider_servers, rider, register_token):
    await register_token(rider, "ios")
    await rider.delete("/auth/sessions/current")

    await send_push()

    assert list_apns_paths(provider_servers) == []


async def test_device_gets_no_push_after_90_idle_days(
    send_push, provider_servers, rider, register_token, resources, clock
):
    await register_token(rider, "ios")
    clock.advance_time(days=90)
    await delete_expired_credentials(resources)

    await send_push()

    assert list_apns_paths(provider_servers) == []


async def test_device_gets_no_push_for_its_previous_account(
    send_push, provider_servers, rider, other_rider, register_token
):
    await register_token(rider, "ios", "shared-token")
    await register_token(other_rider, "ios", "shared-token")

    await send_push()

    assert list_apns_paths(provider_servers) == []


async def test_read_entry_is_not_pushed(send_push, provider_servers, rider, register_token):
    await register_token(rider, "ios")
    await rider.post("/notifications/read-all")

    await send_push()

    assert list_apns_paths(provider_servers) == []


async def test_unreachable_provider_does_not_stop_other_devices(
    send_push, provider_servers, rider, register_token, app
):
    await register_token(rider, "android", "android-token")
    second_session = await create_signed_in_rider(app, None, rider.user.email)
    await register_token(second_session, "ios", "iphone-token")
    provider_servers.responses["fcm.test"] = httpx.ConnectError("connection refused")

    with pytest.raises(TransientPushError):
        await send_push()

    assert list_apns_paths(provider_servers) == ["/3/device/iphone-token"]


async def test_sender_without_credentials_keeps_token(
    settings, resources, rider, other_rider, register_token
):
    await register_token(rider, "ios")
    await other_rider.put(f"/friend-requests/{rider.id}")
    no_credentials = {"apns_key_file": None, "fcm_service_account_file": None}

    async with open_push_sender(settings.model_copy(update=no_credentials)) as push_sender:
        await push_sender.send(rider.user.id, NotificationType.FRIEND_REQUEST, other_rider.user.id)

    async with resources.database.open_transaction() as session:
        assert await session.scalar(select(PushToken.token)) == "device-token"


@pytest.mark.parametrize("token", ["", "device token", "device-token\n", "a" * 1025])
async def test_malformed_token_is_422(rider, token):
    body = {"token": token, "platform": "ios"}

    assert (await rider.put("/auth/sessions/current/push-token", json=body)).status_code == 422
