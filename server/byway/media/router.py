import asyncio
from collections.abc import AsyncIterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import asynccontextmanager
from http import HTTPStatus

import aiofiles.os
from fastapi import APIRouter, FastAPI, Request
from fastapi.responses import FileResponse

from byway.auth.dependencies import DetachedAuthSession
from byway.common.body_limits import MAX_PHOTO_BYTES
from byway.common.dependencies import ResourcesDependency, SessionDependency
from byway.common.errors import NotFoundError
from byway.common.uploads import describe_file_body, open_uploaded_file
from byway.media.renditions import render_photo
from byway.media.schemas import PhotoResponse
from byway.media.service import store_photo
from byway.media.storage import FILE_NAME_PATTERN, get_media_directory

# Bounds memory use: a decoded image takes up to 400 MB, and resizing can copy it once.
RENDER_THREAD_COUNT = 2
# A file never changes. "private" keeps shared caches from serving it after its deletion.
CACHE_CONTROL = "private, max-age=31536000, immutable"


@asynccontextmanager
async def open_photo_executor(app: FastAPI) -> AsyncIterator[None]:
    with ThreadPoolExecutor(RENDER_THREAD_COUNT, thread_name_prefix="photo") as executor:
        app.state.photo_executor = executor
        yield


router = APIRouter(prefix="/media", tags=["media"], lifespan=open_photo_executor)


@router.post("", status_code=HTTPStatus.CREATED, openapi_extra=describe_file_body())
async def upload_photo(
    request: Request,
    # Not a user with a profile, because Profile Setup uploads its picture before the nickname.
    auth_session: DetachedAuthSession,
    session: SessionDependency,
    resources: ResourcesDependency,
) -> PhotoResponse:
    await resources.rate_limiter.record_request(
        resources.settings.rate_limit_uploads, action="photo_uploads", subject=auth_session.user_id
    )
    async with open_uploaded_file(request, max_bytes=MAX_PHOTO_BYTES) as file:
        renditions = await asyncio.get_running_loop().run_in_executor(
            request.app.state.photo_executor, render_photo, file.file
        )
    photo = await store_photo(session, resources, auth_session.user_id, renditions)
    return PhotoResponse.model_validate(photo)


@router.get(
    "/{file_name}",
    response_class=FileResponse,
    responses={200: {"content": {"image/jpeg": {}}}},
)
async def get_photo_file(file_name: str, resources: ResourcesDependency) -> FileResponse:
    path = get_media_directory(resources.settings) / file_name
    if not (FILE_NAME_PATTERN.fullmatch(file_name) and await aiofiles.os.path.isfile(path)):
        raise NotFoundError("file_name is not a stored photo")
    return FileResponse(path, media_type="image/jpeg", headers={"Cache-Control": CACHE_CONTROL})
