"""Store the late payments of each lease, from which the ageing of a past date is read."""

import sqlalchemy as sa
from alembic import op

from liwan.core.migration_steps import isolate_table

revision = "0017"
down_revision = "0016"

INSERT_LATE_PAYMENTS = """
WITH lease_charges AS (
    SELECT charges.company_id, contract_id, due_date, charges.amount + vat_amount AS amount
    FROM charges
    JOIN contracts ON (contracts.company_id, contracts.id) = (charges.company_id, contract_id)
    WHERE voided_at IS NULL AND status <> 'draft'
), debits AS (
    SELECT contract_id, due_date, sum(amount) AS amount,
        sum(sum(amount)) OVER (PARTITION BY contract_id ORDER BY due_date) AS running_total
    FROM lease_charges WHERE amount > 0 GROUP BY contract_id, due_date
), credit_changes AS (
    SELECT company_id, contract_id, due_date AS date, -amount AS amount, false AS is_refund
    FROM lease_charges WHERE amount < 0
    UNION ALL
    SELECT company_id, contract_id, date, amount, false
    FROM receipts WHERE voided_at IS NULL AND purpose = 'rent'
    UNION ALL
    SELECT company_id, contract_id, date,
        CASE WHEN kind IN ('deposit_applied', 'write_off') THEN amount ELSE -amount END,
        kind = 'refund'
    FROM settlement_items WHERE kind NOT IN ('deposit_moved_in', 'deposit_moved_out')
), credits AS (
    SELECT company_id, contract_id, date,
        coalesce(sum(sum(amount)) OVER earlier_days, 0) AS old_credit,
        sum(sum(amount)) OVER days AS new_credit,
        max(max(date) FILTER (WHERE is_refund)) OVER earlier_days AS old_refund_date,
        max(max(date) FILTER (WHERE is_refund)) OVER days AS new_refund_date
    FROM credit_changes GROUP BY company_id, contract_id, date
    WINDOW days AS (PARTITION BY contract_id ORDER BY date),
        earlier_days AS (days ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING)
), payments AS (
    SELECT company_id, contract_id, due_date, date,
        least(amount, greatest(running_total - old_credit, 0))
            - least(amount, greatest(running_total - new_credit, 0)) AS amount
    FROM credits JOIN debits USING (contract_id)
    UNION ALL
    SELECT company_id, contract_id, old_refund_date, date, -old_credit
    FROM credits WHERE old_credit < 0
    UNION ALL
    SELECT company_id, contract_id, new_refund_date, date, new_credit
    FROM credits WHERE new_credit < 0
)
INSERT INTO late_payments (company_id, contract_id, due_date, date, amount)
SELECT company_id, contract_id, due_date, date, sum(amount) FROM payments
WHERE due_date < date AND amount <> 0
GROUP BY company_id, contract_id, due_date, date HAVING sum(amount) <> 0
"""


def upgrade() -> None:
    op.create_table(
        "late_payments",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("contract_id", sa.Uuid(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=20, scale=3), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "contract_id"],
            ["contracts.company_id", "contracts.id"],
            name=op.f("late_payments_company_id_contract_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "company_id", "contract_id", "due_date", "date", name=op.f("late_payments_pkey")
        ),
    )
    op.execute(INSERT_LATE_PAYMENTS)
    op.create_index(
        op.f("late_payments_company_id_date_due_date_index"),
        "late_payments",
        ["company_id", "date", "due_date"],
        postgresql_include=["contract_id", "amount"],
    )
    isolate_table("late_payments")
