from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from byway.realtime.connection import CloseCode, Connection
from byway.realtime.events import AuthRevoked, build_auth_channel, build_tour_channel
from byway.realtime.room import TourRoom
from byway.realtime.subscriber import ChannelSubscriber
from byway.resources import Resources


class RoomHub:
    """The rooms of one API process. A room exists while its tour has a connection here."""

    def __init__(self, resources: Resources) -> None:
        self._resources = resources
        self._rooms: dict[UUID, TourRoom] = {}
        self._subscriber = ChannelSubscriber(resources.redis, self._close_all_connections)

    @asynccontextmanager
    async def join_room(self, tour_id: UUID, connection: Connection) -> AsyncIterator[TourRoom]:
        """Inside the block, `connection` misses no event of the tour without being closed."""
        tour_channel = build_tour_channel(self._resources, tour_id)
        auth_channel = build_auth_channel(self._resources)
        room = self._rooms.setdefault(tour_id, TourRoom(tour_id))
        room.connections.add(connection)
        try:
            await self._subscriber.add_subscription(auth_channel, self._handle_auth_event)
            await self._subscriber.add_subscription(tour_channel, room.handle_event)
            yield room
        finally:
            room.connections.remove(connection)
            if not room.connections:
                del self._rooms[tour_id]
                await self._subscriber.remove_subscription(tour_channel)

    async def close(self) -> None:
        await self._subscriber.close()

    def _list_connections(self) -> list[Connection]:
        return [connection for room in self._rooms.values() for connection in room.connections]

    def _handle_auth_event(self, event_json: bytes) -> None:
        event = AuthRevoked.model_validate_json(event_json)
        for connection in self._list_connections():
            if (
                connection.user_id == event.user_id
                or connection.auth_session_id == event.auth_session_id
            ):
                connection.request_close(CloseCode.UNAUTHENTICATED)

    def _close_all_connections(self) -> None:
        """A missed event may have been a removal, so every client must be authorized again."""
        for connection in self._list_connections():
            connection.request_close(CloseCode.TRY_AGAIN_LATER)
