"""Requests that Schemathesis generates from the OpenAPI document never produce a 5xx.

FUZZ_EXAMPLE_COUNT sets the number of examples for each operation. Each is also sent mutated.
"""

import base64
import json
from random import Random

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st

from liwan.core.paging import encode_cursor
from liwan.main import build_api
from tests.fuzzing.demo_company import EXAMPLE_COUNT
from tests.fuzzing.mutations import mutate_bytes, mutate_value
from tests.fuzzing.test_query_counts import PAGED_PATHS

MUTATION_COUNT = 2

SCHEMA = schemathesis.openapi.from_dict(build_api().openapi())
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]


def mutate_request(random, request):
    """Mutate the body or the query, and less often the path."""
    weights = {"body": 8, "query": 8, "path_parameters": 1}
    part_names = [name for name in weights if request[name]]
    if not part_names:
        return request
    [name] = random.choices(part_names, [weights[name] for name in part_names])
    return request | {name: mutate_value(random, request[name])}


def mutate_cursor(random, cursor):
    content = base64.urlsafe_b64decode(cursor)
    if random.random() < 0.2:
        content = mutate_bytes(random, content)
    else:
        content = json.dumps(mutate_value(random, json.loads(content))).encode()
    return base64.urlsafe_b64encode(content).decode()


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
    request = {
        "path_parameters": dict(case.path_parameters or {}),
        "query": dict(case.query or {}),
        "body": case.body
        if case.media_type == "application/json" and isinstance(case.body, dict)
        else None,
    }
    random = Random(f"{operation.label} {request}")

    for variant in [request, *(mutate_request(random, request) for _ in range(MUTATION_COUNT))]:
        response = demo_company.send(case.method, case.path, **variant)

        assert response.status_code < 500, ascii(variant)


@pytest.mark.parametrize("path", PAGED_PATHS)
def test_mutated_cursor_is_no_server_error(demo_company, path):
    first_page = demo_company.send("GET", path, {}, {"limit": 1}, None).json()
    # A list of one row has no cursor to start from.
    cursor = first_page.get("nextCursor") or encode_cursor(["a", 1])
    random = Random(path)
    for _ in range(2 * EXAMPLE_COUNT):
        query = {"cursor": mutate_cursor(random, cursor)}

        assert demo_company.send("GET", path, {}, query, None).status_code < 500, query


def test_deeply_nested_json_is_a_client_error(demo_company):
    content = "[" * 100_000 + "]" * 100_000

    response = demo_company.client.post("/parties", content=content, headers=demo_company.headers)

    assert response.status_code == 422
