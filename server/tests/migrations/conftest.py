import asyncio

import asyncpg
import pytest
from alembic import command

from byway.migrations import build_alembic_config
from dev.server.databases import open_temporary_database


@pytest.fixture(scope="module")
async def database_url(dev_settings):
    """A database of the module's own, from which every migration has been reverted."""
    async with open_temporary_database(dev_settings) as temporary_settings:
        url = temporary_settings.database_url
        await asyncio.to_thread(command.downgrade, build_alembic_config(url), "base")
        yield url


@pytest.fixture(scope="module")
async def connection(database_url):
    connection = await asyncpg.connect(database_url)
    yield connection
    await connection.close()


@pytest.fixture(scope="module")
def list_table_names(connection):
    async def select_table_names():
        records = await connection.fetch(
            "SELECT tablename FROM pg_tables "
            "WHERE schemaname = 'public' AND tablename != 'alembic_version'"
        )
        return [table_name for (table_name,) in records]

    return select_table_names
