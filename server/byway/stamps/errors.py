from http import HTTPStatus

from byway.common.errors import ApiError


class CheckInOutOfRangeError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "check_in_out_of_range"


class CheckInInaccurateError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "check_in_inaccurate"
