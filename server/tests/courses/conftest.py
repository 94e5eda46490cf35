import pytest


@pytest.fixture
async def public_course_url(rider, create_course):
    return f"/courses/{(await create_course(rider, is_public=True))['id']}"
