"""Runs Valhalla on a thread pool, and caches its results so that an edit recomputes two legs."""

import asyncio
import threading
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

from cachetools import LRUCache
from valhalla import Actor

from byway.routing.errors import RoadDataUnavailableError
from byway.routing.legs import LatLon, Leg, find_leg, find_road_point
from byway.routing.tiles import create_actor

MAX_CACHED_ROAD_POINT_COUNT = 10_000
MAX_CACHED_LEG_COUNT = 2_000


class ThreadActor(threading.local):
    """One actor per thread: an actor releases the GIL while it works, but is not thread-safe."""

    _actor: Actor
    _tile_directory: Path | None = None

    def get_actor(self, tile_directory: Path) -> Actor:
        if not tile_directory.is_dir():
            raise RoadDataUnavailableError("DATA_DIRECTORY lacks the tiles of the current import")
        if tile_directory != self._tile_directory:
            self._actor = create_actor(tile_directory)
            self._tile_directory = tile_directory
        return self._actor


class RoutingEngine:
    """Every call names its tile directory, so a new import takes effect without a restart."""

    def __init__(self, thread_count: int) -> None:
        self._executor = ThreadPoolExecutor(thread_count, thread_name_prefix="routing")
        self._thread_actor = ThreadActor()
        self._road_points = LRUCache[tuple[Path, LatLon], LatLon | None](
            MAX_CACHED_ROAD_POINT_COUNT
        )
        self._legs = LRUCache[tuple[Path, LatLon, LatLon], Leg | None](MAX_CACHED_LEG_COUNT)

    async def snap_to_road(self, tile_directory: Path, point: LatLon) -> LatLon | None:
        key = (tile_directory, point)
        if key not in self._road_points:
            self._road_points[key] = await self._run_with_actor(
                tile_directory, lambda actor: find_road_point(actor, point)
            )
        return self._road_points[key]

    async def compute_leg(self, tile_directory: Path, start: LatLon, end: LatLon) -> Leg | None:
        key = (tile_directory, start, end)
        if key not in self._legs:
            self._legs[key] = await self._run_with_actor(
                tile_directory, lambda actor: find_leg(actor, start, end)
            )
        return self._legs[key]

    def close(self) -> None:
        self._executor.shutdown(wait=False, cancel_futures=True)

    async def _run_with_actor[ResultT](
        self, tile_directory: Path, operation: Callable[[Actor], ResultT]
    ) -> ResultT:
        return await asyncio.get_running_loop().run_in_executor(
            self._executor, lambda: operation(self._thread_actor.get_actor(tile_directory))
        )
