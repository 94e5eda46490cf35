"""The selective forwarding unit: the rooms that one process hosts, and their signaling.

Every process receives every signaling message. The first to claim a tour hosts its room, which
favours the least busy one, and the others ignore that tour until the claim expires.
"""

import asyncio
from collections.abc import Awaitable, Callable
from functools import partial
from uuid import UUID, uuid4

import structlog
from sqlalchemy import select

from byway.common.error_handlers import CONNECTION_ERROR_TYPES
from byway.realtime.publishing import publish_frame
from byway.realtime.subscriber import ChannelSubscriber
from byway.resources import Resources
from byway.tours.models import MemberStatus, Tour, TourMember, TourStatus
from byway.voice.network import NetworkConfig
from byway.voice.room import Room
from byway.voice.schemas import VoiceHostMuteFrame, VoiceLeaveFrame, VoiceMuteFrame, VoiceOfferFrame
from byway.voice.signaling import SignalingMessage, build_signaling_channel
from byway.voice.storage import (
    CLAIM_LIFETIME_S,
    claim_tour,
    load_host_mutes,
    release_tour,
    save_host_mutes,
)

# Also coalesces the `speaking` and `voice_participants` frames.
REFRESH_INTERVAL_S = 0.1
CLAIM_RENEWAL_INTERVAL_S = CLAIM_LIFETIME_S / 3
MEMBERSHIP_CHECK_INTERVAL_S = 5
RETRY_DELAY_S = 1

logger = structlog.get_logger()


async def repeat_operation(operation: Callable[[], Awaitable[None]], interval_s: float) -> None:
    """Run `operation` until cancelled. Its failures must not interrupt the audio of any room."""
    while True:
        await asyncio.sleep(interval_s)
        try:
            await operation()
        except CONNECTION_ERROR_TYPES as error:
            logger.warning("backing_service_unreachable", error=repr(error))
            await asyncio.sleep(RETRY_DELAY_S)
        except Exception:
            logger.exception("voice_operation_failed")


class Sfu:
    def __init__(self, resources: Resources) -> None:
        self._id = uuid4()
        self._resources = resources
        self._network = NetworkConfig.from_settings(resources.settings)
        self._rooms: dict[UUID, Room] = {}
        # Keeps a room that is still negotiating its first connection from being closed as empty.
        self._rooms_lock = asyncio.Lock()
        self._messages = asyncio.Queue[bytes]()
        self._subscription_ended = asyncio.Event()
        self._subscriber = ChannelSubscriber(resources.redis, self._subscription_ended.set)

    async def serve_rooms(self) -> None:
        try:
            async with asyncio.TaskGroup() as task_group:
                for operation, interval_s in (
                    (self._hold_subscription, 0),
                    (self._handle_next_message, 0),
                    (self._refresh_rooms, REFRESH_INTERVAL_S),
                    (self.renew_claims, CLAIM_RENEWAL_INTERVAL_S),
                    (self.remove_former_members, MEMBERSHIP_CHECK_INTERVAL_S),
                ):
                    task_group.create_task(repeat_operation(operation, interval_s))
        finally:
            await self._shut_down()

    async def renew_claims(self) -> None:
        """Close the rooms that are empty or that another process claimed while Redis was away."""
        for tour_id, room in list(self._rooms.items()):
            async with self._rooms_lock:
                if not room.get_participants() or not await self._claim_tour(tour_id):
                    del self._rooms[tour_id]
                    await room.close()

    async def remove_former_members(self) -> None:
        """Cover for a `voice_leave` that was lost with an API process or a Redis connection."""
        # Taken before the query, so that a rider who joins while it runs is not compared with it.
        snapshots = [
            (tour_id, room, room.get_participants()) for tour_id, room in self._rooms.items()
        ]
        if not snapshots:
            return
        async with self._resources.database.open_transaction() as session:
            rows = await session.execute(
                select(TourMember.tour_id, TourMember.user_id)
                .join(Tour)
                .where(
                    Tour.id.in_([tour_id for tour_id, _, _ in snapshots]),
                    Tour.status == TourStatus.LIVE,
                    TourMember.status == MemberStatus.JOINED,
                )
            )
        memberships = {(tour_id, user_id) for tour_id, user_id in rows}
        for tour_id, room, participants in snapshots:
            for participant in participants:
                if (tour_id, participant.user_id) not in memberships:
                    await room.remove_participant(participant)

    async def _hold_subscription(self) -> None:
        self._subscription_ended.clear()
        channel = build_signaling_channel(self._resources)
        await self._subscriber.add_subscription(channel, self._messages.put_nowait)
        await self._subscription_ended.wait()

    async def _handle_next_message(self) -> None:
        message = SignalingMessage.model_validate_json(await self._messages.get())
        async with self._rooms_lock:
            if message.tour_id not in self._rooms and isinstance(message.frame, VoiceOfferFrame):
                await self._open_room_if_unclaimed(message.tour_id)
            if room := self._rooms.get(message.tour_id):
                await self._apply_message(room, message)

    async def _apply_message(self, room: Room, message: SignalingMessage) -> None:
        match message.frame:
            case VoiceOfferFrame() as frame:
                await room.answer_offer(message.user_id, message.socket_id, frame)
            case VoiceMuteFrame() as frame:
                room.set_mute(message.socket_id, is_muted=frame.is_muted)
            case VoiceHostMuteFrame() as frame:
                room.set_host_mute(frame.user_id, is_muted=frame.is_muted)
                await save_host_mutes(self._resources, message.tour_id, room.host_muted_user_ids)
            case VoiceLeaveFrame():
                await room.remove_socket(message.socket_id)

    async def _open_room_if_unclaimed(self, tour_id: UUID) -> None:
        if await self._claim_tour(tour_id):
            self._rooms[tour_id] = Room(
                self._network,
                partial(publish_frame, self._resources, tour_id),
                await load_host_mutes(self._resources, tour_id),
            )

    async def _claim_tour(self, tour_id: UUID) -> bool:
        return await claim_tour(self._resources, tour_id, self._id)

    async def _refresh_rooms(self) -> None:
        await asyncio.gather(*(room.refresh_state() for room in self._rooms.values()))

    async def _shut_down(self) -> None:
        await self._subscriber.close()
        results = await asyncio.gather(
            *map(self._hand_over_room, self._rooms), return_exceptions=True
        )
        for error in filter(None, results):
            logger.warning("voice_room_handover_failed", error=repr(error))

    async def _hand_over_room(self, tour_id: UUID) -> None:
        """Release the claim first, so that another process can answer the clients' new offers."""
        try:
            await release_tour(self._resources, tour_id, self._id)
        finally:
            await self._rooms[tour_id].close()


async def run_sfu(resources: Resources) -> None:
    """Forward voice until cancelled."""
    await Sfu(resources).serve_rooms()
