"""Builds openapi.json, from which the app's API types and calls are generated."""

import json
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.openapi.constants import REF_TEMPLATE
from pydantic import TypeAdapter
from pydantic.json_schema import JsonSchemaValue

from byway.api import api_router
from byway.realtime.frames import ClientFrame, ServerFrame


def build_frame_schemas() -> JsonSchemaValue:
    """OpenAPI cannot describe a WebSocket route, so its frames are listed as components only."""
    _, definitions = TypeAdapter.json_schemas(
        [
            ("client", "validation", TypeAdapter(ClientFrame)),
            ("server", "serialization", TypeAdapter(ServerFrame)),
        ],
        ref_template=REF_TEMPLATE,
    )
    schemas: JsonSchemaValue = definitions["$defs"]
    return schemas


def render_openapi_document() -> str:
    app = FastAPI(title="Byway", version=version("byway"))
    app.include_router(api_router)
    document = app.openapi()
    schemas = build_frame_schemas() | document["components"]["schemas"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return json.dumps(document, indent=2, ensure_ascii=False) + "\n"
