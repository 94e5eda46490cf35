import asyncio

import pytest

from tests.routing.waypoints import BEGUES, GAVA

pytestmark = pytest.mark.usefixtures("road_data")

TOUR_BODY = {"title": "Ordal", "startAt": "2040-05-05T07:00:00Z", "waypoints": [GAVA, BEGUES]}


class StalledEngine:
    """Stands for a routing engine whose threads are all busy."""

    def __init__(self):
        self.was_called = asyncio.Event()
        self.is_responding = asyncio.Event()

    async def snap_to_road(self, _tile_directory, _point):
        self.was_called.set()
        await self.is_responding.wait()


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("POST", "/route", {"points": [GAVA, BEGUES]}),
        ("POST", "/tours", TOUR_BODY),
        ("PATCH", "/tours/{tour_id}", TOUR_BODY),
    ],
)
async def test_request_that_waits_for_engine_holds_no_database_connection(
    app, rider, database, insert_tour, method, path, body
):
    tour = await insert_tour(rider)
    engine = app.state.routing_engine = StalledEngine()
    request = asyncio.create_task(rider.request(method, path.format(tour_id=tour.id), json=body))

    await engine.was_called.wait()
    connection_count = database.engine.pool.checkedout()
    engine.is_responding.set()
    await request

    assert connection_count == 0
