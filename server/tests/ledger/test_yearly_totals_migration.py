import psycopg
from alembic.script import ScriptDirectory

from dev.server.databases import build_alembic_config, create_temporary_database, migrate_database

INSERT_TOTALS = """
INSERT INTO account_totals (company_id, account_id, period, start_date, debit, credit, line_count)
SELECT md5('company')::uuid, md5('account')::uuid, period, start_date::date, debit, credit, 1
FROM (
    VALUES ('2025-12-01', 1.5, 0), ('2026-01-01', 20, 3), ('2026-12-01', 300, 40)
) total (start_date, debit, credit), (VALUES ('day'), ('month')) periods (period)
"""
SELECT_YEARLY_TOTALS = """
SELECT start_date::text, debit::text, credit::text, line_count FROM account_totals
WHERE period = 'year' ORDER BY start_date
"""


def test_existing_months_are_summed_into_their_years():
    scripts = ScriptDirectory.from_config(build_alembic_config("")).walk_revisions()
    migration = next(s for s in scripts if s.path.endswith("_yearly_account_totals.py"))
    with (
        create_temporary_database(migration.down_revision) as database_url,
        psycopg.connect(database_url, autocommit=True) as connection,
    ):
        connection.execute(INSERT_TOTALS)

        migrate_database(database_url)

        assert connection.execute(SELECT_YEARLY_TOTALS).fetchall() == [
            ("2025-01-01", "1.500", "0.000", 1),
            ("2026-01-01", "320.000", "43.000", 2),
        ]
