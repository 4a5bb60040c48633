"""Let a removed customer lose its party, resolve bounces with a case, and index receipt dates."""

from alembic import op

revision = "0020"
down_revision = "0019"

# Cancelling a replacement cheque used to clear the resolution of a bounce that had a case too.
RESOLVE_BOUNCES_WITH_CASES = """
UPDATE cheques SET bounce_resolution = 'case_opened', version = version + 1
WHERE status = 'bounced' AND (bounce_resolution IS NULL OR bounce_resolution = 'paid')
    AND (company_id, id) IN (SELECT company_id, cheque_id FROM cases)
"""


def upgrade() -> None:
    op.drop_constraint(op.f("memberships_customer_party_check"), "memberships", type_="check")
    op.create_check_constraint(
        op.f("memberships_customer_party_check"),
        "memberships",
        "(role = 'customer') = (party_id IS NOT NULL) OR (status = 'removed' AND party_id IS NULL)",
    )
    op.create_index(
        "receipts_company_id_date_number_index", "receipts", ["company_id", "date", "number"]
    )
    op.execute(RESOLVE_BOUNCES_WITH_CASES)
