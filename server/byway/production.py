"""The production entry point's settings and adapters, which all CLI commands share."""

from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from datetime import UTC, datetime

from byway.auth.smtp import SmtpEmailSender
from byway.common.logs import configure_logging
from byway.common.processes import run_process
from byway.ports import Adapters
from byway.push.sender import open_push_sender
from byway.resources import Resources, open_resources
from byway.settings import Settings, SettingsError, load_settings


def initialize_process() -> Settings:
    """Load the settings and configure logging, or exit with the names of the invalid settings."""
    try:
        settings = load_settings()
    except SettingsError as error:
        raise SystemExit(str(error)) from error
    configure_logging(settings)
    return settings


@asynccontextmanager
async def open_adapters(settings: Settings) -> AsyncIterator[Adapters]:
    async with open_push_sender(settings) as push_sender:
        yield Adapters(SmtpEmailSender(settings), push_sender, lambda: datetime.now(UTC))


def run_with_resources[ResultT](operation: Callable[[Resources], Awaitable[ResultT]]) -> ResultT:
    settings = initialize_process()

    async def run_operation() -> ResultT:
        async with (
            open_adapters(settings) as adapters,
            open_resources(settings, adapters) as resources,
        ):
            return await operation(resources)

    try:
        return run_process(run_operation())
    except SettingsError as error:
        raise SystemExit(str(error)) from error
