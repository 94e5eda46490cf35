from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from byway.common.schemas import MULTI_LINE, ApiModel
from byway.moderation.models import ReportReason


class ReportRequest(ApiModel):
    target_type: Literal["post", "rider"]
    target_id: UUID
    reason: ReportReason
    details: Annotated[str, Field(max_length=500), MULTI_LINE] = ""
