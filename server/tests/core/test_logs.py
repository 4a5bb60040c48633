import psycopg
import pytest
from fastapi import FastAPI
from fastapi.testclient import TestClient

from liwan.core.logs import RequestLogMiddleware, describe_exception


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
