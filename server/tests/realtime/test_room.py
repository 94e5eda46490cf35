import json
from uuid import uuid4

import pytest

from byway.realtime.connection import MAX_QUEUED_FRAME_COUNT, Connection
from byway.realtime.events import PositionRemoved, PositionStored
from byway.realtime.room import TourRoom
from byway.realtime.schemas import LivePosition
from byway.tours.models import TourStatus

MARTA_ID = uuid4()
JORDI_ID = uuid4()


@pytest.fixture
def room():
    live_room = TourRoom(uuid4())
    live_room.advance_status(TourStatus.LIVE)
    return live_room


def add_connection(room):
    connection = Connection(user_id=uuid4(), auth_session_id=uuid4())
    room.connections.add(connection)
    return connection


def add_stalled_connection(room):
    connection = add_connection(room)
    for _ in range(MAX_QUEUED_FRAME_COUNT):
        connection.send_json("{}")
    return connection


def deliver_position(room, user_id, lat):
    position = LivePosition(
        user_id=user_id, tour_id=room.tour_id, lat=lat, lon=2, heading=None, speed_mps=None, ts=1
    )
    room.handle_event(PositionStored(position=position).model_dump_json())


async def receive_latitudes(connection):
    frame = json.loads(await connection.outbound_queue.get())
    return [position["lat"] for position in frame["positions"]]


async def test_one_frame_carries_latest_position_of_each_rider(room):
    connection = add_connection(room)

    deliver_position(room, MARTA_ID, lat=41.1)
    deliver_position(room, JORDI_ID, lat=41.2)
    deliver_position(room, MARTA_ID, lat=41.3)

    assert await receive_latitudes(connection) == [41.3, 41.2]


async def test_removal_discards_position_that_awaits_flush(room):
    deliver_position(room, MARTA_ID, lat=41.1)
    deliver_position(room, JORDI_ID, lat=41.2)

    room.handle_event(PositionRemoved(user_id=MARTA_ID).model_dump_json())

    assert await receive_latitudes(add_connection(room)) == [41.2]


async def test_stalled_connection_does_not_delay_others(room):
    add_stalled_connection(room)
    connection = add_connection(room)

    deliver_position(room, MARTA_ID, lat=41.1)

    assert await receive_latitudes(connection) == [41.1]


async def test_connection_whose_queue_overflows_is_closed(room):
    stalled_connection = add_stalled_connection(room)

    deliver_position(room, MARTA_ID, lat=41.1)
    await stalled_connection.close_requested.wait()

    assert stalled_connection.close_code == 1013


def test_outdated_status_does_not_reopen_finished_ride(room):
    room.advance_status(TourStatus.FINISHED)

    room.advance_status(TourStatus.LIVE)

    assert room.status == "finished"
