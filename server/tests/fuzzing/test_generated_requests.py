"""Requests that Schemathesis generates from the OpenAPI document never produce a 5xx.

FUZZ_EXAMPLE_COUNT sets the number of requests for each operation.
"""

import os

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st

from liwan.main import build_api

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "12"))
# These would end the access that the other requests need.
EXCLUDED_OPERATIONS = {("DELETE", "/memberships/{id}"), ("PATCH", "/memberships/{id}")}

SCHEMA = schemathesis.openapi.from_dict(build_api().openapi())
OPERATIONS = [
    operation
    for operation in (result.ok() for result in SCHEMA.get_all_operations())
    if (operation.method.upper(), operation.path) not in EXCLUDED_OPERATIONS
]

EXTREME_VALUES = st.sampled_from(
    [
        "\x00",
        "\ud800",
        "",
        "NaN",
        float("nan"),
        10**30,
        -1,
        "999999999999.999",
        "0.001",
        "0001-01-01",
        "9999-12-31",
        "1970-01-01",
        "2100-12-31",
        "0001-01-01T00:00:00+14:00",
        "9999-12-31T23:59:59-12:00",
        "ع" * 200,
        "\ufdfa" * 200,
        None,
        [],
    ]
)


def replace_one_field(data, values):
    """Return `values` unchanged, or with an extreme value in one of its fields."""
    if not isinstance(values, dict) or not values or data.draw(st.booleans()):
        return values
    return values | {data.draw(st.sampled_from(sorted(values))): data.draw(EXTREME_VALUES)}


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
@settings(
    max_examples=EXAMPLE_COUNT,
    derandomize=True,
    deadline=None,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)
@given(data=st.data())
def test_generated_request_is_no_server_error(demo_company, operation, data):
    case = data.draw(operation.as_strategy())
    body = (
        case.body if case.media_type == "application/json" and isinstance(case.body, dict) else None
    )
    query = replace_one_field(data, dict(case.query or {}))
    query = {name: value for name, value in query.items() if value != "\ud800"}

    response = demo_company.send(
        case.method, case.path, case.path_parameters or {}, query, replace_one_field(data, body)
    )

    assert response.status_code < 500


def test_deeply_nested_json_is_a_client_error(demo_company):
    content = "[" * 100_000 + "]" * 100_000

    response = demo_company.client.post("/parties", content=content, headers=demo_company.headers)

    assert response.status_code == 422
