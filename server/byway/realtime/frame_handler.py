"""What the server does with each frame of an authorized rider."""

from byway.chat.schemas import ClientChatFrame
from byway.chat.service import send_message
from byway.common.errors import InvalidInputError
from byway.realtime.connection import CloseCode, Connection
from byway.realtime.frames import ClientFrame
from byway.realtime.positions import remove_position, store_position
from byway.realtime.room import TourRoom
from byway.realtime.schemas import (
    AuthFrame,
    LeaveRideFrame,
    LivePosition,
    PingFrame,
    PongFrame,
    PositionReportFrame,
)
from byway.resources import Resources
from byway.tours.errors import TourNotLiveError
from byway.tours.models import TourStatus
from byway.voice.signaling import VoiceSignaling


def get_server_time_ms(resources: Resources) -> int:
    return int(resources.get_current_time().timestamp() * 1000)


class FrameHandler:
    def __init__(
        self, resources: Resources, room: TourRoom, connection: Connection, *, is_host: bool
    ) -> None:
        self._resources = resources
        self._room = room
        self._connection = connection
        self._user_id = connection.user_id
        self._voice_signaling = VoiceSignaling(
            resources, tour_id=room.tour_id, user_id=self._user_id, is_host=is_host
        )
        self._has_stored_position = False

    async def handle_frame(self, frame: ClientFrame) -> None:
        match frame:
            case PositionReportFrame():
                self._require_live_tour()
                await self._store_position(frame)
            case PingFrame():
                server_time = get_server_time_ms(self._resources)
                self._connection.send_frame(PongFrame(server_time=server_time))
            case LeaveRideFrame():
                await self._voice_signaling.close()
                await self._remove_position()
            case ClientChatFrame():
                await self._send_message(frame)
            case AuthFrame():
                raise InvalidInputError("type: the socket is already authenticated", field="type")
            case _:
                self._require_live_tour()
                await self._voice_signaling.handle_frame(frame)

    async def close_voice_when_tour_ends(self) -> None:
        await self._room.tour_ended.wait()
        await self._voice_signaling.close()

    async def close(self) -> None:
        """The position of a rider who only lost the connection remains, as their last known one."""
        await self._voice_signaling.close()
        is_revoked = self._connection.close_code in (
            CloseCode.UNAUTHENTICATED,
            CloseCode.NOT_A_MEMBER,
        )
        if self._has_stored_position and (is_revoked or self._room.tour_ended.is_set()):
            await self._remove_position()

    def _require_live_tour(self) -> None:
        if self._room.status is not TourStatus.LIVE:
            raise TourNotLiveError(f"frame requires a live tour, but status={self._room.status}")

    async def _store_position(self, frame: PositionReportFrame) -> None:
        position = LivePosition(
            user_id=self._user_id,
            tour_id=self._room.tour_id,
            lat=frame.lat,
            lon=frame.lon,
            heading=frame.heading,
            speed_mps=frame.speed_mps,
            # A fix dated in the future would never become stale.
            ts=min(frame.ts, get_server_time_ms(self._resources)),
        )
        self._has_stored_position = True
        await store_position(self._resources, position)

    async def _remove_position(self) -> None:
        await remove_position(self._resources, self._room.tour_id, self._user_id)

    async def _send_message(self, frame: ClientChatFrame) -> None:
        async with self._resources.database.open_transaction() as session:
            await send_message(session, self._resources, self._room.tour_id, self._user_id, frame)
