from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from fastapi import APIRouter, FastAPI, WebSocket

from byway.common.dependencies import ResourcesDependency
from byway.realtime.hub import RoomHub
from byway.realtime.rate_limits import FrameRateLimiter
from byway.realtime.tour_socket import TourSocket


@asynccontextmanager
async def open_room_hub(app: FastAPI) -> AsyncIterator[None]:
    app.state.room_hub = RoomHub(app.state.resources)
    app.state.frame_rate_limiter = FrameRateLimiter(app.state.resources)
    try:
        yield
    finally:
        await app.state.room_hub.close()


router = APIRouter(tags=["realtime"], lifespan=open_room_hub)


@router.websocket("/tours/{tour_id}/socket")
async def serve_tour_socket(
    tour_id: UUID, websocket: WebSocket, resources: ResourcesDependency
) -> None:
    state = websocket.app.state
    tour_socket = TourSocket(websocket, resources, state.room_hub, state.frame_rate_limiter)
    await tour_socket.serve_tour(tour_id)
