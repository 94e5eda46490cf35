from typing import Annotated

from pydantic import Field

from byway.common.schemas import ApiModel
from byway.push.models import PushPlatform

# Neither provider guarantees a format, so any printable ASCII is accepted.
DeviceToken = Annotated[str, Field(min_length=8, max_length=1024, pattern=r"^[!-~]+$")]


class PushTokenRequest(ApiModel):
    token: DeviceToken
    platform: PushPlatform
