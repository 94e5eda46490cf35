import json

import pytest

from byway.openapi import render_openapi_document


@pytest.fixture(scope="module")
def schema_by_name():
    return json.loads(render_openapi_document())["components"]["schemas"]


@pytest.mark.parametrize(
    ("union_name", "frame_name"),
    [("ClientFrame", "PositionReportFrame"), ("ServerFrame", "PositionFrame")],
)
def test_document_lists_socket_frames(schema_by_name, union_name, frame_name):
    assert {"$ref": f"#/components/schemas/{frame_name}"} in schema_by_name[union_name]["oneOf"]
