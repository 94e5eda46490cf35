from uuid import UUID

from fastapi import APIRouter

from byway.auth.dependencies import CurrentUser
from byway.chat import service
from byway.chat.schemas import ChatMessagePage, ChatMessageRequest, ChatMessageResponse
from byway.common.dependencies import ResourcesDependency, SessionDependency
from byway.common.pagination import PageRequestDependency

router = APIRouter(prefix="/tours/{tour_id}/messages", tags=["chat"])


@router.get("")
async def list_messages(
    tour_id: UUID,
    user: CurrentUser,
    session: SessionDependency,
    page_request: PageRequestDependency,
) -> ChatMessagePage:
    return await service.list_messages(session, tour_id, user.id, page_request)


@router.post("")
async def send_message(
    tour_id: UUID,
    body: ChatMessageRequest,
    user: CurrentUser,
    session: SessionDependency,
    resources: ResourcesDependency,
) -> ChatMessageResponse:
    return await service.send_message(session, resources, tour_id, user.id, body)
