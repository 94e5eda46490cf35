import asyncio
import threading
from uuid import uuid4

import pytest

from tests.support.waiting import POLL_INTERVAL_S

MARTA, JORDI, NURIA = (uuid4() for _ in range(3))


async def test_listeners_receive_the_encoded_payload_unchanged(join_room):
    marta, jordi, nuria = [await join_room(user_id) for user_id in (MARTA, JORDI, NURIA)]

    await marta.send_audio(b"not decodable")

    await jordi.wait_for_payload(b"not decodable")
    await nuria.wait_for_payload(b"not decodable")
    assert jordi.payloads == nuria.payloads == [b"not decodable"]


async def test_every_listener_of_a_large_room_receives_the_audio(join_room):
    speaker, *listeners = [await join_room(uuid4()) for _ in range(21)]

    await speaker.send_audio(b"speech")
    await asyncio.gather(*(listener.wait_for_payload(b"speech") for listener in listeners))

    assert [listener.payloads for listener in listeners] == [[b"speech"]] * 20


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


async def test_own_mute_stops_a_client_that_keeps_sending(join_room, room):
    socket_id = uuid4()
    jordi = await join_room(JORDI, socket_id)
    marta, nuria = await join_room(MARTA), await join_room(NURIA)
    room.set_mute(socket_id, is_muted=True)

    await jordi.send_audio(b"private")
    await nuria.send_audio(b"speech")

    await marta.wait_for_payload(b"speech")
    assert marta.payloads == [b"speech"]


async def test_rider_who_joined_muted_hears_the_others(join_room):
    marta, jordi = await join_room(MARTA, is_muted=True), await join_room(JORDI)

    await jordi.send_audio(b"speech")
    await marta.wait_for_payload(b"speech")

    assert marta.payloads == [b"speech"]


async def test_muted_connection_is_not_forwarded_as_the_unmuted_one_that_it_replaces(
    join_room, connect_client
):
    marta, _, nuria = [await join_room(user_id) for user_id in (MARTA, JORDI, NURIA)]
    jordi = await connect_client(JORDI, is_muted=True)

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


@pytest.mark.parametrize(("silence_s", "expected_user_ids"), [(0, [MARTA]), (1, [])])
async def test_rider_is_speaking_until_the_packets_stop(
    join_room, room, latest_frames, clock, silence_s, expected_user_ids
):
    marta, jordi = await join_room(MARTA), await join_room(JORDI)
    await marta.send_audio(b"speech")
    await jordi.wait_for_payload(b"speech")
    await room.refresh_state()

    clock.advance_time(seconds=silence_s)
    await room.refresh_state()

    assert latest_frames["speaking"].user_ids == expected_user_ids
