import asyncio
import os

from alembic import context
from sqlalchemy import Connection

from byway.common.database import Database
from byway.tables import load_metadata


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=load_metadata())
    with context.begin_transaction():
        context.run_migrations()


async def main() -> None:
    # `byway migrate` passes the address. Alembic's own command line takes it from the environment.
    database = Database(context.config.attributes.get("database_url") or os.environ["DATABASE_URL"])
    try:
        async with database.engine.connect() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await database.close()


asyncio.run(main())
