import json
from datetime import timedelta

import httpx
import jwt
import pytest

from byway.push.provider import TransientPushError


@pytest.fixture(autouse=True)
async def iphone(rider, register_token):
    await register_token(rider, "ios")


@pytest.fixture
def requests(provider_servers):
    return provider_servers.requests["apns.test"]


async def test_payload_has_the_shape_that_expo_reads(send_push, requests, other_rider):
    await send_push()

    assert json.loads(requests[0].content) == {
        "aps": {
            "alert": {"title": "Friend request", "body": "Jordi wants to be your friend."},
            "badge": 1,
            "sound": "default",
        },
        "body": {"type": "friend_request", "targetId": other_rider.id},
    }


async def test_request_addresses_device_and_app(send_push, requests):
    await send_push()

    assert requests[0].url == "https://apns.test/3/device/device-token"
    assert requests[0].headers["apns-topic"] == "app.byway.mobile"
    assert requests[0].headers["apns-push-type"] == "alert"


async def test_provider_token_is_signed_with_team_key(send_push, requests, apns_key, clock):
    await send_push()

    provider_token = requests[0].headers["authorization"].removeprefix("bearer ")
    claims = jwt.decode(provider_token, jwt.Key.load(apns_key.public_key(), "ES256"))
    assert claims == {"iss": "TEAM123456", "iat": int(clock.now.timestamp())}
    assert jwt.get_unverified_header(provider_token)["kid"] == "KEY1234567"


@pytest.mark.parametrize(("elapsed_minutes", "token_count"), [(20, 1), (59, 2)])
async def test_provider_token_is_renewed_within_apples_window(
    send_push, requests, clock, elapsed_minutes, token_count
):
    await send_push()
    clock.advance_time(minutes=elapsed_minutes)

    await send_push()

    assert len({request.headers["authorization"] for request in requests}) == token_count


@pytest.mark.parametrize(
    ("status", "reason", "request_count"), [(410, "Unregistered", 1), (400, "BadDeviceToken", 2)]
)
async def test_only_unregistered_token_is_not_used_again(
    send_push, requests, provider_servers, status, reason, request_count
):
    provider_servers.responses["apns.test"] = httpx.Response(status, json={"reason": reason})
    await send_push()

    await send_push()

    assert len(requests) == request_count


async def test_expired_provider_token_is_replaced_for_retry(
    send_push, requests, provider_servers, clock
):
    expiry_response = httpx.Response(403, json={"reason": "ExpiredProviderToken"})
    provider_servers.responses["apns.test"] = expiry_response
    with pytest.raises(TransientPushError):
        await send_push()
    provider_servers.responses["apns.test"] = httpx.Response(200)
    clock.advance_time(seconds=10)

    await send_push()

    assert requests[1].headers["authorization"] != requests[0].headers["authorization"]


@pytest.mark.parametrize(
    ("status", "reason", "delay_minutes"),
    [
        (400, "IdleTimeout", 0),
        (429, "TooManyRequests", 0),
        (500, "InternalServerError", 15),
        (503, "Shutdown", 15),
    ],
)
async def test_transient_status_has_apples_retry_delay(
    send_push, provider_servers, status, reason, delay_minutes
):
    provider_servers.responses["apns.test"] = httpx.Response(status, json={"reason": reason})

    with pytest.raises(TransientPushError) as error_info:
        await send_push()

    assert error_info.value.min_retry_delay == timedelta(minutes=delay_minutes)
