import pytest

from byway.stamps import stamp_tours
from byway.stamps.schemas import StampSpotDraft, StampTourDraft

SPOTS = [
    StampSpotDraft(name="Begues", lat=41.33, lon=1.92),
    StampSpotDraft(name="Gelida", lat=41.44, lon=1.86),
]


@pytest.fixture
def create_stamp_tour(resources):
    async def create_with_title(title, **fields):
        draft = StampTourDraft(title=title, description="Two town squares.", spots=SPOTS, **fields)
        async with resources.database.open_transaction() as session:
            return await stamp_tours.create_stamp_tour(session, draft)

    return create_with_title


@pytest.fixture
async def stamp_tour(create_stamp_tour):
    return await create_stamp_tour("Hill towns")


@pytest.fixture
def spot(stamp_tour):
    return stamp_tour.spots[0]


@pytest.fixture
def post_check_in():
    async def post_from_spot_center(rider, spot, **fields):
        body = {"lat": spot.lat, "lon": spot.lon, "accuracyM": 5, **fields}
        return await rider.post(f"/stamp-spots/{spot.id}/check-ins", json=body)

    return post_from_spot_center
