"""Voice from end to end: tour sockets, Redis, SFUs and real WebRTC peers."""

import asyncio
from contextlib import AsyncExitStack

import pytest
from sqlalchemy import update

from byway.tours.models import MemberStatus, Tour, TourMember, TourStatus
from byway.voice.sfu import Sfu
from byway.voice.storage import build_claim_key
from tests.voice.phone import Phone


class RunningSfu(Sfu):
    def __init__(self, resources):
        super().__init__(resources)
        self._task = asyncio.create_task(self.serve_rooms())

    async def stop_serving(self):
        self._task.cancel()
        await asyncio.wait([self._task])


@pytest.fixture
async def running_sfu(resources):
    sfu = RunningSfu(resources)
    yield sfu
    await sfu.stop_serving()


@pytest.fixture
async def start_second_sfu(resources):
    async with AsyncExitStack() as exit_stack:
        yield lambda: exit_stack.push_async_callback(RunningSfu(resources).stop_serving)


async def test_members_of_a_live_tour_hear_each_other(host, member):
    assert await member.speak_to(host) == [b"speech"]


async def test_speaker_is_announced(host, member, other_rider):
    await member.voice.send_audio(b"speech")

    assert (await host.socket.receive_frame("speaking"))["userIds"] == [other_rider.id]


async def test_muting_is_announced(host, member, rider, other_rider):
    await member.socket.send_frame(type="voice_mute", isMuted=True)

    await host.receive_participants()
    assert host.participants == [
        {"userId": rider.id, "isMuted": False, "isMutedByHost": False},
        {"userId": other_rider.id, "isMuted": True, "isMutedByHost": False},
    ]


async def test_offer_is_refused_before_the_ride(insert_tour, open_socket, rider, offer_sdp):
    socket = await open_socket(rider, (await insert_tour(rider)).id)

    await Phone(rider, socket, voice=None).send_offer(offer_sdp)

    assert (await socket.receive_frame("error"))["code"] == "tour_not_live"


async def test_only_the_host_mutes_other_riders(member, rider):
    await member.socket.send_frame(type="voice_host_mute", userId=rider.id, isMuted=True)

    assert (await member.socket.receive_frame("error"))["code"] == "forbidden"


async def test_host_mute_survives_a_move_to_another_sfu(
    host, member, other_rider, running_sfu, start_second_sfu, join_voice
):
    await host.socket.send_frame(type="voice_host_mute", userId=other_rider.id, isMuted=True)
    await host.receive_participants()
    start_second_sfu()

    await running_sfu.stop_serving()

    assert (await join_voice(other_rider)).participants == [
        {"userId": other_rider.id, "isMuted": False, "isMutedByHost": True}
    ]


@pytest.mark.parametrize("frame_type", ["voice_leave", "leave_ride"])
async def test_leaving_closes_the_connection(member, frame_type):
    await member.socket.send_frame(type=frame_type)

    assert await member.receive_close_reason() == "interrupted"


async def test_closing_the_socket_leaves_voice(host, member, rider):
    await member.socket.close()

    await host.receive_participants()
    assert host.participant_ids == [rider.id]


async def test_removal_from_the_tour_leaves_voice(host, member, live_tour, rider, other_rider):
    await rider.delete(f"/tours/{live_tour.id}/members/{other_rider.id}")

    await host.receive_participants()
    assert host.participant_ids == [rider.id]


async def test_sign_out_leaves_voice(host, member, rider, other_rider):
    await other_rider.delete("/auth/sessions/current")
    await host.receive_participants()

    assert host.participant_ids == [rider.id]


async def test_ending_the_ride_closes_the_connection(member, live_tour, rider):
    await rider.post(f"/tours/{live_tour.id}/finish")

    assert await member.receive_close_reason() == "interrupted"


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

    await running_sfu.remove_former_members()

    assert await member.receive_close_reason() == "interrupted"


async def test_membership_check_keeps_joined_members(host, member, running_sfu):
    await running_sfu.remove_former_members()

    assert await member.speak_to(host) == [b"speech"]


async def test_two_sfus_put_a_tour_in_one_room(start_second_sfu, join_voice, rider, other_rider):
    start_second_sfu()

    host, member = await join_voice(rider), await join_voice(other_rider)

    assert await member.speak_to(host) == [b"speech"]


async def test_stopping_sfu_tells_its_clients_to_reconnect(host, running_sfu):
    await running_sfu.stop_serving()

    assert await host.receive_close_reason() == "interrupted"


@pytest.mark.usefixtures("host")
async def test_claim_that_redis_lost_is_restored_with_an_expiry(running_sfu, resources, live_tour):
    await resources.redis.delete(build_claim_key(resources, live_tour.id))

    await running_sfu.renew_claims()

    assert 0 < await resources.redis.ttl(build_claim_key(resources, live_tour.id)) <= 5


async def test_room_closes_when_another_sfu_holds_the_claim(
    host, running_sfu, resources, live_tour
):
    await resources.redis.set(build_claim_key(resources, live_tour.id), "other SFU")

    await running_sfu.renew_claims()

    assert await host.receive_close_reason() == "interrupted"
