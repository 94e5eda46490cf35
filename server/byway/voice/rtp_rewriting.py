"""Turns the packets of successive speakers into one continuous RTP stream (RFC 3550)."""

from dataclasses import dataclass
from struct import Struct

OPUS_CLOCK_RATE_HZ = 48_000
# The packet duration that the SFU's answer asks clients for.
PACKET_DURATION_MS = 60
SAMPLES_PER_PACKET = OPUS_CLOCK_RATE_HZ * PACKET_DURATION_MS // 1000

SEQUENCE_NUMBER_MODULUS = 2**16
TIMESTAMP_MODULUS = 2**32
# Version and flags, marker bit and payload type, sequence number, timestamp, SSRC.
RTP_HEADER = Struct("!BBHLL")
RTP_VERSION_BITS = 0x80
MARKER_BIT = 0x80


@dataclass(frozen=True, slots=True)
class AudioPacket:
    ssrc: int
    sequence_number: int
    timestamp: int
    has_marker: bool
    level_db: int
    payload: bytes
    arrival_time_s: float


def subtract_sequence_numbers(minuend: int, subtrahend: int) -> int:
    """Return the signed distance between two sequence numbers, which wrap around."""
    half_range = SEQUENCE_NUMBER_MODULUS // 2
    return (minuend - subtrahend + half_range) % SEQUENCE_NUMBER_MODULUS - half_range


class RtpRewriter:
    """Writes one outbound stream.

    Within a slot assignment the offsets are constant, so the listener's decoder sees the speaker's
    packet loss and reordering, and can apply error correction.
    """

    def __init__(self, *, ssrc: int, payload_type: int) -> None:
        self._ssrc = ssrc
        self._payload_type = payload_type
        self._source: tuple[int, int] | None = None
        self._sequence_offset = 0
        self._timestamp_offset = 0
        # An index is an outbound sequence number that does not wrap around.
        self._first_index = 0
        self._latest_index = 0
        self._latest_timestamp = 0
        self._latest_arrival_time_s: float | None = None

    def rewrite_packet(self, packet: AudioPacket, assignment_id: int) -> bytes | None:
        """Return the serialized outbound packet, or None if it must be dropped."""
        source = (assignment_id, packet.ssrc)
        is_new_source = source != self._source
        if is_new_source:
            self._source = source
            self._rebase_offsets(packet)

        index = self._latest_index + subtract_sequence_numbers(
            packet.sequence_number + self._sequence_offset, self._latest_index
        )
        if index < self._first_index:
            # The previous source used this index, and SRTP must never encrypt with one twice.
            return None
        timestamp = (packet.timestamp + self._timestamp_offset) % TIMESTAMP_MODULUS
        if index > self._latest_index:
            self._latest_index = index
            self._latest_timestamp = timestamp
            self._latest_arrival_time_s = packet.arrival_time_s

        marker_bit = MARKER_BIT if is_new_source or packet.has_marker else 0
        header = RTP_HEADER.pack(
            RTP_VERSION_BITS,
            marker_bit | self._payload_type,
            index % SEQUENCE_NUMBER_MODULUS,
            timestamp,
            self._ssrc,
        )
        return header + packet.payload

    def _rebase_offsets(self, first_packet: AudioPacket) -> None:
        self._first_index = self._latest_index + 1
        self._sequence_offset = self._first_index - first_packet.sequence_number

        first_timestamp = 0
        if self._latest_arrival_time_s is not None:
            elapsed_s = first_packet.arrival_time_s - self._latest_arrival_time_s
            elapsed_samples = round(elapsed_s * OPUS_CLOCK_RATE_HZ)
            first_timestamp = self._latest_timestamp + max(elapsed_samples, SAMPLES_PER_PACKET)
        self._timestamp_offset = first_timestamp - first_packet.timestamp
