import pytest

from tests.support.migrations import INSERT_COMPANY, INSERT_CONTRACTS, open_upgraded_database

ACTIVE, TERMINATED, DRAFT, WITHOUT_UNIT = 1, 2, 3, 4


@pytest.fixture(scope="module")
def read_rows():
    """Migrate a database that had contracts before it had charges."""
    with open_upgraded_database("rent", INSERT_COMPANY, INSERT_CONTRACTS) as connection:

        def read_contract_rows(query, number):
            condition = "(SELECT id FROM contracts WHERE number = %s)"
            rows = connection.execute(query.format(contract_id=condition), [number])
            return [tuple(map(str, row)) for row in rows]

        yield read_contract_rows


CHARGES = (
    "SELECT due_date, amount, vat_amount FROM charges WHERE contract_id = {contract_id} ORDER BY 1"
)
UNPAID_AMOUNTS = (
    "SELECT amount FROM unpaid_items WHERE contract_id = {contract_id} ORDER BY due_date"
)


def test_existing_lease_gets_its_schedule(read_rows):
    assert read_rows(CHARGES, ACTIVE) == [
        ("2027-01-01", "3333.330", "166.670"),
        ("2027-05-01", "3333.330", "166.670"),
        ("2027-09-01", "3333.340", "166.670"),
    ]


def test_terminated_lease_ends_with_its_adjustment(read_rows):
    assert read_rows(CHARGES, TERMINATED)[2:] == [("2027-06-30", "-1666.660", "-83.330")]


def test_adjustment_covers_the_oldest_charge(read_rows):
    assert read_rows(UNPAID_AMOUNTS, TERMINATED) == [("1750.010",), ("3500.000",)]


def test_terminated_lease_gets_its_totals(read_rows):
    query = "SELECT final_balance, last_date FROM lease_balances WHERE id = {contract_id}"

    assert read_rows(query, TERMINATED) == [("5250.010", "2027-06-29")]


def test_draft_has_charges_but_owes_nothing(read_rows):
    assert (len(read_rows(CHARGES, DRAFT)), read_rows(UNPAID_AMOUNTS, DRAFT)) == (3, [])


def test_contract_without_a_unit_gets_no_charges(read_rows):
    assert read_rows(CHARGES, WITHOUT_UNIT) == []
