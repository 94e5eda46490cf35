import pytest


@pytest.fixture
async def tour(insert_tour, rider, other_rider):
    return await insert_tour(rider, status="live", members=[other_rider])
