"""The SFU's end of one rider's WebRTC connection."""

from collections.abc import Awaitable, Callable
from contextlib import suppress

from aiortc import (
    RTCBundlePolicy,
    RTCConfiguration,
    RTCPeerConnection,
    RTCRtpCodecCapability,
    RTCRtpTransceiver,
    RTCSessionDescription,
)
from aiortc.rtp import RtpPacket

from byway.voice import aiortc_internals
from byway.voice.network import NetworkConfig
from byway.voice.rtp_rewriting import OPUS_CLOCK_RATE_HZ, AudioPacket, RtpRewriter
from byway.voice.sdp import OPUS_MIME_TYPE, InvalidOfferError, Offer, add_opus_parameters
from byway.voice.speaker_selection import SLOT_COUNT, SlotAssignment

# aiortc waits indefinitely for a client that never sends a connectivity check.
CONNECT_TIMEOUT_S = 20
SILENCE_LEVEL_DB = 127
OPUS_CAPABILITY = RTCRtpCodecCapability(
    mimeType=OPUS_MIME_TYPE, clockRate=OPUS_CLOCK_RATE_HZ, channels=2
)


def create_peer_connection() -> RTCPeerConnection:
    # Without the empty list, aiortc contacts a public STUN server.
    return RTCPeerConnection(
        RTCConfiguration(iceServers=[], bundlePolicy=RTCBundlePolicy.MAX_BUNDLE)
    )


class Peer:
    def __init__(
        self,
        offer: Offer,
        network: NetworkConfig,
        handle_audio: Callable[[AudioPacket], Awaitable[None]],
        get_time_s: Callable[[], float],
    ) -> None:
        self._offer = offer
        self._handle_audio = handle_audio
        self._get_time_s = get_time_s
        self._connect_deadline_s = get_time_s() + CONNECT_TIMEOUT_S
        self._connection = create_peer_connection()

        receiver = self._add_transceiver("recvonly").receiver
        senders = [self._add_transceiver("sendonly").sender for _ in range(SLOT_COUNT)]
        self._transport = receiver.transport
        self._rewriters = [
            RtpRewriter(
                ssrc=aiortc_internals.get_ssrc(sender), payload_type=offer.opus_payload_type
            )
            for sender in senders
        ]
        aiortc_internals.intercept_rtp_packets(receiver, self._receive_packet)
        aiortc_internals.replace_candidate_gathering(
            self._transport, network.bind_socket, str(network.advertised_address)
        )

    @property
    def is_connected(self) -> bool:
        return self._connection.connectionState == "connected"

    @property
    def has_ended(self) -> bool:
        if self._connection.connectionState in ("new", "connecting"):
            return self._get_time_s() > self._connect_deadline_s
        return not self.is_connected

    async def create_answer(self) -> str:
        """Bind a port, start waiting for the client, and return the answer's SDP."""
        try:
            await self._connection.setRemoteDescription(
                RTCSessionDescription(sdp=self._offer.sdp, type="offer")
            )
        except ValueError as error:
            raise InvalidOfferError(str(error)) from error
        await self._connection.setLocalDescription()
        return add_opus_parameters(self._connection.localDescription.sdp)

    async def send_audio(self, packet: AudioPacket, assignment: SlotAssignment) -> None:
        rewriter = self._rewriters[assignment.slot_index]
        if serialized_packet := rewriter.rewrite_packet(packet, assignment.id):
            # A listener that is still connecting, or has just disconnected, misses the packet.
            with suppress(ConnectionError):
                await aiortc_internals.send_rtp_packet(self._transport, serialized_packet)

    async def close(self) -> None:
        await self._connection.close()

    def _add_transceiver(self, direction: str) -> RTCRtpTransceiver:
        transceiver = self._connection.addTransceiver("audio", direction)
        transceiver.setCodecPreferences([OPUS_CAPABILITY])
        return transceiver

    async def _receive_packet(self, packet: RtpPacket) -> None:
        # The voice activity flag is ignored, because libwebrtc sets it on every packet.
        _, level_db = packet.extensions.audio_level or (False, SILENCE_LEVEL_DB)
        await self._handle_audio(
            AudioPacket(
                ssrc=packet.ssrc,
                sequence_number=packet.sequence_number,
                timestamp=packet.timestamp,
                has_marker=bool(packet.marker),
                level_db=level_db,
                payload=packet.payload,
                arrival_time_s=self._get_time_s(),
            )
        )
