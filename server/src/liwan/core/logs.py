"""Structured logs, with one line and one id per request."""

import sys
import time
import traceback
import uuid
from collections.abc import Iterator
from itertools import islice

import structlog
from starlette.requests import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.typing import EventDict

from liwan.core.error_handlers import handle_exception

logger = structlog.get_logger()

MAX_LOGGED_CAUSE_COUNT = 5


def describe_exception(logger: object, method_name: str, event: EventDict) -> EventDict:
    """Log an exception's type and stack. Its message stays out, as it can quote a stored row."""
    error = event.pop("exc_info", None)
    error = sys.exception() if error is True else error
    if isinstance(error, BaseException):
        event.update(summarize_exception(error))
        causes = islice(iterate_causes(error), MAX_LOGGED_CAUSE_COUNT)
        event["causes"] = [summarize_exception(cause) for cause in causes]
    return event


def summarize_exception(error: BaseException) -> dict[str, str | None]:
    driver_error = getattr(error, "orig", error)
    return {
        "error": type(driver_error).__name__,
        "constraint": getattr(getattr(driver_error, "diag", None), "constraint_name", None),
        "stack": "".join(traceback.format_tb(error.__traceback__)),
    }


def iterate_causes(error: BaseException) -> Iterator[BaseException]:
    """Yield the members of an exception group or the explicit cause, each followed by its own."""
    causes = error.exceptions if isinstance(error, BaseExceptionGroup) else [error.__cause__]
    for cause in filter(None, causes):
        yield cause
        yield from iterate_causes(cause)


def configure_logging() -> None:
    structlog.configure(
        processors=[
            structlog.contextvars.merge_contextvars,
            structlog.processors.add_log_level,
            structlog.processors.TimeStamper(fmt="iso"),
            describe_exception,
            structlog.processors.JSONRenderer(),
        ]
    )


class RequestLogMiddleware:
    """Logs the method, path, status and duration. Queries, headers and bodies stay out."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            await self.serve_request(scope, receive, send)
        elif scope["type"] == "websocket":
            await self.serve_websocket(scope, receive, send)
        else:
            await self.app(scope, receive, send)

    async def serve_websocket(self, scope: Scope, receive: Receive, send: Send) -> None:
        try:
            await self.app(scope, receive, send)
        except Exception:
            # Uvicorn would print the message. It closes the socket when this returns.
            logger.exception("websocket_failed")

    async def serve_request(self, scope: Scope, receive: Receive, send: Send) -> None:
        request_id = uuid.uuid4().hex
        structlog.contextvars.bind_contextvars(request_id=request_id)
        start_time = time.perf_counter()
        status_code: int | None = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                message["headers"] = [*message["headers"], (b"x-request-id", request_id.encode())]
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        except Exception as error:
            # Past this point the response would lack its id, and Uvicorn would print the message.
            response = await handle_exception(Request(scope), error)
            if status_code is None:
                await response(scope, receive, send_with_request_id)
        finally:
            logger.info(
                "request",
                method=scope["method"],
                path=scope["path"],
                status=status_code,
                duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
            )
