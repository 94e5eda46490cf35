import pytest


async def test_rename_leaves_course_public(rider, public_course_url):
    course = (await rider.patch(public_course_url, json={"name": "峠 🏍"})).json()

    assert (course["name"], course["isPublic"]) == ("峠 🏍", True)


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_only_owner_changes_course(other_rider, public_course_url, method):
    response = await other_rider.request(method, public_course_url, json={"name": "Mine"})

    assert response.status_code == 403


async def test_deletion_removes_course_for_everyone(rider, other_rider, public_course_url):
    await rider.delete(public_course_url)

    assert (await rider.get(public_course_url)).status_code == 404
    assert (await other_rider.get(public_course_url)).status_code == 404
