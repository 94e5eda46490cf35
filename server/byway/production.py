"""The production entry point's settings and adapters, which all CLI commands share."""

from collections.abc import AsyncIterator, Awaitable, Callable, Iterator
from contextlib import asynccontextmanager, contextmanager
from datetime import UTC, datetime

import asyncpg
from sqlalchemy import make_url
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession

from byway.auth.smtp import SmtpEmailSender
from byway.common.errors import ApiError
from byway.common.logs import configure_logging
from byway.common.processes import freeze_imported_objects, run_process
from byway.ports import Adapters
from byway.push.sender import open_push_sender
from byway.resources import Resources, open_resources
from byway.settings import Settings, SettingsError, load_settings


@contextmanager
def initialize_process() -> Iterator[Settings]:
    """Load the settings and configure logging. An operator's mistake exits without a traceback."""
    try:
        settings = load_settings()
        configure_logging(settings)
        freeze_imported_objects()
        yield settings
    except (SettingsError, ApiError) as error:
        raise SystemExit(str(error)) from error


@contextmanager
def exit_on_database_error(database_url: str) -> Iterator[None]:
    try:
        yield
    except (OSError, asyncpg.PostgresError, DBAPIError) as error:
        cause = str(error).partition("\n")[0] or type(error).__name__
        # A parsed URL prints without its password.
        message = f"Cannot use PostgreSQL at DATABASE_URL={make_url(database_url)}: {cause}"
        raise SystemExit(message) from error


@asynccontextmanager
async def open_adapters(settings: Settings) -> AsyncIterator[Adapters]:
    async with open_push_sender(settings) as push_sender:
        yield Adapters(SmtpEmailSender(settings), push_sender, lambda: datetime.now(UTC))


def run_with_resources[ResultT](operation: Callable[[Resources], Awaitable[ResultT]]) -> ResultT:
    async def run_operation(settings: Settings) -> ResultT:
        async with (
            open_adapters(settings) as adapters,
            open_resources(settings, adapters) as resources,
        ):
            return await operation(resources)

    with initialize_process() as settings:
        return run_process(run_operation(settings))


def run_in_transaction[ResultT](
    operation: Callable[[AsyncSession, Resources], Awaitable[ResultT]],
) -> ResultT:
    async def run_operation(resources: Resources) -> ResultT:
        with exit_on_database_error(str(resources.settings.database_url)):
            async with resources.database.open_transaction() as session:
                return await operation(session, resources)

    return run_with_resources(run_operation)
