"""The voice frames of the tour socket."""

from enum import StrEnum, auto
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from byway.common.schemas import ApiModel

MAX_SDP_LENGTH = 20_000


class VoiceOfferFrame(ApiModel):
    """Joins voice with a new peer connection, which replaces the rider's previous one."""

    type: Literal["voice_offer"]
    # Chosen by the client, so that it can ignore frames about an earlier peer connection.
    peer_id: UUID
    sdp: Annotated[str, Field(max_length=MAX_SDP_LENGTH)]
    is_muted: bool


class VoiceMuteFrame(ApiModel):
    type: Literal["voice_mute"]
    is_muted: bool


class VoiceHostMuteFrame(ApiModel):
    """Sent by the host. The mute lasts until the host lifts it, across reconnections."""

    type: Literal["voice_host_mute"]
    user_id: UUID
    is_muted: bool


class VoiceLeaveFrame(ApiModel):
    type: Literal["voice_leave"]


ClientVoiceFrame = VoiceOfferFrame | VoiceMuteFrame | VoiceHostMuteFrame | VoiceLeaveFrame


class VoiceAnswerFrame(ApiModel):
    type: Literal["voice_answer"] = "voice_answer"
    peer_id: UUID
    sdp: str


class VoiceCloseReason(StrEnum):
    INVALID_OFFER = auto()
    # The same rider joined voice with another peer connection, for example on a second phone.
    REPLACED = auto()
    # The client should send a new offer.
    INTERRUPTED = auto()


class VoiceClosedFrame(ApiModel):
    """The SFU refused or closed a peer connection."""

    type: Literal["voice_closed"] = "voice_closed"
    peer_id: UUID
    reason: VoiceCloseReason


class VoiceParticipant(ApiModel):
    user_id: UUID
    is_muted: bool
    is_muted_by_host: bool


class VoiceParticipantsFrame(ApiModel):
    type: Literal["voice_participants"] = "voice_participants"
    participants: list[VoiceParticipant]


class SpeakingFrame(ApiModel):
    """The riders whose audio is being forwarded."""

    type: Literal["speaking"] = "speaking"
    user_ids: list[UUID]


ServerVoiceFrame = VoiceAnswerFrame | VoiceClosedFrame | VoiceParticipantsFrame | SpeakingFrame
