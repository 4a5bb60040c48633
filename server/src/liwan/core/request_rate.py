"""Limits the request rate of each session, or of each address for requests without one."""

import time
from collections import Counter

from fastapi.responses import JSONResponse
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Receive, Scope, Send

from liwan.core.errors import ApiError

WINDOW_SECONDS = 60


class RequestRateMiddleware:
    """Counts in the memory of one process, so that the limit costs no query."""

    def __init__(self, app: ASGIApp, max_requests_per_minute: int) -> None:
        self.app = app
        self.max_request_count = max_requests_per_minute
        self.window_index = 0
        self.request_counts: Counter[int] = Counter()

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or self.count_request(scope) <= self.max_request_count:
            await self.app(scope, receive, send)
            return
        error = ApiError(
            "rate_limited",
            f"the client exceeded {self.max_request_count} requests a minute",
            params={"retryAfterSeconds": WINDOW_SECONDS - int(time.time()) % WINDOW_SECONDS},
        )
        await JSONResponse(error.body.model_dump(), error.status_code)(scope, receive, send)

    def count_request(self, scope: Scope) -> int:
        window_index = int(time.time()) // WINDOW_SECONDS
        if window_index != self.window_index:
            self.window_index = window_index
            self.request_counts.clear()
        client_address = scope["client"][0] if scope.get("client") else ""
        key = hash(Headers(scope=scope).get("Authorization") or client_address)
        self.request_counts[key] += 1
        return self.request_counts[key]
