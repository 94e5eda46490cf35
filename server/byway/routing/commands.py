import itertools
import time
from pathlib import Path
from typing import Annotated

import typer

from byway.production import run_with_resources
from byway.resources import Resources
from byway.routing.errors import RoadImportError
from byway.routing.importer import IMPORT_STEP_COUNT, import_road_data

commands = typer.Typer()


async def import_with_progress(resources: Resources, osm_file: Path) -> None:
    """Print a line as each step starts, or exit with the reason for the failure."""
    start_time = time.monotonic()
    step_numbers = itertools.count(1)

    def print_step(description: str) -> None:
        typer.echo(f"{next(step_numbers)}/{IMPORT_STEP_COUNT} {description}")

    try:
        await import_road_data(resources, osm_file, print_step)
    except RoadImportError as error:
        raise SystemExit(f"Import failed and changed nothing: {error}") from error
    typer.echo(f"Imported {osm_file.name} in {time.monotonic() - start_time:.0f} s")


@commands.command("import-roads")
def import_roads(osm_file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)]) -> None:
    """Replace the roads and places with those of an OSM extract. Needs no API restart."""
    run_with_resources(lambda resources: import_with_progress(resources, osm_file))
