"""The Firebase Cloud Messaging HTTP v1 API, authenticated as a service account."""

import asyncio
import json
from collections.abc import Callable
from datetime import UTC, datetime, timedelta
from http import HTTPStatus

import httpx
import jwt
from pydantic import BaseModel, ConfigDict, SecretStr

from byway.push.provider import (
    MESSAGE_TIME_TO_LIVE,
    PushMessage,
    RejectedPushError,
    TransientPushError,
    UnregisteredTokenError,
)

MESSAGING_SCOPE = "https://www.googleapis.com/auth/firebase.messaging"
JWT_BEARER_GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ASSERTION_LIFETIME = timedelta(hours=1)
ACCESS_TOKEN_RENEWAL_MARGIN = timedelta(minutes=5)
# Firebase's documented delay for a response without a Retry-After header.
DEFAULT_RETRY_DELAY = timedelta(minutes=1)
# The app creates the notification channel with this id.
ANDROID_CHANNEL_ID = "activity"


class ServiceAccount(BaseModel):
    """The fields of the key file that the Firebase console generates."""

    model_config = ConfigDict(hide_input_in_errors=True)

    project_id: str
    client_email: str
    private_key_id: str
    private_key: SecretStr
    token_uri: str


class AccessTokenResponse(BaseModel):
    access_token: str
    expires_in: timedelta


def get_retry_delay(response: httpx.Response) -> timedelta:
    retry_after = response.headers.get("retry-after", "")
    return timedelta(seconds=int(retry_after)) if retry_after.isdecimal() else DEFAULT_RETRY_DELAY


def check_google_response(response: httpx.Response) -> None:
    if response.is_success:
        return
    description = (
        f"{response.url.host} responded with status={response.status_code} body={response.text}"
    )
    # A wrong project id is a 404 too, but without this error code.
    if response.status_code == HTTPStatus.NOT_FOUND and '"UNREGISTERED"' in response.text:
        raise UnregisteredTokenError(description)
    if response.status_code == HTTPStatus.TOO_MANY_REQUESTS or response.is_server_error:
        raise TransientPushError(description, get_retry_delay(response))
    raise RejectedPushError(description)


class FcmProvider:
    def __init__(
        self,
        url: str,
        service_account: ServiceAccount,
        http_client: httpx.AsyncClient,
        get_current_time: Callable[[], datetime],
    ) -> None:
        self._send_url = f"{url}/v1/projects/{service_account.project_id}/messages:send"
        self._service_account = service_account
        self._signing_key = jwt.Key.load(service_account.private_key.get_secret_value(), "RS256")
        self._http_client = http_client
        self._get_current_time = get_current_time
        self._access_token = ""
        self._access_token_expires_at = datetime.min.replace(tzinfo=UTC)
        self._access_token_lock = asyncio.Lock()

    async def _request_access_token(self, now: datetime) -> AccessTokenResponse:
        account = self._service_account
        claims = {
            "iss": account.client_email,
            "aud": account.token_uri,
            "scope": MESSAGING_SCOPE,
            "iat": now,
            "exp": now + ASSERTION_LIFETIME,
        }
        assertion = jwt.encode(claims, self._signing_key, headers={"kid": account.private_key_id})
        response = await self._http_client.post(
            account.token_uri, data={"grant_type": JWT_BEARER_GRANT_TYPE, "assertion": assertion}
        )
        check_google_response(response)
        return AccessTokenResponse.model_validate_json(response.content)

    async def _get_access_token(self) -> str:
        async with self._access_token_lock:
            now = self._get_current_time()
            if now >= self._access_token_expires_at:
                response = await self._request_access_token(now)
                self._access_token = response.access_token
                self._access_token_expires_at = (
                    now + response.expires_in - ACCESS_TOKEN_RENEWAL_MARGIN
                )
            return self._access_token

    async def send_message(self, device_token: str, message: PushMessage) -> None:
        # expo-notifications displays a data-only message itself, and reads custom data from `body`.
        data = {
            "title": message.title,
            "message": message.body,
            "channelId": ANDROID_CHANNEL_ID,
            "tag": message.collapse_id,
            "body": json.dumps(message.data),
        }
        android = {"priority": "high", "ttl": f"{MESSAGE_TIME_TO_LIVE.total_seconds():.0f}s"}
        response = await self._http_client.post(
            self._send_url,
            headers={"authorization": f"Bearer {await self._get_access_token()}"},
            json={"message": {"token": device_token, "data": data, "android": android}},
        )
        if response.status_code == HTTPStatus.UNAUTHORIZED:
            self._access_token_expires_at = self._get_current_time()
            raise TransientPushError("FCM responded with status=401 to the access token")
        check_google_response(response)
