"""The voice state that SFU processes share through Redis."""

from uuid import UUID

from pydantic import TypeAdapter

from byway.resources import Resources
from byway.tours.models import MAX_RIDE_DURATION

# How long a tour's riders wait for another process after theirs has crashed.
CLAIM_LIFETIME_S = 5

CLAIM_SCRIPT = """
local owner = redis.call('GET', KEYS[1])
if owner and owner ~= ARGV[1] then return 0 end
redis.call('SET', KEYS[1], ARGV[1], 'EX', ARGV[2])
return 1
"""
RELEASE_SCRIPT = """
if redis.call('GET', KEYS[1]) == ARGV[1] then redis.call('DEL', KEYS[1]) end
"""
USER_IDS_ADAPTER = TypeAdapter(set[UUID])


def build_claim_key(resources: Resources, tour_id: UUID) -> str:
    return resources.build_redis_key("voice", tour_id, "claim")


def build_host_mutes_key(resources: Resources, tour_id: UUID) -> str:
    return resources.build_redis_key("voice", tour_id, "host_mutes")


async def claim_tour(resources: Resources, tour_id: UUID, sfu_id: UUID) -> bool:
    """Acquire or renew the right to host a tour's room. Return False if another SFU holds it."""
    run_script = resources.redis.register_script(CLAIM_SCRIPT)
    key = build_claim_key(resources, tour_id)
    return bool(await run_script(keys=[key], args=[str(sfu_id), CLAIM_LIFETIME_S]))


async def release_tour(resources: Resources, tour_id: UUID, sfu_id: UUID) -> None:
    run_script = resources.redis.register_script(RELEASE_SCRIPT)
    await run_script(keys=[build_claim_key(resources, tour_id)], args=[str(sfu_id)])


async def load_host_mutes(resources: Resources, tour_id: UUID) -> set[UUID]:
    user_ids_json = await resources.redis.get(build_host_mutes_key(resources, tour_id))
    return USER_IDS_ADAPTER.validate_json(user_ids_json) if user_ids_json else set()


async def save_host_mutes(resources: Resources, tour_id: UUID, user_ids: set[UUID]) -> None:
    user_ids_json = USER_IDS_ADAPTER.dump_json(user_ids)
    key = build_host_mutes_key(resources, tour_id)
    await resources.redis.set(key, user_ids_json, ex=MAX_RIDE_DURATION)
