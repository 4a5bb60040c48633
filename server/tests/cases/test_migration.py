import psycopg
from alembic.script import ScriptDirectory

from dev.server.databases import build_alembic_config, create_temporary_database, migrate_database

INSERT_BOUNCES = """
INSERT INTO users (email, password_hash, display_name, locale)
VALUES ('a@example.com', '', '', 'en');
INSERT INTO companies (
    name_ar, name_en, country, currency, time_zone, weekend_days, default_locale, created_by
) SELECT 'خور', 'Khor', 'AE', 'AED', 'Asia/Dubai', '{6,7}', 'en', id FROM users;
INSERT INTO cheques (
    company_id, direction, number, bank, amount, due_date, status, purpose, deposit_date,
    bounce_date
)
SELECT id, 'in', number, 'NBK', 450, '2027-01-01', 'bounced', 'other', '2027-01-01', '2027-01-02'
FROM companies, unnest('{with case,without case}'::text[]) number;
INSERT INTO cases (company_id, title, status, cheque_id)
SELECT company_id, 'Claim', 'open', id FROM cheques WHERE number = 'with case'
"""


def test_reopened_bounce_with_a_case_is_resolved():
    scripts = ScriptDirectory.from_config(build_alembic_config("")).walk_revisions()
    migration = next(script for script in scripts if script.path.endswith("_and_bounces.py"))
    with (
        create_temporary_database(migration.down_revision) as database_url,
        psycopg.connect(database_url, autocommit=True) as connection,
    ):
        connection.execute(INSERT_BOUNCES)

        migrate_database(database_url)

        resolutions = dict(
            connection.execute("SELECT number, bounce_resolution FROM cheques").fetchall()
        )
    assert resolutions == {"with case": "case_opened", "without case": None}
