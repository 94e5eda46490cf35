from uuid import uuid4

import pytest

from byway.voice.speaker_selection import SpeakerSelector

MARTA, JORDI, NURIA, PAU = (uuid4() for _ in range(4))


def send_packets(selector, user_id, level_db, *, time_s=0.0):
    """Send enough packets for the smoothed level to settle, and return the last one's slot."""
    return [selector.select_slot(user_id, level_db, time_s) for _ in range(50)][-1]


@pytest.fixture
def selector():
    return SpeakerSelector()


@pytest.fixture
def full_selector(selector):
    send_packets(selector, MARTA, 20)
    send_packets(selector, JORDI, 35)
    send_packets(selector, NURIA, 25)
    return selector


def test_first_audible_packet_takes_a_free_slot(selector):
    assert selector.select_slot(MARTA, 50, 0.0).slot_index == 0


def test_quiet_packet_takes_no_slot(selector):
    assert selector.select_slot(MARTA, 51, 0.0) is None


def test_simultaneous_speakers_take_different_slots(selector):
    assignments = [selector.select_slot(user_id, 30, 0.0) for user_id in (MARTA, JORDI, NURIA)]

    assert [assignment.slot_index for assignment in assignments] == [0, 1, 2]


def test_speaker_keeps_the_assignment_through_a_short_pause(selector):
    assignment = selector.select_slot(MARTA, 30, 0.0)

    assert selector.select_slot(MARTA, 127, 0.5) == assignment


def test_silence_is_not_forwarded_after_the_release_delay(selector):
    selector.select_slot(MARTA, 30, 0.0)

    assert selector.select_slot(MARTA, 127, 0.7) is None


def test_speaker_who_sends_no_more_packets_stops_being_listed(selector):
    selector.select_slot(MARTA, 30, 0.0)
    selector.select_slot(JORDI, 30, 0.5)

    assert selector.get_speaker_ids(0.7) == [JORDI]


def test_speaking_again_after_the_release_is_a_new_assignment(selector):
    first_assignment = selector.select_slot(MARTA, 30, 0.0)

    assert selector.select_slot(MARTA, 30, 5.0).id != first_assignment.id


def test_clearly_louder_speaker_replaces_the_quietest(full_selector):
    assignment = send_packets(full_selector, PAU, 28)

    assert assignment.slot_index == 1
    assert full_selector.get_speaker_ids(0.0) == [MARTA, NURIA, PAU]


def test_slightly_louder_speaker_replaces_nobody(full_selector):
    assert send_packets(full_selector, PAU, 30) is None


def test_single_loud_packet_replaces_nobody(full_selector):
    assert full_selector.select_slot(PAU, 0, 0.0) is None


def test_removed_speaker_frees_the_slot(full_selector):
    full_selector.remove_speaker(MARTA)

    assert full_selector.select_slot(PAU, 50, 0.0).slot_index == 0
