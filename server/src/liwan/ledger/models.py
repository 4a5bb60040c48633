import datetime
import uuid
from decimal import Decimal
from typing import Literal

from sqlalchemy import CheckConstraint, Computed, Index, Numeric, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from liwan.core.models import (
    Base,
    CompanyRecord,
    Entity,
    Versioned,
    build_choice_check,
    build_reference,
    build_search_column,
    build_sort_column,
)

AccountType = Literal["asset", "liability", "equity", "income", "expense"]
TotalPeriod = Literal["day", "month", "year"]

# Accounts of these types open each fiscal year at zero.
RESULT_ACCOUNT_TYPES: tuple[AccountType, ...] = ("income", "expense")
# A sum of many amounts needs more digits than one amount.
TOTAL_TYPE = Numeric(24, 3)


class LedgerSettings(Versioned, CompanyRecord):
    """At most one row for each company. Without it, the defaults apply."""

    __tablename__ = "ledger_settings"
    __table_args__ = (
        UniqueConstraint("company_id"),
        CheckConstraint("fiscal_year_start_month BETWEEN 1 AND 12", name="fiscal_year"),
    )
    audited_entity = Entity("ledger_settings", screen="accounting")

    # Automatic entries are on once it is set.
    ledger_start_date: Mapped[datetime.date | None]
    lock_date: Mapped[datetime.date | None]
    fiscal_year_start_month: Mapped[int] = mapped_column(default=1, server_default=text("1"))


class Account(Versioned, CompanyRecord):
    __tablename__ = "accounts"
    __table_args__ = (
        build_choice_check("type", AccountType),
        UniqueConstraint("company_id", "code"),
    )
    audited_entity = Entity("account", screen="accounting")

    code: Mapped[str]
    name: Mapped[str]
    name_ar: Mapped[str | None]
    type: Mapped[AccountType]
    is_archived: Mapped[bool] = mapped_column(default=False, server_default=text("false"))
    # Automatic entries find a system account by its code, so its code and type are fixed.
    is_system: Mapped[bool] = mapped_column(default=False, server_default=text("false"))
    # Only automatic entries post to a control account.
    is_control: Mapped[bool] = mapped_column(default=False, server_default=text("false"))
    sort_key: Mapped[str] = build_sort_column("code")
    search_text: Mapped[str] = build_search_column("code", "name", "name_ar")


class JournalEntry(Versioned, CompanyRecord):
    """Triggers refuse an unbalanced posted entry, and any change to a posted one."""

    __tablename__ = "journal_entries"
    __table_args__ = (
        build_reference("reversed_entry_id", "journal_entries"),
        CheckConstraint("posted = (number IS NOT NULL)", name="number"),
        UniqueConstraint("number", "company_id"),
        Index(
            None,
            "reversed_entry_id",
            "company_id",
            unique=True,
            postgresql_where=text("reversed_entry_id IS NOT NULL"),
        ),
        Index(
            "journal_entries_source_key_index",
            "source_key",
            "company_id",
            "source_revision",
            unique=True,
            postgresql_where=text("source_key IS NOT NULL"),
        ),
        Index(None, "group_id", "company_id", postgresql_where=text("group_id IS NOT NULL")),
        Index(None, "source_id", "company_id", postgresql_where=text("source_id IS NOT NULL")),
        Index(None, "company_id", "date", "sort_number", "id"),
        Index(
            "journal_entries_draft_index",
            "company_id",
            "date",
            "sort_number",
            "id",
            postgresql_where=text("NOT posted"),
        ),
        Index(
            "journal_entries_search_index",
            text("hash_ngrams(company_id, search_text, 1)"),
            text("build_month_key(date)"),
            postgresql_using="gin",
            postgresql_with={"gin_pending_list_limit": 256},
        ),
    )
    audited_entity = Entity("journal_entry", screen="accounting")

    number: Mapped[int | None]
    date: Mapped[datetime.date]
    memo: Mapped[str]
    # Set where the server wrote the memo. A user's own memo has one language.
    memo_ar: Mapped[str | None]
    # The sum of the debits.
    amount: Mapped[Decimal]
    posted: Mapped[bool]
    reversed_entry_id: Mapped[uuid.UUID | None]
    # The record that an automatic entry links to. Its reversal has the same link and no key.
    source_type: Mapped[str | None]
    source_id: Mapped[uuid.UUID | None]
    source_key: Mapped[str | None]
    # Counts the replacements of the entry with `source_key`.
    source_revision: Mapped[int | None]
    source_hash: Mapped[str | None]
    group_id: Mapped[uuid.UUID | None]
    # Orders the drafts of a day after its posted entries.
    sort_number: Mapped[int] = mapped_column(
        Computed("coalesce(number, 2147483646)", persisted=True)
    )
    search_text: Mapped[str] = build_search_column("memo", "memo_ar")


class JournalLine(CompanyRecord):
    __tablename__ = "journal_lines"
    __table_args__ = (
        build_reference("entry_id", "journal_entries", ondelete="CASCADE"),
        build_reference("account_id", "accounts"),
        build_reference("building_id", "buildings"),
        build_reference("party_id", "parties"),
        CheckConstraint("least(debit, credit) = 0 AND debit + credit > 0", name="one_side"),
        CheckConstraint("(entry_date IS NULL) = (entry_number IS NULL)", name="posting"),
        UniqueConstraint("entry_id", "company_id", "line_index"),
        Index(
            "journal_lines_ledger_index",
            "account_id",
            "company_id",
            "entry_date",
            "entry_number",
            "line_index",
            postgresql_include=["debit", "credit"],
        ),
        Index(
            None,
            "building_id",
            "company_id",
            "entry_date",
            postgresql_include=["account_id", "debit", "credit"],
            postgresql_where=text("building_id IS NOT NULL"),
        ),
        Index(None, "party_id", "company_id", postgresql_where=text("party_id IS NOT NULL")),
    )
    audited_entity = Entity("journal_line", screen="accounting")

    entry_id: Mapped[uuid.UUID]
    line_index: Mapped[int]
    account_id: Mapped[uuid.UUID]
    debit: Mapped[Decimal]
    credit: Mapped[Decimal]
    building_id: Mapped[uuid.UUID | None]
    party_id: Mapped[uuid.UUID | None]
    # The record whose share of a control account this line changes, such as a lease.
    subledger_id: Mapped[uuid.UUID | None]
    # Copies from the posted entry, for the ledger's index. Null in a draft.
    entry_date: Mapped[datetime.date | None]
    entry_number: Mapped[int | None]


class AccountTotal(Base):
    """The sums of an account's posted lines in a day, month or calendar year, by a trigger."""

    __tablename__ = "account_totals"
    __table_args__ = (
        build_choice_check("period", TotalPeriod),
        Index(None, "account_id", "period", "start_date"),
    )

    company_id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    period: Mapped[TotalPeriod] = mapped_column(primary_key=True)
    start_date: Mapped[datetime.date] = mapped_column(primary_key=True)
    account_id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    debit: Mapped[Decimal] = mapped_column(TOTAL_TYPE)
    credit: Mapped[Decimal] = mapped_column(TOTAL_TYPE)
    line_count: Mapped[int]
