"""Reads the two large request bodies.

FastAPI reads and parses a declared body on the event loop, before it authenticates the request.
The upload routes therefore declare none, and describe theirs to OpenAPI separately.
"""

from typing import Annotated
from urllib.parse import unquote

from fastapi import Depends, Request
from pydantic.json_schema import JsonSchemaValue
from starlette.datastructures import UploadFile

from byway.auth.dependencies import DetachedCurrentUser
from byway.common.dependencies import ResourcesDependency
from byway.common.errors import InvalidInputError
from byway.courses.schemas import CourseUploadRequest, RecordedPoint
from byway.users.models import User


async def authorize_upload(user: DetachedCurrentUser, resources: ResourcesDependency) -> User:
    await resources.rate_limiter.record_request(
        resources.settings.rate_limit_uploads, action="course_uploads", subject=user.id
    )
    return user


UploadingUser = Annotated[User, Depends(authorize_upload)]


async def read_uploaded_file(request: Request) -> tuple[bytes, str]:
    """Return the content and the name of the multipart field `file`."""
    async with request.form(max_files=1) as form:
        file = form.get("file")
        if not isinstance(file, UploadFile):
            raise InvalidInputError("file: expected a multipart file", field="file")
        # React Native percent-encodes the name.
        return await file.read(), unquote(file.filename or "")


def describe_body(media_type: str, schema: JsonSchemaValue) -> JsonSchemaValue:
    return {"requestBody": {"required": True, "content": {media_type: {"schema": schema}}}}


def describe_course_body() -> JsonSchemaValue:
    schema = CourseUploadRequest.model_json_schema()
    # Inlined, because a `$defs` reference does not resolve inside the OpenAPI document.
    schema["properties"]["points"]["items"] = schema.pop("$defs")[RecordedPoint.__name__]
    return describe_body("application/json", schema)


def describe_file_body() -> JsonSchemaValue:
    file_schema = {"type": "string", "contentMediaType": "application/octet-stream"}
    schema = {"type": "object", "properties": {"file": file_schema}, "required": ["file"]}
    return describe_body("multipart/form-data", schema)
