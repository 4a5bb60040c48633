"""The router that every domain uses, and the dependencies on process resources."""

from collections.abc import AsyncGenerator, AsyncIterator, Callable, Coroutine
from typing import Annotated, Any

from fastapi import APIRouter, Depends, HTTPException, Request, Response
from fastapi.routing import APIRoute
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import HTTPConnection

from liwan.core.errors import ErrorBody
from liwan.core.idempotency import RepeatedRequestError, store_idempotent_response
from liwan.core.runtime import Runtime

MAX_JSON_BODY_BYTES = 1024 * 1024


class LimitedRequest(Request):
    """A request whose body ends with 413 past `max_body_bytes`. An upload route raises the limit.

    FastAPI's own `max_body_size` answers in plain text and not in the error shape.
    """

    max_body_bytes = MAX_JSON_BODY_BYTES

    async def stream(self) -> AsyncGenerator[bytes, None]:
        self.check_body_size(int(self.headers.get("Content-Length", 0)))
        byte_count = 0
        async for chunk in super().stream():
            byte_count += len(chunk)
            self.check_body_size(byte_count)
            yield chunk

    def check_body_size(self, byte_count: int) -> None:
        if byte_count > self.max_body_bytes:
            raise HTTPException(413, f"the request body exceeds {self.max_body_bytes} bytes")


class Route(APIRoute):
    """Adds the body limit and idempotency. The handler runs before the transaction commits."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        call_endpoint = super().get_route_handler()

        async def handle_request(original_request: Request) -> Response:
            request = LimitedRequest(original_request.scope, original_request.receive)
            try:
                response = await call_endpoint(request)
            except RepeatedRequestError as repeated_request:
                return repeated_request.response
            await store_idempotent_response(request, response)
            return response

        return handle_request


def create_router(prefix: str, tag: str) -> APIRouter:
    """Create a router. Endpoint names become operation ids, and `tag` the app's cache tag."""
    return APIRouter(
        prefix=prefix,
        tags=[tag],
        route_class=Route,
        responses={"4XX": {"model": ErrorBody, "description": "The request was refused."}},
        generate_unique_id_function=lambda route: route.name,
    )


async def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


async def open_request_session(request: Request) -> AsyncIterator[AsyncSession]:
    runtime = await get_runtime(request)
    async with runtime.begin_transaction() as session:
        yield session


ProcessRuntime = Annotated[Runtime, Depends(get_runtime)]
# scope="function" commits before the response is sent, so a failed commit is an error response.
RequestSession = Annotated[AsyncSession, Depends(open_request_session, scope="function")]
