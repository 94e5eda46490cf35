"""What one viewer gets of one course."""

from dataclasses import dataclass
from http import HTTPStatus
from uuid import UUID

from anyio import to_process
from fastapi import Response
from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from byway.common.errors import NotFoundError
from byway.courses.exports import write_course_json
from byway.courses.models import Course, CourseTrack
from byway.courses.queries import build_course_summary
from byway.courses.schemas import CourseResponse
from byway.courses.track import PackedTrack


@dataclass(frozen=True)
class CourseView:
    """`packed_track` is None unless points were requested."""

    response: CourseResponse
    packed_track: PackedTrack | None


async def fetch_from_track[ValueT](
    session: AsyncSession, statement: Select[ValueT], course_id: UUID
) -> ValueT:
    value = await session.scalar(statement.where(CourseTrack.course_id == course_id))
    if value is None:
        raise NotFoundError(f"course_id={course_id} was deleted during the request")
    return value


async def build_course_response(
    session: AsyncSession, course: Course, viewer_id: UUID
) -> CourseResponse:
    track = await fetch_from_track(session, select(CourseTrack), course.id)
    is_owner = course.owner_id == viewer_id
    return CourseResponse(
        **dict(build_course_summary(course, viewer_id)),
        polylines=track.polylines if is_owner else track.shared_polylines,
        shared_polylines=track.shared_polylines,
        elevation_profile_m=(
            track.elevation_profile_m if is_owner else track.shared_elevation_profile_m
        ),
        points=None,
    )


async def load_packed_track(session: AsyncSession, course: Course, viewer_id: UUID) -> PackedTrack:
    packed_points = await fetch_from_track(session, select(CourseTrack.packed_points), course.id)
    return PackedTrack(packed_points, is_viewer_owner=course.owner_id == viewer_id)


async def load_course_view(
    session: AsyncSession, course: Course, viewer_id: UUID, *, include_points: bool
) -> CourseView:
    response = await build_course_response(session, course, viewer_id)
    packed_track = await load_packed_track(session, course, viewer_id) if include_points else None
    return CourseView(response, packed_track)


async def render_course_view(view: CourseView, status: HTTPStatus = HTTPStatus.OK) -> Response:
    if view.packed_track is None:
        body = view.response.model_dump_json().encode()
    else:
        body = await to_process.run_sync(write_course_json, view.response, view.packed_track)
    return Response(body, status, media_type="application/json")
