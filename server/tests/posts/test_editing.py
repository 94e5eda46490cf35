import asyncio

import pytest

from tests.media.images import build_thumbnail_url


async def test_edit_changes_only_given_fields(rider, publish_post, upload_photo, insert_tour):
    tour = await insert_tour(rider)
    post = await publish_post(rider, photoUrls=[await upload_photo(rider)], tourId=str(tour.id))

    await rider.patch(f"/posts/{post['id']}", json={"text": "Wet after all."})

    assert (await rider.get(f"/posts/{post['id']}")).json() == post | {"text": "Wet after all."}


async def test_edit_deletes_files_of_removed_photos_only(rider, publish_post, upload_photo):
    kept_url, removed_url = await upload_photo(rider), await upload_photo(rider)
    post = await publish_post(rider, photoUrls=[kept_url, removed_url])

    await rider.patch(f"/posts/{post['id']}", json={"photoUrls": [kept_url]})

    assert (await rider.get(kept_url)).status_code == 200
    assert (await rider.get(removed_url)).status_code == 404


async def test_rejected_edit_keeps_photo_files(rider, publish_post, upload_photo):
    url = await upload_photo(rider)
    post = await publish_post(rider, photoUrls=[url])

    response = await rider.patch(f"/posts/{post['id']}", json={"text": "", "photoUrls": []})

    assert response.status_code == 422
    assert (await rider.get(url)).status_code == 200


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_only_author_can_change_post(rider, other_rider, publish_post, method):
    post = await publish_post(rider)

    response = await other_rider.request(method, f"/posts/{post['id']}", json={"text": "Replaced"})

    assert (response.status_code, response.json()["code"]) == (403, "forbidden")


async def test_delete_removes_post_for_everyone(rider, other_rider, publish_post):
    post = await publish_post(rider)

    await rider.delete(f"/posts/{post['id']}")

    assert (await other_rider.get(f"/posts/{post['id']}")).status_code == 404


async def test_delete_removes_photo_files(rider, publish_post, upload_photo):
    url = await upload_photo(rider)
    post = await publish_post(rider, photoUrls=[url])

    await rider.delete(f"/posts/{post['id']}")

    assert (await rider.get(url)).status_code == 404
    assert (await rider.get(build_thumbnail_url(url))).status_code == 404


@pytest.mark.parametrize("concurrent_request_count", [1, 4])
async def test_delete_keeps_photo_that_profile_also_shows(
    rider, publish_post, upload_photo, concurrent_request_count
):
    url = await upload_photo(rider)
    await rider.patch("/users/me", json={"photoUrl": url})
    post_url = f"/posts/{(await publish_post(rider, photoUrls=[url]))['id']}"

    await asyncio.gather(*(rider.delete(post_url) for _ in range(concurrent_request_count)))

    assert (await rider.get(url)).status_code == 200
