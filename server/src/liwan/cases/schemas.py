import uuid
from datetime import datetime
from typing import Literal

from pydantic import Field

from liwan.cases.models import CaseStatus
from liwan.core.money import Amount, PositiveAmount
from liwan.core.paging import SearchQuery
from liwan.core.schemas import (
    Input,
    LongText,
    Name,
    OptionalIdentifier,
    OptionalLongText,
    Schema,
    Timestamp,
    Update,
)
from liwan.parties.models import PartyKind


class CaseInput(Input):
    title: Name
    assignee_id: uuid.UUID | None = None
    party_id: uuid.UUID | None = None
    contract_id: uuid.UUID | None = None
    cheque_id: uuid.UUID | None = None
    court_number: OptionalIdentifier = None
    claim_amount: PositiveAmount | None = None
    description: OptionalLongText = None


class CaseUpdate(Update):
    title: Name | None = None
    assignee_id: uuid.UUID | None = None
    party_id: uuid.UUID | None = None
    contract_id: uuid.UUID | None = None
    cheque_id: uuid.UUID | None = None
    court_number: OptionalIdentifier = None
    claim_amount: PositiveAmount | None = None
    description: OptionalLongText = None


class CaseTransitionInput(Input):
    note: OptionalLongText = None


class CaseNoteInput(Input):
    note: LongText


class CaseQuery(SearchQuery):
    status: CaseStatus | None = None
    exclude_closed: bool = False
    assignee_id: uuid.UUID | None = None
    party_id: uuid.UUID | None = None
    contract_id: uuid.UUID | None = None
    cheque_id: uuid.UUID | None = None


class CaseSummary(Schema):
    id: uuid.UUID
    title: str
    status: CaseStatus
    court_number: str | None
    claim_amount: Amount | None
    assignee_id: uuid.UUID | None
    assignee_name: str | None
    party_id: uuid.UUID | None
    party_name: str | None
    next_hearing_at: datetime | None = Field(description="The first hearing from today on.")
    created_at: datetime


class CaseResponse(CaseSummary):
    description: str | None
    party_kind: PartyKind | None
    contract_id: uuid.UUID | None
    contract_number: int | None
    cheque_id: uuid.UUID | None
    cheque_number: str | None
    last_court: str | None = Field(description="The court of the latest hearing.")
    version: int


class CaseTimelineItem(Schema):
    id: uuid.UUID
    kind: Literal["status_change", "note", "hearing"]
    at: datetime
    status: CaseStatus | None
    note: str | None
    court: str | None
    user_name: str | None


class HearingInput(Input):
    case_id: uuid.UUID
    date_time: Timestamp
    court: Name
    notes: OptionalLongText = None


class HearingUpdate(Update):
    date_time: Timestamp | None = None
    court: Name | None = None
    notes: OptionalLongText = None


class HearingQuery(SearchQuery):
    case_id: uuid.UUID | None = None


class HearingResponse(Schema):
    id: uuid.UUID
    case_id: uuid.UUID
    date_time: datetime
    court: str
    notes: str | None
    version: int
