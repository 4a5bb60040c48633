"""Keep the totals of each account for each calendar year."""

from alembic import op

revision = "0021"
down_revision = "0020"

REPLACE_ADD_ACCOUNT_TOTALS = """
CREATE OR REPLACE FUNCTION add_account_totals() RETURNS trigger LANGUAGE plpgsql
SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    INSERT INTO account_totals AS total (
        company_id, account_id, period, start_date, debit, credit, line_count
    )
    SELECT company_id, account_id, period, date_trunc(period, entry_date::timestamp)::date,
        sum(debit), sum(credit), count(*)
    FROM new_rows, (VALUES ('day'), ('month'), ('year')) AS periods (period)
    WHERE entry_number IS NOT NULL
    GROUP BY 1, 2, 3, 4 ORDER BY 1, 2, 3, 4
    ON CONFLICT (company_id, period, start_date, account_id) DO UPDATE SET
        debit = total.debit + excluded.debit,
        credit = total.credit + excluded.credit,
        line_count = total.line_count + excluded.line_count;
    RETURN NULL;
END $$
"""

INSERT_YEARLY_TOTALS = """
INSERT INTO account_totals (company_id, period, start_date, account_id, debit, credit, line_count)
SELECT company_id, 'year', date_trunc('year', start_date::timestamp)::date, account_id,
    sum(debit), sum(credit), sum(line_count)
FROM account_totals WHERE period = 'month'
GROUP BY 1, 3, 4 ORDER BY 1, 3, 4
"""


def upgrade() -> None:
    # A line posted during the upgrade would be missing from its year.
    op.execute("LOCK TABLE journal_lines IN SHARE MODE")
    constraint_name = op.f("account_totals_period_check")
    op.drop_constraint(constraint_name, "account_totals")
    op.create_check_constraint(
        constraint_name, "account_totals", "period IN ('day', 'month', 'year')"
    )
    op.execute(REPLACE_ADD_ACCOUNT_TOTALS)
    op.execute(INSERT_YEARLY_TOTALS)
    op.execute("ANALYZE account_totals")
