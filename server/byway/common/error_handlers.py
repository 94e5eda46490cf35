"""Converts every exception that leaves a route into the API's error body."""

from http import HTTPStatus

import asyncpg
import redis.exceptions
import sqlalchemy.exc
import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from byway.common.errors import (
    ApiError,
    InternalError,
    InvalidInputError,
    NotFoundError,
    ServiceUnavailableError,
)

# asyncpg's failures to connect reach the caller without a SQLAlchemy wrapper. Some are a plain
# OSError: an unreachable host, or a name such as localhost whose several addresses all refuse.
CONNECTION_ERROR_TYPES: tuple[type[Exception], ...] = (
    OSError,
    asyncpg.CannotConnectNowError,
    asyncpg.PostgresConnectionError,
    asyncpg.TooManyConnectionsError,
    sqlalchemy.exc.InterfaceError,
    sqlalchemy.exc.OperationalError,
    sqlalchemy.exc.TimeoutError,
    redis.exceptions.ConnectionError,
    redis.exceptions.TimeoutError,
)

logger = structlog.get_logger()


def build_error_response(error: ApiError) -> JSONResponse:
    return JSONResponse(error.build_body(), error.status, error.build_headers())


async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
    return build_error_response(error)


async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
    problem = error.errors()[0]
    # The first element is the part of the request: body, query or path.
    field = ".".join(map(str, problem["loc"][1:] or problem["loc"]))
    return build_error_response(InvalidInputError(f"{field}: {problem['msg']}", field=field))


async def handle_http_exception(_request: Request, error: HTTPException) -> JSONResponse:
    # FastAPI wraps whatever is raised while it reads the body, such as PayloadTooLargeError.
    if isinstance(error.__cause__, ApiError):
        return build_error_response(error.__cause__)
    error_class = NotFoundError if error.status_code == HTTPStatus.NOT_FOUND else InvalidInputError
    return JSONResponse(error_class(error.detail).build_body(), error.status_code, error.headers)


async def handle_client_disconnect(_request: Request, _error: ClientDisconnect) -> JSONResponse:
    # Nobody receives this response. It keeps a phone that lost its signal out of the error log.
    return build_error_response(InvalidInputError("connection closed during the request body"))


async def handle_integrity_error(
    _request: Request, error: sqlalchemy.exc.IntegrityError
) -> JSONResponse:
    if not isinstance(error.driver_exception, asyncpg.ForeignKeyViolationError):
        raise error
    logger.warning("foreign_key_violated", constraint=error.driver_exception.constraint_name)
    return build_error_response(NotFoundError("a concurrent request deleted a referenced row"))


async def handle_connection_error(_request: Request, error: Exception) -> JSONResponse:
    logger.error("backing_service_unreachable", error=repr(error))
    return build_error_response(ServiceUnavailableError("PostgreSQL or Redis is unreachable"))


async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
    # Starlette raises the error again after this handler, and uvicorn logs it.
    return build_error_response(InternalError("unexpected server error"))


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_exception)
    app.exception_handler(ClientDisconnect)(handle_client_disconnect)
    app.exception_handler(sqlalchemy.exc.IntegrityError)(handle_integrity_error)
    for error_type in CONNECTION_ERROR_TYPES:
        app.exception_handler(error_type)(handle_connection_error)
    app.exception_handler(Exception)(handle_unexpected_error)
