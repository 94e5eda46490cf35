"""Large request bodies.

FastAPI reads and parses a declared body before it authenticates the request. The upload routes
therefore declare none: they read theirs themselves, and describe it to OpenAPI separately.
"""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import Request
from pydantic.json_schema import JsonSchemaValue
from starlette.datastructures import UploadFile

from byway.common.errors import InvalidInputError, PayloadTooLargeError


@asynccontextmanager
async def open_uploaded_file(request: Request, *, max_bytes: int) -> AsyncIterator[UploadFile]:
    """Yield the multipart field `file`."""
    async with request.form(max_files=1) as form:
        file = form.get("file")
        if not isinstance(file, UploadFile):
            raise InvalidInputError("file: expected a multipart file", field="file")
        # The limit on the request body leaves room for the multipart headers, so it is not exact.
        if file.size is not None and file.size > max_bytes:
            raise PayloadTooLargeError(f"{file.size=} exceeds {max_bytes=}", max_bytes=max_bytes)
        yield file


def describe_body(media_type: str, schema: JsonSchemaValue) -> JsonSchemaValue:
    return {"requestBody": {"required": True, "content": {media_type: {"schema": schema}}}}


def describe_file_body() -> JsonSchemaValue:
    file_schema = {"type": "string", "contentMediaType": "application/octet-stream"}
    schema = {"type": "object", "properties": {"file": file_schema}, "required": ["file"]}
    return describe_body("multipart/form-data", schema)
