from datetime import date, timedelta
from decimal import Decimal
from functools import partial

import psycopg
import pytest
from hypothesis import example, given, settings
from hypothesis import strategies as st
from psycopg.rows import dict_row
from sqlalchemy import text
from sqlalchemy.exc import ProgrammingError

from liwan.contracts.service import expire_contracts
from liwan.core.countries import DECIMALS_BY_CURRENCY
from tests.support.cheques import create_cheque
from tests.support.factories import create_contract, create_lease, create_unit, get_relative_date
from tests.support.migrations import INSERT_COMPANY, INSERT_CONTRACTS, open_upgraded_database
from tests.support.server import run_concurrently
from tests.support.summaries import (
    COLUMN_NAMES_BY_TABLE,
    calculate_monthly_rent,
    fetch_company_rows,
    read_summaries,
    recompute_summaries,
)

INSERT_CHEQUES = """
INSERT INTO cheques (company_id, direction, number, bank, amount, due_date, purpose)
SELECT id, 'in', number::text, 'FAB', number * 100, date '2027-01-01' + number / 2, 'other'
FROM companies, generate_series(1, 5) number
"""
EXPIRE_CONTRACTS = "UPDATE contracts SET status = 'expired' WHERE company_id = %s"
COUNT_INSERTED_LEASE_TOTALS = "SELECT pg_stat_get_xact_tuples_inserted('lease_totals'::regclass)"
SET_AMOUNT = "UPDATE cheques SET amount = %s WHERE id = %s"


def assert_summaries_match_rows(database, company_id):
    assert read_summaries(database, company_id) == recompute_summaries(database, company_id)


@pytest.fixture
def open_transaction(server):
    """A second connection, which keeps its locks until it commits."""
    with psycopg.connect(server.runtime.settings.database_url) as connection:
        yield connection


def test_edited_cheque_moves_to_its_new_key(server, owner):
    cheque = create_cheque(owner)
    changes = {"amount": "75", "dueDate": get_relative_date(9), "purpose": "guarantee"}

    owner.patch(f"/cheques/{cheque['id']}", changes).raise_for_status()

    assert_summaries_match_rows(server.database, owner.company_id)


def test_cheque_moves_to_the_totals_of_its_new_bank(server, owner):
    cheque = create_cheque(owner)

    owner.patch(f"/cheques/{cheque['id']}", {"bank": "NBK"}).raise_for_status()

    assert_summaries_match_rows(server.database, owner.company_id)


@pytest.mark.parametrize(
    ("path", "create_record"),
    [
        ("/units", create_unit),
        ("/cheques", create_cheque),
        ("/contracts", partial(create_lease, status="draft")),
    ],
)
def test_deleted_record_leaves_the_totals(server, owner, path, create_record):
    record = create_record(owner)

    owner.delete(f"{path}/{record['id']}").raise_for_status()

    assert_summaries_match_rows(server.database, owner.company_id)


def test_activated_draft_joins_the_totals(server, owner):
    lease = create_lease(owner, status="draft")

    owner.create(f"/contracts/{lease['id']}/activate")

    assert_summaries_match_rows(server.database, owner.company_id)


@pytest.mark.parametrize(
    "changes",
    [{"amount": "7000"}, {"endDate": get_relative_date(300)}, {"notes": "Keys handed over"}],
)
def test_edited_lease_keeps_the_totals_right(server, owner, changes):
    lease, _ = create_lease(owner), create_lease(owner)

    owner.patch(f"/contracts/{lease['id']}", changes).raise_for_status()

    assert_summaries_match_rows(server.database, owner.company_id)


def test_leases_that_expire_together_move_to_their_new_keys(server, owner, travel_to):
    for day_count in (5, 5, 6, 30):
        create_lease(owner, endDate=get_relative_date(day_count))
    travel_to(get_relative_date(10))

    server.call_service(owner, expire_contracts)

    assert len(owner.list_items("/contracts", status="expired")) == 3
    assert_summaries_match_rows(server.database, owner.company_id)


def test_leases_that_expire_together_write_their_key_once(server, owner, open_transaction):
    for _ in range(3):
        create_lease(owner)

    open_transaction.execute(EXPIRE_CONTRACTS, [owner.company_id])

    assert open_transaction.execute(COUNT_INSERTED_LEASE_TOTALS).fetchone() == (1,)


def test_contract_without_a_unit_is_no_lease(server, owner):
    create_contract(owner)

    assert read_summaries(server.database, owner.company_id) == {}


def test_writer_passes_a_key_that_an_open_transaction_has_changed(server, owner, open_transaction):
    first_cheque, second_cheque = create_cheque(owner), create_cheque(owner)
    open_transaction.execute(SET_AMOUNT, [10, first_cheque["id"]])

    with server.database.transaction():
        server.database.execute("SET LOCAL lock_timeout = '1s'")
        server.database.execute(SET_AMOUNT, [20, second_cheque["id"]])
    open_transaction.commit()

    assert owner.read("/cheques/totals")["amount"] == "30.000"


def test_next_write_merges_the_rows_of_concurrent_writers(server, owner, open_transaction):
    open_transaction.execute(SET_AMOUNT, [10, create_cheque(owner)["id"]])
    create_cheque(owner)
    open_transaction.commit()

    create_cheque(owner)

    [row] = fetch_company_rows(server.database, "cheque_totals", owner.company_id)
    assert (row["cheque_count"], row["amount"]) == (3, 910)


def test_section_whose_rows_cancel_out_is_not_listed(owner, open_transaction):
    first_cheque = create_cheque(owner)
    second_cheque = create_cheque(owner)
    open_transaction.execute("DELETE FROM cheques WHERE id = %s", [first_cheque["id"]])

    owner.delete(f"/cheques/{second_cheque['id']}").raise_for_status()
    open_transaction.commit()

    assert owner.read("/cheques/totals")["groups"] == []


def test_concurrent_requests_all_count(server, owner):
    create_cleared_cheque = partial(create_cheque, owner, "cleared")

    run_concurrently(*[create_cleared_cheque, partial(create_lease, owner)] * 6)

    assert_summaries_match_rows(server.database, owner.company_id)


@pytest.mark.parametrize("table_name", COLUMN_NAMES_BY_TABLE)
def test_totals_of_another_company_are_hidden(server, owner, other_owner, table_name):
    create_lease(other_owner)
    create_cheque(other_owner)

    async def count_rows(context):
        return await context.session.scalar(text(f"SELECT count(*) FROM {table_name}"))

    assert server.call_service(owner, count_rows) == 0


@pytest.mark.parametrize("table_name", COLUMN_NAMES_BY_TABLE)
def test_application_cannot_write_totals(server, owner, table_name):
    async def delete_rows(context):
        await context.session.execute(text(f"DELETE FROM {table_name}"))

    with pytest.raises(ProgrammingError, match="permission denied"):
        server.call_service(owner, delete_rows)


@settings(max_examples=300, derandomize=True, database=None, deadline=None)
@given(
    amount=st.decimals("0.01", "999999999999.99", places=2),
    start_date=st.dates(date(2027, 1, 1), date(2028, 12, 31)),
    day_count=st.integers(1, 800),
    currency=st.sampled_from(list(DECIMALS_BY_CURRENCY)),
)
@example(Decimal(450), date(2027, 1, 31), 27, "KWD")
@example(Decimal(450), date(2028, 2, 29), 364, "KWD")
@example(Decimal("0.06"), date(2027, 1, 1), 364, "AED")
def test_monthly_rent_counts_months_as_the_schedule_does(
    server, amount, start_date, day_count, currency
):
    terms = [amount, start_date, start_date + timedelta(day_count), currency]

    row = server.database.execute("SELECT calculate_monthly_rent(%s, %s, %s, %s)", terms).fetchone()

    assert row["calculate_monthly_rent"] == calculate_monthly_rent(*terms)


def test_migration_totals_the_existing_rows():
    with open_upgraded_database(
        "summary_tables", INSERT_COMPANY, INSERT_CONTRACTS, INSERT_CHEQUES, row_factory=dict_row
    ) as database:
        company = database.execute("SELECT id FROM companies").fetchone()
        assert_summaries_match_rows(database, company["id"])
