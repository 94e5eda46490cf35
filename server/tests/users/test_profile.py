import asyncio

import pytest

from tests.media.images import build_thumbnail_url


async def test_profile_setup_saves_all_fields(create_rider, upload_photo):
    new_rider = await create_rider(None)
    profile = {"nickname": "Neus", "bikeModel": "MT-07", "photoUrl": await upload_photo(new_rider)}

    await new_rider.patch("/users/me", json=profile)

    assert profile.items() <= (await new_rider.get("/users/me")).json().items()


async def test_rider_without_nickname_cannot_use_other_routes(create_rider):
    new_rider = await create_rider(None)

    response = await new_rider.get("/posts")

    assert (response.status_code, response.json()["code"]) == (403, "profile_incomplete")


@pytest.mark.parametrize(
    ("typed_nickname", "expected_nickname"),
    [
        ("  Neus ", "Neus"),
        ("Joan\u00a0 Pere", "Joan Pere"),
        ("Nu\u0301ria", "Núria"),
        ("\u202aNeus\u202c \u200b", "Neus"),
        ("O’Neill_46", "O’Neill_46"),
        ("山田\u3000太郎", "山田 太郎"),
        ("Pau 🏴\u200d☠\ufe0f", "Pau 🏴\u200d☠\ufe0f"),
        ("Jo", "Jo"),
        ("🛵" * 20, "🛵" * 20),
    ],
)
async def test_nickname_is_stored_in_normal_form(rider, typed_nickname, expected_nickname):
    response = await rider.patch("/users/me", json={"nickname": typed_nickname})

    assert response.json()["nickname"] == expected_nickname


@pytest.mark.parametrize(
    "nickname",
    ["", "M", " M ", "M" * 21, "\u200b\u200b", "\u3164\u3164", "\u200d \u200d", "M\ufe0f"],
)
async def test_nickname_needs_2_to_20_visible_characters(rider, nickname):
    response = await rider.patch("/users/me", json={"nickname": nickname})

    assert (response.status_code, response.json()["field"]) == (422, "nickname")


@pytest.mark.parametrize("nickname", ["Jordi", "JORDI", "Ｊｏｒｄｉ", "Jor\u200ddi"])
@pytest.mark.usefixtures("other_rider")
async def test_nickname_that_reads_like_another_is_taken(rider, nickname):
    response = await rider.patch("/users/me", json={"nickname": nickname})

    assert (response.status_code, response.json()["code"]) == (409, "nickname_taken")


async def test_rider_can_change_case_of_own_nickname(rider):
    response = await rider.patch("/users/me", json={"nickname": "MARTA"})

    assert response.json()["nickname"] == "MARTA"


async def test_concurrent_claims_give_nickname_to_one_rider(rider, other_rider):
    responses = await asyncio.gather(
        rider.patch("/users/me", json={"nickname": "Neus"}),
        other_rider.patch("/users/me", json={"nickname": "neus"}),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_omitted_fields_are_unchanged(rider, upload_photo):
    profile = {"nickname": "Neus", "bikeModel": "MT-07", "photoUrl": await upload_photo(rider)}
    await rider.patch("/users/me", json=profile)

    response = await rider.patch("/users/me", json={})

    assert profile.items() <= response.json().items()


@pytest.mark.parametrize("empty_value", [None, " "])
async def test_empty_bike_model_clears_it(rider, empty_value):
    await rider.patch("/users/me", json={"bikeModel": "MT-07"})

    response = await rider.patch("/users/me", json={"bikeModel": empty_value})

    assert response.json()["bikeModel"] is None


async def test_null_photo_url_clears_picture(rider, upload_photo):
    await rider.patch("/users/me", json={"photoUrl": await upload_photo(rider)})

    response = await rider.patch("/users/me", json={"photoUrl": None})

    assert response.json()["photoUrl"] is None


async def test_new_picture_deletes_files_of_previous_one(rider, upload_photo):
    previous_url = await upload_photo(rider)
    await rider.patch("/users/me", json={"photoUrl": previous_url})

    await rider.patch("/users/me", json={"photoUrl": await upload_photo(rider)})

    assert (await rider.get(previous_url)).status_code == 404
    assert (await rider.get(build_thumbnail_url(previous_url))).status_code == 404


async def test_saving_same_picture_keeps_its_file(rider, upload_photo):
    url = await upload_photo(rider)
    await rider.patch("/users/me", json={"photoUrl": url})

    await rider.patch("/users/me", json={"photoUrl": url})

    assert (await rider.get(url)).status_code == 200


async def test_picture_cannot_be_upload_of_another_rider(rider, other_rider, upload_photo):
    response = await rider.patch("/users/me", json={"photoUrl": await upload_photo(other_rider)})

    assert (response.status_code, response.json()["code"]) == (422, "photo_unavailable")


async def test_picture_cannot_be_external_url(rider):
    response = await rider.patch("/users/me", json={"photoUrl": "https://example.com/photo.jpg"})

    assert (response.status_code, response.json()["code"]) == (422, "photo_unavailable")
