from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from byway.resources import Resources
from byway.tours.schemas import WaypointRequest
from dev.server.riders import Rider
from dev.server.seed.itineraries import choose_itinerary, load_settlements
from dev.server.seed.riders import RidersByNickname


@dataclass(frozen=True, kw_only=True)
class DemoTour:
    title: str
    description: str
    place_names: Sequence[str]
    days_from_now: int
    visibility: str = "public"
    host: str
    invitees: Sequence[str] = ()
    # On an invite-only tour, those who are not invited become join requests.
    joiners: Sequence[str] = ()
    host_actions: Sequence[str] = ()


DEMO_TOURS = [
    DemoTour(
        title="Garraf and Ordal bends",
        description="A relaxed pace with a coffee stop halfway. Arrive with a full tank.",
        place_names=["Gavà", "Begues", "Vallirana", "Corbera de Llobregat", "Gelida"],
        days_from_now=2,
        host="Marta",
        invitees=["Laia"],
        joiners=["Jordi", "Neus", "Pau", "Oriol"],
    ),
    DemoTour(
        title="Montserrat breakfast run",
        description="Up the mountain before the coaches arrive, and breakfast on the way down.",
        place_names=["Martorell", "Piera", "el Bruc", "Monistrol de Montserrat", "Terrassa"],
        days_from_now=3,
        host="Pau",
        joiners=["Laia", "Jordi", "Neus"],
    ),
    DemoTour(
        title="Penedès vineyard loop",
        description="Open, flowing roads between the vineyards. New riders are welcome.",
        place_names=["Vilafranca del Penedès", "Piera", "Masquefa", "Sant Sadurní d'Anoia"],
        days_from_now=9,
        host="Oriol",
        joiners=["Laia", "Jordi"],
    ),
    DemoTour(
        title="Back roads to the beach",
        description="Narrow and quiet, with some gravel in the corners. Lunch at the end.",
        place_names=["Molins de Rei", "Vallirana", "Olivella", "Sitges"],
        days_from_now=6,
        visibility="friends",
        host="Neus",
        invitees=["Marta"],
        joiners=["Laia", "Pau"],
    ),
    DemoTour(
        title="Scouting the club run",
        description="A small group, to check the road surface before we bring everyone.",
        place_names=["Sant Cugat del Vallès", "Terrassa", "Ullastrell", "Martorell", "Gelida"],
        days_from_now=13,
        visibility="invite_only",
        host="Marta",
        invitees=["Jordi", "Neus"],
        joiners=["Jordi", "Pau"],
    ),
    DemoTour(
        title="Over the Ordal pass",
        description="The classic climb, and back through the vineyards.",
        place_names=["Molins de Rei", "Vallirana", "Avinyonet del Penedès", "Begues"],
        days_from_now=-6,
        host="Marta",
        joiners=["Jordi", "Laia", "Neus"],
        host_actions=["start", "finish"],
    ),
    DemoTour(
        title="Coast road coffee run",
        description="Already rolling. Join the ride to see where everyone is.",
        place_names=["Castelldefels", "Sitges", "Vilanova i la Geltrú", "Canyelles"],
        days_from_now=0,
        host="Jordi",
        joiners=["Marta", "Neus", "Pau"],
        host_actions=["start"],
    ),
]


def calculate_start_time(now: datetime, days_from_now: int) -> datetime:
    start_of_hour = now.astimezone().replace(minute=0, second=0, microsecond=0)
    if days_from_now == 0:
        return start_of_hour
    return start_of_hour.replace(hour=9) + timedelta(days=days_from_now)


async def create_demo_tour(
    demo_tour: DemoTour, host: Rider, settlements: Sequence[WaypointRequest], now: datetime
) -> str:
    title, waypoints = await choose_itinerary(
        host, settlements, demo_tour.title, demo_tour.place_names
    )
    body = {
        "title": title,
        "description": demo_tour.description,
        "startAt": calculate_start_time(now, demo_tour.days_from_now).isoformat(),
        "visibility": demo_tour.visibility,
        "waypoints": [waypoint.model_dump() for waypoint in waypoints],
    }
    tour_id: str = (await host.post("/tours", json=body)).raise_for_status().json()["id"]
    return tour_id


async def seed_tours(riders: RidersByNickname, resources: Resources) -> None:
    settlements = await load_settlements(resources)
    for demo_tour in DEMO_TOURS:
        host = riders[demo_tour.host]
        tour_id = await create_demo_tour(demo_tour, host, settlements, resources.get_current_time())
        for nickname in demo_tour.invitees:
            body = {"userIds": [riders[nickname].id]}
            (await host.post(f"/tours/{tour_id}/invitations", json=body)).raise_for_status()
        for nickname in demo_tour.joiners:
            (await riders[nickname].post(f"/tours/{tour_id}/join")).raise_for_status()
        for action in demo_tour.host_actions:
            (await host.post(f"/tours/{tour_id}/{action}")).raise_for_status()
