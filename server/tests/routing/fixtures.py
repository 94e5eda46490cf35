from dataclasses import replace
from uuid import uuid4

import pytest

from byway.routing.importer import activate_road_data, process_extract
from byway.routing.tiles import get_tile_directory
from dev.server.sample_region.generator import write_sample_region


def ignore_step(_description):
    pass


class PrebuiltRegion:
    """Tiles and places that are built once, and then given to any number of tests."""

    def __init__(self, osm_file, directory, *, max_place_count=None):
        self.tile_directory = directory / "tiles"
        extract = process_extract(osm_file, self.tile_directory, ignore_step)
        self._extract = replace(extract, places=extract.places[:max_place_count])

    async def install_road_data(self, resources):
        road_data_id = uuid4()
        tile_directory = get_tile_directory(resources.settings, road_data_id)
        tile_directory.parent.mkdir(parents=True, exist_ok=True)
        tile_directory.symlink_to(self.tile_directory)
        await activate_road_data(resources, road_data_id, self._extract)


@pytest.fixture(scope="session")
def sample_osm_file(tmp_path_factory):
    osm_file = tmp_path_factory.mktemp("sample-region") / "sample-region.osm.pbf"
    write_sample_region(osm_file)
    return osm_file


@pytest.fixture(scope="session")
def sample_region(sample_osm_file):
    return PrebuiltRegion(sample_osm_file, sample_osm_file.parent)


@pytest.fixture
async def road_data(sample_region, resources):
    """Give the test's application the roads and places of the sample region."""
    await sample_region.install_road_data(resources)
