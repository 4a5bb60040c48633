import uuid
from datetime import date
from decimal import Decimal
from typing import Literal

from sqlalchemy import CheckConstraint, FetchedValue, Index, Numeric, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from liwan.core.models import (
    CompanyRecord,
    Entity,
    Versioned,
    build_choice_check,
    build_reference,
    build_reference_index,
    build_search_index,
)
from liwan.core.summaries import SummaryRow

ChequeDirection = Literal["in", "out"]
ChequeStatus = Literal["pending", "deposited", "cleared", "bounced", "cancelled"]
ChequePurpose = Literal["rent", "deposit", "guarantee", "other"]
BounceResolution = Literal["replaced", "case_opened", "dismissed", "paid"]

# Queries repeat these conditions literally, so that a prepared plan can use the partial indexes.
IS_UNRESOLVED_BOUNCE = "cheques.status = 'bounced' AND cheques.bounce_resolution IS NULL"
IS_OPEN = f"(cheques.status IN ('pending', 'deposited') OR {IS_UNRESOLVED_BOUNCE})"

LIST_ORDER = ("due_date", "number", "id")
FILTER_COLUMNS = ["amount", "purpose", "bank", "search_text"]
BOUNCE_COLUMNS = ["status", "contract_id", "bounce_date", "charge_due_date"]


class Cheque(Versioned, CompanyRecord):
    __tablename__ = "cheques"
    __table_args__ = (
        build_reference("contract_id", "contracts"),
        build_reference("party_id", "parties"),
        build_reference("account_id", "accounts"),
        build_reference("bank_account_id", "bank_accounts"),
        build_reference("deposit_batch_id", "deposit_batches"),
        build_reference("replaced_cheque_id", "cheques"),
        build_choice_check("direction", ChequeDirection),
        build_choice_check("status", ChequeStatus),
        build_choice_check("purpose", ChequePurpose),
        build_choice_check("bounce_resolution", BounceResolution),
        CheckConstraint("amount > 0", name="amount"),
        CheckConstraint(
            "(deposit_date IS NULL) = (status IN ('pending', 'cancelled')) "
            "AND (clearing_date IS NOT NULL) = (status = 'cleared') "
            "AND (bounce_date IS NOT NULL) = (status = 'bounced') "
            "AND (cancellation_date IS NOT NULL) = (status = 'cancelled')",
            name="step_dates",
        ),
        # Were it the smallest index, the planner would also take it for a status filter.
        Index(None, "company_id", *LIST_ORDER, postgresql_include=FILTER_COLUMNS),
        Index(None, "company_id", "direction", *LIST_ORDER, postgresql_include=FILTER_COLUMNS),
        Index(
            "cheques_by_status_index",
            "company_id",
            "direction",
            "status",
            *LIST_ORDER,
            postgresql_include=["amount", "purpose"],
        ),
        Index(
            "cheques_open_index",
            "company_id",
            "direction",
            *LIST_ORDER,
            postgresql_include=[*FILTER_COLUMNS, *BOUNCE_COLUMNS],
            postgresql_where=text(IS_OPEN),
        ),
        Index(
            "cheques_unresolved_bounces_index",
            "company_id",
            "contract_id",
            postgresql_where=text(IS_UNRESOLVED_BOUNCE),
        ),
        Index(
            "cheques_unresolved_bounces_by_date_index",
            "company_id",
            *LIST_ORDER,
            postgresql_where=text(IS_UNRESOLVED_BOUNCE),
        ),
        Index(None, "company_id", "number"),
        Index(None, "company_id", "bank"),
        build_reference_index("contract_id"),
        build_reference_index("party_id"),
        build_reference_index("account_id"),
        build_reference_index("bank_account_id"),
        build_reference_index("deposit_batch_id"),
        build_reference_index("replaced_cheque_id"),
        build_search_index("cheques"),
    )
    audited_entity = Entity("cheque", screen="cheques")

    direction: Mapped[ChequeDirection]
    number: Mapped[str] = mapped_column(Text(collation="C"))
    bank: Mapped[str]
    amount: Mapped[Decimal]
    due_date: Mapped[date]
    status: Mapped[ChequeStatus] = mapped_column(server_default="pending")
    purpose: Mapped[ChequePurpose]
    party_id: Mapped[uuid.UUID | None]
    contract_id: Mapped[uuid.UUID | None]
    # The due date of the rent charge that it pays. Unlike an id, it outlives a rebuilt schedule.
    charge_due_date: Mapped[date | None]
    # The other side of its entry, if it makes no receipt or refund. None stands for 1900.
    account_id: Mapped[uuid.UUID | None]
    bank_account_id: Mapped[uuid.UUID | None]
    deposit_batch_id: Mapped[uuid.UUID | None]
    replaced_cheque_id: Mapped[uuid.UUID | None]
    deposit_date: Mapped[date | None]
    clearing_date: Mapped[date | None]
    bounce_date: Mapped[date | None]
    bounce_reason: Mapped[str | None]
    # None while a bounced cheque needs action.
    bounce_resolution: Mapped[BounceResolution | None]
    cancellation_date: Mapped[date | None]
    cancellation_reason: Mapped[str | None]
    notes: Mapped[str | None]
    # Triggers write it from the number and the party's name.
    search_text: Mapped[str] = mapped_column(Text(collation="C"), FetchedValue(), deferred=True)


class ChequeSummaryRow(SummaryRow):
    __abstract__ = True

    direction: Mapped[ChequeDirection] = mapped_column(primary_key=True)
    status: Mapped[ChequeStatus] = mapped_column(primary_key=True)
    due_date: Mapped[date] = mapped_column(primary_key=True)
    purpose: Mapped[ChequePurpose] = mapped_column(primary_key=True)
    cheque_count: Mapped[int]
    amount: Mapped[Decimal] = mapped_column(Numeric(24, 3))


class ChequeTotal(ChequeSummaryRow):
    __tablename__ = "cheque_totals"


class ChequeBankTotal(ChequeSummaryRow):
    """A table of its own, so that the totals of all banks need not read a row for each bank."""

    __tablename__ = "cheque_bank_totals"

    bank: Mapped[str] = mapped_column(primary_key=True)


class DepositBatch(CompanyRecord):
    """Inward cheques that went to the bank together, on one deposit slip."""

    __tablename__ = "deposit_batches"
    __table_args__ = (
        build_reference("bank_account_id", "bank_accounts"),
        Index(None, "company_id", "number", unique=True),
        Index(None, "company_id", "bank_account_id"),
    )
    audited_entity = Entity("deposit_batch", screen="cheques")

    number: Mapped[int]
    deposit_date: Mapped[date]
    bank_account_id: Mapped[uuid.UUID]
