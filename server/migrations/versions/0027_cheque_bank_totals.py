"""Keep the totals of cheques by bank."""

import sqlalchemy as sa
from alembic import context, op

from liwan.core.migration_steps import isolate_table

revision = "0027"
down_revision = "0026"

KEY_NAMES = ("company_id", "bank", "direction", "status", "due_date", "purpose")
HAS_CHANGED = """
(OLD.bank, OLD.direction, OLD.status, OLD.due_date, OLD.purpose, OLD.amount)
IS DISTINCT FROM (NEW.bank, NEW.direction, NEW.status, NEW.due_date, NEW.purpose, NEW.amount)
"""
BACKFILL_TOTALS = """
INSERT INTO cheque_bank_totals (
    company_id, bank, direction, status, due_date, purpose, cheque_count, amount
)
SELECT company_id, bank, direction, status, due_date, purpose, count(*), sum(amount)
FROM cheques GROUP BY 1, 2, 3, 4, 5, 6 ORDER BY 1, 2, 3, 4, 5, 6
"""


def create_triggers() -> None:
    """Create the same triggers as those of `cheque_totals`, with the functions of its migration."""
    summary_tables = context.script.get_revision("0019").module
    summary = summary_tables.Summary(
        "cheque_bank_totals",
        "cheques",
        keys={name: f"{{row}}.{name}" for name in KEY_NAMES},
        measures=summary_tables.CHEQUE_TOTALS.measures,
    )
    summary_tables.create_trigger(
        summary,
        "total_inserted_cheques_by_bank",
        "AFTER INSERT ON cheques REFERENCING NEW TABLE AS new_rows",
        summary.select_rows("new_rows", "+", "FROM new_rows"),
    )
    summary_tables.create_trigger(
        summary,
        "total_deleted_cheques_by_bank",
        "AFTER DELETE ON cheques REFERENCING OLD TABLE AS old_rows",
        summary.select_rows("old_rows", "-", "FROM old_rows"),
    )
    summary_tables.create_trigger(
        summary,
        "total_updated_cheques_by_bank",
        f"AFTER UPDATE ON cheques FOR EACH ROW WHEN ({HAS_CHANGED})",
        f"{summary.select_rows('NEW', '+')} UNION ALL {summary.select_rows('OLD', '-')}",
    )


def upgrade() -> None:
    op.create_table(
        "cheque_bank_totals",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("bank", sa.Text(), nullable=False),
        sa.Column("direction", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("purpose", sa.Text(), nullable=False),
        sa.Column("cheque_count", sa.Integer(), nullable=False),
        sa.Column("amount", sa.Numeric(24, 3), nullable=False),
        sa.Column("id", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.PrimaryKeyConstraint(*KEY_NAMES, "id", name=op.f("cheque_bank_totals_pkey")),
    )
    isolate_table("cheque_bank_totals")
    op.execute("REVOKE INSERT, UPDATE, DELETE ON cheque_bank_totals FROM liwan_app")
    # Creating a trigger locks `cheques` against writes, so the backfill misses no row.
    create_triggers()
    op.execute(BACKFILL_TOTALS)
