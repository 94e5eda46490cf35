from uuid import uuid4

import pytest

from byway.common.geometry import decode_polyline


async def test_list_has_newest_stamp_tour_first(rider, create_stamp_tour):
    await create_stamp_tour("Hill towns")
    await create_stamp_tour("Coast road")

    page = (await rider.get("/stamp-tours")).json()

    assert [item["title"] for item in page["items"]] == ["Coast road", "Hill towns"]


async def test_list_continues_at_cursor(rider, create_stamp_tour):
    await create_stamp_tour("Hill towns")
    await create_stamp_tour("Coast road")
    cursor = (await rider.get("/stamp-tours", params={"limit": 1})).json()["nextCursor"]

    page = (await rider.get("/stamp-tours", params={"cursor": cursor})).json()

    assert [item["title"] for item in page["items"]] == ["Hill towns"]


async def test_list_shows_own_progress(rider, stamp_tour, post_check_in):
    await post_check_in(rider, stamp_tour.spots[1])

    [item] = (await rider.get("/stamp-tours")).json()["items"]

    assert (item["spotCount"], item["stampedSpotOrders"]) == (2, [1])


async def test_list_omits_progress_of_other_riders(rider, other_rider, spot, post_check_in):
    await post_check_in(other_rider, spot)

    [item] = (await rider.get("/stamp-tours")).json()["items"]

    assert item["stampedSpotOrders"] == []


async def test_stamp_counts_only_for_its_own_stamp_tour(
    rider, spot, create_stamp_tour, post_check_in
):
    await create_stamp_tour("Coast road")
    await post_check_in(rider, spot)

    page = (await rider.get("/stamp-tours")).json()

    assert [item["stampedSpotOrders"] for item in page["items"]] == [[], [0]]


@pytest.mark.usefixtures("stamp_tour")
async def test_list_has_coordinates_of_spots_in_order(rider):
    [item] = (await rider.get("/stamp-tours")).json()["items"]

    assert decode_polyline(item["spotsPolyline"]).tolist() == [[41.33, 1.92], [41.44, 1.86]]


async def test_detail_has_spots_in_order(rider, stamp_tour):
    spots = (await rider.get(f"/stamp-tours/{stamp_tour.id}")).json()["spots"]

    assert [(spot["name"], spot["radiusM"]) for spot in spots] == [("Begues", 100), ("Gelida", 100)]


async def test_detail_has_only_own_check_ins(rider, other_rider, stamp_tour, post_check_in):
    own_check_in = (await post_check_in(rider, stamp_tour.spots[0])).json()
    await post_check_in(other_rider, stamp_tour.spots[1])

    response = await rider.get(f"/stamp-tours/{stamp_tour.id}")

    assert response.json()["checkIns"] == [own_check_in]


async def test_unknown_stamp_tour_is_404(rider):
    assert (await rider.get(f"/stamp-tours/{uuid4()}")).status_code == 404
