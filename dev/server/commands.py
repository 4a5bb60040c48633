"""The commands of `python -m dev.server`."""

import asyncio
import signal
import sys
import tempfile

import psycopg
import redis
import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from sqlalchemy import make_url

from dev.server.databases import create_database, create_temporary_database, migrate_database
from dev.server.demo import load_demo_data
from dev.server.demo.accounts import DEMO_EMAILS, DEMO_PASSWORD
from dev.server.inline_worker import InlineWorker
from dev.server.mailers import MemoryMailer, print_mail
from dev.server.settings import load_dev_settings
from liwan.core.broker import CeleryNotifier
from liwan.core.runtime import Runtime
from liwan.core.settings import Settings
from liwan.main import create_app
from liwan.worker import create_worker, run_worker


def create_dev_runtime(settings: Settings) -> Runtime:
    return Runtime(settings, CeleryNotifier(settings), print_mail)


def serve_api(api: FastAPI, host: str, port: int) -> None:
    # The browser preview has another origin. The phone needs no CORS headers.
    app = CORSMiddleware(
        api,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1)(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Content-Disposition"],
    )
    uvicorn.run(
        app,
        host=host,
        port=port,
        log_level="warning",
        timeout_graceful_shutdown=2,
        # The default equals Node's 5 s, so a client can send on a connection that is closing.
        timeout_keep_alive=60,
    )


def prepare_database() -> None:
    settings = load_dev_settings()
    try:
        create_database(make_url(settings.database_url).database or "")
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"PostgreSQL is not usable: start it, or set DATABASE_URL in .env ({reason})")
    try:
        redis.Redis.from_url(settings.redis_url, socket_connect_timeout=5).ping()
    except redis.RedisError as error:
        sys.exit(f"Redis is not reachable: start it, or set REDIS_URL in .env ({error})")

    migrate_database(settings.database_url)
    asyncio.run(load_demo_data(settings))
    print(f"Demo logins (password {DEMO_PASSWORD}):")
    for role, email in DEMO_EMAILS.items():
        print(f"  {role:<12}{email}")


def start_api(port: int) -> None:
    # A phone on the same network must reach the API.
    serve_api(create_app(create_dev_runtime(load_dev_settings())), "0.0.0.0", port)


def start_worker() -> None:
    settings = load_dev_settings()
    celery_app = create_worker(settings, lambda: create_dev_runtime(settings))
    run_worker(celery_app, ["--concurrency=2", "--loglevel=WARNING"])


def start_temporary_api(port: int, *, with_demo_data: bool) -> None:
    # Uvicorn raises the signal again after its shutdown, which would skip the cleanup.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    with create_temporary_database() as database_url, tempfile.TemporaryDirectory() as directory:
        settings = load_dev_settings(database_url=database_url, storage_directory=directory)
        if with_demo_data:
            asyncio.run(load_demo_data(settings))
        worker = InlineWorker()
        mailer = MemoryMailer()
        worker.runtime = Runtime(settings, worker.start_task, mailer)
        api = create_app(worker.runtime)
        api.add_api_route("/dev/mail", mailer.list_messages)
        serve_api(api, "127.0.0.1", port)
