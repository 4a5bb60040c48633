import datetime
import uuid
from decimal import Decimal
from typing import Literal

from sqlalchemy import CheckConstraint, FetchedValue, ForeignKey, Index, Numeric, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from liwan.core.models import (
    Base,
    CompanyRecord,
    Entity,
    Versioned,
    build_choice_check,
    build_reference,
    build_reference_index,
)

ChargeKind = Literal["rent", "fee", "adjustment"]
# "opening" marks what a tenant had paid before the lease was imported.
PaymentMethod = Literal["cash", "transfer", "card", "cheque", "opening"]
ReceiptPurpose = Literal["rent", "deposit"]
SettlementItemKind = Literal[
    "deposit_applied",
    "deposit_moved_out",
    "deposit_moved_in",
    "refund",
    "write_off",
    "write_off_reversal",
]


class Charge(CompanyRecord):
    """An amount that the tenant owes from `due_date`. Only an adjustment can be negative."""

    __tablename__ = "charges"
    __table_args__ = (
        build_reference("contract_id", "contracts"),
        build_choice_check("kind", ChargeKind),
        CheckConstraint("amount > 0 OR kind = 'adjustment'", name="amount"),
        CheckConstraint("voided_at IS NULL OR kind = 'fee'", name="void"),
        Index(None, "company_id", "contract_id", "due_date"),
    )
    audited_entity = Entity("charge", screen="payments")

    contract_id: Mapped[uuid.UUID]
    kind: Mapped[ChargeKind]
    due_date: Mapped[datetime.date]
    amount: Mapped[Decimal]
    vat_amount: Mapped[Decimal]
    description: Mapped[str | None]
    voided_at: Mapped[datetime.datetime | None]
    void_reason: Mapped[str | None]


class Receipt(Versioned, CompanyRecord):
    __tablename__ = "receipts"
    __table_args__ = (
        build_reference("contract_id", "contracts"),
        build_reference("cheque_id", "cheques"),
        build_reference("bank_account_id", "bank_accounts"),
        build_reference("account_id", "accounts"),
        build_choice_check("payment_method", PaymentMethod),
        build_choice_check("purpose", ReceiptPurpose),
        CheckConstraint("amount > 0", name="amount"),
        Index(None, "company_id", "number", unique=True, postgresql_include=["search_text"]),
        Index(None, "company_id", "contract_id", "number"),
        Index(None, "company_id", "date", "number", postgresql_include=["search_text"]),
        build_reference_index("bank_account_id"),
        build_reference_index("account_id"),
        Index(
            None,
            "company_id",
            "cheque_id",
            unique=True,
            postgresql_where=text("cheque_id IS NOT NULL"),
        ),
    )
    audited_entity = Entity("receipt", screen="payments")

    number: Mapped[int]
    contract_id: Mapped[uuid.UUID]
    date: Mapped[datetime.date]
    amount: Mapped[Decimal]
    payment_method: Mapped[PaymentMethod]
    purpose: Mapped[ReceiptPurpose]
    cheque_id: Mapped[uuid.UUID | None]
    bank_account_id: Mapped[uuid.UUID | None]
    # The bank account's ledger account on the day. Without one, the standard account applies.
    account_id: Mapped[uuid.UUID | None]
    # The number of the cheque or of the transfer.
    reference: Mapped[str | None]
    notes: Mapped[str | None]
    voided_at: Mapped[datetime.datetime | None]
    void_reason: Mapped[str | None]
    # Triggers copy it from the contract.
    search_text: Mapped[str] = mapped_column(Text(collation="C"), FetchedValue(), deferred=True)


class SettlementItem(CompanyRecord):
    """One step of closing a lease. Only a deposit's planned move has a future `date`."""

    __tablename__ = "settlement_items"
    __table_args__ = (
        build_reference("contract_id", "contracts"),
        build_reference("other_contract_id", "contracts"),
        build_choice_check("kind", SettlementItemKind),
        build_reference("cheque_id", "cheques"),
        build_reference("bank_account_id", "bank_accounts"),
        build_reference("account_id", "accounts"),
        build_choice_check("payment_method", PaymentMethod),
        CheckConstraint("amount > 0", name="amount"),
        Index(None, "company_id", "contract_id"),
        Index(None, "company_id", "other_contract_id"),
    )
    audited_entity = Entity("settlement_item", screen="payments")

    contract_id: Mapped[uuid.UUID]
    kind: Mapped[SettlementItemKind]
    date: Mapped[datetime.date]
    amount: Mapped[Decimal]
    # The lease at the other end of a deposit's move.
    other_contract_id: Mapped[uuid.UUID | None]
    # How a refund was paid, as on a receipt.
    payment_method: Mapped[PaymentMethod | None]
    cheque_id: Mapped[uuid.UUID | None]
    bank_account_id: Mapped[uuid.UUID | None]
    account_id: Mapped[uuid.UUID | None]


# The tables below are derived. No figure in them depends on today's date, so they stay right
# when the daily task is late.


class UnpaidItem(Base):
    """The part of a charge that receipts do not cover yet, VAT included. Drafts have none.

    `id` is the charge's, or that of a refund whose receipt was voided afterwards.
    """

    __tablename__ = "unpaid_items"
    __table_args__ = (
        build_reference("contract_id", "contracts", ondelete="CASCADE"),
        Index(None, "company_id", "due_date", postgresql_include=["contract_id", "amount"]),
        Index(None, "company_id", "contract_id", "due_date", postgresql_include=["amount"]),
    )

    company_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("companies.id"), primary_key=True)
    id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    contract_id: Mapped[uuid.UUID]
    due_date: Mapped[datetime.date]
    amount: Mapped[Decimal]


class LatePayment(Base):
    """What was taken off the debits of `due_date` on a later `date`. A refund makes it negative.

    The arrears on a past day are the `UnpaidItem` rows plus the late payments after that day.
    """

    __tablename__ = "late_payments"
    __table_args__ = (
        build_reference("contract_id", "contracts", ondelete="CASCADE"),
        Index(None, "company_id", "date", "due_date", postgresql_include=["contract_id", "amount"]),
    )

    company_id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    contract_id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    due_date: Mapped[datetime.date] = mapped_column(primary_key=True)
    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    amount: Mapped[Decimal] = mapped_column(Numeric(20, 3))


class LeaseBalance(Base):
    """The totals of one lease. `id` is the contract's."""

    __tablename__ = "lease_balances"
    __table_args__ = (
        build_reference("id", "contracts", ondelete="CASCADE"),
        Index(
            "lease_balances_unsettled_index",
            "company_id",
            "last_date",
            postgresql_include=["id", "final_balance", "final_deposit"],
            postgresql_where=text("final_balance <> 0 OR final_deposit <> 0"),
        ),
        Index(None, "company_id", "next_posting_date"),
    )

    company_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("companies.id"), primary_key=True)
    id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    # Rent receipts + deposit applied + write-offs - refunds.
    credited_amount: Mapped[Decimal]
    # The balance and the deposit held once every charge is due and a planned move is made.
    final_balance: Mapped[Decimal]
    final_deposit: Mapped[Decimal]
    # The last day on which the lease holds its unit. None for a draft.
    last_date: Mapped[datetime.date | None]
    # The date of the first automatic entry that is not posted yet.
    next_posting_date: Mapped[datetime.date | None]


class MonthlyCollection(Base):
    """The rent receipts of one month, without voided and opening ones."""

    __tablename__ = "monthly_collections"

    company_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("companies.id"), primary_key=True)
    # The first day of the month.
    month: Mapped[datetime.date] = mapped_column(primary_key=True)
    amount: Mapped[Decimal] = mapped_column(Numeric(20, 3))
