import pytest

from dev.server.voice_client import VoiceClient
from tests.support.waiting import wait_until


class RecordingVoiceClient(VoiceClient):
    def __init__(self):
        super().__init__(self._record_packet)
        self.payloads = []
        self.slot_indexes = []

    async def wait_for_payload(self, payload):
        await wait_until(lambda: payload in self.payloads)

    async def wait_until_closed(self):
        await wait_until(lambda: self.connection.connectionState == "closed")

    def _record_packet(self, slot_index, packet):
        self.slot_indexes.append(slot_index)
        self.payloads.append(packet.payload)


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
