import pytest


@pytest.mark.parametrize(
    ("name", "value"), [("cursor", "abc"), ("cursor", "峠"), ("limit", 0), ("limit", 51)]
)
async def test_invalid_parameter_is_named(rider, name, value):
    response = await rider.get("/posts", params={name: value})

    assert (response.status_code, response.json()["field"]) == (422, name)


async def test_full_last_page_has_no_cursor(rider):
    await rider.post("/posts", json={"text": "Dry roads today."})

    page = (await rider.get("/posts", params={"limit": 1})).json()

    assert (len(page["items"]), page["nextCursor"]) == (1, None)
