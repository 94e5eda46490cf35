import pytest

from tests.voice.phone import Phone, RecordingVoiceClient


@pytest.fixture
async def create_voice_client():
    clients = []

    def create_and_track():
        clients.append(RecordingVoiceClient())
        return clients[-1]

    yield create_and_track
    for client in clients:
        await client.connection.close()


@pytest.fixture
async def offer_sdp(create_voice_client):
    return await create_voice_client().create_offer()


@pytest.fixture
def join_voice(running_sfu, live_tour, open_socket, create_voice_client):
    """Each test module defines how its `running_sfu` runs."""

    async def connect_phone(rider):
        phone = Phone(rider, await open_socket(rider, live_tour.id), create_voice_client())
        await phone.join_voice()
        return phone

    return connect_phone


@pytest.fixture
async def host(join_voice, rider):
    return await join_voice(rider)


@pytest.fixture
async def member(join_voice, host, other_rider):
    phone = await join_voice(other_rider)
    # Each arrival is announced with both frames, which a test must not mistake for its own.
    await host.receive_participants()
    await host.socket.receive_frame("speaking")
    return phone
