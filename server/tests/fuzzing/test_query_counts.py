"""A query count grows with the rows when a statement runs for each row, so none may repeat."""

from collections import Counter
from datetime import UTC, datetime, timedelta
from typing import get_args

import pytest
from psycopg.rows import dict_row
from sqlalchemy import event

from dev.server.demo.accounts import DEMO_EMAILS, DEMO_PASSWORD
from liwan.dashboard.schemas import ActionKind
from liwan.main import build_api

MAX_REQUEST_COUNT = 8

# These return one job, or one receipt as a PDF that is slow to render.
SINGLE_ROW_PATHS = {"/jobs/{id}", "/jobs/{id}/content", "/receipts/{id}/voucher"}
READ_OPERATIONS = {
    path: operations["get"]
    for path, operations in build_api().openapi()["paths"].items()
    if "get" in operations and path not in SINGLE_ROW_PATHS
}
PAGED_PATHS = [
    path
    for path, operation in READ_OPERATIONS.items()
    if any(parameter["name"] == "limit" for parameter in operation.get("parameters", []))
]

# This report reads the ledger's settings twice, whatever its rows.
MAX_RUN_COUNTS = {"/reports/account-statement": 2}

FIXED_PARAMETERS = {
    "/dashboard/action-items": [{"kind": kind} for kind in get_args(ActionKind)],
    "/holidays/suggestions": [{"year": 2027}],
    "/imports/template": [{"kind": "contracts"}],
    "/schedule-preview": [{"amount": "1200", "startDate": "2027-01-01", "endDate": "2027-12-31"}],
    "/search": [{"search": "al"}, {"search": "10"}],
    "/visits/calendar": [{"month": f"{datetime.now(UTC):%Y-%m}"}],
}

TERMINATED_CONTRACTS = "id FROM (SELECT * FROM contracts WHERE status = 'terminated') contract"
# The columns and the table that give a route its parameters. An `{id}` defaults to its own table.
STORED_PARAMETERS = {
    "/accounts/{id}/ledger": "account_id id FROM journal_lines",
    "/cases/{id}/timeline": "case_id id FROM case_events",
    "/contracts/{id}/settlement-preview": TERMINATED_CONTRACTS,
    "/requests/{id}/comments": "request_id id FROM request_comments",
    "/attachments": 'parent_type "parentType", parent_id "parentId" FROM attachments',
    "/charges": 'contract_id "contractId" FROM charges',
    "/cheques/duplicates": "number, bank FROM cheques",
    "/companies/{company_id}": "company_id FROM memberships",
    "/reports/account-statement": 'account_id "accountId" FROM journal_lines',
    "/reports/tenant-statement": 'tenant_party_id "partyId" FROM contracts',
    "/units/grid": 'building_id "buildingId" FROM floors',
    "/visits/conflicts": "start FROM visits",
}


@pytest.fixture(scope="module", autouse=True)
def add_second_rows(demo_company):
    """Add a row to each list that has only one in the demo data."""

    def create(path, body):
        response = demo_company.client.post(path, json=body, headers=demo_company.headers)
        return response.raise_for_status().json()

    demo_company.sign_in(DEMO_EMAILS["customer"], DEMO_PASSWORD)
    user = demo_company.client.get("/me", headers=demo_company.headers).json()
    demo_company.sign_in(DEMO_EMAILS["admin"], DEMO_PASSWORD)
    today = datetime.now(UTC).date()
    bank_account = create("/bank-accounts", {"name": "Second", "bank": "KFH"})
    cheque = {"direction": "in", "number": "1", "bank": "NBK", "amount": "1", "dueDate": str(today)}
    cheque_ids = [create("/cheques", cheque)["id"] for _ in range(2)]
    create("/deposit-batches", {"bankAccountId": bank_account["id"], "chequeIds": cheque_ids})
    building = create(
        "/buildings", {"name": "Annex", "floorBatch": {"floorCount": 1, "unitsPerFloor": 1}}
    )
    [unit] = read_route(demo_company, "/units", {"buildingId": building["id"]}).json()["items"]
    term = {"startDate": str(today), "endDate": str(today + timedelta(days=364))}
    lease = {
        "partyIds": [user["memberships"][0]["partyId"]],
        "unitId": unit["id"],
        "amount": "1200",
    }
    create("/contracts", lease | term)


def sign_in_for(demo_company, path):
    email = DEMO_EMAILS["customer" if path == "/customer-leases" else "owner"]
    if demo_company.credentials != (email, DEMO_PASSWORD):
        demo_company.sign_in(email, DEMO_PASSWORD)


def list_parameter_sets(demo_company, path):
    """Prefer the parameters that most rows of their table share, which give the longest lists."""
    table_name = path.split("/")[1].replace("-", "_")
    source = STORED_PARAMETERS.get(path, f"id FROM {table_name}" if "{id}" in path else None)
    if source is None:
        return FIXED_PARAMETERS.get(path, [{}])
    column_numbers = "1, 2" if "," in source else "1"
    query = f"""
        SELECT {source} WHERE company_id = %s
        GROUP BY {column_numbers} ORDER BY count(*) DESC, min(created_at) LIMIT {MAX_REQUEST_COUNT}
    """
    cursor = demo_company.database.cursor(row_factory=dict_row)
    return cursor.execute(query, [demo_company.company_id]).fetchall()


def read_route(demo_company, path, parameters):
    query = {name: value for name, value in parameters.items() if f"{{{name}}}" not in path}
    url = path.format(**parameters)
    return demo_company.client.get(url, params=query, headers=demo_company.headers)


def count_statement_runs(demo_company, path, parameters):
    """Return the number of runs of each statement, or None if the route refuses `parameters`."""
    engine = demo_company.client.app.state.runtime.engine.sync_engine
    run_counts = Counter()

    def count_statement(connection, cursor, statement, *arguments):
        run_counts[statement] += 1

    event.listen(engine, "before_cursor_execute", count_statement)
    try:
        response = read_route(demo_company, path, parameters)
    finally:
        event.remove(engine, "before_cursor_execute", count_statement)
    return run_counts if response.is_success else None


@pytest.mark.parametrize("path", READ_OPERATIONS)
def test_read_repeats_no_statement(demo_company, path):
    sign_in_for(demo_company, path)

    results = [
        count_statement_runs(demo_company, path, parameters)
        for parameters in list_parameter_sets(demo_company, path)
    ]

    run_counts = [result for result in results if result is not None]
    max_run_count = MAX_RUN_COUNTS.get(path, 1)
    assert run_counts, "the route answered no request"
    assert [sql for counts in run_counts for sql in counts if counts[sql] > max_run_count] == []


@pytest.mark.parametrize("path", PAGED_PATHS)
def test_list_has_enough_rows_to_show_a_repeated_statement(demo_company, path):
    sign_in_for(demo_company, path)

    row_counts = (
        len(read_route(demo_company, path, parameters).json()["items"])
        for parameters in list_parameter_sets(demo_company, path)
    )

    assert any(row_count > MAX_RUN_COUNTS.get(path, 1) for row_count in row_counts)
