import datetime
import uuid
from typing import Annotated, Literal

from pydantic import BeforeValidator, Field

from liwan.cheques.models import ChequePurpose, ChequeStatus
from liwan.contracts.schemas import ContractInput, ContractUpdate, PartyIds, PaymentInterval
from liwan.core.money import (
    ZERO,
    Amount,
    NonNegativeAmount,
    Percentage,
    PercentageInput,
    PositiveAmount,
    SignedAmount,
)
from liwan.core.schemas import (
    CalendarDate,
    Input,
    OptionalIdentifier,
    OptionalLongText,
    OptionalName,
    Schema,
)
from liwan.rent.models import PaymentMethod, SettlementItemKind
from liwan.rent.schemas import ChargeResponse

# One for each month of the longest term.
MAX_INSTALLMENT_COUNT = 600


class InstallmentInput(Input):
    due_date: CalendarDate
    amount: PositiveAmount = Field(description="Before VAT.")


class InstallmentWithChequeInput(InstallmentInput):
    cheque_number: OptionalIdentifier = None


class PaymentPlanInput(Input):
    schedule: list[InstallmentWithChequeInput] | None = Field(
        None,
        max_length=MAX_INSTALLMENT_COUNT,
        description="Replaces the computed schedule. Its amounts must add up to `amount`.",
    )
    cheque_bank: OptionalName = None
    first_cheque_number: OptionalIdentifier = Field(
        None, description="Counts up for each installment that has no `chequeNumber`."
    )


class LeaseInput(ContractInput, PaymentPlanInput):
    pass


class LeaseUpdate(ContractUpdate):
    schedule: list[InstallmentInput] | None = Field(None, max_length=MAX_INSTALLMENT_COUNT)


class RenewalInput(PaymentPlanInput):
    """An absent field takes the value of the renewal preview."""

    party_ids: PartyIds | None = None
    amount: PositiveAmount | None = None
    start_date: CalendarDate | None = None
    end_date: CalendarDate | None = None
    status: Literal["draft", "active"] = "active"
    payment_interval_months: PaymentInterval | None = None
    vat_rate: PercentageInput | None = None
    deposit_amount: NonNegativeAmount | None = None
    notes: OptionalLongText = None


class TerminationQuery(Schema):
    termination_date: CalendarDate | None = Field(None, description="Default: today.")


class TerminationInput(Input, TerminationQuery):
    reason: OptionalLongText = None
    cancel_cheque_ids: list[uuid.UUID] = Field(
        default_factory=list, max_length=MAX_INSTALLMENT_COUNT
    )


class SettlementInput(Input):
    date: CalendarDate | None = Field(None, description="Default: today.")
    payment_method: Literal["cash", "transfer", "cheque"] = Field(
        "transfer", description="How a credit is refunded."
    )
    bank_account_id: uuid.UUID | None = None
    cheque_number: OptionalIdentifier = None
    cheque_bank: OptionalName = Field(None, description="Default: the bank account's bank.")
    write_off: bool = Field(False, description="Whether a remaining debt is written off.")
    expected_net_balance: SignedAmount | None = Field(
        None, description="The preview's `netBalance`. If it has changed, `stale_version`."
    )


class ScheduleQuery(Schema):
    start_date: CalendarDate
    end_date: CalendarDate
    amount: PositiveAmount | None = None
    monthly_rent: PositiveAmount | None = Field(None, description="In place of `amount`.")
    payment_interval_months: Annotated[PaymentInterval, BeforeValidator(int)] = 1
    vat_rate: PercentageInput = ZERO
    first_cheque_number: OptionalIdentifier = None


class InstallmentResponse(Schema):
    due_date: datetime.date
    amount: Amount
    vat_amount: Amount
    total_amount: Amount
    cheque_number: str | None


class SchedulePreview(Schema):
    amount: Amount
    monthly_rent: Amount
    vat_amount: Amount
    total_amount: Amount
    installments: list[InstallmentResponse]


class LeaseCheque(Schema):
    id: uuid.UUID
    number: str
    bank: str
    amount: Amount
    due_date: datetime.date
    status: ChequeStatus
    purpose: ChequePurpose


class ChargeWithCheques(ChargeResponse):
    cheques: list[LeaseCheque] = Field(description="Empty without permission to view cheques.")


class SettlementItemResponse(Schema):
    id: uuid.UUID
    kind: SettlementItemKind
    date: datetime.date
    amount: Amount
    payment_method: PaymentMethod | None


class LeaseAccount(Schema):
    """The three first amounts add up to the lease's charges with VAT."""

    paid_amount: Amount
    overdue_amount: Amount
    not_yet_due_amount: Amount = Field(description="Includes what is due today.")
    balance: Amount = Field(description="What the tenant owes today. A credit is negative.")
    deposit_held: Amount
    deposit_due: Amount = Field(description="The part of the agreed deposit not yet received.")
    has_ended: bool
    is_settled: bool
    has_receipts: bool = Field(description="If true, the tenant and the unit are fixed.")
    charges: list[ChargeWithCheques]
    other_cheques: list[LeaseCheque] = Field(description="Those that pay no rent charge.")
    settlement_items: list[SettlementItemResponse]


class RenewalPreview(Schema):
    start_date: datetime.date
    end_date: datetime.date
    amount: Amount
    payment_interval_months: PaymentInterval
    vat_rate: Percentage
    deposit_amount: Amount
    deposit_held: Amount | None = Field(description="Null without permission to view payments.")
    balance: Amount | None = Field(description="Null without permission to view payments.")


class TerminationFigures(Schema):
    earned_amount: Amount
    charged_amount: Amount = Field(description="The rent charges due through the date.")
    adjustment_amount: Amount
    adjustment_vat_amount: Amount
    dropped_charge_count: int
    dropped_amount: Amount
    balance: Amount = Field(description="After the termination.")
    deposit_held: Amount


class TerminationPreview(Schema):
    termination_date: datetime.date
    figures: TerminationFigures | None = Field(
        description="Null without a unit, or without permission to view payments."
    )
    pending_cheques: list[LeaseCheque] = Field(
        description="Empty without permission to view cheques."
    )


class SettlementPreview(Schema):
    balance: Amount
    deposit_held: Amount
    pending_refund_amount: Amount = Field(description="Refund cheques that have not cleared.")
    net_balance: Amount = Field(description="balance - depositHeld + pendingRefundAmount.")
    refund_amount: Amount
    debt_amount: Amount
    earliest_date: datetime.date
