"""Factories that insert tours and members directly, so that a test needs no road data."""

from datetime import timedelta

import pytest

from byway.common.geometry import encode_polyline
from byway.invitations.models import Invitation, InvitationStatus
from byway.tours.models import (
    MemberRole,
    MemberStatus,
    Tour,
    TourMember,
    TourStatus,
    TourVisibility,
    Waypoint,
    WaypointKind,
)

ROUTE_POLYLINE = encode_polyline([(41.306, 2.001), (41.32, 1.97), (41.332, 1.922)])


@pytest.fixture
def insert_member(resources, clock):
    async def insert_with_status(tour, rider, status="joined"):
        async with resources.database.open_transaction() as session:
            stored_tour = await session.get_one(Tour, tour.id)
            member = TourMember(
                tour_id=tour.id,
                user_id=rider.user.id,
                role=MemberRole.HOST if rider.user.id == tour.host_id else MemberRole.RIDER,
                status=MemberStatus(status),
            )
            if status == MemberStatus.JOINED:
                member.joined_at = clock.now
                member.join_order = stored_tour.member_count
                stored_tour.member_count += 1
                stored_tour.popularity_score += 1
            if status == MemberStatus.INVITED:
                session.add(
                    Invitation(
                        tour_id=tour.id,
                        from_id=tour.host_id,
                        to_id=rider.user.id,
                        status=InvitationStatus.PENDING,
                    )
                )
            session.add(member)

    return insert_with_status


@pytest.fixture
def insert_tour(insert_rows, insert_member, clock):
    async def insert_with_members(
        host, *, status="planned", visibility="public", members=(), **overrides
    ):
        columns = {
            "host_id": host.user.id,
            "title": "Garraf bends",
            "description": "Full tanks, please.",
            "start_at": clock.now + timedelta(hours=1),
            "visibility": TourVisibility(visibility),
            "status": TourStatus(status),
            "started_at": clock.now if status in ("live", "finished") else None,
            "route_polyline": ROUTE_POLYLINE,
            "thumbnail_polyline": ROUTE_POLYLINE,
            "legs": [{"distanceM": 7250, "durationS": 600, "maneuvers": []}],
            "distance_m": 7250,
            "duration_s": 600,
            "start_name": "Gavà",
            "end_name": "Begues",
            "waypoints": [
                Waypoint(order=0, kind=WaypointKind.START, name="Gavà", lat=41.306, lon=2.001),
                Waypoint(order=1, kind=WaypointKind.END, name="Begues", lat=41.332, lon=1.922),
            ],
        }
        tour = Tour(**(columns | overrides))
        await insert_rows(tour)
        for rider in (host, *members):
            await insert_member(tour, rider)
        return tour

    return insert_with_members
