"""Every tour endpoint, for every kind of viewer and every visibility.

Each viewer gets a tour of their own, so that one viewer's request cannot affect the next.
"""

from dataclasses import dataclass
from uuid import uuid4

import pytest

from dev.server.riders import Rider

MEMBER_KINDS = {"invited", "requested", "joined", "left", "removed"}
ALL_KINDS = {"stranger", "friend", "host"} | MEMBER_KINDS
JOINED_KINDS = {"joined", "host"}
FULL_ACCESS_KINDS = {
    "public": ALL_KINDS,
    "friends": {"friend", "invited", "joined", "host"},
    "invite_only": {"invited", "joined", "host"},
}
# The viewers to whom the tour exists, in full or as a preview.
PREVIEW_KINDS = FULL_ACCESS_KINDS | {"invite_only": ALL_KINDS}


@dataclass
class Viewer:
    rider: Rider
    tour_id: str


@pytest.fixture(params=["public", "friends", "invite_only"])
def visibility(request):
    return request.param


@pytest.fixture
def tour_status():
    return "planned"


@pytest.fixture
async def requester(rider, other_rider, create_friendship):
    """The target of the host's actions: a friend who has asked to join each tour."""
    await create_friendship(rider, other_rider)
    return other_rider


@pytest.fixture
async def viewers(
    rider, requester, visibility, tour_status, create_rider, create_friendship, insert_tour
):
    viewer_by_kind = {}
    for kind in ALL_KINDS:
        viewer = rider if kind == "host" else await create_rider(kind)
        status_by_rider = {requester: "requested"}
        if kind in MEMBER_KINDS:
            status_by_rider[viewer] = kind
        if kind == "friend":
            await create_friendship(rider, viewer)
        tour = await insert_tour(
            rider, visibility=visibility, status=tour_status, status_by_rider=status_by_rider
        )
        viewer_by_kind[kind] = Viewer(viewer, str(tour.id))
    return viewer_by_kind


async def send_requests(viewers, method, path, body=None):
    return {
        kind: await viewer.rider.request(method, f"/tours/{viewer.tour_id}{path}", json=body)
        for kind, viewer in viewers.items()
    }


async def fetch_status_codes(viewers, method, path, body=None):
    responses = await send_requests(viewers, method, path, body)
    return {kind: response.status_code for kind, response in responses.items()}


async def fetch_field_or_error_code(viewers, method, path, field):
    responses = await send_requests(viewers, method, path)
    return {
        kind: response.json()[field if response.is_success else "code"]
        for kind, response in responses.items()
    }


async def test_detail_is_full_preview_or_hidden(viewers, visibility):
    assert await fetch_field_or_error_code(viewers, "GET", "", "access") == {
        **dict.fromkeys(ALL_KINDS, "not_found"),
        **dict.fromkeys(PREVIEW_KINDS[visibility], "preview"),
        **dict.fromkeys(FULL_ACCESS_KINDS[visibility], "full"),
    }


async def test_preview_has_no_route_waypoints_or_members(rider, other_rider, insert_tour):
    tour = await insert_tour(rider, visibility="invite_only")

    preview = (await other_rider.get(f"/tours/{tour.id}")).json()

    assert set(preview) == {
        "access",
        "id",
        "title",
        "startAt",
        "distanceM",
        "hostId",
        "host",
        "visibility",
        "status",
        "viewerStatus",
    }


@pytest.mark.parametrize("path", ["/members", "/members?status=invited", "/gpx"])
async def test_members_and_route_need_full_access(viewers, visibility, path):
    assert await fetch_status_codes(viewers, "GET", path) == {
        **dict.fromkeys(ALL_KINDS, 404),
        **dict.fromkeys(FULL_ACCESS_KINDS[visibility], 200),
    }


async def test_only_host_lists_join_requests(viewers, visibility):
    assert await fetch_status_codes(viewers, "GET", "/members?status=requested") == {
        **dict.fromkeys(ALL_KINDS, 404),
        **dict.fromkeys(FULL_ACCESS_KINDS[visibility], 403),
        "host": 200,
    }


@pytest.mark.parametrize(
    ("method", "body"), [("GET", None), ("POST", {"text": "Hola", "clientId": str(uuid4())})]
)
async def test_messages_need_joined_member(viewers, method, body):
    assert await fetch_status_codes(viewers, method, "/messages", body) == {
        **dict.fromkeys(ALL_KINDS, 404),
        **dict.fromkeys(JOINED_KINDS, 200),
    }


@pytest.mark.parametrize("tour_status", ["live"])
async def test_socket_needs_joined_member(viewers, open_socket):
    first_frame_types = {
        kind: (await open_socket(viewer.rider, viewer.tour_id)).first_frame["type"]
        for kind, viewer in viewers.items()
    }

    assert first_frame_types == {
        **dict.fromkeys(ALL_KINDS, "error"),
        **dict.fromkeys(JOINED_KINDS, "ready"),
    }


@pytest.mark.parametrize(
    ("tour_status", "method", "path", "success_code"),
    [
        ("planned", "PATCH", "", 200),
        ("planned", "POST", "/start", 200),
        ("live", "POST", "/finish", 200),
        ("planned", "POST", "/cancel", 200),
        ("planned", "POST", "/invitations", 201),
        ("planned", "DELETE", "/invitations/{user_id}", 204),
        ("planned", "POST", "/members/{user_id}/approve", 204),
        ("planned", "POST", "/members/{user_id}/decline", 204),
        ("planned", "DELETE", "/members/{user_id}", 204),
    ],
)
async def test_host_action_needs_host(viewers, visibility, requester, method, path, success_code):
    body = {"title": "Ordal", "userIds": [requester.id]}

    assert await fetch_status_codes(viewers, method, path.format(user_id=requester.id), body) == {
        **dict.fromkeys(ALL_KINDS, 404),
        **dict.fromkeys(PREVIEW_KINDS[visibility], 403),
        "host": success_code,
    }


@pytest.mark.parametrize(
    ("visibility", "result_for_friend", "result_for_stranger", "result_for_removed"),
    [
        ("public", "joined", "joined", "removed_from_tour"),
        ("friends", "joined", "not_found", "not_found"),
        ("invite_only", "requested", "requested", "removed_from_tour"),
    ],
)
async def test_join_follows_visibility(
    viewers, result_for_friend, result_for_stranger, result_for_removed
):
    assert await fetch_field_or_error_code(viewers, "POST", "/join", "viewerStatus") == {
        **dict.fromkeys(["invited", "joined", "host"], "joined"),
        **dict.fromkeys(["stranger", "requested", "left"], result_for_stranger),
        "friend": result_for_friend,
        "removed": result_for_removed,
    }


@pytest.mark.parametrize(
    ("visibility", "result_for_friend", "result_for_stranger", "result_for_member"),
    [
        ("public", "full", "full", "full"),
        ("friends", "full", "not_found", "preview"),
        ("invite_only", "preview", "preview", "preview"),
    ],
)
async def test_leave_returns_only_what_remains_visible(
    viewers, result_for_friend, result_for_stranger, result_for_member
):
    assert await fetch_field_or_error_code(viewers, "POST", "/leave", "access") == {
        **dict.fromkeys(["invited", "joined"], result_for_member),
        **dict.fromkeys(["stranger", "requested", "left", "removed"], result_for_stranger),
        "friend": result_for_friend,
        "host": "host_cannot_leave",
    }
