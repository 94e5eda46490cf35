from datetime import datetime
from uuid import UUID

from pydantic import Field

from byway.common.pagination import Page
from byway.common.schemas import ApiModel
from byway.notifications.models import NotificationType
from byway.users.schemas import UserSummary


class NotificationTarget(ApiModel):
    type: NotificationType
    target_id: UUID = Field(description="A rider for the two friend types, otherwise a tour")


class NotificationResponse(NotificationTarget):
    id: UUID
    read: bool
    created_at: datetime
    actor: UserSummary | None = Field(
        validation_alias="active_actor", description="Null if the actor's account is deleted"
    )
    tour_title: str | None
    tour_start_at: datetime | None
    message_text: str | None = Field(description="The latest message of a chat entry")


class NotificationPage(Page[NotificationResponse]):
    pass


class UnreadCountResponse(ApiModel):
    count: int
