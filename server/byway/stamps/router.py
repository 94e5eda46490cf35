from uuid import UUID

from fastapi import APIRouter

from byway.auth.dependencies import CurrentUser
from byway.common.dependencies import ResourcesDependency, SessionDependency
from byway.common.pagination import PageRequestDependency
from byway.stamps import check_ins, stamp_tours, summaries
from byway.stamps.schemas import (
    CheckInRequest,
    CheckInResponse,
    CollectedStampPage,
    StampTourPage,
    StampTourResponse,
)

router = APIRouter(tags=["stamps"])


@router.get("/stamp-tours")
async def list_stamp_tours(
    user: CurrentUser, session: SessionDependency, page_request: PageRequestDependency
) -> StampTourPage:
    return await summaries.list_stamp_tours(session, user.id, page_request)


@router.get("/stamp-tours/{stamp_tour_id}")
async def get_stamp_tour(
    stamp_tour_id: UUID, user: CurrentUser, session: SessionDependency
) -> StampTourResponse:
    return await stamp_tours.get_stamp_tour(session, stamp_tour_id, user.id)


@router.post("/stamp-spots/{spot_id}/check-ins")
async def create_check_in(
    spot_id: UUID,
    body: CheckInRequest,
    user: CurrentUser,
    session: SessionDependency,
    resources: ResourcesDependency,
) -> CheckInResponse:
    check_in = await check_ins.create_check_in(session, resources, spot_id, user.id, body)
    return CheckInResponse.model_validate(check_in)


@router.get("/users/me/stamps")
async def list_collected_stamps(
    user: CurrentUser, session: SessionDependency, page_request: PageRequestDependency
) -> CollectedStampPage:
    return await check_ins.list_collected_stamps(session, user.id, page_request)
