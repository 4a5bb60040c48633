import uuid
from datetime import date
from typing import Literal

from pydantic import Field

from liwan.cases.models import CaseStatus
from liwan.cheques.models import ChequeDirection, ChequeStatus
from liwan.contracts.schemas import ContractSummary
from liwan.core.money import Amount
from liwan.core.schemas import Schema, SearchText
from liwan.occupancy.schemas import UnitResponse
from liwan.parties.schemas import PartyResponse

SearchGroup = Literal["parties", "units", "contracts", "cheques", "cases"]


class RecordSearchQuery(Schema):
    search: SearchText
    group: SearchGroup | None = Field(
        default=None, description="Returns up to 50 records of one group, instead of 5 of each."
    )


class ChequeMatch(Schema):
    id: uuid.UUID
    number: str
    direction: ChequeDirection
    status: ChequeStatus
    bank: str
    amount: Amount
    due_date: date
    party_name: str | None


class CaseMatch(Schema):
    id: uuid.UUID
    title: str
    status: CaseStatus
    court_number: str | None
    party_name: str | None


class SearchResults(Schema):
    """A group that the caller cannot view is empty."""

    parties: list[PartyResponse]
    units: list[UnitResponse]
    contracts: list[ContractSummary]
    cheques: list[ChequeMatch]
    cases: list[CaseMatch]
    truncated_groups: list[SearchGroup] = Field(description="The groups with further matches.")
