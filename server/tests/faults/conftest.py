import pytest

from byway.stamps.schemas import StampSpotDraft, StampTourDraft
from byway.stamps.stamp_tours import create_stamp_tour
from tests.routing.waypoints import BEGUES, GAVA


@pytest.fixture
async def stamp_tour(resources):
    spots = [StampSpotDraft(**GAVA), StampSpotDraft(**BEGUES)]
    draft = StampTourDraft(title="Two towns", description="", spots=spots)
    async with resources.database.open_transaction() as session:
        return await create_stamp_tour(session, draft)
