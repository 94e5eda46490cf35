import pytest

from byway.stamps.models import StampCheckIn, StampSpot, StampTour

WAYPOINTS_GPX = """<gpx xmlns="http://www.topografix.com/GPX/1/1">
  <wpt lat="41.33" lon="1.92"><name>Begues</name></wpt>
  <wpt lat="41.44" lon="1.86"><name>Gelida</name></wpt>
</gpx>"""


@pytest.fixture
async def stamp_tour(rider, insert_rows, clock):
    """Has two spots, and `rider` has checked in at one."""
    spots = [
        StampSpot(order=order, name=name, lat=41.3, lon=2.0, radius_m=100)
        for order, name in enumerate(["Gavà", "Begues"])
    ]
    stamp_tour = StampTour(title="Hill towns", description="", spots=spots)
    await insert_rows(
        StampCheckIn(user_id=rider.user.id, spot=spots[0], lat=41.3, lon=2.0, created_at=clock.now)
    )
    return stamp_tour


async def test_import_lists_stamp_tour_for_riders(rider, run_command, tmp_path):
    gpx_file = tmp_path / "waypoints.gpx"
    gpx_file.write_text(WAYPOINTS_GPX)

    run_command("import-stamp-tour", gpx_file, "--title", "Hill towns")

    [stamp_tour] = (await rider.get("/stamp-tours")).json()["items"]
    assert (stamp_tour["title"], stamp_tour["spotCount"]) == ("Hill towns", 2)


def test_list_prints_id_stamp_count_and_title(stamp_tour, run_command):
    assert run_command("list-stamp-tours").stdout == f"{stamp_tour.id}  stamps=1  Hill towns\n"


@pytest.mark.parametrize(("answer", "expected_status"), [("y", 404), ("n", 200)])
async def test_remove_deletes_stamp_tour_once_confirmed(
    rider, stamp_tour, run_command, answer, expected_status
):
    run_command("remove-stamp-tour", stamp_tour.id, answer=answer)

    assert (await rider.get(f"/stamp-tours/{stamp_tour.id}")).status_code == expected_status
