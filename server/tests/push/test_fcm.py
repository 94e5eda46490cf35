import asyncio
import json
from datetime import timedelta
from unittest.mock import ANY
from urllib.parse import parse_qsl

import httpx
import jwt
import pytest

from byway.push.provider import TransientPushError

UNREGISTERED_DETAIL = {
    "@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError",
    "errorCode": "UNREGISTERED",
}


@pytest.fixture(autouse=True)
async def android_phone(rider, register_token):
    await register_token(rider, "android")


@pytest.fixture
def requests(provider_servers):
    return provider_servers.requests["fcm.test"]


@pytest.fixture
def token_requests(provider_servers):
    return provider_servers.requests["oauth.test"]


async def test_payload_has_the_shape_that_expo_reads(send_push, requests, other_rider):
    await send_push()

    assert json.loads(requests[0].content)["message"] == {
        "token": "device-token",
        "data": {
            "title": "Friend request",
            "message": "Jordi wants to be your friend.",
            "channelId": "activity",
            "tag": ANY,
            "body": f'{{"type": "friend_request", "targetId": "{other_rider.id}"}}',
        },
        "android": {"priority": "high", "ttl": "86400s"},
    }


async def test_request_addresses_project_with_access_token(send_push, requests):
    await send_push()

    assert requests[0].url == "https://fcm.test/v1/projects/byway-test/messages:send"
    assert requests[0].headers["authorization"] == "Bearer ya29.a"


async def test_access_token_is_requested_with_signed_assertion(send_push, token_requests, fcm_key):
    await send_push()

    form = dict(parse_qsl(token_requests[0].content.decode()))
    public_key = jwt.Key.load(fcm_key.public_key(), "RS256")
    claims = jwt.decode(form["assertion"], public_key, audience="https://oauth.test/token")
    assert form["grant_type"] == "urn:ietf:params:oauth:grant-type:jwt-bearer"
    assert claims["iss"] == "push@byway.test"
    assert claims["scope"] == "https://www.googleapis.com/auth/firebase.messaging"


async def test_concurrent_pushes_share_one_access_token(send_push, token_requests):
    await asyncio.gather(send_push(), send_push(), send_push())

    assert len(token_requests) == 1


async def test_access_token_is_renewed_before_it_expires(send_push, token_requests, clock):
    await send_push()
    clock.advance_time(minutes=58)

    await send_push()

    assert len(token_requests) == 2


async def test_rejected_access_token_is_replaced_for_retry(
    send_push, token_requests, provider_servers
):
    provider_servers.responses["fcm.test"] = httpx.Response(401)
    with pytest.raises(TransientPushError):
        await send_push()
    provider_servers.responses["fcm.test"] = httpx.Response(200)

    await send_push()

    assert len(token_requests) == 2


@pytest.mark.parametrize(("details", "request_count"), [([UNREGISTERED_DETAIL], 1), ([], 2)])
async def test_only_unregistered_token_is_not_used_again(
    send_push, requests, provider_servers, details, request_count
):
    error = {"code": 404, "status": "NOT_FOUND", "details": details}
    provider_servers.responses["fcm.test"] = httpx.Response(404, json={"error": error})
    await send_push()

    await send_push()

    assert len(requests) == request_count


@pytest.mark.parametrize(
    ("status", "headers", "delay_s"), [(429, {}, 60), (503, {"Retry-After": "120"}, 120)]
)
async def test_transient_status_has_firebases_retry_delay(
    send_push, provider_servers, status, headers, delay_s
):
    provider_servers.responses["fcm.test"] = httpx.Response(status, headers=headers)

    with pytest.raises(TransientPushError) as error_info:
        await send_push()

    assert error_info.value.min_retry_delay == timedelta(seconds=delay_s)
