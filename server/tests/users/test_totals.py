import pytest

GPX_WITHOUT_TIMESTAMPS = b"""<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">
<rte><rtept lat="41.30" lon="2.0"/><rtept lat="41.35" lon="2.0"/></rte></gpx>"""


async def fetch_totals(rider):
    return (await rider.get("/users/me/totals")).json()


async def test_totals_of_new_rider_are_zero(rider):
    totals = await fetch_totals(rider)

    assert totals == {"distanceM": 0, "movingTimeS": 0, "courseCount": 0, "tourCount": 0}


async def test_totals_sum_own_courses(rider, other_rider, create_course):
    await create_course(rider)
    await create_course(rider)
    await create_course(other_rider, is_public=True)

    totals = await fetch_totals(rider)

    assert totals == {"distanceM": 8000, "movingTimeS": 800, "courseCount": 2, "tourCount": 0}


async def test_imported_route_without_timestamps_adds_no_distance(rider):
    response = await rider.post("/courses/import", files={"file": GPX_WITHOUT_TIMESTAMPS})
    response.raise_for_status()

    assert (await fetch_totals(rider))["distanceM"] == 0


@pytest.mark.parametrize(
    ("tour_status", "member_status", "expected_count"),
    [
        ("finished", "joined", 1),
        ("finished", "left", 0),
        ("planned", "joined", 0),
        ("cancelled", "joined", 0),
    ],
)
async def test_tour_counts_once_finished_as_member(
    rider, other_rider, insert_tour, insert_member, tour_status, member_status, expected_count
):
    await insert_member(await insert_tour(other_rider, status=tour_status), rider, member_status)

    assert (await fetch_totals(rider))["tourCount"] == expected_count
