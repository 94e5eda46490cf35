"""Creates and drops the databases and Redis namespaces of dev servers, tests and benchmarks."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import uuid4

from redis.exceptions import RedisError
from sqlalchemy import NullPool, make_url, text
from sqlalchemy.ext.asyncio import AsyncConnection, create_async_engine

from byway.common.database import CONNECT_TIMEOUT_S, build_asyncpg_url
from byway.common.redis import create_redis_client
from byway.migrations import upgrade_database
from byway.production import exit_on_database_error
from dev.server.settings import DevSettings


@asynccontextmanager
async def connect_to_maintenance_database(database_url: str) -> AsyncIterator[AsyncConnection]:
    engine = create_async_engine(
        build_asyncpg_url(database_url).set(database="postgres"),
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
        connect_args={"timeout": CONNECT_TIMEOUT_S},
    )
    with exit_on_database_error(database_url):
        async with engine.connect() as connection:
            yield connection


def quote_database_name(connection: AsyncConnection, database_url: str) -> str:
    return connection.dialect.identifier_preparer.quote(str(make_url(database_url).database))


async def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and migrate it."""
    async with connect_to_maintenance_database(database_url) as connection:
        exists = await connection.scalar(
            text("SELECT true FROM pg_database WHERE datname = :name"),
            {"name": make_url(database_url).database},
        )
        if not exists:
            name = quote_database_name(connection, database_url)
            await connection.execute(
                text(f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0")
            )
    await asyncio.to_thread(upgrade_database, database_url)


async def drop_database(database_url: str) -> None:
    async with connect_to_maintenance_database(database_url) as connection:
        name = quote_database_name(connection, database_url)
        await connection.execute(text(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)"))


async def check_redis(redis_url: str) -> None:
    redis = create_redis_client(redis_url)
    try:
        await redis.ping()
    except RedisError as error:
        raise SystemExit(f"Cannot use Redis at REDIS_URL={make_url(redis_url)}: {error}") from error
    finally:
        await redis.aclose(close_connection_pool=True)


async def clear_redis_namespace(redis_url: str, namespace: str) -> None:
    redis = create_redis_client(redis_url)
    if keys := await redis.keys(f"*{namespace}:*"):
        await redis.delete(*keys)
    await redis.aclose(close_connection_pool=True)


@asynccontextmanager
async def open_temporary_database(
    dev_settings: DevSettings, run_id: str | None = None
) -> AsyncIterator[DevSettings]:
    """Yield `dev_settings` with the run's own database and Redis namespace, dropped on exit."""
    name = f"byway_test_{run_id or uuid4().hex[:12]}"
    url = make_url(dev_settings.database_url).set(database=name)
    database_url = url.render_as_string(hide_password=False)
    await check_redis(dev_settings.redis_url)
    try:
        await prepare_database(database_url)
        yield dev_settings.model_copy(update={"database_url": database_url})
    finally:
        await drop_database(database_url)
        await clear_redis_namespace(dev_settings.redis_url, name)
