"""Limits the request rate of each session and of each client address."""

import time
from collections import Counter

from fastapi.responses import JSONResponse
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Receive, Scope, Send

from liwan.core.errors import ApiError

WINDOW_SECONDS = 60
# An office shares one address. Its limit also holds for a client that invents tokens.
SESSIONS_PER_ADDRESS = 10


class RequestRateMiddleware:
    """Counts in the memory of one process, so that the limit costs no query."""

    def __init__(self, app: ASGIApp, max_requests_per_minute: int) -> None:
        self.app = app
        self.max_request_count = max_requests_per_minute
        self.window_index = 0
        self.request_counts: Counter[int] = Counter()

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or self.admit_request(scope):
            await self.app(scope, receive, send)
            return
        error = ApiError(
            "rate_limited",
            f"the client exceeded {self.max_request_count} requests a minute",
            params={"retryAfterSeconds": WINDOW_SECONDS - int(time.time()) % WINDOW_SECONDS},
        )
        await JSONResponse(error.body.model_dump(), error.status_code)(scope, receive, send)

    def admit_request(self, scope: Scope) -> bool:
        window_index = int(time.time()) // WINDOW_SECONDS
        if window_index != self.window_index:
            self.window_index = window_index
            self.request_counts.clear()
        client_address = scope["client"][0] if scope.get("client") else ""
        if self.count_request(client_address) > self.max_request_count * SESSIONS_PER_ADDRESS:
            return False
        session_key = Headers(scope=scope).get("Authorization") or f"anonymous {client_address}"
        return self.count_request(f"session {session_key}") <= self.max_request_count

    def count_request(self, key: str) -> int:
        self.request_counts[hash(key)] += 1
        return self.request_counts[hash(key)]
