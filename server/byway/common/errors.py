"""Errors that reach the client as `{code, message}` plus their own fields."""

from http import HTTPStatus
from typing import ClassVar

from pydantic import JsonValue
from pydantic.alias_generators import to_camel


class ApiError(Exception):
    """`message` is for developers. The app chooses the rider's text by `code`."""

    status: ClassVar[HTTPStatus]
    code: ClassVar[str]

    def __init__(self, message: str, **fields: JsonValue) -> None:
        super().__init__(message)
        self.message = message
        self.fields = fields

    def build_body(self) -> dict[str, JsonValue]:
        fields = {to_camel(name): value for name, value in self.fields.items()}
        return {"code": self.code, "message": self.message, **fields}

    def build_headers(self) -> dict[str, str]:
        return {}


class InvalidInputError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_input"


class UnauthenticatedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    code = "unauthenticated"

    def build_headers(self) -> dict[str, str]:
        return {"WWW-Authenticate": "Bearer"}


class ForbiddenError(ApiError):
    """The rider can see the resource but may not perform the action."""

    status = HTTPStatus.FORBIDDEN
    code = "forbidden"


class NotFoundError(ApiError):
    """The resource does not exist, or the rider may not see it."""

    status = HTTPStatus.NOT_FOUND
    code = "not_found"


class PayloadTooLargeError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "payload_too_large"


class RateLimitExceededError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = "rate_limit_exceeded"

    def build_headers(self) -> dict[str, str]:
        return {"Retry-After": str(self.fields["retry_after_s"])}


class InternalError(ApiError):
    status = HTTPStatus.INTERNAL_SERVER_ERROR
    code = "internal_error"


class ServiceUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "service_unavailable"
