from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from byway.auth.dependencies import CurrentUser
from byway.common.dependencies import ResourcesDependency, SessionDependency
from byway.moderation import blocks, reports
from byway.moderation.schemas import ReportRequest
from byway.users.schemas import UserSummary

router = APIRouter(tags=["moderation"])


@router.get("/blocks")
async def list_blocked_riders(user: CurrentUser, session: SessionDependency) -> list[UserSummary]:
    riders = await blocks.list_blocked_users(session, user.id)
    return [UserSummary.model_validate(rider) for rider in riders]


@router.put("/blocks/{rider_id}", status_code=HTTPStatus.NO_CONTENT)
async def create_block(rider_id: UUID, user: CurrentUser, session: SessionDependency) -> None:
    await blocks.create_block(session, rider_id, user.id)


@router.delete("/blocks/{rider_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_block(rider_id: UUID, user: CurrentUser, session: SessionDependency) -> None:
    await blocks.delete_block(session, rider_id, user.id)


@router.post("/reports", status_code=HTTPStatus.NO_CONTENT)
async def create_report(
    body: ReportRequest,
    user: CurrentUser,
    session: SessionDependency,
    resources: ResourcesDependency,
) -> None:
    await resources.rate_limiter.record_request(
        resources.settings.rate_limit_reports, action="reports", subject=user.id
    )
    await reports.save_report(session, user.id, body)
