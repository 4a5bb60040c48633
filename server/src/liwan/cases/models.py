import uuid
from datetime import datetime
from decimal import Decimal
from typing import Literal

from sqlalchemy import CheckConstraint, ForeignKey, Index, literal_column, text
from sqlalchemy.orm import Mapped, mapped_column

from liwan.core.models import (
    CompanyRecord,
    Entity,
    Versioned,
    build_choice_check,
    build_reference,
    build_search_column,
    build_search_index,
)

CaseStatus = Literal["open", "in_progress", "closed"]


class Case(Versioned, CompanyRecord):
    __tablename__ = "cases"
    __table_args__ = (
        build_reference("assignee_id", "memberships"),
        build_reference("party_id", "parties"),
        build_reference("contract_id", "contracts"),
        build_reference("cheque_id", "cheques"),
        build_choice_check("status", CaseStatus),
        CheckConstraint("claim_amount > 0", name="claim_amount"),
        Index(None, "company_id", "created_at", "id", postgresql_include=["search_text"]),
        Index(None, "company_id", "status", "created_at", "id"),
        Index(None, "company_id", "assignee_id", "created_at", "id"),
        Index(None, "company_id", "party_id"),
        Index(None, "company_id", "contract_id"),
        Index(None, "company_id", "cheque_id"),
        Index(
            "cases_not_closed_index",
            "company_id",
            "created_at",
            "id",
            postgresql_where=text("status <> 'closed'"),
        ),
        build_search_index("cases"),
    )
    audited_entity = Entity("case", screen="cases")

    title: Mapped[str]
    status: Mapped[CaseStatus]
    assignee_id: Mapped[uuid.UUID | None]
    party_id: Mapped[uuid.UUID | None]
    contract_id: Mapped[uuid.UUID | None]
    cheque_id: Mapped[uuid.UUID | None]
    court_number: Mapped[str | None]
    claim_amount: Mapped[Decimal | None]
    description: Mapped[str | None]
    search_text: Mapped[str] = build_search_column("title", "court_number")


# The status is a literal, so that a prepared plan can use the partial index.
IS_NOT_CLOSED = Case.status != literal_column("'closed'")


class Hearing(Versioned, CompanyRecord):
    __tablename__ = "hearings"
    __table_args__ = (
        build_reference("case_id", "cases"),
        Index(None, "company_id", "case_id", "date_time", "id"),
        Index(None, "company_id", "date_time", "id", postgresql_include=["case_id"]),
    )
    audited_entity = Entity("hearing", screen="cases")

    case_id: Mapped[uuid.UUID]
    date_time: Mapped[datetime]
    court: Mapped[str]
    notes: Mapped[str | None]


class CaseEvent(CompanyRecord):
    """A status change, a note, or a status change with a note. It is never edited."""

    __tablename__ = "case_events"
    __table_args__ = (
        build_reference("case_id", "cases", ondelete="CASCADE"),
        build_choice_check("status", CaseStatus),
        CheckConstraint("status IS NOT NULL OR note IS NOT NULL", name="content"),
        Index(None, "company_id", "case_id", "created_at", "id"),
    )
    audited_entity = Entity("case_event", screen="cases")

    case_id: Mapped[uuid.UUID]
    status: Mapped[CaseStatus | None]
    note: Mapped[str | None]
    user_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("users.id"))
