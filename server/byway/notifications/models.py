from enum import StrEnum, auto


class NotificationType(StrEnum):
    FRIEND_REQUEST = auto()
    JOIN_REQUEST = auto()
    JOIN_APPROVED = auto()
    INVITATION = auto()
    CHAT = auto()
    TOUR_STARTED = auto()
    TOUR_CANCELLED = auto()
