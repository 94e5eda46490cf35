import shutil

import numpy as np
import pytest

from byway.routing.commands import import_with_progress
from dev.server.road_data import prepare_road_data
from dev.server.sample_region.osm_writer import Feature, write_osm_file
from dev.server.sample_region.roads import split_at_junctions
from dev.server.sample_region.shapes import build_street_grid, project_position
from tests.routing.waypoints import BEGUES, GAVA

VIC = Feature(project_position((41.93, 2.254)), {"place": "town", "name": "Vic"})
ROUTE_IN_VIC = {"points": [{"lat": 41.927, "lon": 2.25}, {"lat": 41.933, "lon": 2.258}]}
ROUTE_IN_SAMPLE_REGION = {"points": [GAVA, BEGUES]}


@pytest.fixture
def vic_osm_file(tmp_path):
    streets = build_street_grid(np.random.default_rng(1), VIC.geometry.buffer(1))
    roads = split_at_junctions([Feature(street, {"highway": "residential"}) for street in streets])
    osm_file = tmp_path / "vic.osm.pbf"
    write_osm_file([VIC, *roads], osm_file)
    return osm_file


@pytest.fixture
def truncated_osm_file(vic_osm_file):
    vic_osm_file.write_bytes(vic_osm_file.read_bytes()[:-100])
    return vic_osm_file


def count_tile_directories(settings):
    return len(list((settings.data_directory / "road-tiles").iterdir()))


async def test_route_is_unavailable_before_first_import(rider):
    response = await rider.post("/route", json=ROUTE_IN_SAMPLE_REGION)

    assert (response.status_code, response.json()["code"]) == (503, "road_data_unavailable")


async def test_route_is_unavailable_when_tiles_are_missing(road_data, settings, rider):
    shutil.rmtree(settings.data_directory / "road-tiles")

    response = await rider.post("/route", json=ROUTE_IN_SAMPLE_REGION)

    assert (response.status_code, response.json()["code"]) == (503, "road_data_unavailable")


async def test_running_app_routes_on_new_import(road_data, resources, rider, vic_osm_file):
    earlier_response = await rider.post("/route", json=ROUTE_IN_VIC)

    await import_with_progress(resources, vic_osm_file)

    later_response = await rider.post("/route", json=ROUTE_IN_VIC)
    assert (earlier_response.status_code, later_response.status_code) == (422, 200)


async def test_import_replaces_places(road_data, resources, rider, vic_osm_file):
    await import_with_progress(resources, vic_osm_file)

    places = (await rider.get("/places", params={"q": "vi"})).json()
    assert [place["name"] for place in places] == ["Vic"]


async def test_import_deletes_previous_tiles(resources, settings, vic_osm_file):
    await import_with_progress(resources, vic_osm_file)

    await import_with_progress(resources, vic_osm_file)

    assert count_tile_directories(settings) == 1


async def test_import_prints_its_steps(resources, vic_osm_file, capsys):
    await import_with_progress(resources, vic_osm_file)

    assert "3/4 Building routing tiles" in capsys.readouterr().out


async def test_failed_import_keeps_previous_roads(road_data, resources, rider, truncated_osm_file):
    with pytest.raises(SystemExit, match="is not a readable OSM file"):
        await import_with_progress(resources, truncated_osm_file)

    assert (await rider.post("/route", json=ROUTE_IN_SAMPLE_REGION)).status_code == 200


async def test_failed_import_leaves_no_files(resources, settings, truncated_osm_file):
    with pytest.raises(SystemExit):
        await import_with_progress(resources, truncated_osm_file)

    assert count_tile_directories(settings) == 0


async def test_import_rejects_extract_without_roads(resources, tmp_path):
    write_osm_file([VIC], tmp_path / "places.osm.pbf")

    with pytest.raises(SystemExit, match="open_way_count=0"):
        await import_with_progress(resources, tmp_path / "places.osm.pbf")


async def test_import_names_unwritable_data_directory(resources, settings, vic_osm_file):
    (settings.data_directory / "road-tiles").touch()

    with pytest.raises(SystemExit, match="DATA_DIRECTORY is not writable"):
        await import_with_progress(resources, vic_osm_file)


async def test_dev_server_imports_a_file_once(resources, vic_osm_file, capsys):
    await prepare_road_data(resources, vic_osm_file)

    await prepare_road_data(resources, vic_osm_file)

    assert capsys.readouterr().out.count("Importing") == 1
