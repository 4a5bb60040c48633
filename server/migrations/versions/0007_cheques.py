"""Create bank accounts, cheques and deposit batches."""

import sqlalchemy as sa
from alembic import op

from liwan.core.migration_steps import audit_table, isolate_table

revision = "0007"
down_revision = "0006"

CREATE_SEARCH_TEXT_TRIGGERS = """
CREATE FUNCTION set_cheque_search_text() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.search_text := normalize_text(concat(
        NEW.number, ' ',
        (SELECT name FROM parties WHERE company_id = NEW.company_id AND id = NEW.party_id)
    ));
    RETURN NEW;
END $$;

CREATE FUNCTION refresh_cheque_search_text() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE cheques SET party_id = party_id WHERE company_id = NEW.company_id AND party_id = NEW.id;
    RETURN NULL;
END $$;

CREATE TRIGGER set_cheque_search_text BEFORE INSERT OR UPDATE OF number, party_id ON cheques
    FOR EACH ROW EXECUTE FUNCTION set_cheque_search_text();
CREATE TRIGGER refresh_cheque_search_text AFTER UPDATE OF name ON parties
    FOR EACH ROW EXECUTE FUNCTION refresh_cheque_search_text();
"""


def upgrade() -> None:
    op.create_table(
        "bank_accounts",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("bank", sa.Text(), nullable=False),
        sa.Column("iban", sa.Text(), nullable=True),
        sa.Column("account_id", sa.Uuid(), nullable=True),
        sa.Column(
            "search_text",
            sa.Text(collation="C"),
            sa.Computed("normalize_text(coalesce(name, ''))", persisted=True),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), server_default=sa.text("1"), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("bank_accounts_company_id_fkey")
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("bank_accounts_pkey")),
        sa.UniqueConstraint(
            "company_id", "search_text", name=op.f("bank_accounts_company_id_search_text_key")
        ),
    )
    op.create_table(
        "deposit_batches",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("deposit_date", sa.Date(), nullable=False),
        sa.Column("bank_account_id", sa.Uuid(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "bank_account_id"],
            ["bank_accounts.company_id", "bank_accounts.id"],
            name=op.f("deposit_batches_company_id_bank_account_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("deposit_batches_company_id_fkey")
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("deposit_batches_pkey")),
    )
    op.create_index(
        op.f("deposit_batches_company_id_bank_account_id_index"),
        "deposit_batches",
        ["company_id", "bank_account_id"],
        unique=False,
    )
    op.create_index(
        op.f("deposit_batches_company_id_number_index"),
        "deposit_batches",
        ["company_id", "number"],
        unique=True,
    )
    op.create_table(
        "cheques",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("direction", sa.Text(), nullable=False),
        sa.Column("number", sa.Text(collation="C"), nullable=False),
        sa.Column("bank", sa.Text(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=15, scale=3), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("status", sa.Text(), server_default="pending", nullable=False),
        sa.Column("purpose", sa.Text(), nullable=False),
        sa.Column("party_id", sa.Uuid(), nullable=True),
        sa.Column("contract_id", sa.Uuid(), nullable=True),
        sa.Column("charge_due_date", sa.Date(), nullable=True),
        sa.Column("account_id", sa.Uuid(), nullable=True),
        sa.Column("bank_account_id", sa.Uuid(), nullable=True),
        sa.Column("deposit_batch_id", sa.Uuid(), nullable=True),
        sa.Column("replaced_cheque_id", sa.Uuid(), nullable=True),
        sa.Column("deposit_date", sa.Date(), nullable=True),
        sa.Column("clearing_date", sa.Date(), nullable=True),
        sa.Column("bounce_date", sa.Date(), nullable=True),
        sa.Column("bounce_reason", sa.Text(), nullable=True),
        sa.Column("bounce_resolution", sa.Text(), nullable=True),
        sa.Column("cancellation_date", sa.Date(), nullable=True),
        sa.Column("cancellation_reason", sa.Text(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column(
            "search_text", sa.Text(collation="C"), server_default=sa.FetchedValue(), nullable=False
        ),
        sa.Column("version", sa.Integer(), server_default=sa.text("1"), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "(deposit_date IS NULL) = (status IN ('pending', 'cancelled')) AND (clearing_date IS NOT NULL) = (status = 'cleared') AND (bounce_date IS NOT NULL) = (status = 'bounced') AND (cancellation_date IS NOT NULL) = (status = 'cancelled')",
            name=op.f("cheques_step_dates_check"),
        ),
        sa.CheckConstraint(
            "bounce_resolution IN ('replaced', 'case_opened', 'dismissed', 'paid')",
            name=op.f("cheques_bounce_resolution_check"),
        ),
        sa.CheckConstraint("direction IN ('in', 'out')", name=op.f("cheques_direction_check")),
        sa.CheckConstraint(
            "purpose IN ('rent', 'deposit', 'guarantee', 'other')",
            name=op.f("cheques_purpose_check"),
        ),
        sa.CheckConstraint(
            "status IN ('pending', 'deposited', 'cleared', 'bounced', 'cancelled')",
            name=op.f("cheques_status_check"),
        ),
        sa.CheckConstraint("amount > 0", name=op.f("cheques_amount_check")),
        sa.ForeignKeyConstraint(
            ["company_id", "bank_account_id"],
            ["bank_accounts.company_id", "bank_accounts.id"],
            name=op.f("cheques_company_id_bank_account_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "contract_id"],
            ["contracts.company_id", "contracts.id"],
            name=op.f("cheques_company_id_contract_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "deposit_batch_id"],
            ["deposit_batches.company_id", "deposit_batches.id"],
            name=op.f("cheques_company_id_deposit_batch_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "party_id"],
            ["parties.company_id", "parties.id"],
            name=op.f("cheques_company_id_party_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "replaced_cheque_id"],
            ["cheques.company_id", "cheques.id"],
            name=op.f("cheques_company_id_replaced_cheque_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("cheques_company_id_fkey")
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("cheques_pkey")),
    )
    op.create_index(
        "cheques_by_status_index",
        "cheques",
        ["company_id", "direction", "status", "due_date", "number", "id"],
        unique=False,
        postgresql_include=["amount", "purpose"],
    )
    op.create_index(
        op.f("cheques_company_id_account_id_index"),
        "cheques",
        ["company_id", "account_id"],
        unique=False,
        postgresql_where=sa.text("account_id IS NOT NULL"),
    )
    op.create_index(
        op.f("cheques_company_id_bank_account_id_index"),
        "cheques",
        ["company_id", "bank_account_id"],
        unique=False,
        postgresql_where=sa.text("bank_account_id IS NOT NULL"),
    )
    op.create_index(
        op.f("cheques_company_id_bank_index"), "cheques", ["company_id", "bank"], unique=False
    )
    op.create_index(
        op.f("cheques_company_id_contract_id_index"),
        "cheques",
        ["company_id", "contract_id"],
        unique=False,
        postgresql_where=sa.text("contract_id IS NOT NULL"),
    )
    op.create_index(
        op.f("cheques_company_id_deposit_batch_id_index"),
        "cheques",
        ["company_id", "deposit_batch_id"],
        unique=False,
        postgresql_where=sa.text("deposit_batch_id IS NOT NULL"),
    )
    op.create_index(
        op.f("cheques_company_id_direction_due_date_number_id_index"),
        "cheques",
        ["company_id", "direction", "due_date", "number", "id"],
        unique=False,
        postgresql_include=["amount", "purpose", "bank", "search_text"],
    )
    op.create_index(
        op.f("cheques_company_id_number_index"), "cheques", ["company_id", "number"], unique=False
    )
    op.create_index(
        op.f("cheques_company_id_party_id_index"),
        "cheques",
        ["company_id", "party_id"],
        unique=False,
        postgresql_where=sa.text("party_id IS NOT NULL"),
    )
    op.create_index(
        op.f("cheques_company_id_replaced_cheque_id_index"),
        "cheques",
        ["company_id", "replaced_cheque_id"],
        unique=False,
        postgresql_where=sa.text("replaced_cheque_id IS NOT NULL"),
    )
    op.create_index(
        "cheques_open_index",
        "cheques",
        ["company_id", "direction", "due_date", "number", "id"],
        unique=False,
        postgresql_include=[
            "amount",
            "purpose",
            "bank",
            "search_text",
            "status",
            "contract_id",
            "bounce_date",
            "charge_due_date",
        ],
        postgresql_where=sa.text(
            "(cheques.status IN ('pending', 'deposited') OR cheques.status = 'bounced' AND cheques.bounce_resolution IS NULL)"
        ),
    )
    op.create_index(
        "cheques_unresolved_bounces_index",
        "cheques",
        ["company_id", "contract_id"],
        unique=False,
        postgresql_where=sa.text(
            "cheques.status = 'bounced' AND cheques.bounce_resolution IS NULL"
        ),
    )

    isolate_table("bank_accounts")
    isolate_table("deposit_batches")
    isolate_table("cheques")
    audit_table("bank_accounts", "bank_account", label_column="name")
    audit_table("deposit_batches", "deposit_batch", label_column="number")
    audit_table(
        "cheques",
        "cheque",
        label_column="number",
        parent_column="contract_id",
        ignored_columns=["charge_due_date"],
    )
    op.execute(CREATE_SEARCH_TEXT_TRIGGERS)
