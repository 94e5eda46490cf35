from http import HTTPStatus

from byway.common.errors import ApiError


class RideNotLiveError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "ride_not_live"
