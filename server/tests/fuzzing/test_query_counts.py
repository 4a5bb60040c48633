import pytest
from sqlalchemy import event

from liwan.main import build_api


def is_plain_list(operation):
    parameters = operation.get("parameters", [])
    has_limit = any(parameter["name"] == "limit" for parameter in parameters)
    return has_limit and not any(parameter["required"] for parameter in parameters)


LIST_PATHS = [
    path
    for path, operations in build_api().openapi()["paths"].items()
    if "get" in operations and is_plain_list(operations["get"])
]


def count_queries(demo_company, path, limit):
    engine = demo_company.client.app.state.runtime.engine.sync_engine
    statements = []

    def record_statement(connection, cursor, statement, *arguments):
        statements.append(statement)

    event.listen(engine, "before_cursor_execute", record_statement)
    try:
        demo_company.send("GET", path, {}, {"limit": limit}, None)
    finally:
        event.remove(engine, "before_cursor_execute", record_statement)
    return len(statements)


@pytest.mark.parametrize("path", LIST_PATHS)
def test_query_count_does_not_grow_with_the_page(demo_company, path):
    # One more query may load the labels that a single row does not need.
    assert count_queries(demo_company, path, 200) <= count_queries(demo_company, path, 1) + 1
