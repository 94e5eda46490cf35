from http import HTTPStatus

from fastapi import APIRouter

from byway.auth.dependencies import CurrentUser
from byway.common.dependencies import SessionDependency
from byway.common.pagination import PageRequestDependency
from byway.notifications import service
from byway.notifications.queries import select_unread_count
from byway.notifications.schemas import NotificationPage, NotificationTarget, UnreadCountResponse

router = APIRouter(prefix="/notifications", tags=["notifications"])


@router.get("")
async def list_notifications(
    user: CurrentUser, session: SessionDependency, page_request: PageRequestDependency
) -> NotificationPage:
    return await service.list_notifications(session, user.id, page_request)


@router.get("/unread-count")
async def get_unread_notification_count(
    user: CurrentUser, session: SessionDependency
) -> UnreadCountResponse:
    return UnreadCountResponse(count=(await session.scalars(select_unread_count(user.id))).one())


@router.post("/read", status_code=HTTPStatus.NO_CONTENT)
async def mark_notifications_read(
    body: NotificationTarget, user: CurrentUser, session: SessionDependency
) -> None:
    await service.mark_notifications_read(
        session, type=body.type, target_id=body.target_id, user_id=user.id
    )


@router.post("/read-all", status_code=HTTPStatus.NO_CONTENT)
async def mark_all_notifications_read(user: CurrentUser, session: SessionDependency) -> None:
    await service.mark_all_notifications_read(session, user.id)
