"""All frames of the tour socket, in each direction."""

from typing import Annotated

from pydantic import Field, TypeAdapter, ValidationError

from byway.chat.schemas import ClientChatFrame, ServerChatFrame
from byway.common.errors import ApiError, InvalidInputError
from byway.realtime.schemas import (
    AuthFrame,
    ErrorFrame,
    LeaveRideFrame,
    MembersChangedFrame,
    PingFrame,
    PongFrame,
    PositionFrame,
    PositionRemovedFrame,
    PositionReportFrame,
    ReadyFrame,
    TourStatusFrame,
)
from byway.voice.schemas import ClientVoiceFrame, ServerVoiceFrame

type ClientFrame = Annotated[
    AuthFrame
    | PingFrame
    | PositionReportFrame
    | LeaveRideFrame
    | ClientChatFrame
    | ClientVoiceFrame,
    Field(discriminator="type"),
]

type ServerFrame = Annotated[
    ReadyFrame
    | PongFrame
    | PositionFrame
    | PositionRemovedFrame
    | TourStatusFrame
    | MembersChangedFrame
    | ErrorFrame
    | ServerChatFrame
    | ServerVoiceFrame,
    Field(discriminator="type"),
]

client_frame_adapter = TypeAdapter[ClientFrame](ClientFrame)


def parse_client_frame(frame_json: str | bytes) -> ClientFrame:
    try:
        return client_frame_adapter.validate_json(frame_json)
    except ValidationError as error:
        problem = error.errors()[0]
        # The first element is the frame's type.
        field = ".".join(map(str, problem["loc"][1:])) or "frame"
        # The cause is suppressed because its text contains the frame's token or coordinates.
        raise InvalidInputError(f"{field}: {problem['msg']}", field=field) from None


def build_error_frame(error: ApiError) -> ErrorFrame:
    return ErrorFrame.model_validate(error.build_body())
