from typing import NotRequired, TypedDict

from byway.routing.schemas import ManeuverKind, RouteManeuver

# The keys are Valhalla's DirectionsLeg.Maneuver.Type. Types that are not listed go straight on.
KIND_BY_VALHALLA_TYPE = {
    1: ManeuverKind.DEPART,  # kStart
    2: ManeuverKind.DEPART,  # kStartRight
    3: ManeuverKind.DEPART,  # kStartLeft
    4: ManeuverKind.ARRIVE,  # kDestination
    5: ManeuverKind.ARRIVE,  # kDestinationRight
    6: ManeuverKind.ARRIVE,  # kDestinationLeft
    9: ManeuverKind.SLIGHT_RIGHT,  # kSlightRight
    10: ManeuverKind.RIGHT,  # kRight
    11: ManeuverKind.SHARP_RIGHT,  # kSharpRight
    12: ManeuverKind.U_TURN,  # kUturnRight
    13: ManeuverKind.U_TURN,  # kUturnLeft
    14: ManeuverKind.SHARP_LEFT,  # kSharpLeft
    15: ManeuverKind.LEFT,  # kLeft
    16: ManeuverKind.SLIGHT_LEFT,  # kSlightLeft
    18: ManeuverKind.SLIGHT_RIGHT,  # kRampRight
    19: ManeuverKind.SLIGHT_LEFT,  # kRampLeft
    20: ManeuverKind.SLIGHT_RIGHT,  # kExitRight
    21: ManeuverKind.SLIGHT_LEFT,  # kExitLeft
    23: ManeuverKind.SLIGHT_RIGHT,  # kStayRight
    24: ManeuverKind.SLIGHT_LEFT,  # kStayLeft
    25: ManeuverKind.MERGE,  # kMerge
    26: ManeuverKind.ROUNDABOUT,  # kRoundaboutEnter
    28: ManeuverKind.FERRY,  # kFerryEnter
    37: ManeuverKind.MERGE,  # kMergeRight
    38: ManeuverKind.MERGE,  # kMergeLeft
}


class ValhallaManeuver(TypedDict):
    type: int
    instruction: str
    street_names: NotRequired[list[str]]
    begin_shape_index: int


def parse_maneuver(maneuver: ValhallaManeuver) -> RouteManeuver:
    street_names = maneuver.get("street_names")
    return RouteManeuver(
        kind=KIND_BY_VALHALLA_TYPE.get(maneuver["type"], ManeuverKind.STRAIGHT),
        instruction=maneuver["instruction"].removesuffix("."),
        street_name=street_names[0] if street_names else None,
        point_index=maneuver["begin_shape_index"],
    )
