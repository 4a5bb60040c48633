import datetime
import uuid
from typing import Annotated

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from liwan.core.money import ZERO, Amount, NonNegativeAmount
from liwan.core.paging import Page, PageQuery, SearchQuery
from liwan.core.schemas import (
    MAX_YEAR,
    MIN_YEAR,
    CalendarDate,
    Identifier,
    Input,
    Name,
    NoNul,
    OptionalName,
    Schema,
    Update,
    limit_text,
)
from liwan.ledger.models import AccountType

MAX_LINE_COUNT = 1000


def require_first_of_month(day: datetime.date) -> datetime.date:
    if day.day != 1:
        raise PydanticCustomError("invalid_date", "must be the first day of a month")
    return day


class LedgerInitializationInput(Input):
    ledger_start_date: Annotated[CalendarDate, AfterValidator(require_first_of_month)]


class LedgerSettingsUpdate(Update):
    lock_date: CalendarDate | None = None
    fiscal_year_start_month: int | None = Field(default=None, ge=1, le=12)


class LedgerSettingsResponse(Schema):
    ledger_start_date: datetime.date | None
    lock_date: datetime.date | None
    fiscal_year_start_month: int
    version: int


class AccountInput(Input):
    code: Identifier
    name: Name
    name_ar: OptionalName = None
    type: AccountType


class AccountUpdate(Update):
    code: Identifier | None = None
    name: Name | None = None
    name_ar: OptionalName = None
    type: AccountType | None = None
    is_archived: bool | None = None


class AccountQuery(SearchQuery):
    type: AccountType | None = None
    is_archived: bool | None = None
    is_control: bool | None = None


class AccountResponse(Schema):
    id: uuid.UUID
    code: str
    name: str
    name_ar: str | None
    type: AccountType
    is_archived: bool
    is_system: bool
    is_control: bool
    balance: Amount = Field(description="Today's balance, as in the trial balance. Debit is +.")
    version: int


class JournalLineInput(Input):
    account_id: uuid.UUID
    debit: NonNegativeAmount = ZERO
    credit: NonNegativeAmount = ZERO
    building_id: uuid.UUID | None = None


Memo = Annotated[str, limit_text(500), NoNul]
JournalLines = Annotated[list[JournalLineInput], Field(min_length=1, max_length=MAX_LINE_COUNT)]


class JournalEntryInput(Input):
    date: CalendarDate
    memo: Memo = ""
    lines: JournalLines
    posted: bool = False


class JournalEntryUpdate(Update):
    date: CalendarDate | None = None
    memo: Memo | None = None
    lines: JournalLines | None = None


class JournalPostingInput(Input):
    version: int | None = None


class JournalReversalInput(Input):
    date: CalendarDate | None = None


class JournalEntryQuery(SearchQuery):
    date_from: CalendarDate | None = None
    date_to: CalendarDate | None = None
    posted: bool | None = None
    source_id: uuid.UUID | None = None


class JournalEntrySummary(Schema):
    id: uuid.UUID
    number: int | None
    date: datetime.date
    memo: str
    amount: Amount
    posted: bool
    reversed_entry_id: uuid.UUID | None = Field(description="The entry that this one reverses.")
    reversal_entry_id: uuid.UUID | None = Field(description="The entry that reverses this one.")
    source_type: str | None
    source_id: uuid.UUID | None
    version: int


class JournalLineResponse(Schema):
    account_id: uuid.UUID
    account_code: str
    account_name: str
    debit: Amount
    credit: Amount
    building_id: uuid.UUID | None
    building_name: str | None
    party_id: uuid.UUID | None
    party_name: str | None


class JournalEntryResponse(JournalEntrySummary):
    lines: list[JournalLineResponse]


class AccountLedgerQuery(PageQuery):
    date_from: CalendarDate = datetime.date(MIN_YEAR, 1, 1)
    date_to: CalendarDate = datetime.date(MAX_YEAR, 12, 31)
    building_id: uuid.UUID | None = None


class LedgerRow(Schema):
    id: uuid.UUID
    entry_id: uuid.UUID
    entry_number: int
    line_index: int
    date: datetime.date
    memo: str
    debit: Amount
    credit: Amount
    balance: Amount


class AccountLedger(Page[LedgerRow]):
    """One page of an account's lines. The totals are those of the whole range."""

    account_id: uuid.UUID
    code: str
    name: str
    type: AccountType
    opening_balance: Amount
    debit: Amount
    credit: Amount
    closing_balance: Amount
    line_count: int
