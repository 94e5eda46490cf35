from contextlib import closing

import pytest

from byway.routing.engine import RoutingEngine
from dev.server.sample_region.geography import POSITION_BY_NAME

GAVA = POSITION_BY_NAME["Gavà"]
BEGUES = POSITION_BY_NAME["Begues"]


@pytest.fixture
def engine():
    with closing(RoutingEngine(thread_count=1)) as engine:
        yield engine


async def test_repeated_leg_comes_from_cache(engine, sample_region):
    first_leg = await engine.compute_leg(sample_region.tile_directory, GAVA, BEGUES)

    second_leg = await engine.compute_leg(sample_region.tile_directory, GAVA, BEGUES)

    assert second_leg.maneuvers is first_leg.maneuvers


async def test_reversed_leg_is_computed_separately(engine, sample_region):
    await engine.compute_leg(sample_region.tile_directory, GAVA, BEGUES)

    leg = await engine.compute_leg(sample_region.tile_directory, BEGUES, GAVA)

    assert leg.start == pytest.approx(BEGUES, abs=1e-4)
