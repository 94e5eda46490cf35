"""Demo courses: simulated recordings along computed routes, over invented terrain."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import uuid4

import numpy as np

from byway.common.geometry import FloatArray, calculate_step_distances_m, decode_polyline
from byway.resources import Resources
from dev.server.seed.itineraries import choose_itinerary, load_settlements
from dev.server.seed.riders import RidersByNickname
from dev.server.seed.tours import calculate_start_time


@dataclass(frozen=True)
class DemoCourse:
    owner: str
    name: str
    place_names: Sequence[str]
    days_ago: int
    is_public: bool = True


DEMO_COURSES = [
    DemoCourse("Marta", "Garraf coast at sunrise", ["Gavà", "Sitges", "Canyelles"], 19),
    DemoCourse("Oriol", "Vineyard sweepers", ["Gelida", "Vilafranca del Penedès", "Piera"], 12),
    DemoCourse("Laia", "Quiet way to the sea", ["Vallirana", "Olivella", "Sitges"], 8),
    DemoCourse("Pau", "Around Montserrat", ["Piera", "el Bruc", "Monistrol de Montserrat"], 5),
    DemoCourse("Jordi", "Ullastrell hairpins", ["Martorell", "Ullastrell", "Terrassa"], 3),
    DemoCourse(
        "Marta",
        "Ordal and Begues loop",
        ["Molins de Rei", "Vallirana", "Avinyonet del Penedès", "Begues", "Gavà"],
        6,
    ),
    DemoCourse(
        "Marta",
        "The long way home",
        ["Sant Cugat del Vallès", "Molins de Rei", "Corbera de Llobregat"],
        1,
        is_public=False,
    ),
]


def simulate_points(path: FloatArray, started_at: datetime) -> list[dict[str, float]]:
    steps_m = np.append(0, calculate_step_distances_m(path))
    offsets_m = np.cumsum(steps_m)
    speeds_mps = 16 + 4 * np.sin(offsets_m / 9000) + 3 * np.sin(offsets_m / 700)
    times_s = started_at.timestamp() + np.cumsum(steps_m / speeds_mps)
    # One pass in the middle of the ride, with smaller hills on it.
    altitudes_m = (
        140
        + 320 * np.sin(np.pi * offsets_m / offsets_m[-1]) ** 2
        + 70 * np.sin(offsets_m / 2300)
        + 14 * np.sin(offsets_m / 610)
    )
    return [
        {"lat": lat, "lon": lon, "ts": round(time_s * 1000), "alt": round(altitude_m)}
        for (lat, lon), time_s, altitude_m in zip(path.tolist(), times_s, altitudes_m, strict=True)
    ]


async def seed_courses(riders: RidersByNickname, resources: Resources) -> None:
    settlements = await load_settlements(resources)
    for demo_course in DEMO_COURSES:
        owner = riders[demo_course.owner]
        name, waypoints = await choose_itinerary(
            owner, settlements, demo_course.name, demo_course.place_names
        )
        route_request = {"points": [waypoint.model_dump() for waypoint in waypoints]}
        route = (await owner.post("/route", json=route_request)).raise_for_status().json()
        started_at = calculate_start_time(resources.get_current_time(), -demo_course.days_ago)
        course_id = str(uuid4())
        upload = {
            "id": course_id,
            "name": name,
            "startedAt": started_at.isoformat(),
            "points": simulate_points(decode_polyline(route["polyline"]), started_at),
        }
        (await owner.post("/courses", json=upload)).raise_for_status()
        update = {"isPublic": demo_course.is_public}
        (await owner.patch(f"/courses/{course_id}", json=update)).raise_for_status()
