from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from byway.common.schemas import ApiModel
from byway.invitations.models import InvitationStatus


class InvitationRequest(ApiModel):
    user_ids: Annotated[list[UUID], Field(min_length=1, max_length=1000)]


class InvitationResponse(ApiModel):
    id: UUID
    tour_id: UUID
    from_id: UUID
    to_id: UUID
    status: InvitationStatus
    created_at: datetime
