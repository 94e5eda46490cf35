import asyncio
import re
import socket
from ipaddress import IPv4Address
from uuid import uuid4

import pytest

from tests.support.waiting import POLL_INTERVAL_S

MARTA, JORDI = uuid4(), uuid4()


@pytest.fixture
def refresh_until(room):
    async def refresh_until_true(condition):
        async with asyncio.timeout(10):
            while not condition():
                await asyncio.sleep(POLL_INTERVAL_S)
                await room.refresh_state()
        await room.refresh_state()

    return refresh_until_true


def get_candidate_addresses(answer_frame):
    matches = re.findall(r"a=candidate:.* (\S+) (\d+) typ ", answer_frame.sdp)
    return {(host, int(port)) for host, port in matches}


async def test_unchanged_state_is_not_published_again(join_room, room, latest_frames):
    await join_room(MARTA)
    latest_frames.clear()

    await room.refresh_state()

    assert latest_frames == {}


async def test_second_connection_replaces_the_riders_first(join_room, latest_frames):
    first_client = await join_room(MARTA)

    await join_room(MARTA)

    await first_client.wait_until_closed()
    assert latest_frames["voice_closed"].reason == "replaced"


async def test_reconnected_rider_is_sent_the_participants(join_room, latest_frames):
    await join_room(MARTA)
    latest_frames.clear()

    await join_room(MARTA)

    assert [item.user_id for item in latest_frames["voice_participants"].participants] == [MARTA]


async def test_abandoned_offer_does_not_replace_a_connection(join_room, send_offer, offer_sdp):
    marta, jordi = await join_room(MARTA), await join_room(JORDI)

    await send_offer(MARTA, offer_sdp)
    await jordi.send_audio(b"speech")

    await marta.wait_for_payload(b"speech")
    assert marta.payloads == [b"speech"]


async def test_repeated_offers_of_one_socket_hold_one_port(room, send_offer, offer_sdp):
    socket_id = uuid4()

    await send_offer(MARTA, offer_sdp, socket_id)
    await send_offer(MARTA, offer_sdp, socket_id)

    assert len(room.get_participants()) == 1


async def test_stale_socket_does_not_remove_its_successor(join_room, room):
    stale_socket_id = uuid4()
    await join_room(MARTA, stale_socket_id)
    await join_room(MARTA)

    await room.remove_socket(stale_socket_id)

    assert [participant.user_id for participant in room.get_participants()] == [MARTA]


async def test_client_that_never_connects_is_removed(room, send_offer, offer_sdp, clock):
    await send_offer(MARTA, offer_sdp)

    clock.advance_time(seconds=21)
    await room.refresh_state()

    assert room.get_participants() == []


async def test_client_that_closes_its_connection_is_removed(
    join_room, room, refresh_until, latest_frames
):
    marta = await join_room(MARTA)

    await marta.connection.close()

    await refresh_until(lambda: not room.get_participants())
    assert latest_frames["voice_participants"].participants == []


async def test_leaving_releases_the_port(join_room, room, latest_frames):
    socket_id = uuid4()
    await join_room(MARTA, socket_id)
    [address] = get_candidate_addresses(latest_frames["voice_answer"])

    await room.remove_socket(socket_id)

    with socket.socket(type=socket.SOCK_DGRAM) as udp_socket:
        udp_socket.bind(address)
        assert udp_socket.getsockname() == address


@pytest.mark.parametrize("advertised_address", [IPv4Address("127.0.0.2")])
async def test_answer_names_only_the_advertised_address(send_offer, offer_sdp, latest_frames):
    await send_offer(MARTA, offer_sdp)

    [(host, _)] = get_candidate_addresses(latest_frames["voice_answer"])
    assert host == "127.0.0.2"


@pytest.mark.parametrize(
    ("pattern", "replacement"),
    [
        pytest.param("a=sendonly.*\n", "", id="no microphone"),
        pytest.param("a=ice-pwd.*\n", "", id="no ICE password"),
        pytest.param("a=rtcp-mux.*\n", "", id="no RTCP multiplexing"),
        pytest.param("opus/48000", "opus/8000", id="other clock rate"),
        pytest.param(r"m=audio \d+", "m=audio 0", id="disabled sections"),
    ],
)
async def test_invalid_offer_is_refused(send_offer, offer_sdp, latest_frames, pattern, replacement):
    await send_offer(MARTA, re.sub(pattern, replacement, offer_sdp))

    assert latest_frames["voice_closed"].reason == "invalid_offer"
