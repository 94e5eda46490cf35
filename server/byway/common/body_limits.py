"""Refuses an oversized request body while it streams in, before it is parsed."""

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from byway.common.error_handlers import build_error_response
from byway.common.errors import PayloadTooLargeError

MAX_BODY_BYTES = 64 * 1024
MAX_PHOTO_BYTES = 10 * 1024 * 1024
MAX_COURSE_BYTES = 25 * 1024 * 1024
# The boundary lines and part headers around the one file of a multipart upload.
MULTIPART_OVERHEAD_BYTES = 1024

MAX_UPLOAD_BYTES_BY_PATH = {
    "/media": MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES,
    "/courses": MAX_COURSE_BYTES,
    "/courses/import": MAX_COURSE_BYTES + MULTIPART_OVERHEAD_BYTES,
}


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        path = scope["path"].removeprefix(scope.get("root_path", ""))
        max_bytes = MAX_UPLOAD_BYTES_BY_PATH.get(path, MAX_BODY_BYTES)
        error = PayloadTooLargeError(f"request body exceeds {max_bytes=}", max_bytes=max_bytes)
        if int(Headers(scope=scope).get("content-length", 0)) > max_bytes:
            await build_error_response(error)(scope, receive, send)
            return

        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > max_bytes:
                raise error
            return message

        await self._app(scope, receive_within_limit, send)
