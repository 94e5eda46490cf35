import asyncio
from contextlib import suppress
from uuid import uuid4

from dev.server.voice_client import VoiceClient
from tests.support.waiting import wait_until

ANSWER_TIMEOUT_S = 1
JOIN_TIMEOUT_S = 60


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


class Phone:
    """A rider's tour socket and WebRTC peer."""

    def __init__(self, rider, socket, voice):
        self.rider = rider
        self.socket = socket
        self.voice = voice
        self.participants = []

    @property
    def participant_ids(self):
        return [participant["userId"] for participant in self.participants]

    async def join_voice(self):
        """Repeat the offer until an SFU answers, as the app does."""
        offer_sdp = await self.voice.create_offer()
        answer_sdp = None
        async with asyncio.timeout(JOIN_TIMEOUT_S):
            while answer_sdp is None:
                with suppress(TimeoutError):
                    answer_sdp = await self._request_answer(offer_sdp)
        await self.voice.accept_answer(answer_sdp)
        while self.rider.id not in self.participant_ids:
            await self.receive_participants()

    async def send_offer(self, sdp):
        peer_id = str(uuid4())
        await self.socket.send_frame(type="voice_offer", peerId=peer_id, sdp=sdp, isMuted=False)
        return peer_id

    async def receive_participants(self):
        self.participants = (await self.socket.receive_frame("voice_participants"))["participants"]

    async def receive_close_reason(self):
        frame = await self.socket.receive_frame("voice_closed")
        await self.voice.wait_until_closed()
        return frame["reason"]

    async def speak_to(self, listener):
        """Send one packet, and return everything that `listener` has received once it arrives."""
        await self.voice.send_audio(b"speech")
        await listener.voice.wait_for_payload(b"speech")
        return listener.voice.payloads

    async def _request_answer(self, offer_sdp):
        peer_id = await self.send_offer(offer_sdp)
        async with asyncio.timeout(ANSWER_TIMEOUT_S):
            while True:
                answer = await self.socket.receive_frame("voice_answer")
                if answer["peerId"] == peer_id:
                    return answer["sdp"]
