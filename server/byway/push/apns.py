"""The Apple Push Notification service, with token-based authentication."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from urllib.parse import quote

import httpx
import jwt

from byway.push.provider import (
    MESSAGE_TIME_TO_LIVE,
    PushMessage,
    RejectedPushError,
    TransientPushError,
    UnregisteredTokenError,
)

# APNs rejects a token that is older than 60 minutes, or that was renewed within 20.
PROVIDER_TOKEN_LIFETIME = timedelta(minutes=40)
# Apple's documented minimum before retrying a 5xx response.
SERVER_ERROR_RETRY_DELAY = timedelta(minutes=15)


@dataclass(frozen=True)
class ApnsConfiguration:
    url: str
    topic: str
    team_id: str
    key_id: str
    signing_key: jwt.Key


def check_apns_response(response: httpx.Response) -> None:
    if response.is_success:
        return
    description = f"APNs responded with status={response.status_code} body={response.text}"
    # BadDeviceToken (400) keeps the token, because the wrong APNS_URL causes it for every device.
    if response.status_code == HTTPStatus.GONE:
        raise UnregisteredTokenError(description)
    if response.status_code == HTTPStatus.TOO_MANY_REQUESTS or '"IdleTimeout"' in response.text:
        raise TransientPushError(description)
    if response.is_server_error:
        raise TransientPushError(description, SERVER_ERROR_RETRY_DELAY)
    raise RejectedPushError(description)


class ApnsProvider:
    def __init__(
        self,
        configuration: ApnsConfiguration,
        http_client: httpx.AsyncClient,
        get_current_time: Callable[[], datetime],
    ) -> None:
        self._configuration = configuration
        self._http_client = http_client
        self._get_current_time = get_current_time
        self._provider_token = ""
        self._provider_token_expires_at = datetime.min.replace(tzinfo=UTC)

    def _get_provider_token(self) -> str:
        now = self._get_current_time()
        if now >= self._provider_token_expires_at:
            self._provider_token = jwt.encode(
                {"iss": self._configuration.team_id, "iat": now},
                self._configuration.signing_key,
                headers={"kid": self._configuration.key_id},
            )
            self._provider_token_expires_at = now + PROVIDER_TOKEN_LIFETIME
        return self._provider_token

    async def send_message(self, device_token: str, message: PushMessage) -> None:
        expires_at = self._get_current_time() + MESSAGE_TIME_TO_LIVE
        response = await self._http_client.post(
            f"{self._configuration.url}/3/device/{quote(device_token, safe='')}",
            headers={
                "authorization": f"bearer {self._get_provider_token()}",
                "apns-topic": self._configuration.topic,
                "apns-push-type": "alert",
                "apns-collapse-id": message.collapse_id,
                "apns-expiration": str(int(expires_at.timestamp())),
            },
            json={
                "aps": {
                    "alert": {"title": message.title, "body": message.body},
                    "badge": message.unread_count,
                    "sound": "default",
                },
                # expo-notifications reads custom data only from this key.
                "body": message.data,
            },
        )
        if '"ExpiredProviderToken"' in response.text:
            self._provider_token_expires_at = self._get_current_time()
            raise TransientPushError("APNs responded with reason=ExpiredProviderToken")
        check_apns_response(response)
