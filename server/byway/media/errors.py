from http import HTTPStatus

from byway.common.errors import ApiError


class PhotoUnreadableError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "photo_unreadable"


class PhotoPixelLimitExceededError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "photo_pixel_limit_exceeded"


class PhotoUnavailableError(ApiError):
    """The URL is not one of the rider's own uploads, or the upload has expired."""

    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "photo_unavailable"
