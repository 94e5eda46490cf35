"""The upload routes read their own bodies; see byway.common.uploads."""

from typing import Annotated
from urllib.parse import unquote

from fastapi import Depends, Request
from pydantic.json_schema import JsonSchemaValue

from byway.auth.dependencies import DetachedCurrentUser
from byway.common.body_limits import MAX_COURSE_BYTES
from byway.common.dependencies import ResourcesDependency
from byway.common.uploads import describe_body, open_uploaded_file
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
    async with open_uploaded_file(request, max_bytes=MAX_COURSE_BYTES) as file:
        # React Native percent-encodes the name.
        return await file.read(), unquote(file.filename or "")


def describe_course_body() -> JsonSchemaValue:
    schema = CourseUploadRequest.model_json_schema()
    # Inlined, because a `$defs` reference does not resolve inside the OpenAPI document.
    schema["properties"]["points"]["items"] = schema.pop("$defs")[RecordedPoint.__name__]
    return describe_body("application/json", schema)
