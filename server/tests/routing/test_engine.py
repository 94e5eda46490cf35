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

    assert second_leg is first_leg


async def test_leg_of_maximum_length_is_within_valhalla_limit(engine, sample_region):
    # 499.9 km by our earth radius, and 500.5 km by Valhalla's.
    distant_point = (GAVA[0] + 4.496, GAVA[1])

    assert await engine.compute_leg(sample_region.tile_directory, GAVA, distant_point) is None


async def test_reversed_leg_is_computed_separately(engine, sample_region):
    await engine.compute_leg(sample_region.tile_directory, GAVA, BEGUES)

    leg = await engine.compute_leg(sample_region.tile_directory, BEGUES, GAVA)

    assert leg.start == pytest.approx(BEGUES, abs=1e-4)
