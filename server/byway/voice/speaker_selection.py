"""Chooses the loudest speakers of a room from the audio level that each RTP packet declares.

Levels are decibels below full scale (RFC 6464): 0 is the loudest and 127 is silence.
"""

from dataclasses import dataclass
from itertools import count
from uuid import UUID

SLOT_COUNT = 3
MAX_AUDIBLE_LEVEL_DB = 50
# Longer than the pauses within a sentence.
RELEASE_DELAY_S = 0.6
# Keeps two speakers of similar loudness from taking a slot from each other.
TAKEOVER_MARGIN_DB = 6
LEVEL_SMOOTHING_FACTOR = 0.2


@dataclass(frozen=True)
class SlotAssignment:
    """One uninterrupted period in which a speaker's audio is forwarded on a slot."""

    id: int
    slot_index: int


@dataclass
class VoiceActivity:
    smoothed_level_db: float
    last_audible_time_s: float

    def has_expired(self, time_s: float) -> bool:
        return time_s - self.last_audible_time_s > RELEASE_DELAY_S


class SpeakerSelector:
    def __init__(self) -> None:
        self._activities: dict[UUID, VoiceActivity] = {}
        self._assignments: dict[UUID, SlotAssignment] = {}
        self._assignment_ids = count()

    def select_slot(self, user_id: UUID, level_db: int, time_s: float) -> SlotAssignment | None:
        """Record one packet's level, and return the slot to forward it on, if any."""
        self._release_expired_slots(time_s)
        if level_db <= MAX_AUDIBLE_LEVEL_DB:
            self._record_activity(user_id, level_db, time_s)
            if user_id not in self._assignments:
                self._request_slot(user_id)
        return self._assignments.get(user_id)

    def get_speaker_ids(self, time_s: float) -> list[UUID]:
        """Return the riders who hold a slot, in the order in which they started speaking."""
        return [
            user_id
            for user_id in self._assignments
            if not self._activities[user_id].has_expired(time_s)
        ]

    def remove_speaker(self, user_id: UUID) -> None:
        self._activities.pop(user_id, None)
        self._assignments.pop(user_id, None)

    def _release_expired_slots(self, time_s: float) -> None:
        for user_id in list(self._assignments):
            if self._activities[user_id].has_expired(time_s):
                self.remove_speaker(user_id)

    def _record_activity(self, user_id: UUID, level_db: int, time_s: float) -> None:
        activity = self._activities.get(user_id)
        if activity is None or activity.has_expired(time_s):
            # Starting at the threshold keeps a single loud packet from taking a slot over.
            activity = self._activities[user_id] = VoiceActivity(MAX_AUDIBLE_LEVEL_DB, time_s)
        level_change_db = level_db - activity.smoothed_level_db
        activity.smoothed_level_db += LEVEL_SMOOTHING_FACTOR * level_change_db
        activity.last_audible_time_s = time_s

    def _request_slot(self, user_id: UUID) -> None:
        if len(self._assignments) == SLOT_COUNT:
            quietest_id = max(self._assignments, key=self._get_level_db)
            if self._get_level_db(quietest_id) - self._get_level_db(user_id) < TAKEOVER_MARGIN_DB:
                return
            del self._assignments[quietest_id]
        used_indexes = {assignment.slot_index for assignment in self._assignments.values()}
        slot_index = min(set(range(SLOT_COUNT)) - used_indexes)
        self._assignments[user_id] = SlotAssignment(next(self._assignment_ids), slot_index)

    def _get_level_db(self, user_id: UUID) -> float:
        return self._activities[user_id].smoothed_level_db
