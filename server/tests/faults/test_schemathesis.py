"""Sends the operations of openapi.json seeded requests, both valid and invalid ones.

`FUZZ_EXAMPLE_COUNT=200 pytest tests/faults/test_schemathesis.py` searches further.
"""

import os
from collections import defaultdict
from operator import attrgetter
from pathlib import Path
from uuid import UUID, uuid4

import pytest
import requests
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode

from tests.courses.uploads import build_upload
from tests.routing.waypoints import BEGUES, GAVA

SCHEMA = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.json")
SCHEMA.config.generation.update(with_security_parameters=False)
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
OPERATIONS_WITH_INPUT = [operation for operation in OPERATIONS if operation.query or operation.body]
OPERATIONS_WITH_IDS = [operation for operation in OPERATIONS if operation.path_parameters]

seeded = settings(
    derandomize=True,
    database=None,
    deadline=None,
    max_examples=int(os.environ.get("FUZZ_EXAMPLE_COUNT", "8")),
    # Requests change the stored data, so shrinking could not replay them.
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)


@pytest.fixture
async def real_value_by_name(
    road_data, rider, other_rider, insert_tour, create_course, upload_photo, stamp_tour
):
    """Path parameters and body fields that generated values would almost never get right."""
    tour_id = str((await insert_tour(rider, members=[other_rider])).id)
    course_id = (await create_course(rider))["id"]
    photo_url = await upload_photo(rider)
    post = await rider.post("/posts", json={"id": str(uuid4()), "text": "Dry roads"})
    return {
        "tour_id": tour_id,
        "course_id": course_id,
        "post_id": post.json()["id"],
        "rider_id": other_rider.id,
        "user_id": other_rider.id,
        "stamp_tour_id": str(stamp_tour.id),
        "spot_id": str(stamp_tour.spots[0].id),
        "file_name": photo_url.removeprefix("/media/"),
        # A post links either a tour or a course.
        "tourId": None,
        "courseId": course_id,
        "targetId": other_rider.id,
        "userIds": [other_rider.id],
        "photoUrl": photo_url,
        "photoUrls": [photo_url],
        "startAt": "2030-05-01T09:00:00Z",
        "waypoints": [GAVA, BEGUES],
        "points": build_upload()["points"][::10],
        "lat": GAVA["lat"],
        "lon": GAVA["lon"],
    }


def build_path_parameters(operation, value_by_name):
    return {item.name: value_by_name[item.name] for item in operation.path_parameters}


async def send_case(rider, case):
    request = requests.Request(**case.as_transport_kwargs(base_url=str(rider.base_url))).prepare()
    return await rider.request(
        request.method, request.path_url, headers=request.headers, content=request.body
    )


async def list_failing_operations(rider, operations, value_by_name):
    labels = []
    for operation in operations:
        case = operation.Case(path_parameters=build_path_parameters(operation, value_by_name))
        if (await send_case(rider, case)).is_server_error:
            labels.append(operation.label)
    return labels


@pytest.mark.parametrize("operation", OPERATIONS_WITH_INPUT, ids=attrgetter("label"))
@seeded
@given(data=st.data(), mode=st.sampled_from(GenerationMode), has_real_fields=st.booleans())
async def test_generated_input_gets_no_server_error(
    rider, real_value_by_name, operation, data, mode, has_real_fields
):
    path_parameters = build_path_parameters(operation, real_value_by_name)
    case = data.draw(operation.as_strategy(mode, path_parameters=path_parameters))
    if has_real_fields and isinstance(case.body, dict):
        case.body = {name: real_value_by_name.get(name, value) for name, value in case.body.items()}

    assert (await send_case(rider, case)).status_code < 500


async def test_real_ids_get_no_server_error(rider, real_value_by_name):
    deletions_last = sorted(OPERATIONS_WITH_IDS, key=lambda item: item.method.upper() == "DELETE")

    assert await list_failing_operations(rider, deletions_last, real_value_by_name) == []


@pytest.mark.parametrize("invalid_id", [str(UUID(int=1)), "%00"])
async def test_invalid_ids_get_no_server_error(rider, invalid_id):
    value_by_name = defaultdict(lambda: invalid_id)

    assert await list_failing_operations(rider, OPERATIONS_WITH_IDS, value_by_name) == []
