import pytest

from tests.routing.waypoints import BEGUES, GELIDA, MOTORWAY_SERVICE_AREA, VALLIRANA

pytestmark = pytest.mark.usefixtures("road_data")


async def test_update_changes_only_given_fields(rider, insert_tour):
    tour = await insert_tour(rider)
    original = (await rider.get(f"/tours/{tour.id}")).json()

    await rider.patch(f"/tours/{tour.id}", json={"title": "Ordal", "description": ""})

    updated = (await rider.get(f"/tours/{tour.id}")).json()
    assert updated == original | {"title": "Ordal", "description": ""}


async def test_update_replaces_waypoints(rider, insert_tour):
    tour = await insert_tour(rider)

    await rider.patch(f"/tours/{tour.id}", json={"waypoints": [BEGUES, VALLIRANA, GELIDA]})

    waypoints = (await rider.get(f"/tours/{tour.id}")).json()["waypoints"]
    assert [point["name"] for point in waypoints] == ["Begues", "Vallirana", "Gelida"]


async def test_update_recomputes_route(rider, insert_tour):
    tour = await insert_tour(rider)
    route = (await rider.post("/route", json={"points": [BEGUES, GELIDA]})).json()

    response = await rider.patch(f"/tours/{tour.id}", json={"waypoints": [BEGUES, GELIDA]})

    assert response.json()["routePolyline"] == route["polyline"]


async def test_update_without_highway_free_route_changes_nothing(rider, insert_tour):
    tour = await insert_tour(rider)
    original = (await rider.get(f"/tours/{tour.id}")).json()

    await rider.patch(
        f"/tours/{tour.id}", json={"title": "Ordal", "waypoints": [BEGUES, MOTORWAY_SERVICE_AREA]}
    )

    assert (await rider.get(f"/tours/{tour.id}")).json() == original


@pytest.mark.parametrize("status", ["live", "finished", "cancelled"])
async def test_update_rejects_tour_that_is_not_planned(rider, insert_tour, status):
    tour = await insert_tour(rider, status=status)

    response = await rider.patch(f"/tours/{tour.id}", json={"title": "Ordal"})

    assert (response.status_code, response.json()["code"]) == (409, "tour_not_planned")
