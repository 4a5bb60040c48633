"""Databases at an earlier revision, for the tests of data migrations."""

from contextlib import contextmanager

import psycopg
from alembic.script import ScriptDirectory

from dev.server.databases import build_alembic_config, create_temporary_database, migrate_database

INSERT_COMPANY = """
INSERT INTO users (email, password_hash, display_name, locale)
VALUES ('a@example.com', '', '', 'en');
INSERT INTO companies (
    name_ar, name_en, country, currency, time_zone, weekend_days, default_locale, created_by
) SELECT 'خور', 'Khor', 'AE', 'AED', 'Asia/Dubai', '{6,7}', 'en', id FROM users
"""
# Contract 1 is active, 2 is terminated, 3 is a draft, and 4 has no unit.
INSERT_CONTRACTS = """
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


@contextmanager
def open_upgraded_database(migration_name, *statements, **connection_options):
    """Run `statements` before the migration `<revision>_<migration_name>`, then upgrade to head."""
    scripts = ScriptDirectory.from_config(build_alembic_config("")).walk_revisions()
    [migration] = [s for s in scripts if s.path.endswith(f"{s.revision}_{migration_name}.py")]
    with (
        create_temporary_database(migration.down_revision) as database_url,
        psycopg.connect(database_url, autocommit=True, **connection_options) as connection,
    ):
        for statement in statements:
            connection.execute(statement)
        migrate_database(database_url)
        yield connection
