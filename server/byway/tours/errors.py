from http import HTTPStatus

from byway.common.errors import ApiError


class TourNotPlannedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "tour_not_planned"


class TourNotLiveError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "tour_not_live"


class TourEndedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "tour_ended"


class StartTooEarlyError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "start_too_early"


class HostCannotLeaveError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "host_cannot_leave"


class RemovedFromTourError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = "removed_from_tour"


class JoinRequestNotPendingError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "join_request_not_pending"
