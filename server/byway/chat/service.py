from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from byway.chat.models import ChatMessage, MessageKind
from byway.chat.schemas import (
    ChatMessagePage,
    ChatMessageRequest,
    ChatMessageResponse,
    ServerChatFrame,
)
from byway.common.pagination import PageRequest, fetch_page
from byway.notifications.models import NotificationType
from byway.notifications.service import create_notifications
from byway.realtime.publishing import publish_frame_after_commit
from byway.resources import Resources
from byway.tours.access import get_joined_tour, lock_tours, select_joined_member_ids
from byway.tours.models import Tour, TourStatus
from byway.users.models import User
from byway.users.visibility import is_user_visible_to, select_blocked_user_ids


def select_messages(tour_id: UUID) -> Select[ChatMessage]:
    return (
        select(ChatMessage)
        .join(ChatMessage.sender)
        .options(contains_eager(ChatMessage.sender))
        .where(ChatMessage.tour_id == tour_id)
    )


def is_message_visible_to(viewer_id: UUID) -> ColumnElement[bool]:
    """A block hides a rider's text but not their signals, on which the group's safety depends."""
    is_signal = and_(ChatMessage.kind != MessageKind.TEXT, User.deletion_requested_at.is_(None))
    return or_(is_user_visible_to(viewer_id), is_signal)


async def list_messages(
    session: AsyncSession, tour_id: UUID, viewer_id: UUID, page_request: PageRequest
) -> ChatMessagePage:
    await get_joined_tour(session, tour_id, viewer_id)
    messages, next_cursor = await fetch_page(
        session,
        select_messages(tour_id).where(is_message_visible_to(viewer_id)),
        page_request,
        time_column=ChatMessage.created_at,
        id_column=ChatMessage.id,
    )
    return ChatMessagePage(items=messages, next_cursor=next_cursor)


def build_message(tour: Tour, sender_id: UUID, request: ChatMessageRequest) -> ChatMessage:
    message = ChatMessage(
        tour_id=tour.id,
        sender_id=sender_id,
        client_id=request.client_id,
        kind=request.kind,
        text=request.text,
    )
    if request.position and request.kind is not MessageKind.TEXT and tour.status is TourStatus.LIVE:
        message.lat, message.lon = request.position.lat, request.position.lon
    return message


async def announce_message(
    session: AsyncSession, resources: Resources, message: ChatMessageResponse
) -> None:
    blocked_user_ids = (await session.scalars(select_blocked_user_ids(message.sender_id))).all()
    publish_frame_after_commit(
        session,
        resources,
        message.tour_id,
        ServerChatFrame(message=message),
        excluded_user_ids=blocked_user_ids if message.kind is MessageKind.TEXT else (),
    )
    await create_notifications(
        session,
        resources,
        type=NotificationType.CHAT,
        target_id=message.tour_id,
        actor_id=message.sender_id,
        recipient_ids=select_joined_member_ids(message.tour_id),
    )


async def send_message(
    session: AsyncSession,
    resources: Resources,
    tour_id: UUID,
    sender_id: UUID,
    request: ChatMessageRequest,
) -> ChatMessageResponse:
    """Store, publish and notify once per `client_id`. A repeat only returns the stored message."""
    await resources.rate_limiter.record_request(
        resources.settings.rate_limit_messages, action="messages", subject=sender_id
    )
    # The row lock serializes a tour's messages. They commit in `created_at` order, so a cursor
    # never passes an uncommitted one, and the ride cannot end while a position is being stored.
    await lock_tours(session, Tour.id == tour_id)
    tour = await get_joined_tour(session, tour_id, sender_id)

    own_message = select_messages(tour_id).where(
        ChatMessage.sender_id == sender_id, ChatMessage.client_id == request.client_id
    )
    if existing_message := await session.scalar(own_message):
        return ChatMessageResponse.model_validate(existing_message)

    session.add(build_message(tour, sender_id, request))
    message = ChatMessageResponse.model_validate((await session.scalars(own_message)).one())
    await announce_message(session, resources, message)
    return message
