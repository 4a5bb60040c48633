import uuid
from datetime import date
from typing import Annotated, Literal

from pydantic import AfterValidator, Field

from liwan.contracts.models import ContractStatus
from liwan.core.countries import Currency
from liwan.core.money import (
    ZERO,
    Amount,
    NonNegativeAmount,
    Percentage,
    PercentageInput,
    PositiveAmount,
)
from liwan.core.paging import PageQuery
from liwan.core.schemas import (
    CalendarDate,
    Input,
    OptionalLongText,
    Schema,
    SearchText,
    Update,
    validate_id_list,
)
from liwan.parties.models import PartyKind
from liwan.properties.models import UnitType

MAX_PARTY_COUNT = 20


PartyIds = Annotated[
    list[uuid.UUID], Field(max_length=MAX_PARTY_COUNT), AfterValidator(validate_id_list)
]
PaymentInterval = Literal[1, 2, 3, 4, 6, 12]


class ContractInput(Input):
    party_ids: PartyIds
    amount: PositiveAmount
    start_date: CalendarDate
    end_date: CalendarDate
    unit_id: uuid.UUID | None = None
    status: Literal["draft", "active"] = "active"
    payment_interval_months: PaymentInterval = 1
    vat_rate: PercentageInput = ZERO
    deposit_amount: NonNegativeAmount = ZERO
    notes: OptionalLongText = None


class ContractUpdate(Update):
    party_ids: PartyIds | None = None
    amount: PositiveAmount | None = None
    start_date: CalendarDate | None = None
    end_date: CalendarDate | None = None
    unit_id: uuid.UUID | None = None
    payment_interval_months: PaymentInterval | None = None
    vat_rate: PercentageInput | None = None
    deposit_amount: NonNegativeAmount | None = None
    notes: OptionalLongText = None


class ContractFilter(Schema):
    search: SearchText | None = None
    status: ContractStatus | None = None
    unit_id: uuid.UUID | None = None
    building_id: uuid.UUID | None = None
    party_id: uuid.UUID | None = None
    is_lease: bool | None = None


class ContractQuery(ContractFilter, PageQuery):
    pass


class ContractSummary(Schema):
    id: uuid.UUID
    number: int = Field(description="Shown as C-0042.")
    status: ContractStatus
    amount: Amount
    currency: Currency
    start_date: date
    end_date: date
    termination_date: date | None
    tenant_party_id: uuid.UUID
    tenant_name: str
    unit_id: uuid.UUID | None
    unit_code: str | None
    building_id: uuid.UUID | None
    building_name: str | None


class ContractPartyResponse(Schema):
    id: uuid.UUID
    name: str
    kind: PartyKind
    phone: str | None = Field(description="Null without permission to view parties.")


class ContractResponse(ContractSummary):
    party_ids: list[uuid.UUID]
    parties: list[ContractPartyResponse]
    unit_type: UnitType | None
    floor_label: str | None
    payment_interval_months: PaymentInterval
    vat_rate: Percentage
    deposit_amount: Amount
    notes: str | None
    termination_reason: str | None
    previous_contract_id: uuid.UUID | None = Field(description="The contract that this renews.")
    previous_contract_number: int | None
    successor_contract_id: uuid.UUID | None
    successor_contract_number: int | None
    version: int
