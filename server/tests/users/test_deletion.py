import asyncio
from datetime import datetime

import pytest

from dev.server.riders import create_signed_in_rider
from tests.chat.requests import post_message


async def test_deletion_returns_its_time(rider, clock):
    response = await rider.delete("/users/me")

    assert datetime.fromisoformat(response.json()["deletionRequestedAt"]) == clock.now


async def test_deletion_works_before_profile_setup(create_rider):
    new_rider = await create_rider(None)

    assert (await new_rider.delete("/users/me")).status_code == 200


async def test_deletion_revokes_tokens_of_all_devices(app, rider):
    second_device = await create_signed_in_rider(app, None, rider.user.email)

    await rider.delete("/users/me")

    assert (await rider.get("/users/me")).status_code == 401
    assert (await second_device.get("/users/me")).status_code == 401


async def test_deletion_closes_sockets(rider, other_rider, insert_tour, open_socket):
    tour = await insert_tour(other_rider, status="live", members=[rider])
    socket = await open_socket(rider, tour.id)

    await rider.delete("/users/me")

    assert await socket.receive_close_code() == 4401


async def test_deletion_frees_address_and_nickname(app, rider):
    await rider.delete("/users/me")

    new_rider = await create_signed_in_rider(app, "Marta", rider.user.email)

    assert new_rider.id != rider.id


async def test_deletion_removes_all_photo_files(rider, upload_photo, settings):
    await rider.patch("/users/me", json={"photoUrl": await upload_photo(rider)})
    await rider.post("/posts", json={"photoUrls": [await upload_photo(rider)]})
    await upload_photo(rider)

    await rider.delete("/users/me")

    assert list(settings.data_directory.glob("media/*")) == []


async def test_deletion_keeps_photo_files_of_other_riders(rider, other_rider, upload_photo):
    url = await upload_photo(other_rider)

    await rider.delete("/users/me")

    assert (await other_rider.get(url)).status_code == 200


async def test_concurrent_deletions_notify_members_once(rider, other_rider, insert_tour):
    await insert_tour(rider, members=[other_rider])

    await asyncio.gather(rider.delete("/users/me"), rider.delete("/users/me"))

    notifications = (await other_rider.get("/notifications")).json()["items"]
    assert [notification["type"] for notification in notifications] == ["tour_cancelled"]


@pytest.mark.parametrize(
    "path_template",
    [
        "/posts",
        "/friends",
        "/riders?q=Mar",
        "/notifications",
        "/courses/popular",
        "/tours/popular",
        "/tours/{tour_id}",
        "/tours/{tour_id}/members",
        "/tours/{tour_id}/messages",
    ],
)
async def test_deletion_hides_rider_at_once(
    rider, other_rider, insert_tour, create_course, create_friendship, path_template
):
    tour = await insert_tour(rider, members=[other_rider])
    await create_friendship(rider, other_rider)
    await create_course(rider, is_public=True)
    await rider.post("/posts", json={"text": "Hello"})
    await post_message(rider, tour)
    path = path_template.format(tour_id=tour.id)
    assert rider.id in (await other_rider.get(path)).text

    await rider.delete("/users/me")

    assert rider.id not in (await other_rider.get(path)).raise_for_status().text
