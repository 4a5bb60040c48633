import datetime
import uuid
from typing import Literal

from pydantic import Field

from liwan.core.money import Amount, PositiveAmount
from liwan.core.paging import SearchQuery
from liwan.core.schemas import (
    CalendarDate,
    Input,
    OptionalIdentifier,
    OptionalLongText,
    OptionalName,
    Schema,
    Update,
)
from liwan.rent.models import ChargeKind, PaymentMethod, ReceiptPurpose

# "due" is unpaid on its due date, and "credit" is a negative adjustment.
ChargeState = Literal["paid", "overdue", "due", "upcoming", "credit", "voided", "draft"]


class FeeInput(Input):
    contract_id: uuid.UUID
    kind: Literal["fee"] = "fee"
    amount: PositiveAmount
    due_date: CalendarDate | None = Field(None, description="Today or earlier. Default: today.")
    description: OptionalName = None


class ReceiptInput(Input):
    contract_id: uuid.UUID
    date: CalendarDate
    amount: PositiveAmount
    payment_method: Literal["cash", "transfer", "card"]
    purpose: ReceiptPurpose = "rent"
    bank_account_id: uuid.UUID | None = Field(None, description="For a transfer or a card.")
    reference: OptionalIdentifier = None
    notes: OptionalLongText = None


class ReceiptUpdate(Update):
    """The fields of a receipt that no entry or balance depends on."""

    reference: OptionalIdentifier = None
    notes: OptionalLongText = None


class VoidInput(Input):
    reason: OptionalLongText = None


class ChargeQuery(SearchQuery):
    contract_id: uuid.UUID


class ReceiptQuery(SearchQuery):
    contract_id: uuid.UUID | None = None
    cheque_id: uuid.UUID | None = None
    date_from: CalendarDate | None = None
    date_to: CalendarDate | None = None
    state: Literal["collected"] | None = Field(
        default=None, description="Selects the rent receipts that are neither voided nor opening."
    )


class ChargeResponse(Schema):
    id: uuid.UUID
    contract_id: uuid.UUID
    kind: ChargeKind
    due_date: datetime.date
    amount: Amount
    vat_amount: Amount
    total_amount: Amount
    unpaid_amount: Amount
    state: ChargeState
    description: str | None
    void_reason: str | None = Field(description="Null for a customer.")


class ReceiptSummary(Schema):
    id: uuid.UUID
    number: int = Field(description="Shown as RV-0042.")
    contract_id: uuid.UUID
    date: datetime.date
    amount: Amount
    payment_method: PaymentMethod
    purpose: ReceiptPurpose
    reference: str | None
    tenant_name: str
    voided_at: datetime.datetime | None


class ReceiptResponse(ReceiptSummary):
    version: int
    contract_number: int
    unit_code: str
    building_name: str
    cheque_id: uuid.UUID | None
    bank_account_id: uuid.UUID | None
    notes: str | None = Field(description="Null for a customer.")
    void_reason: str | None = Field(description="Null for a customer.")
