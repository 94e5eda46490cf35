"""A room against real WebRTC peers, which also covers `aiortc_internals`."""

from ipaddress import IPv4Address
from uuid import uuid4

import pytest

from byway.voice.network import NetworkConfig
from byway.voice.room import Room
from byway.voice.schemas import VoiceOfferFrame
from tests.support.waiting import wait_until

LOOPBACK_ADDRESS = IPv4Address("127.0.0.1")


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
    async def send_offer_frame(user_id, sdp, socket_id=None, *, is_muted=False):
        frame = VoiceOfferFrame(type="voice_offer", peer_id=uuid4(), sdp=sdp, is_muted=is_muted)
        await room.answer_offer(user_id, socket_id or uuid4(), frame)

    return send_offer_frame


@pytest.fixture
def connect_client(room, create_voice_client, send_offer, latest_frames):
    """Open a peer connection, which the room admits at its next refresh."""

    async def negotiate_connection(user_id, socket_id=None, *, is_muted=False):
        client = create_voice_client()
        await send_offer(user_id, await client.create_offer(), socket_id, is_muted=is_muted)
        peer = room.get_participants()[-1].peer
        await client.accept_answer(latest_frames["voice_answer"].sdp)
        await wait_until(lambda: peer.is_connected)
        return client

    return negotiate_connection


@pytest.fixture
def join_room(room, connect_client):
    async def connect_and_admit(user_id, socket_id=None, *, is_muted=False):
        client = await connect_client(user_id, socket_id, is_muted=is_muted)
        await room.refresh_state()
        return client

    return connect_and_admit
