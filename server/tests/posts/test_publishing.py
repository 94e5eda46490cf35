import asyncio
from uuid import uuid4

import pytest


async def test_post_keeps_line_breaks_and_emoji(rider):
    response = await rider.post("/posts", json={"text": " 峠 🏍️\r\nSecond line "})

    assert (response.status_code, response.json()["text"]) == (201, "峠 🏍️\nSecond line")


async def test_post_keeps_order_of_five_photos(rider, upload_photo):
    photo_urls = [await upload_photo(rider) for _ in range(5)]

    response = await rider.post("/posts", json={"photoUrls": photo_urls})

    assert response.json()["photoUrls"] == photo_urls


async def test_repeated_photo_is_stored_once(rider, upload_photo):
    url = await upload_photo(rider)

    response = await rider.post("/posts", json={"photoUrls": [url, url]})

    assert response.json()["photoUrls"] == [url]


@pytest.mark.parametrize(("length", "expected_status"), [(2000, 201), (2001, 422)])
async def test_text_is_limited_to_2000_characters(rider, length, expected_status):
    response = await rider.post("/posts", json={"text": "🛵" * length})

    assert response.status_code == expected_status


async def test_sixth_photo_is_rejected(rider, upload_photo):
    photo_urls = [await upload_photo(rider) for _ in range(6)]

    response = await rider.post("/posts", json={"photoUrls": photo_urls})

    assert (response.status_code, response.json()["field"]) == (422, "photoUrls")


@pytest.mark.parametrize("body", [{}, {"text": " \n", "photoUrls": []}])
async def test_post_needs_text_or_photo(rider, body):
    response = await rider.post("/posts", json=body)

    assert (response.status_code, response.json()["field"]) == (422, "text")


async def test_rejected_post_leaves_no_row(rider):
    await rider.post("/posts", json={})

    assert (await rider.get("/posts")).json()["items"] == []


async def test_upload_of_another_rider_is_rejected(rider, other_rider, upload_photo):
    response = await rider.post("/posts", json={"photoUrls": [await upload_photo(other_rider)]})

    assert (response.status_code, response.json()["code"]) == (422, "photo_unavailable")


async def test_expired_upload_is_rejected(rider, upload_photo, clock):
    url = await upload_photo(rider)
    clock.advance_time(hours=24)

    response = await rider.post("/posts", json={"photoUrls": [url]})

    assert (response.status_code, response.json()["code"]) == (422, "photo_unavailable")


async def test_concurrent_retries_create_one_post(rider, publish_post):
    post_id = str(uuid4())

    await asyncio.gather(*(publish_post(rider, id=post_id) for _ in range(4)))

    assert [post["id"] for post in (await rider.get("/posts")).json()["items"]] == [post_id]


async def test_retry_keeps_photo_files(rider, publish_post, upload_photo):
    url = await upload_photo(rider)
    post = await publish_post(rider, photoUrls=[url])

    await publish_post(rider, id=post["id"], photoUrls=[url])

    assert (await rider.get(url)).status_code == 200


async def test_retry_saves_text_changed_since_first_attempt(rider, publish_post):
    post = await publish_post(rider, text="First attempt")

    await publish_post(rider, id=post["id"], text="Second attempt")

    assert (await rider.get(f"/posts/{post['id']}")).json()["text"] == "Second attempt"


async def test_id_of_another_riders_post_is_rejected(rider, other_rider, publish_post):
    post = await publish_post(other_rider)

    response = await rider.post("/posts", json={"id": post["id"], "text": "Replaced"})

    assert response.status_code == 403
