import pytest

from byway.places.extraction import OsmPlace


@pytest.fixture(autouse=True)
async def places(insert_places):
    await insert_places(
        OsmPlace("Gavà", "town", lat=41.305, lon=2.006),
        OsmPlace("Begues", "village", lat=41.333, lon=1.925),
        OsmPlace("Cafè del Coll", "cafe", lat=41.32, lon=1.95),
    )


async def get_nearest_place(rider, lat, lon):
    response = await rider.get("/places/nearest", params={"lat": lat, "lon": lon})
    return response.raise_for_status().json()


async def test_point_20_m_from_cafe_is_named_after_cafe(rider):
    assert (await get_nearest_place(rider, 41.3202, 1.95))["name"] == "Cafè del Coll"


async def test_point_200_m_from_cafe_is_named_after_nearest_settlement(rider):
    assert (await get_nearest_place(rider, 41.322, 1.95))["name"] == "Begues"


@pytest.mark.parametrize(("lat", "lon"), [(41.45, 1.925), (90, 180)])
async def test_remote_point_has_no_name(rider, lat, lon):
    response = await rider.get("/places/nearest", params={"lat": lat, "lon": lon})

    assert response.status_code == 404
