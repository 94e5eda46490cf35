import pytest
from aiortc.rtp import RtpPacket

from byway.voice.rtp_rewriting import AudioPacket, RtpRewriter


@pytest.fixture
def rewrite_packet():
    """Pass a packet through one rewriter, and parse the result with aiortc's own parser."""
    rewriter = RtpRewriter(ssrc=777, payload_type=111)

    def rewrite_and_parse(sequence_number, *, assignment_id=0, **overrides):
        fields = {
            "ssrc": 1,
            "timestamp": 0,
            "has_marker": False,
            "level_db": 30,
            "payload": b"opus",
            "arrival_time_s": 0.0,
        }
        packet = AudioPacket(sequence_number=sequence_number, **(fields | overrides))
        serialized_packet = rewriter.rewrite_packet(packet, assignment_id)
        return serialized_packet and RtpPacket.parse(serialized_packet)

    return rewrite_and_parse


def test_payload_is_sent_with_the_outbound_ssrc_and_payload_type(rewrite_packet):
    packet = rewrite_packet(500)

    assert (packet.ssrc, packet.payload_type, packet.payload) == (777, 111, b"opus")


@pytest.mark.parametrize(
    ("inbound_numbers", "expected_numbers"),
    [
        pytest.param([500, 501, 502], [1, 2, 3], id="in order"),
        pytest.param([500, 503], [1, 4], id="lost"),
        pytest.param([500, 502, 501], [1, 3, 2], id="reordered"),
        pytest.param([65535, 0, 1], [1, 2, 3], id="inbound wraparound"),
        pytest.param(
            [0, 30000, 60000, 65535, 0], [1, 30001, 60001, 0, 1], id="outbound wraparound"
        ),
    ],
)
def test_sequence_numbers_keep_their_distances(rewrite_packet, inbound_numbers, expected_numbers):
    packets = map(rewrite_packet, inbound_numbers)

    assert [packet.sequence_number for packet in packets] == expected_numbers


def test_timestamps_keep_their_distance_across_a_wraparound(rewrite_packet):
    rewrite_packet(500, timestamp=2**32 - 920)

    assert rewrite_packet(501, timestamp=1000).timestamp == 1920


@pytest.mark.parametrize("new_source", [{"assignment_id": 1}, {"ssrc": 2}])
def test_new_source_continues_after_the_highest_sequence_number(rewrite_packet, new_source):
    rewrite_packet(500)
    rewrite_packet(502)
    rewrite_packet(501)

    assert rewrite_packet(40000, **new_source).sequence_number == 4


@pytest.mark.parametrize(
    ("arrival_time_s", "expected_timestamp"),
    [pytest.param(12.0, 96_000, id="after a pause"), pytest.param(10.0, 2880, id="at once")],
)
def test_new_source_starts_after_the_previous_audio(
    rewrite_packet, arrival_time_s, expected_timestamp
):
    rewrite_packet(500, timestamp=123_456, arrival_time_s=10.0)

    packet = rewrite_packet(9, assignment_id=1, timestamp=42, arrival_time_s=arrival_time_s)

    assert packet.timestamp == expected_timestamp


def test_only_the_first_packet_of_a_source_is_marked(rewrite_packet):
    packets = [rewrite_packet(500), rewrite_packet(501), rewrite_packet(9, assignment_id=1)]

    assert [packet.marker for packet in packets] == [1, 0, 1]


def test_speakers_own_marker_is_kept(rewrite_packet):
    rewrite_packet(500)

    assert rewrite_packet(501, has_marker=True).marker == 1


def test_packet_from_before_the_assignment_is_dropped(rewrite_packet):
    rewrite_packet(500)
    rewrite_packet(9, assignment_id=1)

    assert rewrite_packet(8, assignment_id=1) is None
