import uuid
from datetime import date, timedelta
from decimal import Decimal
from typing import Any, Literal

from sqlalchemy import (
    CheckConstraint,
    ColumnElement,
    Index,
    Numeric,
    Text,
    UniqueConstraint,
    and_,
    column,
    func,
    text,
)
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column

from liwan.core.countries import Currency
from liwan.core.models import (
    CompanyRecord,
    Entity,
    Versioned,
    build_choice_check,
    build_reference,
    build_search_index,
)
from liwan.core.summaries import SummaryRow

ContractStatus = Literal["draft", "active", "expired", "terminated"]

# The days on which a lease holds its unit. The unit is free again on the termination date.
OCCUPIED_DATES = (
    "daterange(start_date, greatest(start_date, coalesce(termination_date, end_date + 1)))"
)


class Contract(Versioned, CompanyRecord):
    """A contract with a unit is a lease. `amount` is for the whole term, before VAT."""

    __tablename__ = "contracts"
    __table_args__ = (
        build_reference("unit_id", "units"),
        build_reference("building_id", "buildings"),
        build_reference("tenant_party_id", "parties"),
        build_reference("previous_contract_id", "contracts"),
        build_choice_check("status", ContractStatus),
        CheckConstraint("end_date > start_date", name="term"),
        CheckConstraint("amount > 0", name="amount"),
        CheckConstraint("(unit_id IS NULL) = (building_id IS NULL)", name="building"),
        CheckConstraint(
            "(status = 'terminated') = (termination_date IS NOT NULL)", name="termination"
        ),
        ExcludeConstraint(
            (column("unit_id"), "="),
            (text(OCCUPIED_DATES), "&&"),
            where=text("status <> 'draft' AND unit_id IS NOT NULL"),
            name="contracts_overlap_exclusion",
        ),
        Index(None, "company_id", "number", unique=True, postgresql_include=["search_text"]),
        Index(None, "company_id", "status", "number"),
        Index(None, "company_id", "tenant_party_id"),
        Index(None, "company_id", "building_id"),
        Index(
            None,
            "company_id",
            "previous_contract_id",
            postgresql_where=text("previous_contract_id IS NOT NULL"),
        ),
        Index(None, "company_id", "unit_id", "end_date"),
        Index(
            "contracts_active_by_end_date_index",
            "company_id",
            "end_date",
            postgresql_include=["start_date", "unit_id"],
            postgresql_where=text("status = 'active'"),
        ),
        Index(
            "contracts_active_by_building_index",
            "company_id",
            "building_id",
            "end_date",
            postgresql_include=["start_date"],
            postgresql_where=text("status = 'active'"),
        ),
        Index(
            "contracts_active_by_unit_index",
            "company_id",
            "unit_id",
            "end_date",
            postgresql_include=["start_date", "id", "tenant_party_id"],
            postgresql_where=text("status = 'active'"),
        ),
        build_search_index("contracts"),
    )
    audited_entity = Entity("contract", screen="contracts")

    number: Mapped[int]
    unit_id: Mapped[uuid.UUID | None]
    # Copies of the unit's building and of the first party, for lists and counts.
    building_id: Mapped[uuid.UUID | None]
    tenant_party_id: Mapped[uuid.UUID]
    amount: Mapped[Decimal]
    currency: Mapped[Currency]
    start_date: Mapped[date]
    end_date: Mapped[date]
    status: Mapped[ContractStatus]
    payment_interval_months: Mapped[int]
    vat_rate: Mapped[Decimal] = mapped_column(Numeric(5, 2))
    deposit_amount: Mapped[Decimal]
    notes: Mapped[str | None]
    termination_date: Mapped[date | None]
    termination_reason: Mapped[str | None]
    # The contract that this one renews.
    previous_contract_id: Mapped[uuid.UUID | None]
    # Triggers write it from the number and the parties. Without `default`, the ORM would read it
    # back, and insert a batch of contracts with one statement for each.
    search_text: Mapped[str] = mapped_column(
        Text(collation="C"), default="", server_default="", deferred=True
    )

    @property
    def is_lease(self) -> bool:
        return self.unit_id is not None

    @property
    def last_charged_date(self) -> date:
        return self.termination_date or self.end_date

    @property
    def last_occupied_date(self) -> date:
        return self.termination_date - timedelta(days=1) if self.termination_date else self.end_date

    def has_ended(self, today: date) -> bool:
        return self.status == "terminated" or (self.status != "draft" and self.end_date < today)


def build_successor_condition(successor: Any, contract: Any) -> ColumnElement[bool]:
    """Match the renewal of `contract`. One that was terminated before its start does not count."""
    return and_(
        successor.company_id == contract.company_id,
        successor.previous_contract_id == contract.id,
        func.coalesce(successor.termination_date, successor.start_date) >= successor.start_date,
    )


class ContractParty(CompanyRecord):
    __tablename__ = "contract_parties"
    __table_args__ = (
        build_reference("contract_id", "contracts", ondelete="CASCADE"),
        build_reference("party_id", "parties"),
        UniqueConstraint("company_id", "contract_id", "party_id"),
        Index(None, "company_id", "party_id"),
    )
    audited_entity = Entity("contract_party", screen="contracts")

    contract_id: Mapped[uuid.UUID]
    party_id: Mapped[uuid.UUID]
    # The index in `partyIds`.
    sort_index: Mapped[int]


class LeaseTotal(SummaryRow):
    """The leases that hold their units over the same days. Drafts are left out."""

    __tablename__ = "lease_totals"

    # As `Contract.last_occupied_date`. For an active lease it is the end date.
    last_date: Mapped[date] = mapped_column(primary_key=True)
    start_date: Mapped[date] = mapped_column(primary_key=True)
    is_active: Mapped[bool] = mapped_column(primary_key=True)
    lease_count: Mapped[int]
    monthly_rent: Mapped[Decimal] = mapped_column(Numeric(24, 3))
