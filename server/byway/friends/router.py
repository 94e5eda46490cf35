from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import Select
from sqlalchemy.ext.asyncio import AsyncSession

from byway.auth.dependencies import CurrentUser
from byway.common.dependencies import ResourcesDependency, SessionDependency
from byway.common.schemas import SINGLE_LINE
from byway.friends import queries, riders, service
from byway.friends.schemas import FriendRequestsResponse, RiderProfileResponse, RiderResponse
from byway.users.models import User
from byway.users.schemas import UserSummary

router = APIRouter(tags=["friends"])


async def fetch_user_summaries(session: AsyncSession, statement: Select[User]) -> list[UserSummary]:
    return [UserSummary.model_validate(user) for user in await session.scalars(statement)]


@router.get("/riders")
async def search_riders(
    q: Annotated[str, Query(min_length=1, max_length=60), SINGLE_LINE],
    user: CurrentUser,
    session: SessionDependency,
    resources: ResourcesDependency,
) -> list[RiderResponse]:
    await resources.rate_limiter.record_request(
        resources.settings.rate_limit_searches, action="rider_searches", subject=user.id
    )
    return await riders.search_riders(session, user.id, q)


@router.get("/riders/{rider_id}")
async def get_rider_profile(
    rider_id: UUID, user: CurrentUser, session: SessionDependency
) -> RiderProfileResponse:
    return await riders.load_profile(session, rider_id, user.id)


@router.get("/friends")
async def list_friends(user: CurrentUser, session: SessionDependency) -> list[UserSummary]:
    return await fetch_user_summaries(session, queries.select_friends(user.id))


@router.delete("/friends/{rider_id}", status_code=HTTPStatus.NO_CONTENT)
async def remove_friend(rider_id: UUID, user: CurrentUser, session: SessionDependency) -> None:
    await service.remove_friend(session, rider_id, user.id)


@router.get("/friend-requests")
async def list_friend_requests(
    user: CurrentUser, session: SessionDependency
) -> FriendRequestsResponse:
    return FriendRequestsResponse(
        received=await fetch_user_summaries(session, queries.select_pending_requesters(user.id)),
        sent=await fetch_user_summaries(session, queries.select_pending_addressees(user.id)),
    )


@router.put("/friend-requests/{rider_id}", status_code=HTTPStatus.NO_CONTENT)
async def send_friend_request(
    rider_id: UUID, user: CurrentUser, session: SessionDependency, resources: ResourcesDependency
) -> None:
    await resources.rate_limiter.record_request(
        resources.settings.rate_limit_friend_requests, action="friend_requests", subject=user.id
    )
    await service.send_request(session, resources, rider_id, user.id)


@router.delete("/friend-requests/{rider_id}", status_code=HTTPStatus.NO_CONTENT)
async def withdraw_friend_request(
    rider_id: UUID, user: CurrentUser, session: SessionDependency
) -> None:
    await service.withdraw_request(session, rider_id, user.id)


@router.post("/friend-requests/{rider_id}/accept", status_code=HTTPStatus.NO_CONTENT)
async def accept_friend_request(
    rider_id: UUID, user: CurrentUser, session: SessionDependency, resources: ResourcesDependency
) -> None:
    await service.accept_request(session, resources, rider_id, user.id)


@router.post("/friend-requests/{rider_id}/decline", status_code=HTTPStatus.NO_CONTENT)
async def decline_friend_request(
    rider_id: UUID, user: CurrentUser, session: SessionDependency
) -> None:
    await service.decline_request(session, rider_id, user.id)
