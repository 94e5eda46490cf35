import re

import pytest

from byway.voice.sdp import InvalidOfferError, add_opus_parameters, parse_offer


def test_clients_candidates_are_removed(offer_sdp):
    assert "a=candidate" in offer_sdp

    assert "candidate" not in parse_offer(offer_sdp).sdp


def test_opus_payload_type_is_the_clients(offer_sdp):
    assert parse_offer(offer_sdp).opus_payload_type == 96


@pytest.mark.parametrize(
    ("pattern", "replacement", "expected_message"),
    [
        pytest.param(r"m=audio \d+", "m=audio", "malformed", id="malformed"),
        pytest.param(r"(?s).*", "", "directions=", id="empty"),
        pytest.param("a=recvonly", "a=sendonly", "directions=", id="second microphone"),
        pytest.param("m=audio", "m=video", "does not offer audio/opus", id="video"),
        pytest.param("opus/48000", "L16/48000", "does not offer audio/opus", id="other codec"),
        pytest.param("a=group:BUNDLE.*\n", "", "bundles=", id="no bundle"),
        pytest.param("a=setup:.*\n", "", "no DTLS parameters", id="no encryption"),
    ],
)
def test_other_offer_is_rejected(offer_sdp, pattern, replacement, expected_message):
    with pytest.raises(InvalidOfferError, match=expected_message):
        parse_offer(re.sub(pattern, replacement, offer_sdp, count=1))


def test_answer_asks_for_error_correction_and_no_packets_during_silence():
    assert add_opus_parameters("a=rtpmap:111 opus/48000/2\r\n").splitlines() == [
        "a=rtpmap:111 opus/48000/2",
        "a=fmtp:111 useinbandfec=1;usedtx=1",
        "a=ptime:60",
    ]
