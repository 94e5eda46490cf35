"""The production push sender, with an in-process mock in place of Apple's and Google's servers."""

import json
from collections import defaultdict

import httpx
import pytest
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from byway.notifications.models import NotificationType
from byway.push.credentials import create_providers
from byway.push.sender import DevicePushSender


class MockProviderServers:
    """Records requests by host, and answers with that host's entry in `responses`."""

    def __init__(self):
        self.requests = defaultdict(list)
        self.responses = {
            "apns.test": httpx.Response(200),
            "fcm.test": httpx.Response(200, json={"name": "projects/byway-test/messages/1"}),
            "oauth.test": httpx.Response(200, json={"access_token": "ya29.a", "expires_in": 3599}),
        }

    def handle_request(self, request):
        self.requests[request.url.host].append(request)
        response = self.responses[request.url.host]
        if isinstance(response, Exception):
            raise response
        return response


def encode_pem(private_key):
    return private_key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()


@pytest.fixture(scope="session")
def apns_key():
    return ec.generate_private_key(ec.SECP256R1())


@pytest.fixture(scope="session")
def fcm_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


@pytest.fixture
def push_settings(settings, tmp_path, apns_key, fcm_key):
    key_file = tmp_path / "AuthKey.p8"
    key_file.write_text(encode_pem(apns_key))
    service_account = {
        "project_id": "byway-test",
        "client_email": "push@byway.test",
        "private_key_id": "key-1",
        "private_key": encode_pem(fcm_key),
        "token_uri": "https://oauth.test/token",
    }
    service_account_file = tmp_path / "service-account.json"
    service_account_file.write_text(json.dumps(service_account))
    return settings.model_copy(
        update={
            "apns_url": "https://apns.test",
            "apns_key_file": key_file,
            "apns_key_id": "KEY1234567",
            "apns_team_id": "TEAM123456",
            "fcm_url": "https://fcm.test",
            "fcm_service_account_file": service_account_file,
        }
    )


@pytest.fixture
def provider_servers():
    return MockProviderServers()


@pytest.fixture
async def http_client(provider_servers):
    transport = httpx.MockTransport(provider_servers.handle_request)
    async with httpx.AsyncClient(transport=transport) as http_client:
        yield http_client


@pytest.fixture
def device_push_sender(push_settings, http_client, resources, clock):
    providers = create_providers(push_settings, http_client, clock.get_current_time)
    return DevicePushSender(resources.database, providers)


@pytest.fixture
def register_token():
    async def put_token(rider, platform, token="device-token"):
        body = {"token": token, "platform": platform}
        (await rider.put("/auth/sessions/current/push-token", json=body)).raise_for_status()

    return put_token


@pytest.fixture
async def send_push(device_push_sender, rider, other_rider):
    """Push the friend request that `rider` has from `other_rider`."""
    (await other_rider.put(f"/friend-requests/{rider.id}")).raise_for_status()

    async def send_friend_request_push():
        await device_push_sender.send(
            rider.user.id, NotificationType.FRIEND_REQUEST, other_rider.user.id
        )

    return send_friend_request_push
