import pytest

from tests.media.images import encode_image


@pytest.fixture
def upload_photo():
    """Upload a small JPEG, or `content`, and return its URL."""

    async def upload_as_rider(rider, content=None):
        response = await rider.post("/media", files={"file": content or encode_image()})
        return response.raise_for_status().json()["url"]

    return upload_as_rider
