import asyncio
import io

from alembic import command

from byway.migrations import build_alembic_config


async def test_migrations_match_models(dev_settings):
    config = build_alembic_config(dev_settings.database_url)
    config.stdout = io.StringIO()

    await asyncio.to_thread(command.check, config)

    assert config.stdout.getvalue() == "No new upgrade operations detected.\n"


async def test_downgrade_removes_every_table(list_table_names):
    assert await list_table_names() == []
