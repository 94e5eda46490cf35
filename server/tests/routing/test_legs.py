from byway.common.geometry import encode_polyline
from byway.routing.legs import Leg, join_legs
from byway.routing.schemas import RouteManeuver


def build_leg(*points):
    arrival = RouteManeuver(
        kind="arrive", instruction="Arrive", street_name=None, point_index=len(points) - 1
    )
    return Leg(
        polyline=encode_polyline(points),
        point_count=len(points),
        start=points[0],
        end=points[-1],
        distance_m=1000,
        duration_s=60,
        maneuvers=[arrival],
    )


def test_point_shared_by_two_legs_is_kept_once():
    route = join_legs([build_leg((41, 2), (41.1, 2)), build_leg((41.1, 2), (41.2, -2))])

    assert route.polyline == encode_polyline([(41, 2), (41.1, 2), (41.2, -2)])


def test_gap_between_legs_does_not_shift_later_points():
    route = join_legs([build_leg((41, 2), (41.1, 2)), build_leg((41.1001, 2), (41.2, 2))])

    assert route.polyline == encode_polyline([(41, 2), (41.1, 2), (41.1001, 2), (41.2, 2)])


def test_maneuver_indexes_count_the_points_of_earlier_legs_and_gaps():
    route = join_legs(
        [
            build_leg((41, 2), (41.1, 2)),
            build_leg((41.1, 2), (41.2, 2)),
            build_leg((41.2001, 2), (41.3, 2)),
        ]
    )

    assert [leg.maneuvers[0].point_index for leg in route.legs] == [1, 2, 4]
