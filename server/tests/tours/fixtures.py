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


def add_member(session, tour, rider, status, now):
    member = TourMember(
        tour_id=tour.id,
        user_id=rider.user.id,
        role=MemberRole.HOST if rider.user.id == tour.host_id else MemberRole.RIDER,
        status=MemberStatus(status),
    )
    if status == MemberStatus.JOINED:
        member.joined_at = now
        member.join_order = tour.member_count
        tour.member_count += 1
        tour.popularity_score += 1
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


@pytest.fixture
def insert_member(database, clock):
    async def insert_with_status(tour, rider, status="joined"):
        async with database.open_transaction() as session:
            add_member(session, await session.get_one(Tour, tour.id), rider, status, clock.now)

    return insert_with_status


@pytest.fixture
def insert_tour(database, clock):
    async def insert_with_members(
        host,
        *,
        status="planned",
        visibility="public",
        members=(),
        status_by_rider=None,
        **overrides,
    ):
        """The host and `members` have joined. `status_by_rider` adds riders of any status."""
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
        member_statuses = dict.fromkeys([host, *members], "joined") | (status_by_rider or {})
        async with database.open_transaction() as session:
            session.add(tour)
            await session.flush()
            for rider, member_status in member_statuses.items():
                add_member(session, tour, rider, member_status, clock.now)
        return tour

    return insert_with_members
