"""The `byway` command: the production processes and the operator's tasks."""

from pathlib import Path

import typer
import uvloop

from byway.application import create_app, create_http_server
from byway.migrations import upgrade_database
from byway.moderation.commands import commands as moderation_commands
from byway.openapi import render_openapi_document
from byway.production import initialize_process, open_adapters, run_with_resources
from byway.routing.commands import commands as routing_commands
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
    settings = initialize_process()

    async def serve_api() -> None:
        async with open_adapters(settings) as adapters:
            await create_http_server(create_app(settings, adapters), host=host, port=port).serve()

    uvloop.run(serve_api())


@cli.command("worker")
def start_worker() -> None:
    """Send push notifications and run the periodic sweeps."""
    run_with_resources(run_worker)


@cli.command("migrate")
def migrate_database() -> None:
    """Bring the database schema up to date."""
    upgrade_database(str(initialize_process().database_url))


@cli.command("export-openapi")
def export_openapi(output_file: Path) -> None:
    """Write the API's OpenAPI document."""
    output_file.write_text(render_openapi_document(), encoding="utf-8")
