import pytest

from byway.places.extraction import OsmPlace


def build_place(name, kind="town", *, lat=41.4, lon=1.9, other_names=()):
    return OsmPlace(name, kind, lat, lon, other_names)


async def search_places(rider, query, **bias):
    return (await rider.get("/places", params={"q": query, **bias})).raise_for_status().json()


async def search_names(rider, query):
    return [place["name"] for place in await search_places(rider, query)]


@pytest.mark.parametrize(
    ("query", "name"),
    [
        ("castelld", "Castelldefels"),
        ("  GAVA ", "Gavà"),
        ("tromso", "Tromsø"),
        ("grossglockner", "Großglockner"),
        ("sant sadurni danoia", "Sant Sadurní d'Anoia"),
        ("hospitalet", "l'Hospitalet de Llobregat"),
        ("rei", "Molins de Rei"),
        ("mirador rabassada", "Mirador de la Rabassada"),
        ("terrasa", "Terrassa"),
        ("gellida", "Gelida"),
        ("sitjes", "Sitges"),
        ("beuges", "Begues"),
        ("港", "港区"),
        ("エビス", "えびす"),
        ("梅ケ丘", "梅ヶ丘"),
    ],
)
async def test_query_finds_name(rider, insert_places, query, name):
    await insert_places(build_place(name), build_place("Olivella"))

    assert await search_names(rider, query) == [name]


async def test_place_is_listed_once_under_its_own_name(rider, insert_places):
    await insert_places(build_place("München", other_names=("Munich", "Munique")))

    assert await search_names(rider, "muni") == ["München"]


async def test_result_names_nearest_locality(rider, insert_places):
    await insert_places(
        build_place("Repsol", "fuel", lat=41.31, lon=2.0),
        build_place("Gavà", lat=41.305, lon=2.006),
        build_place("Begues", "village", lat=41.333, lon=1.925),
    )

    assert await search_places(rider, "repsol") == [
        {"name": "Repsol", "kind": "fuel", "locality": "Gavà", "lat": 41.31, "lon": 2.0}
    ]


async def test_town_ranks_above_cafe(rider, insert_places):
    await insert_places(build_place("Sit", "cafe"), build_place("Sitges"))

    assert await search_names(rider, "sit") == ["Sitges", "Sit"]


async def test_typed_spelling_ranks_above_correction(rider, insert_places):
    await insert_places(build_place("Piera"), build_place("Riera", "hamlet"))

    assert await search_names(rider, "riera") == ["Riera", "Piera"]


async def test_nearer_namesake_ranks_first(rider, insert_places):
    await insert_places(
        build_place("Repsol", "fuel", lat=41), build_place("Repsol", "fuel", lat=42)
    )

    places = await search_places(rider, "repsol", lat=41.9, lon=1.9)

    assert [place["lat"] for place in places] == [42, 41]


async def test_town_is_found_behind_thousands_of_places_with_its_prefix(rider, insert_places):
    restaurants = [build_place(f"Can {number}", "restaurant") for number in range(6000)]
    await insert_places(*restaurants, build_place("Castelldefels"))

    assert (await search_names(rider, "ca"))[0] == "Castelldefels"


async def test_search_returns_at_most_10_places(rider, insert_places):
    await insert_places(*(build_place(f"Sant Pere {number}") for number in range(11)))

    assert len(await search_places(rider, "sant")) == 10


@pytest.mark.parametrize("query", ["", "%", "_", "\x00", "🏍️", "zzzzzz"])
async def test_query_without_match_gives_empty_list(rider, insert_places, query):
    await insert_places(build_place("Sitges"))

    assert await search_places(rider, query) == []


@pytest.mark.parametrize(
    ("params", "expected_field"),
    [({"q": "a" * 101}, "q"), ({"q": "a", "lat": "nan", "lon": 2}, "lat")],
)
async def test_search_rejects_invalid_parameter(rider, params, expected_field):
    response = await rider.get("/places", params=params)

    assert (response.status_code, response.json()["field"]) == (422, expected_field)
