from typing import Annotated
from uuid import UUID

import typer

from byway.common.errors import ApiError
from byway.production import run_in_transaction
from byway.stamps import administration
from byway.stamps.gpx_import import parse_stamp_tour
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

    stamp_tour = run_in_transaction(lambda session, _: create_stamp_tour(session, draft))
    typer.echo(f'Created the stamp tour "{stamp_tour.title}" with id {stamp_tour.id}')
    for spot in stamp_tour.spots:
        typer.echo(f"{spot.order + 1:>3}  {spot.lat:9.5f} {spot.lon:10.5f}  {spot.name}")


@commands.command("list-stamp-tours")
def list_stamp_tours() -> None:
    """Print the id, the number of collected stamps and the title of each stamp tour."""
    rows = run_in_transaction(lambda session, _: administration.list_with_stamp_counts(session))
    lines = [f"{tour.id}  stamps={stamp_count}  {tour.title}" for tour, stamp_count in rows]
    typer.echo("\n".join(lines) or "No stamp tours")


@commands.command("remove-stamp-tour")
def remove_stamp_tour(stamp_tour_id: UUID) -> None:
    """Delete a stamp tour, with the stamps that riders have collected on it."""
    stamp_tour, stamp_count = run_in_transaction(
        lambda session, _: administration.get_with_stamp_count(session, stamp_tour_id)
    )
    typer.confirm(
        f'Permanently delete "{stamp_tour.title}" (collected stamps: {stamp_count})?', abort=True
    )
    run_in_transaction(lambda session, _: administration.delete_stamp_tour(session, stamp_tour_id))
    typer.echo(f"Removed the stamp tour {stamp_tour_id}")
