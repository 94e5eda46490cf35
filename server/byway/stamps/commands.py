from typing import Annotated

import typer

from byway.common.errors import ApiError
from byway.production import run_with_resources
from byway.resources import Resources
from byway.stamps.gpx_import import parse_stamp_tour
from byway.stamps.models import StampTour
from byway.stamps.schemas import DEFAULT_SPOT_RADIUS_M
from byway.stamps.stamp_tours import create_stamp_tour

commands = typer.Typer()


@commands.command("import-stamp-tour")
def import_stamp_tour(
    gpx_file: typer.FileBinaryRead,
    title: Annotated[str | None, typer.Option(help="Replaces the name in the file.")] = None,
    description: Annotated[str | None, typer.Option(help="Replaces the one in the file.")] = None,
    radius_m: Annotated[int, typer.Option(help="The check-in radius.")] = DEFAULT_SPOT_RADIUS_M,
) -> None:
    """Create a stamp tour with a spot at each waypoint of a GPX file."""
    try:
        draft = parse_stamp_tour(
            gpx_file.read(), title=title, description=description, radius_m=radius_m
        )
    except ApiError as error:
        raise SystemExit(f"{gpx_file.name}: {error.message}") from error

    async def store_draft(resources: Resources) -> StampTour:
        async with resources.database.open_transaction() as session:
            return await create_stamp_tour(session, draft)

    stamp_tour = run_with_resources(store_draft)
    typer.echo(f'Created the stamp tour "{stamp_tour.title}" with id {stamp_tour.id}')
    for spot in stamp_tour.spots:
        typer.echo(f"{spot.order + 1:>3}  {spot.lat:9.5f} {spot.lon:10.5f}  {spot.name}")
