import asyncio
import io

from alembic import command
from sqlalchemy import inspect

from byway.common.database import Database
from byway.migrations import build_alembic_config
from dev.server.databases import open_temporary_database


async def test_migrations_match_models(dev_settings):
    config = build_alembic_config(dev_settings.database_url)
    config.stdout = io.StringIO()

    await asyncio.to_thread(command.check, config)

    assert config.stdout.getvalue() == "No new upgrade operations detected.\n"


async def test_downgrade_removes_every_table(dev_settings):
    async with open_temporary_database(dev_settings) as temporary_settings:
        database_url = temporary_settings.database_url

        await asyncio.to_thread(command.downgrade, build_alembic_config(database_url), "base")

        database = Database(database_url)
        async with database.engine.connect() as connection:
            table_names = await connection.run_sync(lambda sync: inspect(sync).get_table_names())
        await database.close()
    assert table_names == ["alembic_version"]
