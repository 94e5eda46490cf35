"""Values that JSON parsers accept and that PostgreSQL or arithmetic cannot handle."""

import json
import math
from uuid import uuid4

import pytest

from tests.courses.uploads import build_upload

ANY_ID = str(uuid4())
COORDINATE = {"lat": 41.306, "lon": 2.001}
TOUR = {
    "title": "Garraf bends",
    "startAt": "2030-05-01T09:00:00Z",
    "waypoints": [{"name": "Gavà", **COORDINATE}, {"name": "Begues", **COORDINATE}],
}
VALID_BODY_BY_ROUTE = {
    "POST /auth/codes": {"email": "marta@example.com"},
    "POST /auth/sessions": {"email": "marta@example.com", "code": "123456"},
    "PUT /auth/sessions/current/push-token": {"token": "0123456789", "platform": "ios"},
    "PATCH /users/me": {},
    "POST /reports": {"targetType": "post", "targetId": ANY_ID, "reason": "spam"},
    "POST /route": {"points": [COORDINATE, COORDINATE]},
    "POST /tours": TOUR,
    "POST /tours/{id}/messages": {"clientId": ANY_ID, "text": "Fuel", "position": COORDINATE},
    "POST /courses": build_upload(),
    "PATCH /courses/{id}": {},
    "POST /stamp-spots/{id}/check-ins": {**COORDINATE, "accuracyM": 5},
    "POST /posts": {"id": ANY_ID, "text": "Dry roads", "photoUrls": ["/media/photo.jpg"]},
    "PATCH /posts/{id}": {},
}


@pytest.fixture
def get_rejected_field(rider):
    """Send the route's valid body with `value` at the dotted path `field`."""

    async def send_with_value(route, field, value):
        method, path = route.format(id=ANY_ID).split()
        # The round trip copies the body, and separates the objects that it holds twice.
        body = parent = json.loads(json.dumps(VALID_BODY_BY_ROUTE[route]))
        *parent_keys, last_key = [int(key) if key.isdigit() else key for key in field.split(".")]
        for key in parent_keys:
            parent = parent[key]
        parent[last_key] = value
        # httpx's own JSON encoder refuses NaN and lone surrogates.
        response = await rider.request(
            method, path, content=json.dumps(body), headers={"Content-Type": "application/json"}
        )
        return response.json().get("field")

    return send_with_value


@pytest.mark.parametrize("text", ["marta\0@example.com", "marta\ud83d@example.com"], ids=ascii)
@pytest.mark.parametrize(
    ("route", "field"),
    [
        ("POST /auth/codes", "email"),
        ("POST /auth/sessions", "code"),
        ("PUT /auth/sessions/current/push-token", "token"),
        ("PATCH /users/me", "nickname"),
        ("PATCH /users/me", "bikeModel"),
        ("POST /reports", "details"),
        ("POST /tours", "title"),
        ("POST /tours", "waypoints.1.name"),
        ("POST /tours", "description"),
        ("POST /tours/{id}/messages", "text"),
        ("PATCH /courses/{id}", "name"),
        ("POST /posts", "photoUrls.0"),
        ("PATCH /posts/{id}", "text"),
    ],
)
async def test_unstorable_text_is_rejected(get_rejected_field, route, field, text):
    assert await get_rejected_field(route, field, text) == field


@pytest.mark.parametrize(
    ("route", "field", "number"),
    [
        ("POST /route", "points.1.lon", math.inf),
        ("POST /tours", "waypoints.0.lat", math.nan),
        ("POST /tours/{id}/messages", "position.lat", math.nan),
        ("POST /courses", "points.3.alt", math.nan),
        ("POST /stamp-spots/{id}/check-ins", "lon", math.nan),
        ("POST /stamp-spots/{id}/check-ins", "accuracyM", math.inf),
    ],
)
async def test_non_finite_number_is_rejected(get_rejected_field, route, field, number):
    assert await get_rejected_field(route, field, number) == field


@pytest.mark.parametrize(
    ("route", "field"),
    [
        ("POST /tours", "startAt"),
        ("POST /courses", "startedAt"),
        ("POST /stamp-spots/{id}/check-ins", "createdAt"),
    ],
)
async def test_date_without_zone_is_rejected(get_rejected_field, route, field):
    assert await get_rejected_field(route, field, "2026-05-01T09:00:00") == field


@pytest.mark.parametrize("url", ["/places/nearest?lat=nan&lon=2", "/posts?cursor=%00"])
async def test_invalid_query_parameter_is_rejected(rider, url):
    assert (await rider.get(url)).status_code == 422
