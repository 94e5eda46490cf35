import asyncio
from enum import IntEnum
from uuid import UUID

from byway.common.schemas import ApiModel

# About a minute of position frames. A client that is further behind is better off with a snapshot.
MAX_QUEUED_FRAME_COUNT = 256


class CloseCode(IntEnum):
    """Codes from 4000 up end in the HTTP status that has the same meaning."""

    NORMAL = 1000
    TRY_AGAIN_LATER = 1013
    UNAUTHENTICATED = 4401
    NOT_A_MEMBER = 4404


class Connection:
    """The outbound side of one socket. Sending never waits, so a stalled client delays nobody."""

    def __init__(self, user_id: UUID, auth_session_id: UUID) -> None:
        self.user_id = user_id
        self.auth_session_id = auth_session_id
        self.outbound_queue = asyncio.Queue[str](MAX_QUEUED_FRAME_COUNT)
        self.close_code = CloseCode.NORMAL
        self.close_requested = asyncio.Event()

    def send_frame(self, frame: ApiModel) -> None:
        self.send_json(frame.model_dump_json())

    def send_json(self, frame_json: str) -> None:
        if self.outbound_queue.full():
            self.request_close(CloseCode.TRY_AGAIN_LATER)
        if not self.close_requested.is_set():
            self.outbound_queue.put_nowait(frame_json)

    def request_close(self, close_code: CloseCode) -> None:
        if not self.close_requested.is_set():
            self.close_code = close_code
            self.close_requested.set()
