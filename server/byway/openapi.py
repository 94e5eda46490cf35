"""Builds openapi.json, from which the app's API types and calls are generated."""

import json
from importlib.metadata import version

from fastapi import FastAPI

from byway.api import api_router


def render_openapi_document() -> str:
    app = FastAPI(title="Byway", version=version("byway"))
    app.include_router(api_router)
    return json.dumps(app.openapi(), indent=2, ensure_ascii=False) + "\n"
