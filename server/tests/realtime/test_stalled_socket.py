import secrets

from byway.common.schemas import ApiModel
from byway.realtime.publishing import publish_frame

# 20 MB of random text fills the kernel's buffers and then the connection's queue.
FILLER_FRAME_COUNT = 500
FILLER_FRAME_BYTES = 40_000


class FillerFrame(ApiModel):
    type: str = "filler"
    text: str


async def test_stalled_socket_does_not_delay_other_members(
    resources, live_tour, host_socket, member_socket, send_position
):
    member_socket.websocket.transport.pause_reading()
    filler_frame = FillerFrame(text=secrets.token_urlsafe(FILLER_FRAME_BYTES))
    for _ in range(FILLER_FRAME_COUNT):
        await publish_frame(resources, live_tour.id, filler_frame)
        await host_socket.receive_frame("filler")

    await send_position(host_socket, lat=41.31)
    frame = await host_socket.receive_frame("position")
    member_socket.websocket.transport.abort()

    assert frame["positions"][0]["lat"] == 41.31
