import pytest

from byway.places.extraction import extract_places
from byway.places.indexing import replace_places
from real_data_tests.osm_data import get_osm_file, load_cases


async def search_first_name(rider, query):
    places = (await rider.get("/places", params={"q": query})).json()
    return places[0]["name"] if places else None


@pytest.mark.parametrize(
    ("region", "max_miss_count"), [("barcelona", 1), ("imperial", 1), ("tokyo-places", 3)]
)
async def test_expected_places_rank_first(region, max_miss_count, resources, rider):
    async with resources.database.open_transaction() as session:
        await replace_places(session, extract_places(get_osm_file(region)))

    missed_queries = [
        case["query"]
        for case in load_cases(region, "search")
        if await search_first_name(rider, case["query"]) != case["expected_name"]
    ]

    assert len(missed_queries) <= max_miss_count, missed_queries
