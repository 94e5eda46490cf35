"""Creates the push providers from the operator's key files."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import datetime

import httpx
import jwt

from byway.push.apns import ApnsConfiguration, ApnsProvider
from byway.push.fcm import FcmProvider, ServiceAccount
from byway.push.models import PushPlatform
from byway.push.provider import PushProvider
from byway.settings import Settings, SettingsError


@contextmanager
def convert_key_file_errors(variable_name: str, expected_content: str) -> Iterator[None]:
    try:
        yield
    except OSError as error:
        raise SettingsError(f"Cannot read {variable_name}: {error}") from error
    except (ValueError, jwt.InvalidKeyError) as error:
        raise SettingsError(f"{variable_name} is not {expected_content}") from error


def create_providers(
    settings: Settings, http_client: httpx.AsyncClient, get_current_time: Callable[[], datetime]
) -> dict[PushPlatform, PushProvider]:
    """Create a provider for each platform that has credentials in `settings`."""
    providers: dict[PushPlatform, PushProvider] = {}
    if settings.apns_key_file and settings.apns_key_id and settings.apns_team_id:
        with convert_key_file_errors("APNS_KEY_FILE", "the .p8 key of an Apple developer account"):
            signing_key = jwt.Key.load(settings.apns_key_file.read_text("utf-8-sig"), "ES256")
        configuration = ApnsConfiguration(
            url=settings.apns_url,
            topic=settings.apns_topic,
            team_id=settings.apns_team_id,
            key_id=settings.apns_key_id,
            signing_key=signing_key,
        )
        providers[PushPlatform.IOS] = ApnsProvider(configuration, http_client, get_current_time)
    if account_file := settings.fcm_service_account_file:
        with convert_key_file_errors("FCM_SERVICE_ACCOUNT_FILE", "a service account's JSON key"):
            account = ServiceAccount.model_validate_json(account_file.read_text("utf-8-sig"))
            providers[PushPlatform.ANDROID] = FcmProvider(
                settings.fcm_url, account, http_client, get_current_time
            )
    return providers
