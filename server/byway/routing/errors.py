from http import HTTPStatus

from byway.common.errors import ApiError


class WaypointLimitExceededError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "waypoint_limit_exceeded"


class NoRoadNearbyError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "no_road_nearby"


class NoHighwayFreeRouteError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "no_highway_free_route"


class LegTooLongError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "leg_too_long"


class RoadDataUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "road_data_unavailable"


class RoadImportError(Exception):
    """An OSM file cannot be imported. The message is for the operator."""
