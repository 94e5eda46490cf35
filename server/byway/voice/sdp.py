"""Checks a client's session description, and completes the one that aiortc answers with."""

import re
from dataclasses import dataclass

from aiortc.sdp import MediaDescription, SessionDescription

from byway.voice.rtp_rewriting import OPUS_CLOCK_RATE_HZ, PACKET_DURATION_MS
from byway.voice.speaker_selection import SLOT_COUNT

OPUS_MIME_TYPE = "audio/opus"
# The microphone, then one section per slot, so nobody renegotiates when a rider joins.
OFFER_DIRECTIONS = ["sendonly"] + ["recvonly"] * SLOT_COUNT
OPUS_RTPMAP_PATTERN = re.compile(r"a=rtpmap:(\d+) opus/48000/2\r\n")


class InvalidOfferError(Exception):
    """The offer is malformed, or is not the one that the protocol specifies."""


@dataclass(frozen=True)
class Offer:
    sdp: str
    opus_payload_type: int


def parse_offer(sdp: str) -> Offer:
    """Validate an offer and remove its ICE candidates.

    The SFU learns the client's address from its connectivity checks, and so never sends to an
    address that a client merely named.
    """
    try:
        description = SessionDescription.parse(sdp)
    except ValueError as error:
        raise InvalidOfferError(f"sdp is malformed: {error}") from error

    validate_sections(description)
    payload_types = {get_opus_payload_type(section) for section in description.media}
    if len(payload_types) > 1:
        raise InvalidOfferError(f"sections use different Opus payload_types={payload_types}")
    for section in description.media:
        section.ice_candidates = []
        section.ice_candidates_complete = False
    return Offer(str(description), payload_types.pop())


def validate_sections(description: SessionDescription) -> None:
    directions = [section.direction for section in description.media]
    if directions != OFFER_DIRECTIONS:
        raise InvalidOfferError(f"directions={directions} differ from {OFFER_DIRECTIONS}")

    media_ids = [section.rtp.muxId for section in description.media]
    bundles = [group.items for group in description.group if group.semantic == "BUNDLE"]
    if bundles != [media_ids]:
        raise InvalidOfferError(f"bundles={bundles} are not one group of media_ids={media_ids}")

    for section in description.media:
        if section.port == 0 and not section.bundle_only:
            raise InvalidOfferError(f"section mid={section.rtp.muxId} is disabled by port=0")
        if section.dtls is None or not section.dtls.fingerprints:
            raise InvalidOfferError(f"section mid={section.rtp.muxId} has no DTLS parameters")


def get_opus_payload_type(section: MediaDescription) -> int:
    for codec in section.rtp.codecs:
        is_opus = codec.mimeType.lower() == OPUS_MIME_TYPE and codec.clockRate == OPUS_CLOCK_RATE_HZ
        if is_opus and codec.payloadType is not None:
            return codec.payloadType
    raise InvalidOfferError(f"section mid={section.rtp.muxId} does not offer {OPUS_MIME_TYPE}")


def add_opus_parameters(answer_sdp: str) -> str:
    """Ask the client for error correction, no packets during silence, and longer packets."""
    return OPUS_RTPMAP_PATTERN.sub(
        rf"\g<0>a=fmtp:\1 useinbandfec=1;usedtx=1\r\na=ptime:{PACKET_DURATION_MS}\r\n", answer_sdp
    )
