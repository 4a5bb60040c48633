"""Limits the request rate of each session and of each client address."""

import time
from collections import Counter

from starlette.datastructures import Headers
from starlette.requests import Request
from starlette.types import ASGIApp, Receive, Scope, Send

from liwan.core.client_address import get_client_address
from liwan.core.error_handlers import handle_exception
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
            f"a session may send {self.max_request_count} requests a minute, "
            f"and an address {SESSIONS_PER_ADDRESS} times as many",
            params={"retryAfterSeconds": WINDOW_SECONDS - int(time.time()) % WINDOW_SECONDS},
        )
        response = await handle_exception(Request(scope), error)
        await response(scope, receive, send)

    def admit_request(self, scope: Scope) -> bool:
        """Count only admitted requests, so that one session cannot exhaust its address."""
        window_index = int(time.time()) // WINDOW_SECONDS
        if window_index != self.window_index:
            self.window_index = window_index
            self.request_counts.clear()
        client_address = get_client_address(scope)
        token = Headers(scope=scope).get("Authorization")
        # Hashes keep the tokens out of memory.
        address_key = hash(("address", client_address))
        session_key = hash(("session", token) if token else ("anonymous", client_address))
        if (
            self.request_counts[session_key] >= self.max_request_count
            or self.request_counts[address_key] >= self.max_request_count * SESSIONS_PER_ADDRESS
        ):
            return False
        self.request_counts[session_key] += 1
        self.request_counts[address_key] += 1
        return True
