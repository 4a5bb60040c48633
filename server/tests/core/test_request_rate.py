import pytest
import time_machine
from fastapi import FastAPI
from fastapi.testclient import TestClient

from liwan.core.request_rate import RequestRateMiddleware
from tests.support.actor import get_error


@pytest.fixture
def clock():
    with time_machine.travel(0, tick=False) as traveller:
        yield traveller


@pytest.fixture
def exhausted_client(clock):
    app = FastAPI()
    app.get("/")(lambda: "ok")
    client = TestClient(RequestRateMiddleware(app, 2), headers={"Authorization": "Bearer first"})
    client.get("/")
    client.get("/")
    return client


def test_request_past_the_limit_is_refused(exhausted_client):
    assert get_error(exhausted_client.get("/")) == (429, "rate_limited")


def test_limit_is_per_session(exhausted_client):
    assert exhausted_client.get("/", headers={"Authorization": "Bearer second"}).status_code == 200


def test_limit_resets_in_the_next_minute(exhausted_client, clock):
    clock.shift(60)

    assert exhausted_client.get("/").status_code == 200


def test_changing_the_token_does_not_escape_the_limit_of_the_address(exhausted_client):
    for index in range(19):
        response = exhausted_client.get("/", headers={"Authorization": f"Bearer {index}"})

    assert response.status_code == 429
