"""Imports an OSM extract. One transaction switches every API process to its tiles and places."""

import hashlib
import shutil
from collections.abc import Callable
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID, uuid4

from sqlalchemy import delete, text

from byway.places.extraction import OsmPlace, extract_places
from byway.places.indexing import replace_places, vacuum_places
from byway.resources import Resources
from byway.routing.access import close_forbidden_ways
from byway.routing.errors import RoadImportError
from byway.routing.models import RoadData
from byway.routing.tiles import build_tiles, get_tile_directory

IMPORT_STEP_COUNT = 4

# Receives the description of each step as it starts.
type ReportStep = Callable[[str], None]


@dataclass(frozen=True)
class ProcessedExtract:
    osm_file_sha256: str
    places: list[OsmPlace]


def calculate_sha256(osm_file: Path) -> str:
    with osm_file.open("rb") as file:
        return hashlib.file_digest(file, "sha256").hexdigest()


def process_extract(
    osm_file: Path, tile_directory: Path, report_step: ReportStep
) -> ProcessedExtract:
    """Build the tiles of `osm_file` in `tile_directory`, and read its places."""
    try:
        tile_directory.mkdir(parents=True)
    except OSError as error:
        raise RoadImportError(f"DATA_DIRECTORY is not writable: {error}") from error
    # The system's temporary directory can be too small for a copy of a country's extract.
    with TemporaryDirectory(dir=tile_directory.parent) as work_directory:
        roads_file = Path(work_directory) / "roads.osm.pbf"
        try:
            report_step("Reading places")
            places = extract_places(osm_file)
            report_step("Closing highways and restricted roads")
            open_way_count = close_forbidden_ways(osm_file, roads_file)
        except RuntimeError as error:
            raise RoadImportError(f"{osm_file} is not a readable OSM file: {error}") from error
        place_count = len(places)
        if open_way_count == 0 or place_count == 0:
            raise RoadImportError(
                f"{osm_file} needs roads and named places: {open_way_count=}, {place_count=}"
            )
        report_step("Building routing tiles")
        build_tiles(roads_file, tile_directory, Path(work_directory))
    return ProcessedExtract(calculate_sha256(osm_file), places)


async def activate_road_data(
    resources: Resources, road_data_id: UUID, extract: ProcessedExtract
) -> UUID | None:
    """Make `road_data_id` the current import, and return the id of the one that it replaces."""
    places = extract.places
    async with resources.database.open_transaction() as session:
        # Makes a concurrent import wait for this one. Requests can still read the table.
        await session.execute(text("LOCK TABLE road_data IN EXCLUSIVE MODE"))
        previous_id = await session.scalar(delete(RoadData).returning(RoadData.id))
        await replace_places(session, places)
        session.add(
            RoadData(
                id=road_data_id,
                osm_file_sha256=extract.osm_file_sha256,
                min_lat=min(place.lat for place in places),
                min_lon=min(place.lon for place in places),
                max_lat=max(place.lat for place in places),
                max_lon=max(place.lon for place in places),
            )
        )
    return previous_id


async def import_road_data(resources: Resources, osm_file: Path, report_step: ReportStep) -> None:
    """Blocks the event loop for minutes, so it must not run in a process that serves requests."""
    road_data_id = uuid4()
    tile_directory = get_tile_directory(resources.settings, road_data_id)
    try:
        extract = process_extract(osm_file, tile_directory, report_step)
        report_step(f"Indexing {len(extract.places):,} places")
        previous_id = await activate_road_data(resources, road_data_id, extract)
    except BaseException:
        shutil.rmtree(tile_directory, ignore_errors=True)
        raise
    await vacuum_places(resources.database)
    if previous_id is not None:
        shutil.rmtree(get_tile_directory(resources.settings, previous_id), ignore_errors=True)
