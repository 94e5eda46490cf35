import pytest


@pytest.fixture
def publish_post():
    async def publish_as_rider(rider, **fields):
        response = await rider.post("/posts", json={"text": "Dry roads today."} | fields)
        return response.raise_for_status().json()

    return publish_as_rider
