"""The rules that hold for every route, checked against the OpenAPI document."""

import json
import re
from uuid import uuid4

import pytest

from byway.openapi import render_openapi_document


@pytest.fixture(scope="module")
def document():
    return json.loads(render_openapi_document())


@pytest.mark.parametrize(
    ("union_name", "frame_name"),
    [("ClientFrame", "PositionReportFrame"), ("ServerFrame", "PositionFrame")],
)
def test_document_lists_socket_frames(document, union_name, frame_name):
    union = document["components"]["schemas"][union_name]

    assert {"$ref": f"#/components/schemas/{frame_name}"} in union["oneOf"]


def test_every_field_name_is_camel_case(document):
    schemas = document["components"]["schemas"].values()
    field_names = {name for schema in schemas for name in schema.get("properties", {})}

    assert {name for name in field_names if "_" in name} == set()


@pytest.mark.parametrize(
    ("schema_name", "field_names"),
    [
        ("CurrentUserResponse", "id nickname bikeModel photoUrl createdAt deletionRequestedAt"),
        (
            "TourResponse",
            "id hostId title description startAt visibility status routePolyline distanceM "
            "durationS memberCount createdAt",
        ),
        ("WaypointResponse", "id order kind name lat lon"),
        ("TourMemberResponse", "userId role status joinedAt"),
        ("InvitationResponse", "id tourId fromId toId status createdAt"),
        ("LivePosition", "userId tourId lat lon heading speedMps ts"),
        ("ChatMessageResponse", "id tourId senderId text createdAt clientId"),
        (
            "CourseResponse",
            "id ownerId name points distanceM durationS startedAt isPublic useCount",
        ),
        ("PostResponse", "id authorId text photoUrls tourId courseId createdAt"),
        ("StampTourResponse", "id title description spots"),
        ("StampSpotResponse", "id stampTourId name lat lon radiusM"),
        ("CheckInResponse", "id spotId createdAt"),
        ("NotificationResponse", "id type targetId read createdAt"),
    ],
)
def test_resource_has_fields_of_data_model(document, schema_name, field_names):
    schema = document["components"]["schemas"][schema_name]

    assert set(field_names.split()) <= set(schema["properties"])


async def test_only_sign_in_health_and_photo_files_need_no_token(document, guest):
    public_routes = set()
    for path, operation_by_method in document["paths"].items():
        for method in operation_by_method:
            response = await guest.request(method, re.sub(r"{\w+}", str(uuid4()), path))
            if response.status_code != 401:
                public_routes.add(f"{method.upper()} {path}")

    assert public_routes == {
        "POST /auth/codes",
        "POST /auth/sessions",
        "GET /health",
        "GET /media/{file_name}",
    }


async def test_production_application_has_no_test_login(guest):
    login = {"email": "marta@example.com", "nickname": "Marta"}

    assert (await guest.post("/dev/sessions", json=login)).status_code == 404
