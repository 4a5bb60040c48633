from unittest.mock import AsyncMock

import psycopg
import pytest
from fastapi import FastAPI
from fastapi.testclient import TestClient
from structlog.testing import capture_logs

from liwan import worker
from liwan.core.broker import CELERY_TASK_NAME
from liwan.core.logs import RequestLogMiddleware, describe_exception
from liwan.core.runtime import Runtime


def test_unexpected_error_has_the_error_shape_and_a_request_id():
    app = FastAPI()
    app.get("/")(lambda: 1 / 0)
    app.add_middleware(RequestLogMiddleware)

    response = TestClient(app).get("/")

    assert (response.json()["code"], len(response.headers["X-Request-Id"])) == (
        "internal_error",
        32,
    )


def test_logged_database_error_does_not_quote_the_row(server, owner):
    with pytest.raises(psycopg.errors.CheckViolation) as caught:
        server.database.execute("UPDATE users SET locale = 'xx' WHERE id = %s", [owner.user_id])

    event = describe_exception(None, "error", {"exc_info": caught.value})

    assert owner.email not in str(event)


def test_logged_exception_names_the_type_of_its_cause():
    error = RuntimeError()
    error.__cause__ = PermissionError("private text")

    event = describe_exception(None, "error", {"exc_info": error})

    assert [cause["error"] for cause in event["causes"]] == ["PermissionError"]


def test_logged_exception_group_names_the_types_of_its_members():
    error = ExceptionGroup("tasks", [KeyError("private text")])

    event = describe_exception(None, "error", {"exc_info": error})

    assert [cause["error"] for cause in event["causes"]] == ["KeyError"]


def test_websocket_exception_is_logged_instead_of_reaching_uvicorn(server):
    async def fail_connection(scope, receive, send):
        raise RuntimeError("private text")

    with capture_logs() as events:
        server.call(RequestLogMiddleware(fail_connection), {"type": "websocket"}, None, None)

    assert [event["event"] for event in events] == ["websocket_failed"]


def test_task_exception_is_logged_instead_of_reaching_celery(server, monkeypatch):
    monkeypatch.setattr(worker, "run_periodic_task", AsyncMock(side_effect=RuntimeError))
    settings = server.runtime.settings
    celery_app = worker.create_worker(settings, lambda: Runtime(settings, lambda task_name: None))

    with capture_logs() as events:
        celery_app.tasks[CELERY_TASK_NAME].run("run_pending_jobs")

    assert [event["event"] for event in events] == ["periodic_task_failed"]
