"""The life cycle of one WebSocket: authorization, frames in both directions, and closing."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from uuid import UUID

import structlog
from starlette.websockets import WebSocket, WebSocketDisconnect, WebSocketDisconnected

from byway.auth.sessions import authenticate_token
from byway.common.error_handlers import CONNECTION_ERROR_TYPES
from byway.common.errors import (
    ApiError,
    InvalidInputError,
    NotFoundError,
    ServiceUnavailableError,
    UnauthenticatedError,
)
from byway.common.schemas import ApiModel
from byway.realtime.connection import CloseCode, Connection
from byway.realtime.frame_handler import FrameHandler, get_server_time_ms
from byway.realtime.frames import build_error_frame, parse_client_frame
from byway.realtime.hub import RoomHub
from byway.realtime.positions import load_positions
from byway.realtime.rate_limits import FrameRateLimiter
from byway.realtime.room import TourRoom
from byway.realtime.schemas import AuthFrame, PositionFrame, ReadyFrame
from byway.resources import Resources
from byway.tours.access import get_joined_tour
from byway.tours.models import TourStatus

AUTH_FRAME_TIMEOUT_S = 10
CLOSE_TIMEOUT_S = 1
CLOSE_CODE_BY_ERROR_TYPE = {
    InvalidInputError: CloseCode.UNAUTHENTICATED,
    UnauthenticatedError: CloseCode.UNAUTHENTICATED,
    NotFoundError: CloseCode.NOT_A_MEMBER,
}

logger = structlog.get_logger()


@contextmanager
def convert_connection_errors() -> Iterator[None]:
    try:
        yield
    except CONNECTION_ERROR_TYPES as error:
        logger.error("backing_service_unreachable", error=repr(error))
        raise ServiceUnavailableError("PostgreSQL or Redis is unreachable") from error


class TourSocket:
    def __init__(
        self,
        websocket: WebSocket,
        resources: Resources,
        hub: RoomHub,
        rate_limiter: FrameRateLimiter,
    ) -> None:
        self._websocket = websocket
        self._resources = resources
        self._hub = hub
        self._rate_limiter = rate_limiter
        self._frame_handling_lock = asyncio.Lock()

    async def serve_tour(self, tour_id: UUID) -> None:
        # A client can disconnect, or stop reading, at any point. Nothing is left to tell it then.
        with suppress(WebSocketDisconnect, WebSocketDisconnected, TimeoutError):
            await self._websocket.accept()
            try:
                token = await self._receive_token()
                with convert_connection_errors():
                    close_code = await self._serve_member(tour_id, token)
            except ApiError as error:
                await self._send_frame(build_error_frame(error))
                close_code = CLOSE_CODE_BY_ERROR_TYPE.get(type(error), CloseCode.TRY_AGAIN_LATER)
            async with asyncio.timeout(CLOSE_TIMEOUT_S):
                await self._websocket.close(close_code)

    async def _receive_token(self) -> str:
        async with asyncio.timeout(AUTH_FRAME_TIMEOUT_S):
            frame = parse_client_frame(await self._receive_frame_json())
        if not isinstance(frame, AuthFrame):
            raise UnauthenticatedError(f"first frame must have type=auth, not type={frame.type}")
        return frame.token

    async def _serve_member(self, tour_id: UUID, token: str) -> CloseCode:
        resources = self._resources
        async with resources.database.open_transaction() as session:
            auth_session = await authenticate_token(session, resources, token)
        connection = Connection(auth_session.user_id, auth_session.id)

        async with self._hub.join_room(tour_id, connection) as room:
            # Checked inside the room, so that a revocation is either read here or received there.
            async with resources.database.open_transaction() as session:
                user = (await authenticate_token(session, resources, token)).user
                tour = await get_joined_tour(session, tour_id, user.id)
            room.advance_status(tour.status)
            await self._send_initial_frames(room)

            is_host = tour.host_id == user.id
            handler = FrameHandler(resources, room, connection, is_host=is_host)
            try:
                await self._exchange_frames(connection, handler)
            finally:
                await handler.close()
        return connection.close_code

    async def _send_initial_frames(self, room: TourRoom) -> None:
        server_time = get_server_time_ms(self._resources)
        await self._send_frame(ReadyFrame(status=room.status, server_time=server_time))
        if room.status is TourStatus.LIVE:
            positions = await load_positions(self._resources, room.tour_id)
            await self._send_frame(PositionFrame(is_snapshot=True, positions=positions))

    async def _exchange_frames(self, connection: Connection, handler: FrameHandler) -> None:
        async with asyncio.TaskGroup() as task_group:
            tasks = [
                task_group.create_task(self._read_frames(connection, handler)),
                task_group.create_task(self._write_frames(connection)),
                task_group.create_task(handler.close_voice_when_tour_ends()),
            ]
            await connection.close_requested.wait()
            # Cancelling in the middle of a frame could commit a message without publishing it.
            async with self._frame_handling_lock:
                for task in tasks:
                    task.cancel()

    async def _read_frames(self, connection: Connection, handler: FrameHandler) -> None:
        while not connection.close_requested.is_set():
            try:
                frame_json = await self._receive_frame_json()
                self._rate_limiter.record_frame(connection.user_id)
                async with self._frame_handling_lock:
                    with convert_connection_errors():
                        await handler.handle_frame(parse_client_frame(frame_json))
            except ApiError as error:
                connection.send_frame(build_error_frame(error))
            except WebSocketDisconnect:
                connection.request_close(CloseCode.NORMAL)

    async def _write_frames(self, connection: Connection) -> None:
        try:
            while True:
                await self._websocket.send_text(await connection.outbound_queue.get())
        except WebSocketDisconnect:
            connection.request_close(CloseCode.NORMAL)

    async def _receive_frame_json(self) -> str | bytes:
        message = await self._websocket.receive()
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect(message["code"])
        frame_json: str | bytes = message.get("text") or message.get("bytes") or ""
        return frame_json

    async def _send_frame(self, frame: ApiModel) -> None:
        await self._websocket.send_text(frame.model_dump_json())
