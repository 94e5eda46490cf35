"""The dev server's region: its roads and places, and the preview's base map."""

from pathlib import Path

from fastapi import APIRouter
from fastapi.responses import FileResponse
from sqlalchemy import select

from byway.common.dependencies import ResourcesDependency
from byway.resources import Resources
from byway.routing.commands import import_with_progress
from byway.routing.importer import calculate_sha256
from byway.routing.models import RoadData
from byway.routing.tiles import get_tile_directory
from byway.settings import Settings
from dev.server.base_map import write_base_map
from dev.server.sample_region.generator import write_sample_region

router = APIRouter(prefix="/dev")


def get_base_map_file(settings: Settings) -> Path:
    return settings.data_directory / "base-map.json"


@router.get("/base-map")
async def get_base_map(resources: ResourcesDependency) -> FileResponse:
    return FileResponse(get_base_map_file(resources.settings))


async def is_imported(resources: Resources, osm_file: Path) -> bool:
    async with resources.database.open_transaction() as session:
        road_data = await session.scalar(select(RoadData))
    return (
        road_data is not None
        and road_data.osm_file_sha256 == calculate_sha256(osm_file)
        and get_tile_directory(resources.settings, road_data.id).is_dir()
    )


async def prepare_road_data(resources: Resources, osm_file: Path | None) -> None:
    """Import `osm_file`, or else the sample region, unless it is already the current import."""
    data_directory = resources.settings.data_directory
    data_directory.mkdir(parents=True, exist_ok=True)
    if osm_file is None:
        osm_file = data_directory / "sample-region.osm.pbf"
        write_sample_region(osm_file)
    base_map_file = get_base_map_file(resources.settings)
    if not await is_imported(resources, osm_file):
        print(f"Importing {osm_file}", flush=True)
        base_map_file.unlink(missing_ok=True)
        await import_with_progress(resources, osm_file)
    if not base_map_file.exists():
        write_base_map(osm_file, base_map_file)
