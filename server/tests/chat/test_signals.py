import asyncio

import pytest

from tests.chat.requests import fetch_history_page, post_message

POSITION = {"lat": 41.33, "lon": 1.92}


async def post_signal(rider, tour):
    return await post_message(rider, tour, "Need fuel", kind="need_fuel", position=POSITION)


async def list_kinds_and_positions(rider, tour):
    page = await fetch_history_page(rider, tour)
    return [(message["kind"], message["position"]) for message in page["items"]]


async def test_signal_on_live_tour_keeps_position(rider, other_rider, live_tour):
    await post_signal(rider, live_tour)

    assert await list_kinds_and_positions(other_rider, live_tour) == [("need_fuel", POSITION)]


@pytest.mark.parametrize("status", ["planned", "finished", "cancelled"])
async def test_signal_outside_live_tour_is_stored_without_position(rider, insert_tour, status):
    tour = await insert_tour(rider, status=status)

    await post_signal(rider, tour)

    assert await list_kinds_and_positions(rider, tour) == [("need_fuel", None)]


async def test_text_message_is_stored_without_position(rider, live_tour):
    await post_message(rider, live_tour, position=POSITION)

    assert await list_kinds_and_positions(rider, live_tour) == [("text", None)]


async def test_finish_erases_positions(rider, live_tour):
    await post_signal(rider, live_tour)

    await rider.post(f"/tours/{live_tour.id}/finish")

    assert await list_kinds_and_positions(rider, live_tour) == [("need_fuel", None)]


async def test_signals_concurrent_with_finish_leave_no_position(rider, other_rider, live_tour):
    signal_requests = [post_signal(other_rider, live_tour) for _ in range(5)]

    await asyncio.gather(*signal_requests, rider.post(f"/tours/{live_tour.id}/finish"))

    assert await list_kinds_and_positions(rider, live_tour) == [("need_fuel", None)] * 5
