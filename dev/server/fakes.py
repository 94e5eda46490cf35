"""In-memory stand-ins for the adapters that would leave this machine."""

from dataclasses import dataclass, field
from uuid import UUID

from byway.common.schemas import ApiModel
from byway.notifications.models import NotificationType
from byway.ports import Email


@dataclass
class RecordingEmailSender:
    emails: list[Email] = field(default_factory=list)

    async def send(self, email: Email) -> None:
        self.emails.append(email)
        print(f"Email to {email.to}: {email.subject}", flush=True)


class RecordedPush(ApiModel):
    user_id: UUID
    type: NotificationType
    target_id: UUID


@dataclass
class RecordingPushSender:
    pushes: list[RecordedPush] = field(default_factory=list)

    async def send(self, user_id: UUID, type: NotificationType, target_id: UUID) -> None:
        self.pushes.append(RecordedPush(user_id=user_id, type=type, target_id=target_id))
