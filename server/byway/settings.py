"""Server configuration, read from environment variables of the same name in upper case."""

from ipaddress import IPv4Address
from pathlib import Path
from typing import Annotated, Literal, Self

import limits
from pydantic import (
    AfterValidator,
    Field,
    FilePath,
    IPvAnyAddress,
    PostgresDsn,
    RedisDsn,
    SecretStr,
    ValidationError,
    model_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict


def validate_rate_limit(notation: str) -> str:
    limits.parse(notation)
    return notation


RateLimit = Annotated[str, AfterValidator(validate_rate_limit)]
Port = Annotated[int, Field(ge=1, le=65535)]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: PostgresDsn
    # After this, the API answers 503. The worker and the operator's commands have no such limit.
    api_query_timeout_s: Annotated[float, Field(gt=0)] = 4
    redis_url: RedisDsn
    # Prefixes every key, channel and job queue, so that deployments can share one Redis server.
    redis_namespace: str = "byway"
    data_directory: Path
    secret_key: Annotated[SecretStr, Field(min_length=32)]

    # At DEBUG, libraries would log socket frames, which contain positions and chat text.
    log_level: Literal["INFO", "WARNING", "ERROR"] = "INFO"
    log_format: Literal["json", "console"] = "json"

    smtp_host: str
    smtp_port: Port = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    email_from: str

    apns_key_file: FilePath | None = None
    apns_key_id: str | None = None
    apns_team_id: str | None = None
    apns_topic: str = "app.byway.mobile"
    apns_url: str = "https://api.push.apple.com"
    fcm_service_account_file: FilePath | None = None
    fcm_url: str = "https://fcm.googleapis.com"

    routing_thread_count: Annotated[int, Field(ge=1)] = 4

    voice_bind_address: IPvAnyAddress = IPv4Address("127.0.0.1")
    voice_advertised_address: IPvAnyAddress | None = None
    voice_min_port: Port = 40000
    voice_max_port: Port = 49999

    rate_limit_codes_per_email: RateLimit = "5 per 15 minutes"
    rate_limit_codes_per_ip: RateLimit = "100 per hour"
    rate_limit_routes: RateLimit = "240 per minute"
    rate_limit_searches: RateLimit = "600 per minute"
    rate_limit_messages: RateLimit = "120 per minute"
    rate_limit_uploads: RateLimit = "60 per minute"
    rate_limit_socket_frames: RateLimit = "600 per minute"
    rate_limit_friend_requests: RateLimit = "100 per hour"
    rate_limit_join_requests: RateLimit = "100 per hour"
    rate_limit_invitations: RateLimit = "100 per hour"
    rate_limit_posts: RateLimit = "100 per hour"
    rate_limit_reports: RateLimit = "30 per hour"

    @model_validator(mode="after")
    def validate_apns_credentials(self) -> Self:
        credentials = (self.apns_key_file, self.apns_key_id, self.apns_team_id)
        if any(credentials) and not all(credentials):
            raise ValueError("APNS_KEY_FILE, APNS_KEY_ID and APNS_TEAM_ID must be set together")
        return self


class SettingsError(Exception):
    """One or more environment variables are missing or invalid."""


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        problems = [
            ": ".join([*(str(name).upper() for name in item["loc"][:1]), item["msg"]])
            for item in error.errors()
        ]
        # The cause is suppressed because its text contains the values of the other secrets.
        raise SettingsError("Invalid settings. " + "; ".join(problems)) from None
