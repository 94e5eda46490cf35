import pytest

from tests.courses.uploads import build_upload


@pytest.fixture
def create_course():
    """Upload a course, by default 4 km due north in 400 s, and return it without its points."""

    async def upload_course(owner, *, is_public=False, **fields):
        params = {"includePoints": False}
        response = await owner.post("/courses", json=build_upload(**fields), params=params)
        course = response.raise_for_status().json()
        if not is_public:
            return course
        url = f"/courses/{course['id']}"
        return (await owner.patch(url, json={"isPublic": True}, params=params)).json()

    return upload_course


@pytest.fixture
def import_gpx(rider):
    """Import a file as `rider`, and return the course or the error."""

    async def post_file(content, file_name="ride.gpx"):
        return (await rider.post("/courses/import", files={"file": (file_name, content)})).json()

    return post_file
