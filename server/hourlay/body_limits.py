from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MEGABYTE = 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 4096
DEFAULT_MAX_BYTES = MEGABYTE
MAX_BYTES_BY_PATH = {
    "/receipts": 20 * MEGABYTE + MULTIPART_OVERHEAD_BYTES,
    "/csv/import": 30 * MEGABYTE,
}


class BodyLimitMiddleware:
    """Answers 413 as soon as a body is known to exceed its limit, without reading the rest.

    FastAPI's `max_body_size` answers in plain text and does not name the limit.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        route_path = scope["path"].removeprefix(scope.get("root_path", ""))
        max_bytes = MAX_BYTES_BY_PATH.get(route_path, DEFAULT_MAX_BYTES)
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            require_size_within_limit(declared_bytes, max_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            require_size_within_limit(received_bytes, max_bytes)
            return message

        await self.app(scope, receive_within_limit, send)


def require_size_within_limit(byte_count: int, max_bytes: int) -> None:
    # FastAPI turns any other exception type raised while it reads a body into a 400.
    if byte_count > max_bytes:
        raise HTTPException(413, f"The body exceeds the limit of {max_bytes // MEGABYTE} MB.")
