from http import HTTPStatus

from byway.common.errors import ApiError


class GpxMalformedError(ApiError):
    """The file is not well-formed XML."""

    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "gpx_malformed"


class GpxFormatUnsupportedError(ApiError):
    """The file is XML of another format, such as KML or TCX."""

    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "gpx_format_unsupported"


class GpxCoordinateInvalidError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "gpx_coordinate_invalid"


class GpxEmptyError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "gpx_empty"
