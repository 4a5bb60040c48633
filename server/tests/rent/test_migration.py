import psycopg
import pytest
from alembic.script import ScriptDirectory

from dev.server.databases import build_alembic_config, create_temporary_database, migrate_database

INSERT_COMPANY = """
INSERT INTO users (email, password_hash, display_name, locale)
VALUES ('a@example.com', '', '', 'en');
INSERT INTO companies (
    name_ar, name_en, country, currency, time_zone, weekend_days, default_locale, created_by
) SELECT 'خور', 'Khor', 'AE', 'AED', 'Asia/Dubai', '{6,7}', 'en', id FROM users;
INSERT INTO parties (company_id, name, kind) SELECT id, 'Dana', 'company' FROM companies;
INSERT INTO buildings (company_id, name) SELECT id, 'Tower' FROM companies;
INSERT INTO floors (company_id, building_id, label, level)
SELECT company_id, id, '1', 1 FROM buildings;
INSERT INTO units (company_id, building_id, floor_id, code, type)
SELECT company_id, building_id, id, code::text, 'shop' FROM floors, generate_series(1, 3) code;
INSERT INTO contracts (
    company_id, number, unit_id, building_id, tenant_party_id, amount, currency, start_date,
    end_date, status, termination_date, payment_interval_months, vat_rate, deposit_amount
)
SELECT parties.company_id, number, units.id, building_id, parties.id, 10000, 'AED', '2027-01-01',
    '2027-12-31', status, termination_date, 4, 5, 0
FROM parties, (
    VALUES (1, 'active', NULL), (2, 'terminated', date '2027-06-30'), (3, 'draft', NULL),
        (4, 'active', NULL)
) terms (number, status, termination_date)
LEFT JOIN units ON code = number::text
"""
ACTIVE, TERMINATED, DRAFT, WITHOUT_UNIT = 1, 2, 3, 4


@pytest.fixture(scope="module")
def read_rows():
    """Migrate a database that had contracts before it had charges."""
    scripts = ScriptDirectory.from_config(build_alembic_config("")).walk_revisions()
    migration = next(script for script in scripts if script.path.endswith("_rent.py"))
    with (
        create_temporary_database(migration.down_revision) as database_url,
        psycopg.connect(database_url, autocommit=True) as connection,
    ):
        connection.execute(INSERT_COMPANY)
        migrate_database(database_url)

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
