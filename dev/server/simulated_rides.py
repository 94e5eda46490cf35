"""Moves the demo riders along a live tour, so that one person can try a group ride."""

import asyncio
import itertools
import math
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

import numpy as np
from fastapi import APIRouter, FastAPI, Request
from pydantic import Field
from sqlalchemy import select

from byway.auth.dependencies import CurrentUser
from byway.common.dependencies import ResourcesDependency
from byway.common.geometry import calculate_step_distances_m, decode_polyline
from byway.common.schemas import ApiModel
from byway.realtime.frame_handler import get_server_time_ms
from byway.realtime.positions import store_position
from byway.realtime.schemas import LivePosition
from byway.resources import Resources
from byway.tours.access import get_joined_tour, load_route, select_joined_member_ids
from byway.tours.membership import get_or_add_member, start_membership
from byway.tours.models import MemberStatus, Tour, TourStatus
from byway.users.errors import NicknameTakenError
from dev.server.riders import create_signed_in_rider
from dev.server.seed.riders import BIKE_MODEL_BY_NICKNAME, build_demo_email

POSITION_INTERVAL_S = 3
# Where each demo rider is along the route, relative to the real one.
RIDER_OFFSETS_M = (320, -260, 680, -620, 1040, -980)


class SimulatedRideRequest(ApiModel):
    speed_mps: Annotated[float, Field(ge=0)]


async def add_demo_members(app: FastAPI, tour_id: UUID, real_user_id: UUID) -> list[UUID]:
    """Join the demo riders other than `real_user_id`, whatever the tour's visibility."""
    resources: Resources = app.state.resources
    riders = []
    for nickname in BIKE_MODEL_BY_NICKNAME:
        # Without the demo content, a real rider may have taken the nickname.
        with suppress(NicknameTakenError):
            riders.append(await create_signed_in_rider(app, nickname, build_demo_email(nickname)))
    user_ids = [rider.user.id for rider in riders if rider.user.id != real_user_id]
    async with resources.database.open_transaction() as session:
        tour = await session.get_one(Tour, tour_id, with_for_update=True)
        for user_id in user_ids:
            member = await get_or_add_member(session, tour, user_id)
            if member.status is not MemberStatus.JOINED:
                await start_membership(session, resources, tour, member)
    return user_ids


class RoutePath:
    """Gives the position and heading at a distance along a route, clamped to its ends."""

    def __init__(self, polyline: str) -> None:
        self._path = decode_polyline(polyline)
        self._offsets_m = np.append(0, calculate_step_distances_m(self._path).cumsum())
        self.length_m = float(self._offsets_m[-1])

    def interpolate_point(self, offset_m: float) -> list[float]:
        return [float(np.interp(offset_m, self._offsets_m, degrees)) for degrees in self._path.T]

    def calculate_heading(self, offset_m: float) -> float:
        lat, lon = self.interpolate_point(offset_m)
        next_lat, next_lon = self.interpolate_point(offset_m + 1)
        eastward_degrees = (next_lon - lon) * math.cos(math.radians(lat))
        return math.degrees(math.atan2(eastward_degrees, next_lat - lat)) % 360


async def move_riders(
    resources: Resources, tour: Tour, user_ids: list[UUID], speed_mps: float
) -> None:
    route = RoutePath(tour.route_polyline)

    def build_position(user_id: UUID, offset_m: float) -> LivePosition:
        lat, lon = route.interpolate_point(offset_m)
        is_moving = 0 < offset_m < route.length_m
        return LivePosition(
            user_id=user_id,
            tour_id=tour.id,
            lat=lat,
            lon=lon,
            heading=route.calculate_heading(offset_m) if is_moving else None,
            speed_mps=speed_mps if is_moving else 0,
            ts=get_server_time_ms(resources),
        )

    for group_offset_m in itertools.count(0, speed_mps * POSITION_INTERVAL_S):
        async with resources.database.open_transaction() as session:
            status = await session.scalar(select(Tour.status).where(Tour.id == tour.id))
            joined_user_ids = set(await session.scalars(select_joined_member_ids(tour.id)))
        if status is not TourStatus.LIVE:
            return
        for user_id, offset_m in zip(user_ids, RIDER_OFFSETS_M, strict=False):
            if user_id in joined_user_ids:
                await store_position(resources, build_position(user_id, group_offset_m + offset_m))
        await asyncio.sleep(POSITION_INTERVAL_S)


def create_router() -> APIRouter:
    task_by_tour_id: dict[UUID, asyncio.Task[None]] = {}

    @asynccontextmanager
    async def lifespan(_app: FastAPI) -> AsyncIterator[None]:
        try:
            yield
        finally:
            for task in task_by_tour_id.values():
                task.cancel()

    router = APIRouter(prefix="/dev/tours/{tour_id}/simulated-ride", lifespan=lifespan)

    @router.delete("", status_code=HTTPStatus.NO_CONTENT)
    async def stop_simulated_ride(tour_id: UUID) -> None:
        """The riders keep their last positions, as if they had lost signal."""
        if task := task_by_tour_id.pop(tour_id, None):
            task.cancel()

    @router.put("", status_code=HTTPStatus.NO_CONTENT)
    async def start_simulated_ride(
        tour_id: UUID,
        body: SimulatedRideRequest,
        request: Request,
        user: CurrentUser,
        resources: ResourcesDependency,
    ) -> None:
        async with resources.database.open_transaction() as session:
            tour = await get_joined_tour(session, tour_id, user.id)
            await load_route(session, tour)
        user_ids = await add_demo_members(request.app, tour_id, user.id)
        await stop_simulated_ride(tour_id)
        task_by_tour_id[tour_id] = asyncio.create_task(
            move_riders(resources, tour, user_ids, body.speed_mps)
        )

    return router
