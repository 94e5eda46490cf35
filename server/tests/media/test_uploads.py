import re

import pytest
from PIL import Image

from byway.media.jobs import delete_expired_photos
from tests.media.images import build_thumbnail_url, decode_image, encode_camera_photo, encode_image

TEN_MEGABYTES = 10 * 1024 * 1024


async def test_upload_returns_url_with_128_bit_name(rider):
    response = await rider.post("/media", files={"file": ("home.jpg", encode_image())})

    assert response.status_code == 201
    assert re.fullmatch(r"/media/[0-9a-f]{32}\.jpg", response.json()["url"])


async def test_photo_is_served_without_token(rider, guest, upload_photo):
    response = await guest.get(await upload_photo(rider))

    assert (response.status_code, response.headers["content-type"]) == (200, "image/jpeg")


async def test_thumbnail_is_served_beside_photo(rider, guest, upload_photo):
    url = await upload_photo(rider, encode_image(Image.new("RGB", (1280, 960))))

    response = await guest.get(build_thumbnail_url(url))

    assert decode_image(response.content).size == (640, 480)


async def test_photo_with_gps_tags_is_served_without_metadata(rider, upload_photo):
    url = await upload_photo(rider, encode_camera_photo("JPEG"))

    image = decode_image((await rider.get(url)).content)

    assert dict(image.getexif()) == {}


@pytest.mark.parametrize("file_name", ["0" * 32 + ".jpg", "%2E%2E", "%00", "a" * 300])
async def test_unknown_file_name_is_404(guest, file_name):
    response = await guest.get(f"/media/{file_name}")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


async def test_upload_is_decoded_by_content_instead_of_declared_type(rider):
    file = ("notes.txt", encode_image(image_format="HEIF"), "text/plain")

    assert (await rider.post("/media", files={"file": file})).status_code == 201


async def test_upload_rejects_text_declared_as_jpeg(rider):
    response = await rider.post("/media", files={"file": ("photo.jpg", b"text", "image/jpeg")})

    assert (response.status_code, response.json()["code"]) == (422, "photo_unreadable")


@pytest.mark.parametrize(
    ("byte_count", "expected_status"),
    [(TEN_MEGABYTES, 201), (TEN_MEGABYTES + 1, 413), (2 * TEN_MEGABYTES, 413)],
)
async def test_upload_is_limited_to_10_megabytes(rider, byte_count, expected_status):
    response = await rider.post("/media", files={"file": encode_image().ljust(byte_count, b"\0")})

    assert response.status_code == expected_status


async def test_upload_works_before_profile_setup(create_rider):
    new_rider = await create_rider(None)

    assert (await new_rider.post("/media", files={"file": encode_image()})).status_code == 201


@pytest.mark.parametrize(("age_hours", "expected_file_count"), [(23, 2), (24, 0)])
async def test_sweep_deletes_unused_upload_after_24_hours(
    rider, upload_photo, resources, clock, age_hours, expected_file_count
):
    await upload_photo(rider)
    clock.advance_time(hours=age_hours)

    await delete_expired_photos(resources)

    assert len(list(resources.settings.data_directory.glob("media/*"))) == expected_file_count


async def test_sweep_keeps_photo_in_use(rider, upload_photo, resources, clock):
    url = await upload_photo(rider)
    await rider.patch("/users/me", json={"photoUrl": url})
    clock.advance_time(hours=24)

    await delete_expired_photos(resources)

    assert (await rider.get(url)).status_code == 200


async def test_sweep_finishes_interrupted_deletion(rider, upload_photo, resources, clock):
    url = await upload_photo(rider)
    (resources.settings.data_directory / url.removeprefix("/")).unlink()
    clock.advance_time(hours=24)

    await delete_expired_photos(resources)

    assert (await rider.get(build_thumbnail_url(url))).status_code == 404
