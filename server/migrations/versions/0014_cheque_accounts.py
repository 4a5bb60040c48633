"""Link cheques and bank accounts to ledger accounts, and index cheques by due date."""

from alembic import op

revision = "0014"
down_revision = "0013"


def upgrade() -> None:
    op.create_foreign_key(
        op.f("bank_accounts_company_id_account_id_fkey"),
        "bank_accounts",
        "accounts",
        ["company_id", "account_id"],
        ["company_id", "id"],
    )
    op.create_index(
        op.f("cheques_company_id_due_date_number_id_index"),
        "cheques",
        ["company_id", "due_date", "number", "id"],
        unique=False,
        postgresql_include=["amount", "purpose", "bank", "search_text"],
    )
    op.create_foreign_key(
        op.f("cheques_company_id_account_id_fkey"),
        "cheques",
        "accounts",
        ["company_id", "account_id"],
        ["company_id", "id"],
    )
