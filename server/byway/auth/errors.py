from http import HTTPStatus

from byway.common.errors import ApiError


class CodeIncorrectError(ApiError):
    status = HTTPStatus.BAD_REQUEST
    code = "code_incorrect"


class CodeExpiredError(ApiError):
    status = HTTPStatus.BAD_REQUEST
    code = "code_expired"


class EmailRejectedError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "email_rejected"


class EmailUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "email_unavailable"
