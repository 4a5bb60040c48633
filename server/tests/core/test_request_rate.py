import pytest
import time_machine
from fastapi import FastAPI
from fastapi.testclient import TestClient

from liwan.core.client_address import get_client_address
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


def test_refused_requests_of_one_session_do_not_exhaust_its_address(exhausted_client):
    for _ in range(20):
        exhausted_client.get("/")

    assert exhausted_client.get("/", headers={"Authorization": "Bearer second"}).status_code == 200


def test_refusal_has_a_retry_after_header(exhausted_client, clock):
    clock.shift(45)

    assert exhausted_client.get("/").headers["Retry-After"] == "15"


@pytest.mark.parametrize(
    ("host", "expected_address"),
    [
        ("2001:db8:0:1:aaaa::5", "2001:db8:0:1::/64"),
        ("::ffff:192.0.2.7", "192.0.2.7"),
        ("192.0.2.7", "192.0.2.7"),
    ],
)
def test_ipv6_client_counts_as_its_network(host, expected_address):
    assert get_client_address({"client": (host, 1)}) == expected_address
