import asyncio
from datetime import datetime, timedelta
from uuid import uuid4

import pytest

LAT_99_M_NORTH = 41.33089
LAT_101_M_NORTH = 41.33091


def get_creation_time(response):
    return datetime.fromisoformat(response.json()["createdAt"])


async def list_stamp_names(rider):
    page = (await rider.get("/users/me/stamps")).json()
    return [stamp["spot"]["name"] for stamp in page["items"]]


@pytest.mark.parametrize("fields", [{"lat": LAT_99_M_NORTH}, {"accuracyM": 50}])
async def test_check_in_within_limits_collects_stamp(rider, spot, post_check_in, fields):
    await post_check_in(rider, spot, **fields)

    assert await list_stamp_names(rider) == ["Begues"]


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"lat": LAT_101_M_NORTH}, "check_in_out_of_range"),
        ({"accuracyM": 51}, "check_in_inaccurate"),
        ({"accuracyM": -1}, "invalid_input"),
        ({"createdAt": "2027-01-09T10:00:00"}, "invalid_input"),
    ],
)
async def test_invalid_check_in_is_rejected(rider, spot, post_check_in, fields, expected_code):
    response = await post_check_in(rider, spot, **fields)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


async def test_check_in_uses_radius_of_spot(rider, create_stamp_tour, post_check_in):
    stamp_tour = await create_stamp_tour("Wide squares", radius_m=102)

    await post_check_in(rider, stamp_tour.spots[0], lat=LAT_101_M_NORTH)

    assert await list_stamp_names(rider) == ["Begues"]


async def test_each_rider_collects_own_stamp(rider, other_rider, spot, post_check_in):
    await post_check_in(other_rider, spot)

    await post_check_in(rider, spot)

    assert await list_stamp_names(rider) == ["Begues"]


async def test_check_in_at_unknown_spot_is_404(rider):
    body = {"lat": 41.33, "lon": 1.92, "accuracyM": 5}

    assert (await rider.post(f"/stamp-spots/{uuid4()}/check-ins", json=body)).status_code == 404


async def test_repeated_check_in_returns_first_one(rider, spot, post_check_in, clock):
    first_response = await post_check_in(rider, spot)
    clock.advance_time(hours=1)

    second_response = await post_check_in(rider, spot)

    assert (second_response.status_code, second_response.json()) == (200, first_response.json())


async def test_concurrent_check_ins_take_effect_once(rider, spot, post_check_in):
    responses = await asyncio.gather(*(post_check_in(rider, spot) for _ in range(5)))

    assert len({response.json()["id"] for response in responses}) == 1


async def test_delayed_check_in_keeps_its_time(rider, spot, post_check_in, clock):
    check_in_time = clock.now + timedelta(hours=1)
    clock.advance_time(hours=3)

    response = await post_check_in(rider, spot, createdAt=check_in_time.isoformat())

    assert get_creation_time(response) == check_in_time


async def test_future_time_becomes_current_time(rider, spot, post_check_in, clock):
    response = await post_check_in(rider, spot, createdAt="9999-12-31T23:59:59-12:00")

    assert get_creation_time(response) == clock.now


async def test_time_before_stamp_tour_becomes_its_creation_time(rider, spot, post_check_in, clock):
    clock.advance_time(hours=1)

    response = await post_check_in(rider, spot, createdAt="0001-01-01T00:00:00+12:00")

    assert get_creation_time(response) == spot.stamp_tour.created_at


async def test_collection_has_newest_stamp_first(rider, stamp_tour, post_check_in, clock):
    await post_check_in(rider, stamp_tour.spots[0])
    clock.advance_time(hours=1)
    await post_check_in(rider, stamp_tour.spots[1])

    assert await list_stamp_names(rider) == ["Gelida", "Begues"]


async def test_collection_excludes_other_riders_stamps(rider, other_rider, spot, post_check_in):
    await post_check_in(other_rider, spot)

    assert await list_stamp_names(rider) == []
