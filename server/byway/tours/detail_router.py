from uuid import UUID

from fastapi import APIRouter

from byway.auth.dependencies import CurrentUser
from byway.common.dependencies import ResourcesDependency, SessionDependency
from byway.routing.dependencies import RoutingEngineDependency
from byway.tours import editing, lifecycle
from byway.tours.access import get_previewable_tour
from byway.tours.dependencies import LockedHostedTour
from byway.tours.responses import build_tour_or_preview, build_tour_response
from byway.tours.schemas import (
    TourOrPreviewResponse,
    TourResponse,
    TourUpdateRequest,
)

router = APIRouter(prefix="/{tour_id}")


@router.get("")
async def get_tour(
    tour_id: UUID, user: CurrentUser, session: SessionDependency
) -> TourOrPreviewResponse:
    tour = await get_previewable_tour(session, tour_id, user.id)
    return await build_tour_or_preview(session, tour, user.id)


@router.patch("")
async def update_tour(
    body: TourUpdateRequest,
    tour: LockedHostedTour,
    user: CurrentUser,
    session: SessionDependency,
    resources: ResourcesDependency,
    engine: RoutingEngineDependency,
) -> TourResponse:
    await editing.update_tour(session, resources, engine, tour, user.id, body)
    return await build_tour_response(session, tour, user.id)


@router.post("/start")
async def start_tour(
    tour: LockedHostedTour,
    user: CurrentUser,
    session: SessionDependency,
    resources: ResourcesDependency,
) -> TourResponse:
    await lifecycle.start_tour(session, resources, tour, user.id)
    return await build_tour_response(session, tour, user.id)


@router.post("/finish")
async def finish_tour(
    tour: LockedHostedTour,
    user: CurrentUser,
    session: SessionDependency,
    resources: ResourcesDependency,
) -> TourResponse:
    await lifecycle.finish_tour(session, resources, tour)
    return await build_tour_response(session, tour, user.id)


@router.post("/cancel")
async def cancel_tour(
    tour: LockedHostedTour,
    user: CurrentUser,
    session: SessionDependency,
    resources: ResourcesDependency,
) -> TourResponse:
    await lifecycle.cancel_tour(session, resources, tour, user.id)
    return await build_tour_response(session, tour, user.id)
