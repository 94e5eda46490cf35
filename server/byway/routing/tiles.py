"""Valhalla's routing graph on disk: where it is, how it is built and how it is opened."""

import copy
import json
import subprocess
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID

import valhalla

from byway.routing.errors import RoadImportError
from byway.settings import Settings

MAX_LEG_DISTANCE_M = 500_000
# Valhalla measures a leg between its snapped points, and with a larger earth radius.
VALHALLA_DISTANCE_LIMIT_M = MAX_LEG_DISTANCE_M + 5_000
TILE_CACHE_BYTES_PER_ACTOR = 256 * 1024 * 1024
# get_config mutates and returns shared dictionaries, so it is called once and its result is copied.
DEFAULT_CONFIG = valhalla.get_config(tile_extract="", tile_dir="")


def get_tile_directory(settings: Settings, road_data_id: UUID) -> Path:
    return settings.data_directory / "road-tiles" / str(road_data_id)


def write_config_file(tile_directory: Path, work_directory: Path) -> Path:
    config = copy.deepcopy(DEFAULT_CONFIG)
    config["mjolnir"].update(
        tile_dir=str(tile_directory),
        admin=str(work_directory / "admin.sqlite"),
        max_cache_size=TILE_CACHE_BYTES_PER_ACTOR,
        include_bicycle=False,
        include_pedestrian=False,
        # A reclassified motorway link would pass the exclude_highways filter.
        reclassify_links=False,
    )
    # Without these limits Valhalla ignores exclude_highways and disable_hierarchy_pruning.
    config["service_limits"].update(
        allow_hard_exclusions=True, max_distance_disable_hierarchy_culling=VALHALLA_DISTANCE_LIMIT_M
    )
    config["service_limits"]["motorcycle"]["max_distance"] = VALHALLA_DISTANCE_LIMIT_M
    config_file = work_directory / "valhalla.json"
    config_file.write_text(json.dumps(config))
    return config_file


def build_tiles(osm_file: Path, tile_directory: Path, work_directory: Path) -> None:
    config_file = write_config_file(tile_directory, work_directory)
    # The administrative boundaries supply the driving side and each country's access rules.
    for tool_name in ("valhalla_build_admins", "valhalla_build_tiles"):
        command = [valhalla.PYVALHALLA_DIR / "bin" / tool_name, "--config", config_file, osm_file]
        result = subprocess.run(list(map(str, command)), capture_output=True, text=True)
        if result.returncode != 0:
            raise RoadImportError(
                f"{tool_name} exited with status {result.returncode}: {result.stderr.strip()}"
            )


def create_actor(tile_directory: Path) -> valhalla.Actor:
    with TemporaryDirectory() as work_directory:
        return valhalla.Actor(write_config_file(tile_directory, Path(work_directory)))
