"""Real OSM extracts with their route and search cases, from OSM_TEST_DATA_DIRECTORY."""

import json
import os
from pathlib import Path

OSM_DIRECTORY = Path(os.environ["OSM_TEST_DATA_DIRECTORY"])


def get_osm_file(region):
    return OSM_DIRECTORY / f"{region}.osm.pbf"


def load_cases(region, kind):
    return json.loads((OSM_DIRECTORY / f"{region}.{kind}-cases.json").read_bytes())
