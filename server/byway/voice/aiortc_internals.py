"""Every use of aiortc's and aioice's private attributes.

aiortc's public API decodes each inbound track and encodes it again for each listener, which
saturates a core at ten riders, and it has no setting for the address or port of a connection.
pyproject.toml pins aiortc for this module. Run tests/voice before changing that version.
"""

# ruff: noqa: SLF001
# mypy: disable-error-code="method-assign"

import asyncio
from collections.abc import Awaitable, Callable
from socket import socket

from aioice import Candidate
from aioice.candidate import candidate_foundation, candidate_priority
from aioice.ice import StunProtocol
from aiortc import RTCDtlsTransport, RTCRtpReceiver, RTCRtpSender
from aiortc.rtcrtpparameters import RTCRtpReceiveParameters
from aiortc.rtp import RtpPacket


def replace_candidate_gathering(
    transport: RTCDtlsTransport, bind_socket: Callable[[], socket], advertised_address: str
) -> None:
    """Gather one host candidate on the socket from `bind_socket`, not one per network interface."""
    connection = transport.transport._connection

    async def gather_candidate(
        component: int,
        addresses: list[str],
        timeout: int = 0,  # noqa: ASYNC109 (the signature is aioice's)
    ) -> list[Candidate]:
        udp_socket = bind_socket()
        port = udp_socket.getsockname()[1]
        _, protocol = await asyncio.get_running_loop().create_datagram_endpoint(
            lambda: StunProtocol(connection), sock=udp_socket
        )
        protocol.local_candidate = Candidate(
            foundation=candidate_foundation("host", "udp", advertised_address),
            component=component,
            transport="udp",
            priority=candidate_priority(component, "host"),
            host=advertised_address,
            port=port,
            type="host",
        )
        connection._protocols.append(protocol)
        return [protocol.local_candidate]

    connection.get_component_candidates = gather_candidate


def intercept_rtp_packets(
    receiver: RTCRtpReceiver, handle_packet: Callable[[RtpPacket], Awaitable[None]]
) -> None:
    """Pass each encoded packet to `handle_packet` ahead of the jitter buffer, and never decode."""
    start_receiver = receiver.receive
    record_packet = receiver._handle_rtp_packet

    async def start_without_decoder(parameters: RTCRtpReceiveParameters) -> None:
        await start_receiver(parameters)
        # Despite its name, this only stops the decoder thread.
        receiver._handle_disconnect()

    async def handle_and_record_packet(packet: RtpPacket, arrival_time_ms: int) -> None:
        await handle_packet(packet)
        # Feeds the receiver reports, from which the client decides to send error correction.
        await record_packet(packet, arrival_time_ms)

    receiver.receive = start_without_decoder
    receiver._handle_rtp_packet = handle_and_record_packet


def get_ssrc(sender: RTCRtpSender) -> int:
    return sender._ssrc


async def send_rtp_packet(transport: RTCDtlsTransport, serialized_packet: bytes) -> None:
    """Encrypt and send a packet. Raises ConnectionError unless the transport is connected."""
    await transport._send_rtp(serialized_packet)
