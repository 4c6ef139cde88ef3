"""Request body limits. `routes.py` sets the default, and an upload route its `max_body_size`."""

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from berm.error_handlers import build_error_response
from berm.errors import ApiError, ErrorCode
from berm.limits import IMAGE_MAX_BYTES

JSON_BODY_MAX_BYTES = 1024 * 1024
# Room for a multipart body's boundaries and text fields.
MULTIPART_OVERHEAD_BYTES = 64 * 1024
IMAGE_BODY_MAX_BYTES = IMAGE_MAX_BYTES + MULTIPART_OVERHEAD_BYTES


class PayloadTooLargeMiddleware:
    """Replaces Starlette's plain-text 413, which bypasses the error handlers, with an API error."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if is_plain_text_413(message):
                is_replaced = True
                error = ApiError(ErrorCode.PAYLOAD_TOO_LARGE, "The request body is too large")
                await build_error_response(error)(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace)


def is_plain_text_413(message: Message) -> bool:
    return (
        message["type"] == "http.response.start"
        and message["status"] == ErrorCode.PAYLOAD_TOO_LARGE.http_status
        and (b"content-type", b"application/json") not in message["headers"]
    )
