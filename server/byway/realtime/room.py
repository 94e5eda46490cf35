import asyncio
from uuid import UUID

from byway.realtime.connection import CloseCode, Connection
from byway.realtime.events import (
    FramePublished,
    MembershipRevoked,
    PositionRemoved,
    PositionStored,
    StatusChanged,
    tour_event_adapter,
)
from byway.realtime.schemas import (
    LivePosition,
    PositionFrame,
    PositionRemovedFrame,
    TourStatusFrame,
)
from byway.tours.models import ACTIVE_TOUR_STATUSES, TourStatus

POSITION_FLUSH_INTERVAL_S = 0.25
STATUS_SEQUENCE = (TourStatus.PLANNED, TourStatus.LIVE, TourStatus.FINISHED, TourStatus.CANCELLED)


class TourRoom:
    """Turns the events of one tour into frames for its connections in this process."""

    def __init__(self, tour_id: UUID) -> None:
        self.tour_id = tour_id
        self.status = TourStatus.PLANNED
        self.tour_ended = asyncio.Event()
        self.connections: set[Connection] = set()
        self._pending_positions: dict[UUID, LivePosition] = {}
        self._flush_timer: asyncio.TimerHandle | None = None

    def advance_status(self, status: TourStatus) -> None:
        """Keep the later status, because a query's result can arrive after a newer event."""
        self.status = max(self.status, status, key=STATUS_SEQUENCE.index)
        if self.status not in ACTIVE_TOUR_STATUSES:
            self.tour_ended.set()

    def handle_event(self, event_json: bytes) -> None:
        match tour_event_adapter.validate_json(event_json):
            case PositionStored(position=position):
                self._buffer_position(position)
            case FramePublished() as event:
                for connection in self.connections:
                    if event.is_addressed_to(connection.user_id):
                        connection.send_json(event.frame_json)
            case PositionRemoved(user_id=user_id) if self.status is TourStatus.LIVE:
                self._pending_positions.pop(user_id, None)
                self._broadcast_json(PositionRemovedFrame(user_id=user_id).model_dump_json())
            case StatusChanged(status=status):
                self.advance_status(status)
                self._broadcast_json(TourStatusFrame(status=self.status).model_dump_json())
            case MembershipRevoked(user_id=user_id):
                for connection in self.connections:
                    if connection.user_id == user_id:
                        connection.request_close(CloseCode.NOT_A_MEMBER)

    def _buffer_position(self, position: LivePosition) -> None:
        self._pending_positions[position.user_id] = position
        if self._flush_timer is None:
            self._schedule_flush()

    def _schedule_flush(self) -> None:
        self._flush_timer = asyncio.get_running_loop().call_later(
            POSITION_FLUSH_INTERVAL_S, self._flush_positions
        )

    def _flush_positions(self) -> None:
        positions = list(self._pending_positions.values())
        self._pending_positions.clear()
        self._flush_timer = None
        if positions and self.status is TourStatus.LIVE:
            # Compressing a frame for each socket of a large group takes most of an interval. If
            # the next one began only afterwards, each frame would be larger and later than this.
            self._schedule_flush()
            frame = PositionFrame(is_snapshot=False, positions=positions)
            self._broadcast_json(frame.model_dump_json())

    def _broadcast_json(self, frame_json: str) -> None:
        for connection in self.connections:
            connection.send_json(frame_json)
