"""Create charges, receipts and settlement items, and give existing leases their schedules."""

from typing import Any

import sqlalchemy as sa
from alembic import op

from liwan.core.countries import DECIMALS_BY_CURRENCY
from liwan.core.migration_steps import audit_table, isolate_table
from liwan.core.money import currency_decimals
from liwan.rent.schedule import (
    build_schedule,
    calculate_adjustment_vat,
    calculate_earned_rent,
    calculate_vat,
)

revision = "0013"
down_revision = "0012"

INSERT_CHARGE = """
INSERT INTO charges (company_id, contract_id, kind, due_date, amount, vat_amount)
VALUES (:company_id, :contract_id, :kind, :due_date, :amount, :vat_amount)
"""

# There are no receipts yet, so only a negative adjustment covers charges, the oldest first.
INSERT_UNPAID_ITEMS = """
INSERT INTO unpaid_items (company_id, id, contract_id, due_date, amount)
SELECT company_id, id, contract_id, due_date, least(total, running_total)
FROM (
    SELECT charges.*, charges.amount + vat_amount AS total,
        sum(charges.amount + vat_amount) OVER (
            PARTITION BY contract_id ORDER BY charges.amount > 0, due_date, kind DESC
        ) AS running_total
    FROM charges
    JOIN contracts ON (contracts.company_id, contracts.id) = (charges.company_id, contract_id)
    WHERE status <> 'draft'
) charge
WHERE total > 0 AND running_total > 0
"""

INSERT_LEASE_BALANCES = """
INSERT INTO lease_balances (
    company_id, id, credited_amount, final_balance, final_deposit, last_date, next_posting_date
)
SELECT company_id, id, 0, (
    SELECT coalesce(sum(amount), 0) FROM unpaid_items
    WHERE company_id = contracts.company_id AND contract_id = contracts.id
), 0, CASE WHEN status <> 'draft' THEN coalesce(termination_date - 1, end_date) END,
    start_date
FROM contracts WHERE unit_id IS NOT NULL
"""


def upgrade() -> None:
    create_tables()
    for table_name in (
        "charges",
        "receipts",
        "settlement_items",
        "unpaid_items",
        "lease_balances",
        "monthly_collections",
    ):
        isolate_table(table_name)
    audit_table(
        "charges",
        "charge",
        label_column="due_date",
        ignored_columns=["contract_id"],
        parent_column="contract_id",
    )
    audit_table(
        "receipts",
        "receipt",
        label_column="number",
        ignored_columns=["contract_id", "account_id"],
        parent_column="contract_id",
    )
    audit_table(
        "settlement_items",
        "settlement_item",
        label_column="date",
        ignored_columns=["contract_id", "account_id"],
        parent_column="contract_id",
    )

    connection = op.get_bind()
    for lease in connection.execute(sa.text("SELECT * FROM contracts WHERE unit_id IS NOT NULL")):
        if charges := build_charges(lease):
            connection.execute(sa.text(INSERT_CHARGE), charges)
    op.execute(INSERT_UNPAID_ITEMS)
    op.execute(INSERT_LEASE_BALANCES)


def build_charges(lease: Any) -> list[dict[str, Any]]:
    currency_decimals.set(DECIMALS_BY_CURRENCY[lease.currency])
    terms = (lease.amount, lease.start_date, lease.end_date)
    last_date = lease.termination_date or lease.end_date
    charges = [
        {
            "kind": "rent",
            "due_date": installment.due_date,
            "amount": installment.amount,
            "vat_amount": calculate_vat(installment.amount, lease.vat_rate),
        }
        for installment in build_schedule(*terms, lease.payment_interval_months)
        if installment.due_date <= last_date
    ]
    charged_amounts = [charge["amount"] for charge in charges]
    earned_amount = calculate_earned_rent(*terms, last_date)
    if adjustment_amount := earned_amount - sum(charged_amounts):
        charges.append(
            {
                "kind": "adjustment",
                "due_date": last_date,
                "amount": adjustment_amount,
                "vat_amount": calculate_adjustment_vat(
                    charged_amounts, earned_amount, lease.vat_rate
                ),
            }
        )
    return [{"company_id": lease.company_id, "contract_id": lease.id, **row} for row in charges]


def create_tables() -> None:
    op.create_table(
        "monthly_collections",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("month", sa.Date(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=20, scale=3), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("monthly_collections_company_id_fkey")
        ),
        sa.PrimaryKeyConstraint("company_id", "month", name=op.f("monthly_collections_pkey")),
    )
    op.create_table(
        "charges",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("contract_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=15, scale=3), nullable=False),
        sa.Column("vat_amount", sa.Numeric(precision=15, scale=3), nullable=False),
        sa.Column("description", sa.Text(), nullable=True),
        sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("void_reason", sa.Text(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint("amount > 0 OR kind = 'adjustment'", name=op.f("charges_amount_check")),
        sa.CheckConstraint(
            "kind IN ('rent', 'fee', 'adjustment')", name=op.f("charges_kind_check")
        ),
        sa.CheckConstraint("voided_at IS NULL OR kind = 'fee'", name=op.f("charges_void_check")),
        sa.ForeignKeyConstraint(
            ["company_id", "contract_id"],
            ["contracts.company_id", "contracts.id"],
            name=op.f("charges_company_id_contract_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("charges_company_id_fkey")
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("charges_pkey")),
    )
    op.create_index(
        op.f("charges_company_id_contract_id_due_date_index"),
        "charges",
        ["company_id", "contract_id", "due_date"],
        unique=False,
    )
    op.create_table(
        "lease_balances",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("credited_amount", sa.Numeric(precision=15, scale=3), nullable=False),
        sa.Column("final_balance", sa.Numeric(precision=15, scale=3), nullable=False),
        sa.Column("final_deposit", sa.Numeric(precision=15, scale=3), nullable=False),
        sa.Column("last_date", sa.Date(), nullable=True),
        sa.Column("next_posting_date", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id", "id"],
            ["contracts.company_id", "contracts.id"],
            name=op.f("lease_balances_company_id_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("lease_balances_company_id_fkey")
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("lease_balances_pkey")),
    )
    op.create_index(
        op.f("lease_balances_company_id_next_posting_date_index"),
        "lease_balances",
        ["company_id", "next_posting_date"],
        unique=False,
    )
    op.create_index(
        "lease_balances_unsettled_index",
        "lease_balances",
        ["company_id", "last_date"],
        unique=False,
        postgresql_include=["id", "final_balance", "final_deposit"],
        postgresql_where=sa.text("final_balance <> 0 OR final_deposit <> 0"),
    )
    op.create_table(
        "unpaid_items",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("contract_id", sa.Uuid(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=15, scale=3), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "contract_id"],
            ["contracts.company_id", "contracts.id"],
            name=op.f("unpaid_items_company_id_contract_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("unpaid_items_company_id_fkey")
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("unpaid_items_pkey")),
    )
    op.create_index(
        op.f("unpaid_items_company_id_contract_id_due_date_index"),
        "unpaid_items",
        ["company_id", "contract_id", "due_date"],
        unique=False,
        postgresql_include=["amount"],
    )
    op.create_index(
        op.f("unpaid_items_company_id_due_date_index"),
        "unpaid_items",
        ["company_id", "due_date"],
        unique=False,
        postgresql_include=["contract_id", "amount"],
    )
    op.create_table(
        "receipts",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("contract_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=15, scale=3), nullable=False),
        sa.Column("payment_method", sa.Text(), nullable=False),
        sa.Column("purpose", sa.Text(), nullable=False),
        sa.Column("cheque_id", sa.Uuid(), nullable=True),
        sa.Column("bank_account_id", sa.Uuid(), nullable=True),
        sa.Column("account_id", sa.Uuid(), nullable=True),
        sa.Column("reference", sa.Text(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("void_reason", sa.Text(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "payment_method IN ('cash', 'transfer', 'card', 'cheque', 'opening')",
            name=op.f("receipts_payment_method_check"),
        ),
        sa.CheckConstraint("purpose IN ('rent', 'deposit')", name=op.f("receipts_purpose_check")),
        sa.CheckConstraint("amount > 0", name=op.f("receipts_amount_check")),
        sa.ForeignKeyConstraint(
            ["company_id", "account_id"],
            ["accounts.company_id", "accounts.id"],
            name=op.f("receipts_company_id_account_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "bank_account_id"],
            ["bank_accounts.company_id", "bank_accounts.id"],
            name=op.f("receipts_company_id_bank_account_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "cheque_id"],
            ["cheques.company_id", "cheques.id"],
            name=op.f("receipts_company_id_cheque_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "contract_id"],
            ["contracts.company_id", "contracts.id"],
            name=op.f("receipts_company_id_contract_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("receipts_company_id_fkey")
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("receipts_pkey")),
    )
    op.create_index(
        op.f("receipts_company_id_cheque_id_index"),
        "receipts",
        ["company_id", "cheque_id"],
        unique=True,
        postgresql_where=sa.text("cheque_id IS NOT NULL"),
    )
    op.create_index(
        op.f("receipts_company_id_contract_id_number_index"),
        "receipts",
        ["company_id", "contract_id", "number"],
        unique=False,
    )
    op.create_index(
        op.f("receipts_company_id_number_index"), "receipts", ["company_id", "number"], unique=True
    )
    op.create_table(
        "settlement_items",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("contract_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=15, scale=3), nullable=False),
        sa.Column("other_contract_id", sa.Uuid(), nullable=True),
        sa.Column("payment_method", sa.Text(), nullable=True),
        sa.Column("cheque_id", sa.Uuid(), nullable=True),
        sa.Column("bank_account_id", sa.Uuid(), nullable=True),
        sa.Column("account_id", sa.Uuid(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "kind IN ('deposit_applied', 'deposit_moved_out', 'deposit_moved_in', 'refund', 'write_off', 'write_off_reversal')",
            name=op.f("settlement_items_kind_check"),
        ),
        sa.CheckConstraint(
            "payment_method IN ('cash', 'transfer', 'card', 'cheque', 'opening')",
            name=op.f("settlement_items_payment_method_check"),
        ),
        sa.CheckConstraint("amount > 0", name=op.f("settlement_items_amount_check")),
        sa.ForeignKeyConstraint(
            ["company_id", "account_id"],
            ["accounts.company_id", "accounts.id"],
            name=op.f("settlement_items_company_id_account_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "bank_account_id"],
            ["bank_accounts.company_id", "bank_accounts.id"],
            name=op.f("settlement_items_company_id_bank_account_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "cheque_id"],
            ["cheques.company_id", "cheques.id"],
            name=op.f("settlement_items_company_id_cheque_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "contract_id"],
            ["contracts.company_id", "contracts.id"],
            name=op.f("settlement_items_company_id_contract_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "other_contract_id"],
            ["contracts.company_id", "contracts.id"],
            name=op.f("settlement_items_company_id_other_contract_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("settlement_items_company_id_fkey")
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("settlement_items_pkey")),
    )
    op.create_index(
        op.f("settlement_items_company_id_contract_id_index"),
        "settlement_items",
        ["company_id", "contract_id"],
        unique=False,
    )
    op.create_index(
        op.f("settlement_items_company_id_other_contract_id_index"),
        "settlement_items",
        ["company_id", "other_contract_id"],
        unique=False,
    )
    op.add_column("contracts", sa.Column("previous_contract_id", sa.Uuid(), nullable=True))
    op.create_index(
        op.f("contracts_company_id_previous_contract_id_index"),
        "contracts",
        ["company_id", "previous_contract_id"],
        unique=False,
        postgresql_where=sa.text("previous_contract_id IS NOT NULL"),
    )
    op.create_foreign_key(
        op.f("contracts_company_id_previous_contract_id_fkey"),
        "contracts",
        "contracts",
        ["company_id", "previous_contract_id"],
        ["company_id", "id"],
    )
