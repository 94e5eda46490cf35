"""The limits per rider. tests/auth covers sign-in codes, and tests/realtime socket frames."""

import pytest

from tests.routing.waypoints import BEGUES, GAVA

ANY_ID = "00000000-0000-4000-8000-000000000000"

REPORT = {"targetType": "post", "targetId": ANY_ID, "reason": "spam"}


@pytest.mark.parametrize(
    ("limit_name", "route", "body"),
    [
        ("friend_requests", f"PUT /friend-requests/{ANY_ID}", None),
        ("invitations", "POST /tours/{tour_id}/invitations", {"userIds": [ANY_ID]}),
        ("messages", "POST /tours/{tour_id}/messages", {"text": "Hello", "clientId": ANY_ID}),
        ("posts", "POST /posts", {"text": "Hello"}),
        ("reports", "POST /reports", REPORT),
        ("routes", "POST /route", {"points": [GAVA, BEGUES]}),
        ("searches", "GET /places?q=sitges", None),
        ("searches", "GET /riders?q=jordi", None),
        ("uploads", "POST /courses", None),
        ("uploads", "POST /courses/import", None),
        ("uploads", "POST /media", None),
    ],
)
async def test_request_over_limit_is_429(rider, insert_tour, resources, limit_name, route, body):
    setattr(resources.settings, f"rate_limit_{limit_name}", "1 per hour")
    method, path = route.format(tour_id=(await insert_tour(rider)).id).split()
    await rider.request(method, path, json=body)

    response = await rider.request(method, path, json=body)

    assert (response.status_code, response.json()["code"]) == (429, "rate_limit_exceeded")


async def test_join_request_over_limit_is_429(rider, other_rider, insert_tour, resources):
    resources.settings.rate_limit_join_requests = "1 per hour"
    tour = await insert_tour(other_rider, visibility="invite_only")
    await rider.post(f"/tours/{tour.id}/join")
    await rider.post(f"/tours/{tour.id}/leave")

    assert (await rider.post(f"/tours/{tour.id}/join")).status_code == 429


async def test_limit_is_counted_per_rider(rider, other_rider, resources):
    resources.settings.rate_limit_searches = "1 per hour"
    await rider.get("/riders?q=pau")

    assert (await other_rider.get("/riders?q=pau")).status_code == 200


async def test_refusal_says_when_to_retry(rider, resources):
    resources.settings.rate_limit_searches = "1 per hour"
    await rider.get("/riders?q=pau")

    response = await rider.get("/riders?q=pau")

    assert int(response.headers["Retry-After"]) == pytest.approx(3600, abs=60)
