import uuid
from datetime import date, datetime
from typing import Annotated, Literal

from pydantic import AfterValidator, Field

from liwan.cheques.models import BounceResolution, ChequeDirection, ChequePurpose, ChequeStatus
from liwan.core.money import Amount, PositiveAmount
from liwan.core.paging import PageQuery
from liwan.core.schemas import (
    CalendarDate,
    Identifier,
    Input,
    Name,
    OptionalLongText,
    Schema,
    SearchText,
    Update,
    validate_id_list,
)

MAX_BATCH_CHEQUE_COUNT = 200

ChequeState = Literal["open", "due_soon", "to_deposit", "needs_action"]


ChequeIds = Annotated[
    list[uuid.UUID], Field(max_length=MAX_BATCH_CHEQUE_COUNT), AfterValidator(validate_id_list)
]


class ChequeInput(Input):
    direction: ChequeDirection
    number: Identifier
    bank: Name
    amount: PositiveAmount
    due_date: CalendarDate
    contract_id: uuid.UUID | None = None
    party_id: uuid.UUID | None = Field(None, description="Default: the contract's first party.")
    purpose: ChequePurpose | None = Field(
        None, description="Default: `rent` for an inward cheque of a lease, else `other`."
    )
    charge_due_date: CalendarDate | None = Field(
        None, description="The due date of the rent charge that the cheque pays."
    )
    account_id: uuid.UUID | None = None
    bank_account_id: uuid.UUID | None = None
    replaced_cheque_id: uuid.UUID | None = Field(None, description="A bounced cheque.")
    notes: OptionalLongText = None


class ChequeUpdate(Update):
    number: Identifier | None = None
    bank: Name | None = None
    amount: PositiveAmount | None = None
    due_date: CalendarDate | None = None
    contract_id: uuid.UUID | None = None
    party_id: uuid.UUID | None = None
    purpose: ChequePurpose | None = None
    account_id: uuid.UUID | None = None
    bank_account_id: uuid.UUID | None = None
    notes: OptionalLongText = None


class TransitionInput(Input):
    date: CalendarDate | None = Field(None, description="Default: today.")
    reason: OptionalLongText = None
    bank_account_id: uuid.UUID | None = None


class BatchClearingInput(Input):
    cheque_ids: ChequeIds
    date: CalendarDate | None = None


class DepositBatchInput(BatchClearingInput):
    bank_account_id: uuid.UUID


class ChequeFilter(Schema):
    search: SearchText | None = None
    direction: ChequeDirection | None = None
    status: ChequeStatus | None = None
    state: ChequeState | None = Field(
        None, description="`open` is pending, deposited, or bounced and in need of action."
    )
    bank: Name | None = None
    due_from: CalendarDate | None = None
    due_to: CalendarDate | None = None
    contract_id: uuid.UUID | None = None
    party_id: uuid.UUID | None = None
    deposit_batch_id: uuid.UUID | None = None


class ChequeQuery(ChequeFilter, PageQuery):
    order: Literal["asc", "desc"] = Field("asc", description="By due date.")


class DuplicateQuery(Schema):
    number: Identifier
    bank: Name


class ChequeSummary(Schema):
    id: uuid.UUID
    direction: ChequeDirection
    number: str
    bank: str
    amount: Amount
    due_date: date
    status: ChequeStatus
    purpose: ChequePurpose
    contract_id: uuid.UUID | None
    party_id: uuid.UUID | None
    party_name: str | None


class ChequeListItem(ChequeSummary):
    due_group: str = Field(description="`overdue`, `today`, `week`, or a month as YYYY-MM.")


class DueGroupTotal(Schema):
    due_group: str
    cheque_count: int
    amount: Amount


class ChequeTotals(Schema):
    cheque_count: int
    amount: Amount
    groups: list[DueGroupTotal]


class LinkedCheque(Schema):
    id: uuid.UUID
    number: str
    amount: Amount
    due_date: date
    status: ChequeStatus


class ChequeResponse(ChequeSummary):
    contract_number: int | None
    unit_code: str | None
    building_name: str | None
    charge_due_date: date | None
    account_id: uuid.UUID | None
    account_code: str | None
    account_name: str | None
    account_name_ar: str | None
    bank_account_id: uuid.UUID | None
    bank_account_name: str | None
    deposit_batch_id: uuid.UUID | None
    deposit_batch_number: int | None
    replaced_cheque_id: uuid.UUID | None
    replaced_cheque_number: str | None
    replacements: list[LinkedCheque]
    deposit_date: date | None
    clearing_date: date | None
    bounce_date: date | None
    bounce_reason: str | None
    bounce_resolution: BounceResolution | None = Field(
        description="Null while a bounced cheque needs action."
    )
    cancellation_date: date | None
    cancellation_reason: str | None
    notes: str | None
    has_duplicate: bool = Field(description="Whether another cheque has its number and bank.")
    created_at: datetime
    version: int


class BatchClearingResponse(Schema):
    cheque_count: int
    amount: Amount


class DepositBatchResponse(BatchClearingResponse):
    id: uuid.UUID
    number: int
    deposit_date: date
    bank_account_id: uuid.UUID
    bank_account_name: str
