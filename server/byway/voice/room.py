"""The voice participants of one tour, and the forwarding of audio between them."""

import asyncio
import time
from collections.abc import Callable
from dataclasses import dataclass
from functools import partial
from typing import Protocol
from uuid import UUID

import structlog

from byway.voice.network import NetworkConfig
from byway.voice.peer import Peer
from byway.voice.rtp_rewriting import AudioPacket
from byway.voice.schemas import (
    ServerVoiceFrame,
    SpeakingFrame,
    VoiceAnswerFrame,
    VoiceClosedFrame,
    VoiceCloseReason,
    VoiceOfferFrame,
    VoiceParticipant,
    VoiceParticipantsFrame,
)
from byway.voice.sdp import InvalidOfferError, parse_offer
from byway.voice.speaker_selection import SpeakerSelector

logger = structlog.get_logger()


class FramePublisher(Protocol):
    async def __call__(self, frame: ServerVoiceFrame, *, recipient_id: UUID | None = None) -> None:
        """Send `frame` to one rider, or without `recipient_id` to every socket of the tour."""


@dataclass(eq=False)
class Participant:
    user_id: UUID
    socket_id: UUID
    peer_id: UUID
    peer: Peer
    is_muted: bool


class Room:
    def __init__(
        self,
        network: NetworkConfig,
        publish_frame: FramePublisher,
        host_muted_user_ids: set[UUID],
        get_time_s: Callable[[], float] = time.monotonic,
    ) -> None:
        self.host_muted_user_ids = host_muted_user_ids
        self._network = network
        self._publish_frame = publish_frame
        self._get_time_s = get_time_s
        self._connecting_by_socket_id: dict[UUID, Participant] = {}
        self._connected_by_user_id: dict[UUID, Participant] = {}
        self._selector = SpeakerSelector()
        self._published_frames: dict[str, ServerVoiceFrame] = {}

    def get_participants(self) -> list[Participant]:
        return [*self._connected_by_user_id.values(), *self._connecting_by_socket_id.values()]

    async def answer_offer(self, user_id: UUID, socket_id: UUID, frame: VoiceOfferFrame) -> None:
        if abandoned := self._connecting_by_socket_id.get(socket_id):
            await self.remove_participant(abandoned)

        forward_audio = partial(self._forward_audio, user_id, frame.peer_id)
        try:
            peer = Peer(parse_offer(frame.sdp), self._network, forward_audio, self._get_time_s)
            answer_sdp = await peer.create_answer()
        except InvalidOfferError as error:
            logger.warning("voice_offer_rejected", user_id=str(user_id), reason=str(error))
            await self._publish_closure(user_id, frame.peer_id, VoiceCloseReason.INVALID_OFFER)
            return

        self._connecting_by_socket_id[socket_id] = Participant(
            user_id, socket_id, frame.peer_id, peer, frame.is_muted
        )
        answer = VoiceAnswerFrame(peer_id=frame.peer_id, sdp=answer_sdp)
        await self._publish_frame(answer, recipient_id=user_id)

    def set_mute(self, socket_id: UUID, *, is_muted: bool) -> None:
        for participant in self._find_participants(socket_id):
            participant.is_muted = is_muted

    def set_host_mute(self, user_id: UUID, *, is_muted: bool) -> None:
        if not is_muted:
            self.host_muted_user_ids.discard(user_id)
        elif user_id in self._connected_by_user_id:
            self.host_muted_user_ids.add(user_id)
            self._selector.remove_speaker(user_id)

    async def remove_socket(self, socket_id: UUID) -> None:
        for participant in self._find_participants(socket_id):
            await self.remove_participant(participant)

    async def remove_participant(
        self, participant: Participant, reason: VoiceCloseReason = VoiceCloseReason.INTERRUPTED
    ) -> None:
        if self._connecting_by_socket_id.get(participant.socket_id) is participant:
            del self._connecting_by_socket_id[participant.socket_id]
        if self._connected_by_user_id.get(participant.user_id) is participant:
            del self._connected_by_user_id[participant.user_id]
            self._selector.remove_speaker(participant.user_id)
        await participant.peer.close()
        await self._publish_closure(participant.user_id, participant.peer_id, reason)

    async def refresh_state(self) -> None:
        """Act on the peer connections that have opened or ended, and publish what has changed."""
        for participant in self.get_participants():
            is_connecting = self._connecting_by_socket_id.get(participant.socket_id) is participant
            if participant.peer.has_ended:
                await self.remove_participant(participant)
            elif is_connecting and participant.peer.is_connected:
                await self._admit_participant(participant)

        speaking_frame = SpeakingFrame(user_ids=self._selector.get_speaker_ids(self._get_time_s()))
        for frame in (self._build_participants_frame(), speaking_frame):
            if frame != self._published_frames.get(frame.type):
                await self._publish_frame(frame)
                self._published_frames[frame.type] = frame

    async def close(self) -> None:
        await asyncio.gather(*map(self.remove_participant, self.get_participants()))

    def _find_participants(self, socket_id: UUID) -> list[Participant]:
        return [
            participant
            for participant in self.get_participants()
            if participant.socket_id == socket_id
        ]

    async def _admit_participant(self, participant: Participant) -> None:
        """Replace the rider's previous connection.

        This waits until the new one is connected, because a socket that lost its signal can deliver
        an abandoned offer long after the rider has reconnected.
        """
        del self._connecting_by_socket_id[participant.socket_id]
        previous = self._connected_by_user_id.get(participant.user_id)
        self._connected_by_user_id[participant.user_id] = participant
        # The new client needs the room's state even if its arrival changes nothing.
        self._published_frames.clear()
        if previous is not None:
            await self.remove_participant(previous, VoiceCloseReason.REPLACED)

    async def _forward_audio(self, speaker_id: UUID, peer_id: UUID, packet: AudioPacket) -> None:
        speaker = self._connected_by_user_id.get(speaker_id)
        if speaker is None or speaker.peer_id != peer_id:
            return
        # A muted client sends nothing, but a rider's privacy must not rest on that alone.
        if speaker.is_muted or speaker_id in self.host_muted_user_ids:
            return
        assignment = self._selector.select_slot(speaker_id, packet.level_db, packet.arrival_time_s)
        if assignment is None:
            return
        for listener in list(self._connected_by_user_id.values()):
            if listener is not speaker:
                await listener.peer.send_audio(packet, assignment)

    def _build_participants_frame(self) -> VoiceParticipantsFrame:
        return VoiceParticipantsFrame(
            participants=[
                VoiceParticipant(
                    user_id=participant.user_id,
                    is_muted=participant.is_muted,
                    is_muted_by_host=participant.user_id in self.host_muted_user_ids,
                )
                for participant in self._connected_by_user_id.values()
            ]
        )

    async def _publish_closure(
        self, user_id: UUID, peer_id: UUID, reason: VoiceCloseReason
    ) -> None:
        frame = VoiceClosedFrame(peer_id=peer_id, reason=reason)
        await self._publish_frame(frame, recipient_id=user_id)
