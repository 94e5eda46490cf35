"""What one viewer gets of one tour."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from byway.tours.access import get_tour_among, load_route
from byway.tours.models import Tour, TourMember
from byway.tours.schemas import (
    TourOrPreviewResponse,
    TourPreviewResponse,
    TourResponse,
    TourSummary,
)
from byway.tours.summaries import select_tour_summaries


async def expand_summary(session: AsyncSession, tour: Tour, summary: TourSummary) -> TourResponse:
    await load_route(session, tour)
    return TourResponse(
        **dict(summary),
        description=tour.description,
        started_at=tour.started_at,
        created_at=tour.created_at,
        route_polyline=tour.route_polyline,
        legs=tour.legs,
        waypoints=tour.waypoints,
    )


async def build_preview(session: AsyncSession, tour: Tour, viewer_id: UUID) -> TourPreviewResponse:
    preview = TourPreviewResponse.model_validate(tour)
    if member := await session.get(TourMember, (tour.id, viewer_id)):
        preview.viewer_status = member.status
    return preview


async def build_tour_response(session: AsyncSession, tour: Tour, viewer_id: UUID) -> TourResponse:
    summary = await get_tour_among(session, select_tour_summaries(viewer_id), tour.id)
    return await expand_summary(session, tour, summary)


async def build_tour_or_preview(
    session: AsyncSession, tour: Tour, viewer_id: UUID
) -> TourOrPreviewResponse:
    summary = await session.scalar(select_tour_summaries(viewer_id).where(Tour.id == tour.id))
    if summary is None:
        return await build_preview(session, tour, viewer_id)
    return await expand_summary(session, tour, summary)
