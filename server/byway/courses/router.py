"""Work that is proportional to the number of points runs in a worker process.

A thread would hold the GIL, and with it the event loop, for seconds at 200,000 points.
The GET routes release their database connection before they wait for that process.
"""

from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from anyio import to_process
from fastapi import APIRouter, Query, Request, Response

from byway.auth.dependencies import CurrentUser, DetachedCurrentUser
from byway.common.dependencies import CurrentTime, ResourcesDependency, SessionDependency
from byway.common.pagination import PageRequestDependency
from byway.common.uploads import describe_file_body
from byway.courses import deletion, popularity, service, uploads
from byway.courses.drafts import build_draft_from_json
from byway.courses.exports import write_course_gpx
from byway.courses.gpx_import import build_draft_from_gpx
from byway.courses.queries import get_visible_course
from byway.courses.responses import load_course_view, load_packed_track, render_course_view
from byway.courses.schemas import CoursePage, CourseResponse, CourseSummary, CourseUpdateRequest
from byway.courses.uploads import UploadingUser
from byway.gpx.responses import GPX_RESPONSE_SCHEMA, build_gpx_response

IncludePoints = Annotated[
    bool, Query(alias="includePoints", description="False leaves only the simplified polylines")
]

router = APIRouter(tags=["courses"])


@router.post(
    "/courses",
    status_code=HTTPStatus.CREATED,
    response_model=CourseResponse,
    openapi_extra=uploads.describe_course_body(),
)
async def upload_course(
    request: Request,
    user: UploadingUser,
    session: SessionDependency,
    include_points: IncludePoints = True,
) -> Response:
    """Repeating an upload returns the stored course unchanged."""
    draft = await to_process.run_sync(build_draft_from_json, await request.body())
    course = await service.store_course(session, user.id, draft)
    view = await load_course_view(session, course, user.id, include_points=include_points)
    return await render_course_view(view, HTTPStatus.CREATED)


@router.post(
    "/courses/import",
    status_code=HTTPStatus.CREATED,
    response_model=CourseResponse,
    openapi_extra=describe_file_body(),
)
async def import_course(
    request: Request,
    user: UploadingUser,
    session: SessionDependency,
    now: CurrentTime,
    include_points: IncludePoints = True,
) -> Response:
    content, file_name = await uploads.read_uploaded_file(request)
    draft = await to_process.run_sync(build_draft_from_gpx, content, file_name, now)
    course = await service.store_course(session, user.id, draft)
    view = await load_course_view(session, course, user.id, include_points=include_points)
    return await render_course_view(view, HTTPStatus.CREATED)


@router.get("/courses/mine")
async def list_own_courses(
    user: CurrentUser, session: SessionDependency, page_request: PageRequestDependency
) -> CoursePage:
    return await service.list_own_courses(session, user.id, page_request)


@router.get("/courses/popular")
async def list_popular_courses(
    user: CurrentUser, session: SessionDependency
) -> list[CourseSummary]:
    return await popularity.list_popular_courses(session, user.id)


@router.get("/courses/{course_id}", response_model=CourseResponse)
async def get_course(
    course_id: UUID,
    user: DetachedCurrentUser,
    resources: ResourcesDependency,
    include_points: IncludePoints = True,
) -> Response:
    async with resources.database.open_transaction() as session:
        course = await get_visible_course(session, course_id, user.id)
        view = await load_course_view(session, course, user.id, include_points=include_points)
    return await render_course_view(view)


@router.patch("/courses/{course_id}", response_model=CourseResponse)
async def update_course(
    course_id: UUID,
    body: CourseUpdateRequest,
    user: CurrentUser,
    session: SessionDependency,
    include_points: IncludePoints = True,
) -> Response:
    course = await service.get_own_course(session, course_id, user.id, for_update=True)
    service.apply_update(course, body)
    view = await load_course_view(session, course, user.id, include_points=include_points)
    return await render_course_view(view)


@router.delete("/courses/{course_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_course(course_id: UUID, user: CurrentUser, session: SessionDependency) -> None:
    await deletion.delete_course(session, course_id, user.id)


@router.get(
    "/courses/{course_id}/gpx", response_class=Response, responses={200: GPX_RESPONSE_SCHEMA}
)
async def export_course_gpx(
    course_id: UUID, user: DetachedCurrentUser, resources: ResourcesDependency
) -> Response:
    async with resources.database.open_transaction() as session:
        course = await get_visible_course(session, course_id, user.id)
        packed_track = await load_packed_track(session, course, user.id)
    content = await to_process.run_sync(write_course_gpx, course.name, packed_track)
    return build_gpx_response(content)
