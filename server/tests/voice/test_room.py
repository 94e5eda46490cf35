"""A room against real WebRTC peers, which also covers `aiortc_internals`."""

import asyncio
import re
import socket
import threading
from ipaddress import IPv4Address
from uuid import uuid4

import pytest

from byway.voice.network import NetworkConfig
from byway.voice.room import Room
from byway.voice.schemas import VoiceOfferFrame
from tests.support.waiting import POLL_INTERVAL_S

LOOPBACK_ADDRESS = IPv4Address("127.0.0.1")
MARTA, JORDI, NURIA = (uuid4() for _ in range(3))


@pytest.fixture
def latest_frames():
    """The room's most recent frame of each type."""
    return {}


@pytest.fixture
def advertised_address():
    return LOOPBACK_ADDRESS


@pytest.fixture
async def room(latest_frames, advertised_address, clock):
    async def record_frame(frame, *, recipient_id=None):
        latest_frames[frame.type] = frame

    network = NetworkConfig(LOOPBACK_ADDRESS, advertised_address, range(40000, 50000))
    room = Room(network, record_frame, set(), lambda: clock.now.timestamp())
    yield room
    await room.close()


@pytest.fixture
def send_offer(room):
    async def send_offer_frame(user_id, sdp, socket_id=None):
        frame = VoiceOfferFrame(type="voice_offer", peer_id=uuid4(), sdp=sdp, is_muted=False)
        await room.answer_offer(user_id, socket_id or uuid4(), frame)

    return send_offer_frame


@pytest.fixture
def refresh_until(room):
    async def refresh_until_true(condition):
        async with asyncio.timeout(10):
            while not condition():
                await asyncio.sleep(POLL_INTERVAL_S)
                await room.refresh_state()
        await room.refresh_state()

    return refresh_until_true


@pytest.fixture
def join_room(room, create_voice_client, send_offer, latest_frames, refresh_until):
    async def connect_client(user_id, socket_id=None):
        client = create_voice_client()
        await send_offer(user_id, await client.create_offer(), socket_id)
        peer = room.get_participants()[-1].peer
        await client.accept_answer(latest_frames["voice_answer"].sdp)
        await refresh_until(lambda: peer.is_connected)
        return client

    return connect_client


def get_candidate_addresses(answer_frame):
    matches = re.findall(r"a=candidate:.* (\S+) (\d+) typ host", answer_frame.sdp)
    return {(host, int(port)) for host, port in matches}


async def test_listeners_receive_the_encoded_payload_unchanged(join_room):
    marta, jordi, nuria = [await join_room(user_id) for user_id in (MARTA, JORDI, NURIA)]

    await marta.send_audio(b"not decodable")

    await jordi.wait_for_payload(b"not decodable")
    await nuria.wait_for_payload(b"not decodable")
    assert jordi.payloads == nuria.payloads == [b"not decodable"]


async def test_speaker_does_not_receive_their_own_audio(join_room):
    marta, jordi = await join_room(MARTA), await join_room(JORDI)

    await marta.send_audio(b"question")
    await jordi.wait_for_payload(b"question")
    await jordi.send_audio(b"reply")

    await marta.wait_for_payload(b"reply")
    assert marta.payloads == [b"reply"]


async def test_three_of_four_speakers_are_forwarded_each_on_its_own_stream(join_room):
    listener, *speakers = [await join_room(uuid4()) for _ in range(5)]
    await speakers[0].send_audio(b"first")
    await listener.wait_for_payload(b"first")

    for speaker in speakers[1:]:
        await speaker.send_audio(b"other")
    await listener.wait_for_payload(b"other")
    await speakers[0].send_audio(b"last")

    await listener.wait_for_payload(b"last")
    assert listener.slot_indexes == [0, 1, 2, 0]


async def test_speaker_gets_the_receiver_reports_that_drive_error_correction(join_room):
    marta = await join_room(MARTA)

    await marta.send_audio(b"speech")

    reports = []
    async with asyncio.timeout(10):
        while not reports:
            await asyncio.sleep(POLL_INTERVAL_S)
            all_stats = (await marta.connection.getStats()).values()
            reports = [stats for stats in all_stats if stats.type == "remote-inbound-rtp"]
    assert reports[0].packetsLost == 0


async def test_no_decoder_thread_runs(join_room):
    await join_room(MARTA)

    assert "audio-decoder" not in [thread.name for thread in threading.enumerate()]


async def test_speaking_ends_when_the_packets_stop(join_room, room, latest_frames, clock):
    marta, jordi = await join_room(MARTA), await join_room(JORDI)
    await marta.send_audio(b"speech")
    await jordi.wait_for_payload(b"speech")
    await room.refresh_state()
    assert latest_frames["speaking"].user_ids == [MARTA]

    clock.advance_time(seconds=1)
    await room.refresh_state()

    assert latest_frames["speaking"].user_ids == []


async def test_unchanged_state_is_not_published_again(join_room, room, latest_frames):
    await join_room(MARTA)
    latest_frames.clear()

    await room.refresh_state()

    assert latest_frames == {}


async def test_own_mute_stops_a_client_that_keeps_sending(join_room, room):
    socket_id = uuid4()
    jordi = await join_room(JORDI, socket_id)
    marta, nuria = await join_room(MARTA), await join_room(NURIA)
    room.set_mute(socket_id, is_muted=True)

    await jordi.send_audio(b"private")
    await nuria.send_audio(b"speech")

    await marta.wait_for_payload(b"speech")
    assert marta.payloads == [b"speech"]


async def test_host_mute_stops_a_client_that_keeps_sending(join_room, room):
    marta, jordi, nuria = [await join_room(user_id) for user_id in (MARTA, JORDI, NURIA)]
    room.set_host_mute(JORDI, is_muted=True)

    await jordi.send_audio(b"wind noise")
    await nuria.send_audio(b"speech")

    await marta.wait_for_payload(b"speech")
    assert marta.payloads == [b"speech"]


async def test_lifting_a_host_mute_restores_forwarding(join_room, room):
    marta, jordi = await join_room(MARTA), await join_room(JORDI)
    room.set_host_mute(JORDI, is_muted=True)

    room.set_host_mute(JORDI, is_muted=False)
    await jordi.send_audio(b"speech")

    await marta.wait_for_payload(b"speech")
    assert marta.payloads == [b"speech"]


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
