from pathlib import Path
from typing import Annotated

import typer
from rich.progress import Progress, SpinnerColumn, TimeElapsedColumn

from byway.production import run_with_resources
from byway.resources import Resources
from byway.routing.errors import RoadImportError
from byway.routing.importer import IMPORT_STEP_COUNT, import_road_data

commands = typer.Typer()


async def import_with_progress(resources: Resources, osm_file: Path) -> None:
    """Show one line per step with its elapsed time, or exit with the reason for the failure."""
    columns = (SpinnerColumn(finished_text="✓"), "{task.description}", TimeElapsedColumn())
    with Progress(*columns) as progress:

        def finish_steps() -> None:
            for task_id in progress.task_ids:
                progress.update(task_id, completed=1)

        def start_step(description: str) -> None:
            finish_steps()
            step_number = len(progress.tasks) + 1
            progress.add_task(f"{step_number}/{IMPORT_STEP_COUNT} {description}", total=1)

        try:
            await import_road_data(resources, osm_file, start_step)
        except RoadImportError as error:
            raise SystemExit(f"Import failed and changed nothing: {error}") from error
        finish_steps()


@commands.command("import-roads")
def import_roads(osm_file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)]) -> None:
    """Replace the roads and places with those of an OSM extract. Needs no API restart."""
    run_with_resources(lambda resources: import_with_progress(resources, osm_file))
