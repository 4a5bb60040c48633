"""The API process: `uvicorn --factory liwan.main:create_app`."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from liwan.core.broker import CeleryNotifier
from liwan.core.domains import import_all_models, import_domain_modules
from liwan.core.error_handlers import HANDLED_EXCEPTIONS, handle_exception
from liwan.core.logs import RequestLogMiddleware, configure_logging
from liwan.core.request_rate import RequestRateMiddleware
from liwan.core.runtime import Runtime
from liwan.core.settings import Settings

# With the default of 700, one page of rows starts several garbage collections.
GC_ALLOCATION_THRESHOLD = 10_000


def create_app(runtime: Runtime | None = None) -> FastAPI:
    if runtime is None:
        configure_logging()
        gc.set_threshold(GC_ALLOCATION_THRESHOLD)
        settings = Settings()
        runtime = Runtime(settings, CeleryNotifier(settings))
    app = build_api()
    app.state.runtime = runtime
    app.add_middleware(RequestRateMiddleware, runtime.settings.max_requests_per_minute)
    app.add_middleware(RequestLogMiddleware)
    return app


def build_api() -> FastAPI:
    """Build the routes and handlers, without settings or connections."""
    import_all_models()
    app = FastAPI(
        title="Liwan API",
        version="1",
        lifespan=close_connections_on_exit,
        # This also turns off the documentation pages, which load third-party scripts.
        openapi_url=None,
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    for exception_type in HANDLED_EXCEPTIONS:
        app.add_exception_handler(exception_type, handle_exception)
    for module in import_domain_modules("router"):
        for router in module.ROUTERS:
            app.include_router(router)
    return app


@asynccontextmanager
async def close_connections_on_exit(app: FastAPI) -> AsyncIterator[None]:
    yield
    await app.state.runtime.engine.dispose()
