"""Stamp tours over places of whichever region is imported."""

from dataclasses import dataclass
from datetime import timedelta
from random import Random

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from byway.places.models import Place, PlaceKind
from byway.resources import Resources
from byway.stamps.models import StampSpot
from byway.stamps.schemas import StampSpotDraft, StampTourDraft
from byway.stamps.stamp_tours import create_stamp_tour
from dev.server.riders import Rider
from dev.server.seed.riders import RidersByNickname

STAMP_TOUR_AGE = timedelta(days=90)
CHECK_IN_INTERVAL = timedelta(days=6)


@dataclass(frozen=True, kw_only=True)
class DemoStampTour:
    title: str
    description: str
    place_kinds: list[PlaceKind]
    max_spot_count: int
    stamp_count_by_nickname: dict[str, int]


DEMO_STAMP_TOURS = [
    DemoStampTour(
        title="Coffee stops",
        description="Terraces with room for the whole group and a view of the bikes.",
        place_kinds=[PlaceKind.CAFE],
        max_spot_count=3,
        stamp_count_by_nickname={"Marta": 3, "Neus": 1},
    ),
    DemoStampTour(
        title="Worth the climb",
        description="The best views of the region, each at the top of a good road.",
        place_kinds=[PlaceKind.VIEWPOINT],
        max_spot_count=8,
        stamp_count_by_nickname={"Jordi": 3},
    ),
    DemoStampTour(
        title="Hill towns",
        description="Town squares worth the detour. Collect them in any order.",
        place_kinds=[PlaceKind.TOWN, PlaceKind.VILLAGE],
        max_spot_count=5,
        stamp_count_by_nickname={"Marta": 2, "Pau": 4},
    ),
]


async def choose_spots(session: AsyncSession, demo_tour: DemoStampTour) -> list[StampSpotDraft]:
    statement = select(Place).where(Place.kind.in_(demo_tour.place_kinds)).order_by(Place.id)
    places = (await session.scalars(statement)).all()
    sample = Random(demo_tour.title).sample(places, min(demo_tour.max_spot_count, len(places)))
    return [
        StampSpotDraft(name=place.name[:60], lat=place.lat, lon=place.lon)
        for place in sorted(sample, key=lambda place: place.lat)
    ]


async def seed_check_ins(rider: Rider, resources: Resources, spots: list[StampSpot]) -> None:
    for spot in spots:
        created_at = resources.get_current_time() - CHECK_IN_INTERVAL * (len(spots) - spot.order)
        body = {
            "lat": spot.lat,
            "lon": spot.lon,
            "accuracyM": 5,
            "createdAt": created_at.isoformat(),
        }
        (await rider.post(f"/stamp-spots/{spot.id}/check-ins", json=body)).raise_for_status()


async def seed_stamps(riders: RidersByNickname, resources: Resources) -> None:
    for demo_tour in DEMO_STAMP_TOURS:
        # Only an operator creates stamp tours, so the API has no route for it.
        async with resources.database.open_transaction() as session:
            spots = await choose_spots(session, demo_tour)
            if not spots:
                continue
            stamp_tour = await create_stamp_tour(
                session,
                StampTourDraft(
                    title=demo_tour.title, description=demo_tour.description, spots=spots
                ),
            )
            stamp_tour.created_at -= STAMP_TOUR_AGE
        for nickname, stamp_count in demo_tour.stamp_count_by_nickname.items():
            await seed_check_ins(riders[nickname], resources, stamp_tour.spots[:stamp_count])
