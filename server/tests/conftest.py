"""Fixtures. Tests share one database and commit for real; each works in companies of its own."""

import logging
from datetime import UTC, datetime

import psycopg
import pytest
import structlog
import time_machine
from fastapi.testclient import TestClient
from psycopg.rows import dict_row

from dev.server.databases import create_temporary_database
from dev.server.settings import load_dev_settings
from liwan.core.runtime import Runtime
from liwan.main import create_app
from tests.support.factories import create_lease
from tests.support.server import Server

structlog.configure(wrapper_class=structlog.make_filtering_bound_logger(logging.WARNING))


@pytest.fixture(scope="session")
def server(tmp_path_factory):
    with create_temporary_database() as database_url:
        settings = load_dev_settings(
            database_url=database_url, storage_directory=tmp_path_factory.mktemp("storage")
        )
        runtime = Runtime(settings, notify_worker=lambda task_name: None)
        with (
            TestClient(create_app(runtime)) as client,
            psycopg.connect(database_url, autocommit=True, row_factory=dict_row) as database,
        ):
            yield Server(client, runtime, database)


@pytest.fixture(scope="session", autouse=True)
def second_company(server):
    """A company with records, which no test's lists or counts may include."""
    create_lease(server.create_owner())


@pytest.fixture(autouse=True)
def reset_rate_limits(server):
    server.database.execute("DELETE FROM rate_limit_windows")


@pytest.fixture
def owner(server):
    """The owner of a new Kuwaiti company."""
    return server.create_owner()


@pytest.fixture
def other_owner(server):
    """The owner of a new Emirati company."""
    return server.create_owner(country="AE")


@pytest.fixture
def travel_to(server):
    """Set the clock to an ISO date (at 09:00 UTC) or time, and keep the sessions alive."""
    with time_machine.travel(datetime.now(UTC)) as traveller:

        def move_clock(iso_text):
            moment = datetime.fromisoformat(iso_text if "T" in iso_text else f"{iso_text}T09:00Z")
            traveller.move_to(moment)
            server.database.execute("UPDATE user_sessions SET last_used_at = %s", [moment])

        yield move_clock
