"""Voice from end to end: tour sockets, Redis, SFUs and real WebRTC peers."""

import asyncio
from dataclasses import dataclass
from uuid import uuid4

import pytest
from sqlalchemy import update

from byway.tours.models import MemberStatus, Tour, TourMember, TourStatus
from byway.voice.sfu import Sfu
from byway.voice.signaling import get_signaling_channel
from byway.voice.storage import get_claim_key
from dev.server.voice_client import VoiceClient
from tests.realtime.fixtures import TourSocket
from tests.support.waiting import POLL_INTERVAL_S


@dataclass
class RunningSfu:
    sfu: Sfu
    task: asyncio.Task

    async def stop(self):
        self.task.cancel()
        await asyncio.wait([self.task])


@dataclass
class Phone:
    socket: TourSocket
    voice: VoiceClient
    # The participants when this phone joined.
    participants: list

    async def receive_participants(self):
        return (await self.socket.receive_frame("voice_participants"))["participants"]


@pytest.fixture
async def tour(insert_tour, rider, other_rider):
    return await insert_tour(rider, status="live", members=[other_rider])


@pytest.fixture
async def start_sfu(resources):
    running_sfus = []

    async def count_subscribers():
        [(_, count)] = await resources.redis.pubsub_numsub(get_signaling_channel(resources))
        return count

    async def start_and_wait_for_subscription():
        sfu = Sfu(resources)
        running_sfus.append(RunningSfu(sfu, asyncio.create_task(sfu.run())))
        async with asyncio.timeout(10):
            while await count_subscribers() < len(running_sfus):  # noqa: ASYNC110 (no event exists)
                await asyncio.sleep(POLL_INTERVAL_S)
        return running_sfus[-1]

    yield start_and_wait_for_subscription
    for running_sfu in running_sfus:
        await running_sfu.stop()


@pytest.fixture
async def running_sfu(start_sfu):
    return await start_sfu()


@pytest.fixture
def join_voice(running_sfu, tour, open_socket, create_voice_client):
    async def connect_phone(rider):
        phone = Phone(await open_socket(rider, tour.id), create_voice_client(), [])
        await send_offer(phone.socket, await phone.voice.create_offer())
        answer = await phone.socket.receive_frame("voice_answer")
        await phone.voice.accept_answer(answer["sdp"])
        while rider.id not in get_user_ids(phone.participants):
            phone.participants = await phone.receive_participants()
        return phone

    return connect_phone


@pytest.fixture
async def host(join_voice, rider):
    return await join_voice(rider)


@pytest.fixture
async def member(join_voice, host, other_rider):
    phone = await join_voice(other_rider)
    # Each arrival is announced with both frames, which the tests must not take for their own.
    await host.receive_participants()
    await host.socket.receive_frame("speaking")
    return phone


async def send_offer(socket, sdp):
    await socket.send_frame(type="voice_offer", peerId=str(uuid4()), sdp=sdp, isMuted=True)


def get_user_ids(participants):
    return [participant["userId"] for participant in participants]


async def assert_audio_is_forwarded(speaker, listener):
    await speaker.voice.send_audio(b"speech")
    await listener.voice.wait_for_payload(b"speech")
    assert listener.voice.payloads == [b"speech"]


async def assert_connection_is_closed(phone):
    assert (await phone.socket.receive_frame("voice_closed"))["reason"] == "interrupted"
    await phone.voice.wait_until_closed()


async def test_members_of_a_live_tour_hear_each_other(host, member):
    await assert_audio_is_forwarded(member, host)


async def test_speaker_is_announced(host, member, other_rider):
    await member.voice.send_audio(b"speech")

    assert (await host.socket.receive_frame("speaking"))["userIds"] == [other_rider.id]


async def test_unmuting_is_announced(host, member, rider, other_rider):
    await member.socket.send_frame(type="voice_mute", isMuted=False)

    assert await host.receive_participants() == [
        {"userId": rider.id, "isMuted": True, "isMutedByHost": False},
        {"userId": other_rider.id, "isMuted": False, "isMutedByHost": False},
    ]


async def test_offer_is_refused_before_the_ride(insert_tour, open_socket, rider, offer_sdp):
    socket = await open_socket(rider, (await insert_tour(rider)).id)

    await send_offer(socket, offer_sdp)

    assert (await socket.receive_frame("error"))["code"] == "ride_not_live"


async def test_only_the_host_mutes_other_riders(member, rider):
    await member.socket.send_frame(type="voice_host_mute", userId=rider.id, isMuted=True)

    assert (await member.socket.receive_frame("error"))["code"] == "forbidden"


async def test_host_mute_survives_a_move_to_another_sfu(
    host, member, other_rider, running_sfu, start_sfu, join_voice
):
    await host.socket.send_frame(type="voice_host_mute", userId=other_rider.id, isMuted=True)
    await host.receive_participants()
    await start_sfu()

    await running_sfu.stop()

    assert (await join_voice(other_rider)).participants == [
        {"userId": other_rider.id, "isMuted": True, "isMutedByHost": True}
    ]


@pytest.mark.parametrize("frame_type", ["voice_leave", "leave_ride"])
async def test_leaving_closes_the_connection(member, frame_type):
    await member.socket.send_frame(type=frame_type)

    await assert_connection_is_closed(member)


async def test_closing_the_socket_leaves_voice(host, member, rider):
    await member.socket.close()

    assert get_user_ids(await host.receive_participants()) == [rider.id]


async def test_removal_from_the_tour_leaves_voice(host, member, tour, rider, other_rider):
    await rider.delete(f"/tours/{tour.id}/members/{other_rider.id}")

    assert get_user_ids(await host.receive_participants()) == [rider.id]


async def test_ending_the_ride_closes_the_connection(member, tour, rider):
    await rider.post(f"/tours/{tour.id}/finish")

    await assert_connection_is_closed(member)


@pytest.mark.parametrize(
    "statement",
    [
        pytest.param(update(TourMember).values(status=MemberStatus.REMOVED), id="removal"),
        pytest.param(update(Tour).values(status=TourStatus.FINISHED), id="end of the ride"),
    ],
)
async def test_change_whose_event_was_lost_closes_the_connection(
    member, running_sfu, resources, statement
):
    async with resources.database.open_transaction() as session:
        await session.execute(statement)

    await running_sfu.sfu.remove_former_members()

    await assert_connection_is_closed(member)


async def test_membership_check_keeps_joined_members(host, member, running_sfu):
    await running_sfu.sfu.remove_former_members()

    await assert_audio_is_forwarded(member, host)


async def test_two_sfus_put_a_tour_in_one_room(start_sfu, join_voice, rider, other_rider):
    await start_sfu()

    host, member = await join_voice(rider), await join_voice(other_rider)

    await assert_audio_is_forwarded(member, host)


async def test_stopping_sfu_tells_its_clients_to_reconnect(host, running_sfu):
    await running_sfu.stop()

    await assert_connection_is_closed(host)


@pytest.mark.usefixtures("host")
async def test_claim_that_redis_lost_is_restored_with_an_expiry(running_sfu, resources, tour):
    await resources.redis.delete(get_claim_key(resources, tour.id))

    await running_sfu.sfu.renew_claims()

    assert 0 < await resources.redis.ttl(get_claim_key(resources, tour.id)) <= 5


async def test_room_closes_when_another_sfu_holds_the_claim(host, running_sfu, resources, tour):
    await resources.redis.set(get_claim_key(resources, tour.id), "other SFU")

    await running_sfu.sfu.renew_claims()

    await assert_connection_is_closed(host)
