"""The latest position of each rider, in one Redis hash per tour and nowhere else."""

from collections.abc import Awaitable
from typing import cast
from uuid import UUID

from byway.realtime.events import PositionRemoved, PositionStored, build_tour_channel
from byway.realtime.schemas import LivePosition
from byway.resources import Resources
from byway.tours.models import MAX_RIDE_DURATION


def build_positions_key(resources: Resources, tour_id: UUID) -> str:
    return resources.build_redis_key("tours", tour_id, "positions")


async def store_position(resources: Resources, position: LivePosition) -> None:
    key = build_positions_key(resources, position.tour_id)
    event = PositionStored(position=position)
    async with resources.redis.pipeline() as pipeline:
        pipeline.hset(key, str(position.user_id), position.model_dump_json())
        # Deletes the positions if Redis was unreachable when the ride ended.
        pipeline.expire(key, MAX_RIDE_DURATION)
        pipeline.publish(build_tour_channel(resources, position.tour_id), event.model_dump_json())
        await pipeline.execute()


async def remove_position(resources: Resources, tour_id: UUID, user_id: UUID) -> None:
    event = PositionRemoved(user_id=user_id)
    async with resources.redis.pipeline() as pipeline:
        pipeline.hdel(build_positions_key(resources, tour_id), str(user_id))
        pipeline.publish(build_tour_channel(resources, tour_id), event.model_dump_json())
        await pipeline.execute()


async def clear_positions(resources: Resources, tour_id: UUID) -> None:
    await resources.redis.delete(build_positions_key(resources, tour_id))


async def load_positions(resources: Resources, tour_id: UUID) -> list[LivePosition]:
    key = build_positions_key(resources, tour_id)
    # redis-py annotates its synchronous and asynchronous clients with one return type.
    values = await cast(Awaitable[list[bytes]], resources.redis.hvals(key))
    return [LivePosition.model_validate_json(value) for value in values]
