from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from byway.chat.models import MessageKind
from byway.common.pagination import Page
from byway.common.schemas import MULTI_LINE, ApiModel, Coordinate
from byway.users.schemas import UserSummary

MessageText = Annotated[str, Field(min_length=1, max_length=500), MULTI_LINE]


class ChatMessageRequest(ApiModel):
    """A signal has its label as `text`. `position` is kept only for a signal on a live tour."""

    client_id: UUID
    text: MessageText
    kind: MessageKind = MessageKind.TEXT
    position: Coordinate | None = None


class ChatMessageResponse(ApiModel):
    id: UUID
    tour_id: UUID
    sender_id: UUID
    sender: UserSummary
    client_id: UUID
    kind: MessageKind
    text: str
    position: Coordinate | None
    created_at: datetime


class ChatMessagePage(Page[ChatMessageResponse]):
    pass


class ClientChatFrame(ChatMessageRequest):
    type: Literal["chat"]


class ServerChatFrame(ApiModel):
    """Sent once per message to every socket of the tour, including those of the sender."""

    type: Literal["chat"] = "chat"
    message: ChatMessageResponse
