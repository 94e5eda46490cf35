"""The `byway` command: the production processes and the operator's tasks."""

from pathlib import Path

import typer
import uvloop

from byway.application import create_app, create_http_server
from byway.migrations import upgrade_database
from byway.moderation.commands import commands as moderation_commands
from byway.openapi import render_openapi_document
from byway.production import (
    exit_on_database_error,
    initialize_process,
    open_adapters,
    run_with_resources,
)
from byway.routing.commands import commands as routing_commands
from byway.settings import Settings
from byway.stamps.commands import commands as stamp_commands
from byway.voice.commands import commands as voice_commands
from byway.worker import run_worker

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
cli.add_typer(voice_commands)
cli.add_typer(routing_commands)
cli.add_typer(stamp_commands)
cli.add_typer(moderation_commands)


@cli.command("api")
def start_api(host: str = "127.0.0.1", port: int = 8000) -> None:
    """Serve the HTTP API and the tour sockets."""

    async def serve_api(settings: Settings) -> None:
        async with open_adapters(settings) as adapters:
            await create_http_server(create_app(settings, adapters), host=host, port=port).serve()

    with initialize_process() as settings:
        uvloop.run(serve_api(settings))


@cli.command("worker")
def start_worker() -> None:
    """Send push notifications and run the periodic sweeps."""
    run_with_resources(run_worker)


@cli.command("migrate")
def migrate_database() -> None:
    """Bring the database schema up to date."""
    with initialize_process() as settings, exit_on_database_error(str(settings.database_url)):
        upgrade_database(str(settings.database_url))


@cli.command("export-openapi")
def export_openapi(output_file: Path) -> None:
    """Write the API's OpenAPI document."""
    output_file.write_text(render_openapi_document(), encoding="utf-8")
