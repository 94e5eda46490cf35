"""The API's half of voice signaling. It reaches the SFU through Redis and never imports aiortc."""

from typing import Annotated
from uuid import UUID, uuid4

import structlog
from pydantic import BaseModel, Field
from redis.exceptions import RedisError

from byway.common.errors import ForbiddenError
from byway.resources import Resources
from byway.voice.schemas import (
    ClientVoiceFrame,
    VoiceHostMuteFrame,
    VoiceLeaveFrame,
    VoiceOfferFrame,
)

logger = structlog.get_logger()


class SignalingMessage(BaseModel):
    """A client's frame on its way to the SFU, with the identity that the socket established."""

    tour_id: UUID
    user_id: UUID
    # A stale socket can close after its successor has joined, and must not end that peer.
    socket_id: UUID
    frame: Annotated[ClientVoiceFrame, Field(discriminator="type")]


def build_signaling_channel(resources: Resources) -> str:
    return resources.build_redis_key("voice", "signaling")


class VoiceSignaling:
    """Relays one socket's voice frames. The caller checks the membership and the tour's status."""

    def __init__(
        self, resources: Resources, *, tour_id: UUID, user_id: UUID, is_host: bool
    ) -> None:
        self._resources = resources
        self._tour_id = tour_id
        self._user_id = user_id
        self._is_host = is_host
        self._socket_id = uuid4()
        self._has_sent_offer = False

    async def handle_frame(self, frame: ClientVoiceFrame) -> None:
        if isinstance(frame, VoiceHostMuteFrame) and not self._is_host:
            raise ForbiddenError(f"voice_host_mute requires the host of tour_id={self._tour_id}")
        if isinstance(frame, VoiceOfferFrame):
            self._has_sent_offer = True
        await self._publish_frame(frame)

    async def close(self) -> None:
        """Release this socket's peer connection, if it has one."""
        if self._has_sent_offer:
            self._has_sent_offer = False
            await self._publish_frame(VoiceLeaveFrame(type="voice_leave"))

    async def _publish_frame(self, frame: ClientVoiceFrame) -> None:
        message = SignalingMessage(
            tour_id=self._tour_id, user_id=self._user_id, socket_id=self._socket_id, frame=frame
        )
        try:
            await self._resources.redis.publish(
                build_signaling_channel(self._resources), message.model_dump_json()
            )
        except RedisError as error:
            # The client repeats an unanswered offer, and the SFU checks memberships by itself.
            logger.warning("voice_frame_dropped", frame_type=frame.type, error=str(error))
