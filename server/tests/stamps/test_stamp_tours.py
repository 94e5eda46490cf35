from uuid import uuid4


async def test_list_has_newest_stamp_tour_first(rider, create_stamp_tour):
    await create_stamp_tour("Hill towns")
    await create_stamp_tour("Coast road")

    page = (await rider.get("/stamp-tours")).json()

    assert [item["title"] for item in page["items"]] == ["Coast road", "Hill towns"]


async def test_list_shows_own_progress(rider, stamp_tour, post_check_in):
    await post_check_in(rider, stamp_tour.spots[1])

    [item] = (await rider.get("/stamp-tours")).json()["items"]

    assert (item["spotCount"], item["stampedSpotOrders"]) == (2, [1])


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
