"""Chooses the waypoints of demo tours in whichever region is imported."""

from collections.abc import Sequence
from random import Random

from sqlalchemy import select

from byway.common.geometry import calculate_distance_m
from byway.places.models import Place, PlaceKind
from byway.resources import Resources
from byway.tours.schemas import WaypointRequest
from dev.server.riders import Rider

WAYPOINT_COUNT = 4
MIN_WAYPOINT_SPACING_M = 5_000
MAX_ATTEMPT_COUNT = 30


async def load_settlements(resources: Resources) -> list[WaypointRequest]:
    kinds = [PlaceKind.CITY, PlaceKind.TOWN, PlaceKind.VILLAGE]
    async with resources.database.open_transaction() as session:
        places = await session.scalars(
            select(Place).where(Place.kind.in_(kinds)).order_by(Place.id)
        )
        return [WaypointRequest.model_validate(place) for place in places]


def calculate_spacing_m(first: WaypointRequest, second: WaypointRequest) -> float:
    return calculate_distance_m((first.lat, first.lon), (second.lat, second.lon))


def chain_nearby_settlements(
    start: WaypointRequest, settlements: Sequence[WaypointRequest]
) -> list[WaypointRequest]:
    waypoints = [start]
    candidates = settlements
    while len(waypoints) < WAYPOINT_COUNT:
        candidates = [
            candidate
            for candidate in candidates
            if calculate_spacing_m(waypoints[-1], candidate) >= MIN_WAYPOINT_SPACING_M
        ]
        if not candidates:
            break
        waypoints.append(min(candidates, key=lambda item: calculate_spacing_m(waypoints[-1], item)))
    return waypoints


async def find_routable_waypoints(
    rider: Rider, settlements: Sequence[WaypointRequest], random_seed: str
) -> list[WaypointRequest]:
    attempt_count = min(MAX_ATTEMPT_COUNT, len(settlements))
    for start in Random(random_seed).sample(settlements, attempt_count):
        waypoints = chain_nearby_settlements(start, settlements)
        points = [waypoint.model_dump() for waypoint in waypoints]
        if (await rider.post("/route", json={"points": points})).is_success:
            return waypoints
    raise LookupError(f"no demo route after {attempt_count=}; set SEED_DEMO_DATA=0")


async def choose_itinerary(
    rider: Rider, settlements: Sequence[WaypointRequest], title: str, place_names: Sequence[str]
) -> tuple[str, list[WaypointRequest]]:
    """In a region without `place_names`, return other places and a title to match."""
    settlement_by_name = {settlement.name: settlement for settlement in settlements}
    if all(name in settlement_by_name for name in place_names):
        return title, [settlement_by_name[name] for name in place_names]
    waypoints = await find_routable_waypoints(rider, settlements, random_seed=title)
    return f"{waypoints[0].name} to {waypoints[-1].name}"[:60], waypoints
