"""The dev server's environment variables, with defaults that suit a local install."""

from pathlib import Path
from typing import Annotated

from pydantic import AfterValidator, FilePath, PostgresDsn, RedisDsn, SecretStr, ValidationError
from pydantic_settings import BaseSettings
from sqlalchemy import make_url

from byway.settings import Settings

REPOSITORY_DIRECTORY = Path(__file__).parents[2]

type PostgresUrl = Annotated[str, AfterValidator(lambda url: str(PostgresDsn(url)))]
type RedisUrl = Annotated[str, AfterValidator(lambda url: str(RedisDsn(url)))]


class DevSettings(BaseSettings):
    database_url: PostgresUrl = "postgresql://127.0.0.1:5432/byway_dev"
    redis_url: RedisUrl = "redis://127.0.0.1:6379"
    port: int = 8000
    data_directory: Path = REPOSITORY_DIRECTORY / ".data"
    osm_file: FilePath | None = None
    seed_demo_data: bool = True
    # `npm run dev -- --lan` sets this to the machine's address on the local network.
    bind_address: str = "127.0.0.1"


def load_dev_settings() -> DevSettings:
    try:
        return DevSettings()
    except ValidationError as error:
        problem = error.errors()[0]
        raise SystemExit(f"Invalid {str(problem['loc'][0]).upper()}: {problem['msg']}") from error


def build_server_settings(dev_settings: DevSettings) -> Settings:
    return Settings(
        database_url=PostgresDsn(dev_settings.database_url),
        redis_url=RedisDsn(dev_settings.redis_url),
        redis_namespace=str(make_url(dev_settings.database_url).database),
        data_directory=dev_settings.data_directory.resolve(),
        secret_key=SecretStr("development-only-secret-key-0123456789"),
        log_format="console",
        log_level="WARNING",
        # Required settings that the recording email sender never reads.
        smtp_host="127.0.0.1",
        email_from="Byway <byway@example.com>",
        voice_bind_address=dev_settings.bind_address,
    )
