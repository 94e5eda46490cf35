import pytest

from byway.places.indexing import replace_places


@pytest.fixture
def insert_places(resources):
    async def replace_and_commit(*places):
        async with resources.database.open_transaction() as session:
            await replace_places(session, places)

    return replace_and_commit
