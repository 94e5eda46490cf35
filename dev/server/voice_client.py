"""A real WebRTC peer on loopback that follows the voice protocol, for tests and benchmarks."""

import asyncio
import socket
from collections.abc import Callable
from functools import partial

from aiortc import RTCSessionDescription
from aiortc.rtcrtpparameters import RTCRtpHeaderExtensionParameters, RTCRtpParameters
from aiortc.rtp import HeaderExtensionsMap, RtpPacket
from aiortc.sdp import SessionDescription

from byway.voice import aiortc_internals
from byway.voice.peer import create_peer_connection
from byway.voice.rtp_rewriting import SAMPLES_PER_PACKET
from byway.voice.sdp import get_opus_payload_type
from byway.voice.speaker_selection import SLOT_COUNT

LOOPBACK_ADDRESS = "127.0.0.1"
CONNECT_TIMEOUT_S = 20
SPEECH_LEVEL_DB = 30


def bind_loopback_socket() -> socket.socket:
    udp_socket = socket.socket(type=socket.SOCK_DGRAM)
    udp_socket.bind((LOOPBACK_ADDRESS, 0))
    return udp_socket


class VoiceClient:
    """Sends and receives encoded packets without a codec, so hundreds fit in one process."""

    def __init__(self, handle_packet: Callable[[int, RtpPacket], None]) -> None:
        """`handle_packet` is called with the slot index and each received packet."""
        self.connection = create_peer_connection()
        self._handle_packet = handle_packet
        self._extensions_map = HeaderExtensionsMap()
        self._payload_type = 0
        self._sent_packet_count = 0

        self._transport = self.connection.addTransceiver("audio", "sendonly").sender.transport
        aiortc_internals.replace_candidate_gathering(
            self._transport, bind_loopback_socket, LOOPBACK_ADDRESS
        )
        for slot_index in range(SLOT_COUNT):
            aiortc_internals.intercept_rtp_packets(
                self.connection.addTransceiver("audio", "recvonly").receiver,
                partial(self._receive_packet, slot_index),
            )

    async def create_offer(self) -> str:
        await self.connection.setLocalDescription()
        return self.connection.localDescription.sdp

    async def accept_answer(self, sdp: str) -> None:
        """Return once the connection is open."""
        microphone_section = SessionDescription.parse(sdp).media[0]
        self._payload_type = get_opus_payload_type(microphone_section)
        extensions = [
            RTCRtpHeaderExtensionParameters(id=extension.id, uri=extension.uri)
            for extension in microphone_section.extmap
        ]
        self._extensions_map.configure(RTCRtpParameters(headerExtensions=extensions))

        states = asyncio.Queue[str]()
        self.connection.on(
            "connectionstatechange", lambda: states.put_nowait(self.connection.connectionState)
        )
        await self.connection.setRemoteDescription(RTCSessionDescription(sdp=sdp, type="answer"))
        async with asyncio.timeout(CONNECT_TIMEOUT_S):
            while await states.get() != "connected":
                pass

    async def send_audio(self, payload: bytes, sample_count: int = SAMPLES_PER_PACKET) -> None:
        self._sent_packet_count += 1
        packet = RtpPacket(
            payload_type=self._payload_type,
            sequence_number=self._sent_packet_count,
            timestamp=self._sent_packet_count * sample_count,
            ssrc=aiortc_internals.get_ssrc(self.connection.getSenders()[0]),
            payload=payload,
        )
        packet.extensions.audio_level = (True, SPEECH_LEVEL_DB)
        serialized_packet = packet.serialize(self._extensions_map)
        await aiortc_internals.send_rtp_packet(self._transport, serialized_packet)

    async def _receive_packet(self, slot_index: int, packet: RtpPacket) -> None:
        self._handle_packet(slot_index, packet)
