from tests.support.migrations import open_upgraded_database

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
    with open_upgraded_database("yearly_account_totals", INSERT_TOTALS) as connection:
        assert connection.execute(SELECT_YEARLY_TOTALS).fetchall() == [
            ("2025-01-01", "1.500", "0.000", 1),
            ("2026-01-01", "320.000", "43.000", 2),
        ]
